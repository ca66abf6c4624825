import '../../../__tests__/esModules';
import fc from 'fast-check';
import {
  HANDOUT,
  lesson,
  ONE_OF_EACH,
  SCREENSHOT,
} from '../../../__tests__/exports';
import { qrCode } from '../../../drawing/qr';
import { layOutScreenshot } from './screenshot';
import { layOutWorksheet } from './worksheet';

const notes = text => ({ type: 'text', config: { text } });
const STAVE = [...'eBGDAE'].map(name => `${name}|-3-5-7-|\n`).join('');
const LONG = [
  notes('Slowly. '.repeat(900)),
  notes('# Again\n'.repeat(70)),
  { type: 'tab', config: { text: `${STAVE}\n`.repeat(30) } },
  { type: 'circleOfFifths', config: { progression: 'I IV '.repeat(60) } },
  { type: 'guitarChord', caption: 'W'.repeat(120) },
  { type: 'from a later release' },
];

const dashboards = fc
  .array(fc.constantFrom(...ONE_OF_EACH, ...LONG), {
    minLength: 1,
    maxLength: 8,
  })
  .map(seeds => lesson(seeds, 'W'.repeat(80)));

const labelsOf = ({ pictures }) =>
  pictures.flatMap(({ x, y, shapes }) =>
    shapes
      .filter(({ text }) => text)
      .map(label => ({ ...label, x: x + label.x, y: y + label.y })),
  );

test('nothing runs into the margins or the footer', () => {
  const choices = fc.record({
    form: fc.constantFrom('handout', 'answered'),
    paper: fc.constantFrom('a4', 'letter'),
  });
  fc.assert(
    fc.property(dashboards, choices, (content, chosen) => {
      for (const page of layOutWorksheet(content, { ...HANDOUT, ...chosen })) {
        const labels = labelsOf({ pictures: page.pictures.slice(0, -1) });
        const strays = labels.filter(
          ({ x, y }) =>
            Math.min(x, y, page.width - x) < 54 || y > page.height - 78,
        );
        expect(labels).not.toEqual([]);
        expect(strays).toEqual([]);
      }
    }),
    { seed: 7, numRuns: 25 },
  );
});

test('a diagram goes to the next page whole', () => {
  const pages = layOutWorksheet(
    lesson(Array(9).fill({ type: 'fretboard' })),
    HANDOUT,
  );
  const count = (page, text) =>
    labelsOf(page).filter(label => label.text.trim() === text).length;
  expect(pages).toHaveLength(3);
  for (const page of pages) {
    expect(count(page, 'G♯')).toBe(6 * count(page, 'E major'));
  }
});

test.each([
  ['a4', 210 / 297],
  ['letter', 8.5 / 11],
])('a page is %s', (paper, ratio) => {
  const [page] = layOutWorksheet(lesson(ONE_OF_EACH), { ...HANDOUT, paper });
  expect(page.width / page.height).toBeCloseTo(ratio, 4);
});

test.each([false, true])('left-handed: %s', leftHanded => {
  const [page] = layOutWorksheet(lesson([{ type: 'fretboard' }]), {
    ...HANDOUT,
    leftHanded,
  });
  const xOf = fret => labelsOf(page).find(({ text }) => text === fret).x;
  expect(xOf('12') < xOf('1')).toBe(leftHanded);
});

test("the lesson's QR code is on the first page only", () => {
  const link = 'https://example.com/shared/abc';
  const stripes = shapes =>
    shapes.find(({ fill }) => fill === 'blackKey')?.d.split('M').length;
  const pages = layOutWorksheet(
    lesson([{ type: 'fretboard' }]),
    { ...HANDOUT, form: 'answered' },
    link,
  );
  expect(pages.map(({ pictures }) => stripes(pictures[0].shapes))).toEqual([
    stripes(qrCode(link, { x: 0, y: 0 }, 100)),
    undefined,
  ]);
});

test('cards that grow in a screenshot never cover each other', () => {
  fc.assert(
    fc.property(
      dashboards,
      fc.constantFrom(390, 800, 1360),
      (content, width) => {
        const sheet = layOutScreenshot(content, { ...SCREENSHOT, width });
        const cards = sheet.pictures.filter(
          ({ shapes }) => shapes[0]?.fill === 'panel',
        );
        const overlap = (a, b) =>
          a !== b &&
          a.x <= b.x &&
          b.x < a.x + a.width &&
          a.y < b.y + b.height &&
          b.y < a.y + a.height;
        expect(cards).toHaveLength(content.widgets.length);
        expect(cards.some(a => cards.some(b => overlap(a, b)))).toBe(false);
        expect(labelsOf(sheet).filter(({ y }) => y > sheet.height)).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 12 },
  );
});

test('what is too long, or all left out, is refused with the way out', () => {
  const endless = lesson(Array(8).fill(notes('a\n\n'.repeat(3000))));
  expect(() => layOutWorksheet(endless, HANDOUT)).toThrow('can have 500 pages');
  expect(() => layOutScreenshot(endless, SCREENSHOT)).toThrow(
    'too long for one image',
  );
  const treatments = [{ id: 'w0', as: 'omitted' }];
  expect(() =>
    layOutWorksheet(lesson([notes('a')]), { ...HANDOUT, treatments }),
  ).toThrow('Put one back');
});
