/** Every degree that a chord can have, from the root up, with its interval in tonal. */
export const INTERVALS = new Map([
  ['1', '1P'],
  ['b2', '2m'],
  ['2', '2M'],
  ['b3', '3m'],
  ['3', '3M'],
  ['4', '4P'],
  ['#4', '4A'],
  ['b5', '5d'],
  ['5', '5P'],
  ['#5', '5A'],
  ['b6', '6m'],
  ['6', '6M'],
  ['bb7', '7d'],
  ['b7', '7m'],
  ['7', '7M'],
  ['b9', '9m'],
  ['9', '9M'],
  ['#9', '9A'],
  ['11', '11P'],
  ['#11', '11A'],
  ['b13', '13m'],
  ['13', '13M'],
  ['#13', '13A'],
]);

const WORD =
  /maj|m|dim|aug|alt|sus(?![b#][24])[24]?|(?:add|no)?[b#]?(?:1[13]|\d)|[^(),/.]/g;

/** What a word brings, and after a minus what it takes away. */
const EFFECTS: Partial<Record<string, string>> = {
  maj: '',
  m: 'b3 -3',
  dim: 'b3 b5 -3 -5',
  aug: '#5 -5',
  alt: 'b5 #5 b7 b9 #9 -5 -9',
  sus: '4 -3 -b3',
  sus2: '2 -3 -b3',
  sus4: '4 -3 -b3',
  2: '2',
  4: '4 -3',
  5: '-3',
  6: '6',
  7: 'b7',
  9: 'b7 9',
  11: 'b7 9 11',
  13: 'b7 9 13',
  '#4': '#4',
  b5: 'b5 -5',
  '#5': '#5 -5',
  b6: 'b6',
  b9: 'b9 -9',
  '#9': '#9 -9',
  '#11': '#11 -11',
  b13: 'b13 -5 -13',
  '#13': '#13 -13',
  no3: '-3 -b3',
  no5: '-5',
  no7: '-b7',
  no9: '-9',
  no11: '-11',
};

const contradict = (words: string[]) =>
  new Set(words).size < words.length ||
  words.indexOf('5') > 0 ||
  words.indexOf('m') > 0 ||
  (words.includes('dim') && words.includes('aug'));

/** Only a name's first number stacks thirds: the 9 of `69` or `79` is one more note. */
function wordsOf(quality: string) {
  const words: string[] = quality.match(WORD) ?? [];
  const first = words.findIndex(word => Number(word) >= 6);
  return words.map((word, index) =>
    index > first && Number(word) >= 9 ? `add${word}` : word,
  );
}

/** `degreesOf('m7b5')` is 1, b3, b5 and b7. Nothing, if a word is unknown or at odds with another. */
export function degreesOf(quality: string): string[] | undefined {
  const words = wordsOf(quality.replace(/add(?=7|maj)/, ''));
  const isAdded = (word: string) =>
    word.startsWith('add') && INTERVALS.has(word.slice(3));
  if (contradict(words) || words.some(w => !(w in EFFECTS || isAdded(w)))) {
    return undefined;
  }
  const effects = words.flatMap(word => EFFECTS[word]?.split(' ') ?? []);
  const degrees = new Set([
    ...['1', '3', '5', ...effects].filter(it => !effects.includes(`-${it}`)),
    ...words.filter(isAdded).map(word => word.slice(3)),
  ]);
  const swap = (from: string, to: string) =>
    degrees.delete(from) && degrees.add(to);
  if (degrees.has('b7')) {
    swap('6', '13');
    if (words.includes('maj') || words.includes('dim')) {
      swap('b7', words.includes('maj') ? '7' : 'bb7');
    }
  } else if (words.includes('maj') && degrees.has('b3')) {
    return undefined;
  }
  return [...INTERVALS.keys()].filter(degree => degrees.has(degree));
}

type Has = (...degrees: string[]) => boolean;

function triadWord(has: Has) {
  if (has('b3') && !has('3')) {
    return has('bb7') || (has('b5') && !has('b7', '6')) ? 'dim' : 'm';
  }
  if (has('bb7')) {
    return 'dim';
  }
  return has('3') && has('#5') && !has('b5', '6', 'b7', '7') ? 'aug' : '';
}

function stackWord(has: Has) {
  if (!has('bb7', 'b7', '7')) {
    return has('6') ? (has('9') ? '6/9' : '6') : '';
  }
  const top = ['13', '11'].find(it => has(it) && has('b9', '9', '#9'));
  const height = top ?? (has('9') && !has('b9', '#9') ? '9' : '7');
  return has('7') ? (triadWord(has) ? 'Maj' : 'maj') + height : height;
}

/** Our spelling of a set of degrees, which `parseChord` reads back as the same. */
export function qualityOf(degrees: string[]) {
  const has: Has = (...some) => some.some(it => degrees.includes(it));
  const each = (prefix: string, some: string[]) =>
    some.map(degree => prefix + degree).join('');
  const triad = triadWord(has);
  const stack = stackWord(has);
  const suspended = has('3', 'b3') ? [] : ['2', '4'].filter(it => has(it));
  const head = triad + stack + each('sus', suspended);
  const beyond = (name: string) => {
    const implied = degreesOf(name.toLowerCase()) ?? [];
    return {
      more: degrees.filter(degree => !implied.includes(degree)),
      fewer: implied.filter(degree => !has(degree)),
    };
  };
  const altered = beyond(head).more.filter(degree =>
    (stack ? /^[b#](5|6|9|1\d)/ : /^[b#][56]/).test(degree),
  );
  const { more, fewer } = beyond(head + altered.join(''));
  const omitted = fewer.map(degree => degree.replace('b', ''));
  return (head + altered.join('') + each('add', more) + each('no', omitted))
    .replace(/^no3$/, '5')
    .replace(/^7b5#5b9#9/, '7alt')
    .replace(/^[b#].*/, '($&)');
}
