import { FORMATS } from './formats';
import { readMarkdown } from './markdown';

const spansOf = text => readMarkdown(text).flatMap(passage => passage.spans);
const shown = text =>
  spansOf(text)
    .map(span => span.text)
    .join('');

test('headings, styles, lists and links are read', () => {
  expect(
    readMarkdown(
      '## Key of F#\n**loud** _soft_\n\n3. [more](https://example.com)',
    ),
  ).toMatchObject([
    { kind: 'heading', level: 2, spans: [{ text: 'Key of F#' }] },
    {
      spans: [
        { text: 'loud', bold: true },
        { text: ' ' },
        { text: 'soft', italic: true },
      ],
    },
    {
      items: [
        {
          marker: '3.',
          passages: [
            { spans: [{ text: 'more', link: 'https://example.com' }] },
          ],
        },
      ],
    },
  ]);
});

test.each([
  ['[Am7] then **[F♯m]**', ['Am7', 'F#m']],
  ['[C][G/B]', ['C', 'G/B']],
  ['[Am]: sad', ['Am']],
  ['[Am](x2)', ['Am']],
  ['[Chorus] [Bridge] [a] `[C]` [C](https://example.com)', []],
])('%s has the chords %j', (text, chords) => {
  expect(spansOf(text).flatMap(span => span.chord ?? [])).toEqual(chords);
});

test.each([
  '<b>bold</b> <img src="https://example.com/a.png"> <!-- aside -->',
  '<script>alert(1)</script>',
  '[old](http://example.com)',
  '[call](tel:123)',
  'http://example.com',
  '[tip]: relax',
  'one line\nand the next',
  '#1 rule',
])('%j stays text', text => {
  expect(shown(text)).toBe(text);
  expect(spansOf(text).filter(span => span.link)).toEqual([]);
});

test('an image is a link to it', () => {
  expect(spansOf('![grip](https://example.com/a.png)')).toEqual([
    { text: 'grip', link: 'https://example.com/a.png' },
  ]);
});

test.each([
  ['bold', 'play ‹slowly ›now', 'play **‹slowly›** now'],
  ['bold', 'play **‹slowly›**', 'play ‹slowly›'],
  ['italic', 'play ‹›', 'play *‹italic›*'],
  ['italic', '**‹slow›**', '***‹slow›***'],
  ['italic', '***‹slow›***', '**‹slow›**'],
  ['chord', 'to ‹G›', 'to [‹G›]'],
  ['heading', 'a\nWar‹›m up\nb', 'a\n## Warm up‹›\nb'],
  ['numbers', '‹- a\n- b\n›c', '1. a\n2. b‹›\nc'],
  ['bullets', '- a‹›', 'a‹›'],
  ['link', 'see ‹this›', 'see [this](‹https://›)'],
])('%s turns %j into %j', (format, before, after) => {
  const editOf = marked => ({
    text: marked.replace(/[‹›]/g, ''),
    start: marked.indexOf('‹'),
    end: marked.indexOf('›') - 1,
  });
  expect(FORMATS[format](editOf(before))).toEqual(editOf(after));
});
