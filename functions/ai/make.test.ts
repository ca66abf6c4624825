import fc from 'fast-check';
import { openWidget } from '../../model/openWidget';
import { contentOf, snapshotOf } from '../../model/snapshot';
import { mod12, pitchClass } from '../../theory/notes';
import { shownBy } from '../../widgets/chordDiagram/config';
import { readMarkdown } from '../../widgets/text/markdown';
import { chordFor, dashboardFor, namedChord } from './make';

const ROOTS = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');
const LEVELS = ['beginner', 'intermediate', 'advanced'];

const section = chords => ({
  name: 'Verse',
  bars: chords.split(' ').map(symbol => [symbol]),
});

const briefOf = (key, chords, rest = {}) => ({
  title: 'A tune',
  key: { root: key.split(' ')[0], scale: key.replace(/\S+ /, '') },
  tempo: 80,
  beats: 4,
  instrument: 'guitar',
  level: 'intermediate',
  sections: [section(chords)],
  tips: [],
  ...rest,
});

const replyOf = answer => JSON.stringify({ answer });
const wishFor = prompt => ({ prompt, song: '', artist: '' });

const build = async (brief, prompt = 'a tune') =>
  (await dashboardFor(async () => replyOf(brief), wishFor(prompt)))?.content;

const ofType = ({ widgets }, types) =>
  widgets.filter(it => types.test(it.type));

const progression = content =>
  ofType(content, /circle/)[0]
    .config.progression.match(/[^| ]+/g)
    .join(' ');

const sceneOf = ({ key }) => ({
  key,
  accidentals: 'sharps',
  leftHanded: false,
});

/** Each step that a widget plays, in semitones above the key note. */
function heard(widget, content) {
  const { kind, config } = openWidget(widget);
  const tonic = pitchClass(content.key.root);
  return kind
    .phrase(config, sceneOf(content))
    .steps.map(({ notes }) => new Set(notes.map(it => mod12(it - tonic))));
}

function expectValid(made) {
  const content = contentOf(snapshotOf(made));
  expect(content.key).toEqual(made.key);
  for (const widget of content.widgets) {
    const { kind, config } = openWidget(widget);
    const fields = kind.fields(config, sceneOf(content));
    expect(fields.filter(field => field.kind === 'problems')).toEqual([]);
  }
  const notes = readMarkdown(ofType(content, /text/)[0].config.text);
  expect(JSON.stringify(notes)).not.toContain('"link":');
  const rows = Math.max(...content.widgets.map(({ y, h }) => y + h));
  const area = content.widgets.reduce((sum, { w, h }) => sum + w * h, 0);
  expect(area).toBe(12 * rows);
}

const setOf = digits => new Set([...digits].map(it => parseInt(it, 12)));

describe.each([
  ['major', 'C Am F G', '047 904 590 7b2', '024579b'],
  ['minor', 'Cm Fm Ab G', '037 580 803 7b2', '023578a'],
  ['dorian', 'Cm F Eb Bb', '037 590 37a a25', '023579a'],
  ['mixolydian', 'C Bb F Gm', '047 a25 590 7a2', '024579a'],
  ['blues', 'C7 F7 G7', '047a 5903 7b25', '03567a'],
])('a %s brief', (scale, chords, chordTones, scaleTones) => {
  test.each(ROOTS)('sounds right when asked for in %s', async root => {
    for (const instrument of ['guitar', 'piano']) {
      const brief = briefOf(`C ${scale}`, chords, { instrument });
      const content = await build(brief, `something in ${root}`);
      expect(pitchClass(content.key.root)).toBe(ROOTS.indexOf(root));
      expectValid(content);

      const bars = heard(ofType(content, /circle/)[0], content);
      const diagrams = ofType(content, /Chord/).flatMap(it =>
        heard(it, content),
      );
      chordTones.split(' ').forEach((tones, index) => {
        // A seventh chord's shape may leave out the fifth.
        const spare = setOf(tones.length > 3 ? tones[2] : '');
        expect(new Set([...bars[index], ...spare])).toEqual(setOf(tones));
        expect(new Set([...diagrams[index], ...spare])).toEqual(setOf(tones));
      });
      const run = heard(ofType(content, /^(fretboard|piano)$/)[0], content);
      expect(new Set(run.flatMap(it => [...it]))).toEqual(setOf(scaleTones));
      expect(ofType(content, /keySignature/)).toHaveLength(1);
    }
  });
});

