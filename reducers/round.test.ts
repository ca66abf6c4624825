import { GAME_IDS } from '../model/games/catalogue';
import { DAY_MS, learn } from '../model/games/knowledge';
import { drillFor, WHOLE_NECK } from '../model/games/practice';
import { pitchIn } from '../widgets/drill';
import { resultOf, roundReducer, startRound } from './round';

const NECK = drillFor(WHOLE_NECK);
const EVERY_E = [600, 612, 507, 402, 309, 205, 100, 112];

/** With no luck, the first question is the first place: the low E. */
const start = (terms = {}, luck = 0) =>
  startRound(
    {
      id: 'round',
      game: 'find-the-note',
      drill: NECK,
      timed: true,
      playedAt: 0,
      knowledge: new Map(),
      ...terms,
    },
    { at: 0, luck },
  );
const play = (round, ...moves) =>
  moves.reduce(
    (state, move) => roundReducer(state, { at: state.at, luck: 0, ...move }),
    round,
  );
const tap = (round, ...places) =>
  play(round, ...places.map(place => ({ type: 'answer', place })));
const seeded = seed => () => (seed = (seed * 48271) % 2147483647) / 2147483647;

describe('Find the note', () => {
  test('a new note comes only when all are found, at frets 0 and 12 too', () => {
    const nearly = tap(start(), ...EVERY_E.slice(0, -1));
    expect(nearly.question).toEqual({ pitch: 4, places: EVERY_E });
    const done = tap(nearly, 112);
    expect(done.question.pitch).not.toBe(4);
    expect(resultOf(done)).toMatchObject({ score: 8, hits: EVERY_E });
  });

  test('each position scores once, right or wrong', () => {
    expect(resultOf(tap(start(), 600, 507, 600, 301, 402, 301))).toMatchObject({
      correct: 3,
      wrong: 1,
      score: 2,
    });
  });

  test('a double tap on the last place costs nothing', () => {
    expect(resultOf(tap(start(), ...EVERY_E, 112)).score).toBe(8);
  });

  test('a wrong tap counts against the place it was aimed at, though that is found next', () => {
    expect(resultOf(tap(start(), 611, 610, 612, 507, 508))).toMatchObject({
      score: -1,
      hits: [507],
      misses: [612, 508],
    });
  });

  test('the right note outside the drill is no mistake', () => {
    const drill = drillFor({ ...WHOLE_NECK, strings: [6] });
    const round = tap(start({ drill }), 507);
    expect([round.last.verdict, round.answers]).toEqual(['outside', []]);
  });

  test('a drill of one place asks it again', () => {
    const drill = { ...NECK, places: [503] };
    expect(resultOf(tap(start({ drill }), 503, 503)).score).toBe(2);
  });
});

test('Name the fret takes one answer, and never asks a place twice running', () => {
  const round = play(
    start({ game: 'name-the-fret' }),
    { type: 'answer', pitch: 4 },
    { type: 'answer', pitch: 4 },
  );
  expect(resultOf(round)).toMatchObject({
    score: 0,
    hits: [600],
    misses: [601],
  });
});

describe('the clock', () => {
  test('an answer scores until the minute is up', () => {
    const round = play(
      start(),
      { type: 'answer', place: 600, at: 59_999 },
      { type: 'answer', place: 612, at: 60_000 },
    );
    expect(round.phase).toBe('over');
    expect(resultOf(round)).toMatchObject({ score: 1, standard: true });
    expect(play(round, { type: 'resume' })).toBe(round);
  });

  test('a pause takes no time and no answers', () => {
    const round = play(
      start(),
      { type: 'pause', at: 10_000 },
      { type: 'answer', place: 600, at: 20_000 },
      { type: 'resume', at: 500_000 },
      { type: 'tick', at: 501_000 },
    );
    expect(round).toMatchObject({
      phase: 'playing',
      elapsed: 11_000,
      answers: [],
    });
  });

  test.each([
    ['without a clock', { timed: false }, 90_000],
    ['finished early', {}, 59_000],
    [
      'of naturals',
      { drill: drillFor({ ...WHOLE_NECK, naturalsOnly: true }) },
      60_000,
    ],
    ['in another tuning', { drill: { ...NECK, tuning: 'dropD' } }, 60_000],
  ])('a round %s is practice', (_, terms, at) => {
    const round = play(start(terms), { type: 'finish', at });
    expect([round.phase, resultOf(round).standard]).toEqual(['over', false]);
  });
});

test('another tuning has its own notes, and leaves the map alone', () => {
  const round = start({ drill: { ...NECK, tuning: 'dropD' } });
  expect(round.question.pitch).toBe(2);
  expect(resultOf(tap(round, 600, 400, 610))).toMatchObject({
    correct: 2,
    wrong: 1,
    hits: [],
    misses: [],
  });
});

test('practice asks only for the chosen strings, frets and naturals', () => {
  const drill = drillFor({ strings: [5], frets: [2, 7], naturalsOnly: true });
  const asked = Array.from({ length: 60 }, seeded(1)).flatMap(luck =>
    GAME_IDS.flatMap(game => start({ game, drill }, luck).question.places),
  );
  expect([...new Set(asked)].sort()).toEqual([502, 503, 505, 507]);
});

describe.each([
  ['find-the-note', 5],
  ['name-the-fret', 25],
])('questions of %s', (game, perRound) => {
  const WEAK = [608, 506, 409, 311, 207];

  function reply(round, place, luck) {
    const { pitch } = round.question;
    const slips = WEAK.includes(place);
    return game === 'name-the-fret'
      ? play(round, {
          type: 'answer',
          pitch: slips ? (pitch + 1) % 12 : pitch,
          luck,
        })
      : play(slips ? tap(round, place - 1) : round, {
          type: 'answer',
          place,
          luck,
        });
  }

  test.each([1, 2, 3])(
    'come at least twice as often for five places that keep being missed (seed %d)',
    seed => {
      const random = seeded(seed);
      const results = [];
      const asked = [];
      for (let count = 0; count < 40; count++) {
        const playedAt = (count * DAY_MS) / 3;
        let round = start(
          { game, playedAt, knowledge: learn(results) },
          random(),
        );
        for (let question = 0; question < perRound; question++) {
          asked.push(...round.question.places);
          for (const place of round.question.places) {
            round = reply(round, place, random());
          }
        }
        results.push(resultOf(round));
      }
      const weak = asked.filter(place => WEAK.includes(place)).length;
      const ratio = weak / 5 / ((asked.length - weak) / 73);
      expect(ratio).toBeGreaterThanOrEqual(2);
      expect(new Set(asked).size).toBeGreaterThan(75);
    },
  );

  test('lean toward places not seen for long', () => {
    const fresh = NECK.places.filter(place => pitchIn(NECK, place) !== 0);
    const playedAt = 30 * DAY_MS;
    const knowledge = learn([
      { hits: NECK.places, misses: [], playedAt: 0 },
      { hits: fresh, misses: [], playedAt },
    ]);
    const random = seeded(1);
    const pitches = Array.from(
      { length: 600 },
      () => start({ game, knowledge, playedAt }, random()).question.pitch,
    );
    expect(pitches.filter(pitch => pitch === 0).length).toBeGreaterThan(
      (2 * 600) / 12,
    );
  });
});
