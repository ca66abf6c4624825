import fc from 'fast-check';
import { createSound } from '.';
import { melody, strike } from '../../theory/phrase';
import { watchable } from '../watchable';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const pass = seconds => jest.advanceTimersByTime(seconds * 1000);
const stall = seconds => jest.setSystemTime(Date.now() + seconds * 1000);
const rounded = time => Math.round(time * 1e6) / 1e6;
const loop = (notes, pace) => ({
  instrument: 'piano',
  loop: notes.length * pace,
  steps: melody('piano', notes, pace).steps.map(step => ({
    ...step,
    length: pace,
  })),
});

function setUp(overrides = {}) {
  const started = [];
  const foreground = watchable(true);
  const output = {
    now: () => Date.now() / 1000,
    capacity: 12,
    kept: [],
    keep: samples => (output.kept = samples),
    ready: () => true,
    start(sample, at) {
      const note = { sample, at: rounded(at) };
      started.push(note);
      return { endAt: time => (note.end = rounded(time)) };
    },
    setGain: jest.fn(),
    silence: watchable(undefined),
    ...overrides,
  };
  const heard = () => started.filter(note => note.end > note.at);
  const listOf = field => heard().map(note => note[field]);
  const sound = createSound(output, foreground);
  return { sound, output, foreground, heard, listOf };
}

test('a tap starts at once, and is lit for a second', () => {
  const { sound, heard } = setUp();
  pass(5);
  sound.play(strike('guitar', [48]), { owner: 'neck' });
  expect(heard()).toEqual([{ sample: 'guitar-48', at: 5, end: 8 }]);
  pass(0.9);
  expect(sound.sounding.get()).toEqual({ notes: [48] });
  pass(0.2);
  expect(sound.sounding.get()).toEqual({ notes: [] });
  expect(jest.getTimerCount()).toBe(0);
});

test('a strum is 30 ms a note, and a seventh note ends the oldest', () => {
  const { sound, listOf } = setUp();
  sound.play(strike('guitar', [40, 47, 52, 56, 59, 64], 'strum'));
  pass(1);
  sound.play(strike('piano', [72]));
  expect(listOf('at')).toEqual([0, 0.03, 0.06, 0.09, 0.12, 0.15, 1]);
  expect(listOf('end')).toEqual([1, 3.03, 3.06, 3.09, 3.12, 3.15, 4]);
});

describe('a bend', () => {
  const bendTo = semitones => [
    { at: 0, semitones: 0 },
    { at: 0.1, semitones },
    { at: 0.4, semitones },
    { at: 0.5, semitones: 0 },
  ];
  const lick = (...amounts) => ({
    instrument: 'guitar',
    steps: amounts.map((amount, at) => ({
      at,
      notes: [62],
      bends: [bendTo(amount)],
      length: 1,
    })),
  });

  test('is one note that glides, and its light follows', () => {
    const start = jest.fn(() => ({ endAt() {} }));
    const { sound } = setUp({ glides: true, start });
    sound.play(lick(2));
    expect(start.mock.calls).toEqual([['guitar-62', 0, bendTo(2)]]);
    const lit = [0, 0.3, 0.3].flatMap(seconds => {
      pass(seconds);
      return sound.sounding.get().notes;
    });
    expect(lit).toEqual([62, 64, 62]);
  });

  test('is plucked at its top by an output that cannot glide', () => {
    const { sound, output, listOf } = setUp({ glides: false });
    sound.play(lick(2, 0.5, 2));
    expect(output.kept).toContain('guitar-64');
    sound.revise(lick(2, 0.5, 3));
    pass(3);
    expect(listOf('sample')).toEqual(['guitar-64', 'guitar-62', 'guitar-65']);
  });
});

test('a note struck again takes its own voice', () => {
  const { sound, listOf } = setUp();
  sound.play(strike('piano', [48, 60]));
  pass(1);
  sound.play(strike('piano', [60]));
  expect(listOf('end')).toEqual([3, 1, 4]);
});

