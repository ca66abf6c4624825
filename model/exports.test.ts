import { fileName, paperFor } from './exports';

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['zh-Hans-US-u-ca-gregory', 'letter'],
  ['en-GB', 'a4'],
  ['ca-ES', 'a4'],
  ['ja', 'a4'],
])('%s prints on %s', (locale, paper) => {
  expect(paperFor(locale)).toBe(paper);
});

test.each([
  ['F♯ minor, week 2', 'F♯ minor, week 2.pdf'],
  ['ii/V: "jazz"?', 'ii V jazz.pdf'],
  ['../../notes\n', 'notes.pdf'],
  ['<>', 'Dashboard.pdf'],
  ['𝄪'.repeat(80), `${'𝄪'.repeat(60)}.pdf`],
])('%j is saved as %j', (title, name) => {
  expect(fileName(title, 'pdf')).toBe(name);
});
