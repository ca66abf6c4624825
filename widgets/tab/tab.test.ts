import fc from 'fast-check';
import { tab } from '.';
import { originOf, textWidth } from '../../drawing/measure';
import { spotAt } from '../../drawing/spots';
import { TAB_LIMIT } from './config';
import { EMPTY_STAVE, withEmptyStave } from './emptyStave';

const stave = row =>
  [...'eBGDAE']
    .map((name, index) => `${name}|${index ? row.replace(/[^|]/g, '-') : row}`)
    .join('\n');
const draw = (text, width = 320, use = 'screen', editable = false) =>
  tab.draw(tab.schema.parse({ text }), {}, { width, height: 0, use, editable });
const labelOf = (drawing, text) =>
  drawing.shapes.find(shape => shape.text === text);
const wordsOf = drawing =>
  drawing.shapes.map(shape => shape.text ?? '').join('');

const FOUR_BARS = stave(
  '-1---2---3-----|-4---5---6-----|-7---8---9-----|-10--11--12----|',
);

test('it wraps at bar lines to the width of its card', () => {
  const linesAt = width => {
    const drawing = draw(FOUR_BARS, width);
    const ys = ['1', '6', '7', '12'].map(fret => labelOf(drawing, fret).y);
    return ys.map(y => [...new Set(ys)].indexOf(y));
  };
  expect(linesAt(900)).toEqual([0, 0, 0, 0]);
  expect(linesAt(360)).toEqual([0, 0, 1, 1]);
});

test('a tap on a fret plays from it, and the cursor stands on it', () => {
  const drawing = draw(FOUR_BARS);
  const eight = labelOf(drawing, '8');
  const [{ phrase, from }] = spotAt(drawing.spots, eight).actions;
  const { notes, cue } = phrase.steps[from];
  expect(notes).toEqual([72]);
  expect(spotAt([drawing.cueBox(cue)], eight)).toBeDefined();
});

test('staves that are written alike each play from their own place', () => {
  const drawing = draw(`${stave('-1-2-|')}\n\n${stave('-1-2-|')}`);
  const starts = drawing.spots.map(({ actions: [{ phrase, from }] }) => [
    from,
    drawing.cueBox(phrase.steps[from].cue).y,
  ]);
  expect(starts).toEqual(drawing.spots.map(({ y }, index) => [index, y + 1]));
  expect(new Set(drawing.spots.map(({ y }) => y)).size).toBe(2);
});

test('an edit draws only its own stave again', () => {
  const [before, after] = ['-20-|', '-21-|'].map(row =>
    draw(`${FOUR_BARS}\n\n${stave(row)}`),
  );
  expect(labelOf(after, '8')).toBe(labelOf(before, '8'));
  expect(wordsOf(after)).toContain('21');
});

test('a drawing is the same whatever was drawn before it', () => {
  const part = fc.constantFrom(
    ...['', 'Capo 2', 'Drop D', 'x3', '  Am   G', 'la '.repeat(30), '[Solo]'],
    ...[FOUR_BARS, stave('-7b9-?-|'), `${stave('-0-|')} x2`, stave('-0-|')],
  );
  const view = ({ shapes, spots }) => JSON.stringify([shapes, spots]);
  fc.assert(
    fc.property(fc.array(part), fc.constantFrom(280, 900), (parts, width) => {
      const text = parts.join('\n');
      jest.resetModules();
      const fresh = require('./draw').drawTab(tab.schema.parse({ text }), {
        width,
        height: 0,
        use: 'screen',
      });
      expect(view(draw(text, width))).toBe(view(fresh));
    }),
    { seed: 4, numRuns: 30 },
  );
});

test('a note from another widget lights only the frets that have its pitch', () => {
  const { overlay } = draw(FOUR_BARS);
  expect(overlay({ notes: [72] })).not.toEqual([]);
  expect(overlay({ notes: [60] })).toEqual([]);
});

test('a problem is drawn and listed in the settings', () => {
  const text = '|--3--|\n|--5--|';
  const message = 'Lines 1 to 2: a stave needs 6 strings, and this one has 2.';
  expect(wordsOf(draw(text))).toContain(`${message}|--3--||--5--|`);
  expect(tab.fields(tab.schema.parse({ text }))[1].lines).toEqual([message]);
});

test('the screen says what to do next, and paper does not', () => {
  expect(wordsOf(draw(''))).toMatch(/No notes yet\.$/);
  expect(wordsOf(draw('', 320, 'screen', true))).toContain('type or paste tab');
  expect(wordsOf(draw(FOUR_BARS))).toContain(
    'Rhythm is taken from the spacing',
  );
  expect(wordsOf(draw(FOUR_BARS, 500, 'still'))).not.toContain('Tap');
});

test('an empty stave is added a blank line after the text', () => {
  expect(withEmptyStave('')).toBe(`${EMPTY_STAVE}\n`);
  expect(withEmptyStave('Solo\n')).toBe(`Solo\n\n${EMPTY_STAVE}\n`);
});

function expectSound(text) {
  const { shapes, spots, breaks, width } = draw(text, 280);
  const outside = shapes.filter(shape => {
    const start = 'text' in shape ? originOf(shape).x : 0;
    return !(
      start >= 0 &&
      start +
        textWidth(shape.text?.trimEnd() ?? '', shape.size ?? 0, shape.weight) <=
        width
    );
  });
  expect(outside).toEqual([]);
  const { steps } = tab.phrase(tab.schema.parse({ text }));
  expect(
    steps.every(
      ({ at, notes }, index) =>
        at > (steps[index - 1]?.at ?? -1) && notes.every(Number.isInteger),
    ),
  ).toBe(true);
  const strayPoints = steps.flatMap(({ bends = [], length }) =>
    bends
      .flat()
      .filter(
        ({ at, semitones }) =>
          !(at >= 0 && at < length && Math.abs(semitones) <= 6),
      ),
  );
  expect(strayPoints).toEqual([]);
  // Past the first few hundred, a drawn line is one spot.
  expect(spots.length).toBeLessThanOrEqual(300 + breaks.length);
}

test('any text is drawn inside the card and plays in order', () => {
  const scrap = fc.constantFrom(
    ...'----||0123579 hbrx/\\~*:()<>—–\t',
    '12',
    'Am  ',
    'capo 2',
    'x3',
    '1. ',
    '2nd time ',
    '漢',
  );
  const row = fc
    .array(scrap, { maxLength: 80, size: 'max' })
    .map(scraps => scraps.join(''));
  const six = fc.tuple(
    ...[...'eBGDAE'].map(name => row.map(body => `${name}|${body}`)),
  );
  const part = fc.oneof(
    row,
    six.map(rows => rows.join('\n')),
    row.map(stave),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 5 }), parts => {
      expectSound(parts.join('\n'));
    }),
    { seed: 4, numRuns: 100 },
  );
});

test.each([
  '-',
  ' ',
  '|',
  '1',
  '-1',
  '—',
  '~',
  '7b',
  '1.',
  '1, ',
  '-1|',
  '\n',
  '\t',
  'Am ',
  'capo ',
  '[',
  `\n${FOUR_BARS} x99\n`,
])('the longest tab of %j is drawn, with a bounded number of spots', unit => {
  const text = `${'e|-'.padEnd(TAB_LIMIT - 1, unit)}!`;
  expectSound(text);
});