test('taps over a loop all sound, and never make more than six voices', () => {
  const tap = fc.record({
    wait: fc.integer({ min: 1, max: 600 }),
    note: fc.integer({ min: 40, max: 60 }),
  });
  const chords = loop([60, 62, 64], 0.7);
  chords.steps.forEach(step => {
    step.notes = [0, 3, 7, 10, 14].map(rise => step.notes[0] + rise);
  });
  const property = fc.property(fc.array(tap, { minLength: 8 }), taps => {
    const { sound, heard, listOf } = setUp();
    sound.play(chords);
    for (const { wait, note } of taps) {
      jest.advanceTimersByTime(wait);
      sound.play(strike('guitar', [note]));
    }
    const voicesAt = time =>
      heard().filter(({ at, end }) => at <= time && time < end).length;
    expect(Math.max(...listOf('at').map(voicesAt))).toBe(6);
    expect(listOf('sample').filter(name => /guitar/.test(name))).toEqual(
      taps.map(({ note }) => `guitar-${note}`),
    );
    sound.stop();
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a note that the guitar lacks is played by the piano, or not at all', () => {
  const { sound, listOf } = setUp();
  sound.play(strike('guitar', [20, 35, 36, 88, 89, 109, NaN]));
  expect(listOf('sample').join(' ')).toBe(
    'piano-35 guitar-36 guitar-88 piano-89',
  );
});

test('a sequence gives its cues in time, from the chosen step, and then ends', () => {
  const { sound, listOf } = setUp();
  sound.play(melody('piano', [60, 62, 64], 0.5), { owner: 'wheel', from: 1 });
  expect(sound.sounding.get()).toEqual({
    notes: [62],
    owner: 'wheel',
    cue: '1',
  });
  pass(0.52);
  expect(sound.sounding.get()).toEqual({
    notes: [64],
    owner: 'wheel',
    cue: '2',
  });
  pass(1);
  expect(sound.sounding.get()).toEqual({ notes: [] });
  expect(listOf('at')).toEqual([0, 0.5]);
});

test('a loop neither drifts nor drops a beat when the main thread is often busy', () => {
  const { sound, listOf } = setUp();
  const pace = 60 / 97;
  sound.play(loop([60, 62, 64], pace));
  for (let round = 0; round < 300; round++) {
    stall(1.2);
    pass(0.1);
  }
  expect(listOf('at').length).toBeGreaterThan(390 / pace);
  expect(listOf('at')).toEqual(listOf('at').map((_, n) => rounded(n * pace)));
});

test('after a long stall a loop is back on the beat, with no burst of missed notes', () => {
  const { sound, listOf } = setUp();
  sound.play(loop([60, 62], 1));
  stall(10.4);
  pass(0.02);
  expect(listOf('at')).toEqual([0, 1, 11]);
});

test('a new key and tempo keep the place', () => {
  const { sound, heard } = setUp();
  sound.play(loop([60, 62, 64], 1), { owner: 'circle' });
  pass(4.5);
  sound.revise(loop([70, 72, 74], 0.5));
  expect(sound.sounding.get()).toMatchObject({ owner: 'circle', cue: '1' });
  expect(heard().slice(4, 7)).toMatchObject([
    { sample: 'piano-62', at: 4, end: 4.75 },
    { sample: 'piano-74', at: 4.75 },
    { sample: 'piano-70', at: 5.25 },
  ]);
});

test('revising to fewer steps goes on, to none stops, and starts nothing after that', () => {
  const { sound } = setUp();
  sound.play(loop([60, 62, 64], 1), { owner: 'circle' });
  pass(2.5);
  sound.revise(loop([70], 1));
  pass(0.6);
  expect(sound.sounding.get().notes).toEqual([70]);
  sound.revise(loop([], 1));
  sound.revise(loop([60, 62], 1));
  expect(sound.sounding.get()).toEqual({ notes: [] });
});

test('a sequence replaces the one before and leaves taps ringing', () => {
  const { sound, heard } = setUp();
  sound.play(strike('guitar', [40]));
  sound.play(loop([60, 62], 1));
  pass(0.5);
  sound.play(loop([70], 2));
  expect(heard()).toEqual([
    { sample: 'guitar-40', at: 0, end: 3 },
    { sample: 'piano-60', at: 0, end: 0.5 },
    { sample: 'piano-70', at: 0.5, end: 2.5 },
  ]);
});

test('going to the background stops everything', () => {
  const { sound, foreground, listOf } = setUp();
  sound.play(loop([60, 62], 1), { owner: 'tab' });
  pass(0.5);
  foreground.set(false);
  pass(5);
  expect(listOf('end')).toEqual([0.5]);
  expect(sound.sounding.get()).toEqual({ notes: [] });
});

test('a strum waits whole for its samples, unless it was stopped meanwhile', async () => {
  const ready = () => new Promise(resolve => setTimeout(resolve, 200, true));
  const { sound, heard } = setUp({ ready });
  sound.play(strike('piano', [60]));
  sound.play(loop([60, 62], 1));
  sound.stop();
  sound.play(strike('guitar', [40, 47], 'strum'));
  await jest.advanceTimersByTimeAsync(200);
  expect(heard()).toMatchObject([
    { sample: 'guitar-40', at: 0.2 },
    { sample: 'guitar-47', at: 0.23 },
  ]);
});

test('widgets share the capacity, what plays comes first, and all is let go afterwards', () => {
  const { sound, output } = setUp();
  const octave = Array.from({ length: 12 }, (_, rise) => 60 + rise);
  const releases = ['guitar', 'piano'].map(each => sound.prepare(each, octave));
  pass(0);
  expect(output.kept).toEqual(
    octave.slice(0, 6).flatMap(note => [`guitar-${note}`, `piano-${note}`]),
  );
  sound.play(loop([30, 31], 1));
  expect(output.kept.slice(0, 3)).toEqual([
    'piano-30',
    'piano-31',
    'guitar-60',
  ]);
  expect(output.kept).toHaveLength(12);
  sound.stop();
  releases.forEach(release => release());
  pass(1);
  expect(output.kept).toEqual([]);
});

test('silence is put down to the app’s own volume first', () => {
  const { sound, output } = setUp();
  output.silence.set('muted');
  sound.setVolume(0);
  expect(sound.silence.get()).toBe('volume');
  sound.setVolume(0.5);
  expect(sound.silence.get()).toBe('muted');
  expect(output.setGain).toHaveBeenLastCalledWith(0.25);
});
