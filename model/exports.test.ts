import '../__tests__/esModules';
import { HANDOUT, lesson } from '../__tests__/exports';
import { fileName, paperFor, questionsOf } from './exports';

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

test.each([
  ['question', 'the chord in question 1', 'the chord in question 1'],
  ['shown', 'E', 'the E chord'],
])("a task does not name another question's answer: %s", (as, over, alone) => {
  const content = lesson([
    { type: 'guitarChord', w: 12 },
    { type: 'fretboard', config: { show: 'both' } },
    { type: 'piano', config: { show: 'chord' } },
    { type: 'fretboard' },
  ]);
  const options = {
    ...HANDOUT,
    form: 'questions',
    treatments: [{ id: 'w0', as }],
  };
  expect(Object.fromEntries(questionsOf(content, options))).toMatchObject({
    w1: `Mark the notes of ${over} over E major`,
    w2: `Mark the notes of ${alone} (root position)`,
    w3: 'Mark the notes of E major',
  });
});
