import '../../../__tests__/esModules';
import { Resvg } from '@resvg/resvg-js';
import { render } from '.';
import {
  HANDOUT,
  lesson,
  ONE_OF_EACH,
  pagesOf,
  SCREENSHOT,
} from '../../../__tests__/exports';

const print = async (content, options = {}) =>
  pagesOf((await render(content, { ...HANDOUT, ...options })).bytes);

test('a handout holds all eleven widgets, as text and outlines', async () => {
  const { bytes, missing } = await render(lesson(ONE_OF_EACH), HANDOUT);
  const pages = await pagesOf(bytes);
  expect(pages[0]).toMatch(/^Week 3 Name Date/);
  pages.forEach((page, index) =>
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`),
  );
  for (const words of [
    'E major whole neck',
    'Middle C',
    'E I E',
    'E4 G♯4 B4',
    'Scale wheel E major',
    'I E ii F♯m iii G♯m IV A V B vi C♯m vii° D♯°',
    '4 sharps: F♯ C♯ G♯ D♯',
    'E F♯ G♯ A♯ B C♯ D♯',
    '17 19',
    'Practise slowly every day.',
  ]) {
    expect(pages.join(' ')).toContain(words);
  }
  expect(pages.join('').replaceAll(' ', '')).toContain(
    'https://youtu.be/aB3_dE-6gH9',
  );
  expect(bytes.includes('/Subtype /Image')).toBe(false);
  expect(missing).toEqual([]);
});

test.each([
  ['fretboard', 'question', 'Mark the notes of E major'],
  ['fretboard', 'reversed', 'Name the marked notes'],
  ['piano', 'question', 'Mark the notes of E major'],
  ['piano', 'reversed', 'Name the marked notes'],
  ['guitarChord', 'question', 'Name this chord'],
  ['pianoChord', 'question', 'Name this chord'],
  ['guitarChord', 'reversed', 'Mark the E chord (open) Week 3'],
  [
    'pianoChord',
    'reversed',
    'Mark the E chord (root position) right hand Week 3',
  ],
  ['scaleWheel', 'question', 'Name each note of E major'],
  ['circleOfFifths', 'question', 'Complete the circle'],
  ['keySignature', 'question', 'Write the key signature'],
  ['modeTable', 'question', 'Fill in the notes of each mode'],
])('a %s as a %s has its answer only in the key', async (type, as, task) => {
  const content = lesson([{ type, caption: 'Mind the G♯' }]);
  const treatments = [{ id: 'w0', as }];
  const [question, key] = await print(content, {
    form: 'answered',
    treatments,
  });
  expect(question).toContain(`1. ${task}`);
  expect(question).not.toMatch(/♯|sharps/);
  expect(key).toMatch(/^Week 3 Answer key 1\. .*Mind the G♯.*G♯.*Page 1 of 1/);
  expect(await print(content, { form: 'questions', treatments })).toEqual([
    question,
  ]);
});

test('a chord to be named shows nothing but its fingers', async () => {
  expect(
    await print(lesson([{ type: 'guitarChord' }]), { form: 'questions' }),
  ).toEqual(['Week 3 Name Date 1. Name this chord 2 3 1 Week 3 Page 1 of 1']);
});

test("the key names a teacher's unlabelled dots", async () => {
  const own = { key: lesson([]).key, dots: [{ string: 6, fret: 4 }] };
  const config = { show: 'dots', labels: 'none', own };
  const content = lesson([{ type: 'fretboard', config }]);
  const pages = [
    ...(await print(content)),
    ...(await print(content, { form: 'answered' })),
  ];
  expect(pages.map(page => page.includes('G♯'))).toEqual([false, false, true]);
});

test('a teacher rewords, shows or omits each widget', async () => {
  const types = ['keySignature', 'scaleWheel', 'modeTable'];
  const [sheet, key] = await print(lesson(types.map(type => ({ type }))), {
    form: 'answered',
    treatments: [
      { id: 'w0', as: 'shown' },
      { id: 'w1', as: 'omitted' },
      { id: 'w2', as: 'question', task: ' Sing,\nthen write ' },
    ],
  });
  expect(sheet).toMatch(/4 sharps.* 1\. Sing, then write/);
  expect(key).toContain('1. Modes on E');
  expect(sheet + key).not.toMatch(/wheel|Name each|2\. /);
});

test.each([
  'Příliš žluťoučký, Việt',
  'Μείζων κλίμακα',
  'ШКОЛА: щедрый аккорд',
  '音阶练习，樂譜',
  'ギターの練習、𠮟る',
  '기타 연습',
  'F♯ B♭ C𝄪 vii° Bø7',
  '<b>R&B</b> (\\) &amp;',
])('%s prints whole as a title and in a caption', async words => {
  const content = lesson([{ type: 'tab', caption: words }], words);
  const { bytes, missing } = await render(content, HANDOUT);
  const [page] = await pagesOf(bytes);
  expect(page.split(words)).toHaveLength(4);
  expect(missing).toEqual([]);
});

test.each([HANDOUT, SCREENSHOT])(
  'a $kind names the characters that no font has',
  async options => {
    const text = 'Bravo 🎸\uFE0F ก cafe\u0301\tक';
    const { missing } = await render(
      lesson([{ type: 'text', config: { text } }]),
      options,
    );
    expect(missing).toEqual(['🎸', 'ก', 'क']);
  },
);

test('long notes flow on without losing a word', async () => {
  const words = Array.from({ length: 1000 }, (_, n) => `ноты${n}`).join(' ');
  const pages = await print(
    lesson([{ type: 'fretboard' }, { type: 'text', config: { text: words } }]),
  );
  expect(pages[0]).toContain('ноты0');
  expect(pages.length).toBeGreaterThan(2);
  expect(
    pages
      .join(' ')
      .match(/ноты\d+/g)
      .join(' '),
  ).toBe(words);
});

test.each([HANDOUT, SCREENSHOT])('an empty $kind is refused', options =>
  expect(render(lesson([]), options)).rejects.toThrow('Add a widget first'),
);

describe('a screenshot', () => {
  const content = lesson([
    { type: 'fretboard' },
    { type: 'scaleWheel' },
    { type: 'text' },
  ]);

  /** Decoded by resvg, which checks every checksum. */
  async function shoot(options) {
    const { bytes } = await render(content, { ...SCREENSHOT, ...options });
    const [width, height] = [16, 20].map(at => bytes.readUInt32BE(at));
    const size = `width="${width}" height="${height}"`;
    const { pixels } = new Resvg(
      `<svg xmlns="http://www.w3.org/2000/svg" ${size}><image ${size} href="data:image/png;base64,${bytes.toString('base64')}"/></svg>`,
      { font: { loadSystemFonts: false } },
    ).render();
    const has = colour => pixels.includes(`${colour}ff`.repeat(8), 0, 'hex');
    return { width, height, has, corner: pixels.subarray(-4).toString('hex') };
  }

  test.each([
    ['dark', '000000ff', 'f0702a'],
    ['light', 'ffffffff', 'b84300'],
  ])('is %s, at twice the size', async (theme, corner, root) => {
    const image = await shoot({ theme });
    expect(image).toMatchObject({ width: 2720, corner });
    expect(image.has(root)).toBe(true);
  });

  test('of one widget shows its card alone', async () => {
    const image = await shoot({ widgetId: 'w2' });
    expect(image).toMatchObject({ width: 928, height: 592 });
    expect(image.has('f0702a')).toBe(false);
  });
});