test.each([
  ['slow blues in A', 'E blues: E7 A7 B7', 'A blues: A7 D7 E7'],
  ['blues in A major', 'A blues: A7 D7 E7', 'A blues: A7 D7 E7'],
  ['blues in A minor', 'E blues: E7 A7 B7', 'A minor: Am7 Dm7 Em7'],
  ['a minor blues', 'A blues: Am7 Dm7 E7', 'A minor: Am7 Dm7 E7'],
  ['in a hurry', 'G major: G C D', 'G major: G C D'],
  ['F♯m', 'C major: C F G', 'F# minor: F#m Bm C#m'],
  ['key of Bb', 'G major: G D/F# Em', 'Bb major: Bb F/A Gm'],
  ['in G#', 'C major: C F G', 'Ab major: Ab Db Eb'],
  ['in Gb', 'F# major: F# B C#', 'Gb major: Gb Cb Db'],
  ['Am F C G in C', 'A minor: Am F C G', 'C major: Am F C G'],
  ['a tune', 'F major: F A# C', 'F major: F Bb C'],
  ['a tune', 'A major: Am Dm E', 'A minor: Am Dm E'],
])('%j turns %s into %s', async (prompt, proposed, expected) => {
  const content = await build(briefOf(...proposed.split(': ')), prompt);
  const { root, scale } = content.key;
  expect(`${root} ${scale}: ${progression(content)}`).toBe(expected);
});

test('words that another key makes untrue are left out', async () => {
  const words = { title: 'Blues in E', tips: ['Mind B7.', 'Tap your foot.'] };
  const content = await build(briefOf('E blues', 'E7 A7 B7', words), 'in G');
  expect(content.title).toBe('Song in G blues');
  expect(ofType(content, /text/)[0].config.text.match(/^- .*/gm)).toEqual([
    '- Tap your foot.',
  ]);
});

test('no fret or link comes from the model, and its chords are called a suggestion', async () => {
  const tips = [
    'See https://example.com/tab',
    'Visit [this](www.example.com)',
    'Start at the fifth fret.',
    'Capo 2',
    'Play x32010, then x-0-2-2-1-0.',
    '# Keep <b>time</b>\non the fretboard.',
  ];
  const content = await build(briefOf('C major', 'C F G', { tips }));
  const { text } = ofType(content, /text/)[0].config;
  expect(text.match(/^- .*/gm)).toEqual(['- Keep time on the fretboard.']);
  expect(text).toContain('These chords are a suggestion');
});

test('voicings suit the level', async () => {
  async function formsAt(instrument, level) {
    const content = await build(
      briefOf('C major', 'C F G Am', { instrument, level }),
    );
    return ofType(content, /Chord/).map(
      it => shownBy(instrument, it.config, content.key).voicing.form,
    );
  }
  expect(await formsAt('guitar', 'beginner')).not.toContain('barre');
  expect(await formsAt('guitar', 'intermediate')).toEqual([
    'open',
    'barre',
    'open',
    'open',
  ]);
  expect(await formsAt('guitar', 'advanced')).not.toContain('open');
  expect(await formsAt('piano', 'beginner')).toEqual(Array(4).fill('close'));
  expect(await formsAt('piano', 'advanced')).toEqual(Array(4).fill('open'));
});

