import { format } from 'node:util';

// Node has these and a phone does not.
delete globalThis.structuredClone;
delete globalThis.TextDecoder;
delete Array.prototype.toSorted;
for (const name of [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}

// The first is the bottom sheet's own, and the others happen only under Jest.
const KNOWN =
  /Dependencies should only be used|scrollable node handle|not wrapped in act/;

// Whatever else would open a red or yellow box in a debug build fails its test.
const complaints = [];
const complain = (...words) => complaints.push(format(...words));
Object.assign(console, { error: complain, warn: complain });
afterEach(() =>
  expect(complaints.splice(0).filter(text => !KNOWN.test(text))).toEqual([]),
);
