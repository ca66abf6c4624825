import fc from 'fast-check';
import { kindOf } from '.';
import { textWidth } from '../drawing/measure';
import { drawStill } from './stills';
import { TEXT_LIMIT } from './text';

const still = (type, config, width = 300) =>
  drawStill(kindOf(type), config, {}, { width, height: 100, use: 'still' });
const wordsOf = ({ shapes }) => shapes.map(shape => shape.text ?? '').join('');
const overflowOf = ({ shapes, width, height }) =>
  shapes.filter(
    ({ text, x, y, size, weight }) =>
      text?.trim() &&
      (x + textWidth(text.trimEnd(), size, weight) > width || y > height),
  );

test.each(['Practise slowly. ', 'ゆっくり練習しましょう。', 'w'])(
  'a long text of %j is wrapped whole, and can break between its lines',
  unit => {
    const text = unit.repeat(400).trim();
    const picture = still('text', { text });
    expect(wordsOf(picture)).toBe(text);
    expect(overflowOf(picture)).toEqual([]);
    expect(picture.breaks.length).toBeGreaterThanOrEqual(picture.shapes.length);
  },
);

test('a printed link shows its address, and a heading stays with its text', () => {
  const picture = still('text', {
    text: '# Read\n[this](https://example.com)',
  });
  expect(wordsOf(picture)).toBe('Readthis (https://example.com)');
  const [heading, body] = picture.shapes;
  expect(picture.breaks.filter(y => y > heading.y && y < body.y)).toEqual([]);
});

test('a page may end among endless headings', () => {
  const { breaks } = still('text', { text: '# Again\n'.repeat(60) });
  expect(breaks.length).toBeGreaterThan(5);
});

test('a double sharp stays with its letter', () => {
  const { shapes } = still('text', { text: 'F𝄪m7 '.repeat(100) }, 270);
  expect(shapes.filter(({ text }) => !text.startsWith('F'))).toEqual([]);
});

test('any Markdown stays inside its picture', () => {
  const scrap = fc.oneof(
    fc.constantFrom(
      ...'*_[]()`<>|\n\n!',
      '# ',
      '- ',
      '1. ',
      '> ',
      '[Am]',
      '---',
    ),
    fc.string(),
  );
  const examples = ['> ', '- ', '*a', '[', '[a]('].map(unit => [
    [''.padEnd(TEXT_LIMIT, unit)],
  ]);
  fc.assert(
    fc.property(fc.array(scrap, { maxLength: 60, size: 'max' }), scraps => {
      expect(overflowOf(still('text', { text: scraps.join('') }))).toEqual([]);
    }),
    { seed: 4, numRuns: 200, examples },
  );
});

test.each([200, 500])('a video %i wide is its link and a QR code', width => {
  const picture = still(
    'video',
    { link: 'https://youtu.be/aB3_dE-6gH9?si=x&t=95' },
    width,
  );
  expect(wordsOf(picture)).toContain('https://youtu.be/aB3_dE-6gH9?t=95');
  expect(
    picture.shapes.find(shape => shape.fill === 'blackKey').d.split('M').length,
  ).toBeGreaterThan(100);
  expect(overflowOf(picture)).toEqual([]);
});