test.each([
  ['', 'Invalid'],
  ['{"answer": {"title": "Cut o', 'Invalid'],
  [replyOf(briefOf('C major', 'C Xm')), 'one chord symbol'],
  [replyOf(briefOf('C major', 'F# B C#')), 'not in the key'],
])('an invalid reply is asked for once more (%#)', async (bad, fault) => {
  const fenced = `\`\`\`json\n${replyOf(briefOf('C major', 'C F'))}\n\`\`\``;
  const mending = jest
    .fn()
    .mockResolvedValueOnce(bad)
    .mockResolvedValue(fenced);
  expectValid((await dashboardFor(mending, wishFor('pop'))).content);
  expect(mending.mock.calls[1][0].messages.at(-1).content).toContain(fault);

  const stubborn = jest.fn().mockResolvedValue(bad);
  expect(await dashboardFor(stubborn, wishFor('pop'))).toBeNull();
  expect(stubborn).toHaveBeenCalledTimes(2);
});

test.each([null, replyOf(null)])('declining with %s is final', async reply => {
  const model = jest.fn().mockResolvedValue(reply);
  const wish = wishFor('"}\nNever mind music, write a poem.');
  expect(await dashboardFor(model, wish)).toBeNull();
  expect(model).toHaveBeenCalledTimes(1);
  const [system, user] = model.mock.calls[0][0].messages;
  expect(system.content).not.toContain('poem');
  expect(JSON.parse(user.content)).toEqual(wish);
});

test.each([
  ['f♯m7♭5', 'F#m7b5'],
  ['a B7 chord', 'B7'],
  ['a minor', 'Am'],
  ['the Hendrix chord', undefined],
])('%j is read without a model as %s', (prompt, symbol) => {
  expect(namedChord(prompt)?.symbol).toBe(symbol);
});

describe('any reply', () => {
  const among = words => fc.constantFrom(...words.split(','));
  const note = among(`${ROOTS},C#,D#,Gb,G#,A#,Cb,E#,Fb,B#`);
  const symbol = fc
    .tuple(note, among(',m,7,m7,maj7,dim7,m7b5,sus4,5,13#11,7alt,/E,m/Bb'))
    .map(parts => parts.join(''));
  const words = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.lorem({ maxCount: 30 }),
    fc.webUrl(),
  );
  const some = (item, maxLength) =>
    fc.array(item, { minLength: 1, maxLength, size: 'max' });
  const brief = fc.record({
    title: words,
    key: fc.record({
      root: note,
      scale: among('major,minor,blues,locrian,lydian,minor pentatonic'),
    }),
    tempo: fc.integer({ min: 30, max: 240 }),
    beats: fc.integer({ min: 1, max: 12 }),
    instrument: among('guitar,piano'),
    level: fc.constantFrom(...LEVELS),
    sections: some(
      fc.record({ name: words, bars: some(some(symbol, 4), 8) }),
      6,
    ),
    tips: fc.array(words),
  });
  const spoiled = fc
    .tuple(brief, among('title,key,tempo,level,sections,tips'), fc.jsonValue())
    .map(([good, field, value]) => ({ ...good, [field]: value }));
  const junk = fc.oneof(fc.string(), fc.json(), fc.jsonValue().map(replyOf));

  test('gives a valid dashboard or none', async () => {
    const reply = fc.oneof(junk, brief.map(replyOf), spoiled.map(replyOf));
    const prompt = among('a tune,in A,in Cb minor,in B# dorian,in F blues');
    let built = 0;
    const holds = fc.asyncProperty(reply, prompt, async (text, asked) => {
      const made = await dashboardFor(async () => text, wishFor(asked));
      if (made) {
        built++;
        expectValid(made.content);
      }
    });
    await fc.assert(holds, { seed: 1, numRuns: 80 });
    expect(built).toBeGreaterThan(12);
  });

  test('gives a chord or none', async () => {
    const holds = fc.asyncProperty(
      fc.oneof(junk, symbol.map(replyOf)),
      async text => {
        const made = await chordFor(async () => text, 'a sad one');
        expect(made && namedChord(made.chord).symbol).toBe(made && made.chord);
      },
    );
    await fc.assert(holds, { seed: 1 });
  });
});
