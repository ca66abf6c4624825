import { cached } from '../cached';
import { parseChord } from '../chords';
import { definingTones, inversionOf } from '../chords/tones';
import { mod12, pitchClass } from '../notes';
import type { Chord, Role, Tone } from '../types';
import { leftShare, pianoFingers } from './hands';
import type { PianoVoicing } from './types';

/** As many as can sound at once. */
export const MOST_NOTES = 6;

/** The lowest MIDI note on which each kind of voicing starts. */
const FLOORS = { rootless: 50, bass: 43, right: 55 };

/** Pitch classes from the bottom up, for each hand. */
interface Layout {
  form: string;
  left: number[];
  right: number[];
}

const pitchesOf = (tones: Tone[]) => [
  ...new Set(tones.map(it => it.pitchClass)),
];

const closeFrom = (start: number, pitches: number[]) =>
  [...pitches].sort((a, b) => mod12(a - start) - mod12(b - start));

/** The same notes within an octave, from each of them in turn. */
const turnsOf = (pitches: number[]) =>
  pitches.map(start => closeFrom(start, pitches));

/** Each pitch class as the next such note up, the first at or above `floor`. */
function stack(pitches: number[], floor: number) {
  let last = floor - 1;
  return pitches.map(pitch => (last += 1 + mod12(pitch - last - 1)));
}

/** The defining tones above the root, and as many spare ones as make four for a hand. */
function upperTones(chord: Chord) {
  const defining = definingTones(chord)
    .slice(1)
    .map(group => group[group.length - 1]);
  const spare = chord.tones
    .filter(
      tone => ['5', '9'].includes(tone.degree) && !defining.includes(tone),
    )
    .reverse()
    .slice(0, Math.max(0, 4 - defining.length));
  const full = chord.tones.filter(
    it => defining.includes(it) || spare.includes(it),
  );
  return { defining: pitchesOf(defining), full: pitchesOf(full) };
}

function layoutsOf(chord: Chord): Layout[] {
  const [root, bass] = [chord.root, chord.bass].map(pitchClass);
  const { defining, full } = upperTones(chord);
  const [third, fifth, seventh] = (['third', 'fifth', 'seventh'] as Role[]).map(
    role => pitchesOf(chord.tones.filter(tone => tone.role === role)).slice(-1),
  );
  const less = (pitches: number[], taken: number[]) =>
    pitches.filter(pitch => !taken.includes(pitch));
  const each = (form: string, left: number[], rights: number[][]) =>
    rights.map(right => ({ form, left, right }));
  const whole = [root, ...full];
  const close = each('close', [], whole.length <= 4 ? turnsOf(whole) : []);

  if (bass !== root) {
    const above = whole.length > 3 ? less(whole, [bass]) : whole;
    const helped = above.length > 5 ? [root] : [];
    return [
      ...close.filter(({ right }) => right[0] === bass),
      ...each('two hands', [bass, ...helped], turnsOf(less(above, helped))),
    ];
  }
  const overFifth = less(full.length > 2 ? full : [...full, root], fifth);
  const shells = [
    ...each('shell', [root], defining.length === 2 ? turnsOf(defining) : []),
    ...each('shell', [root, ...seventh], turnsOf(less(defining, seventh))),
  ];
  const rootless = turnsOf(full)
    .filter(
      ([start]) => full.length === 4 && [...third, ...seventh].includes(start),
    )
    .map(left => ({ form: 'rootless', left, right: [] }));
  return [
    ...close,
    ...each('two hands', [root], turnsOf(full.length > 2 ? full : whole)),
    ...each('open', [root, ...fifth], fifth.length ? turnsOf(overFifth) : []),
    ...(seventh.length ? shells : []),
    ...rootless,
  ];
}

/** Any rising notes as a voicing of a chord. */
export const pianoVoicing = (
  chord: Chord,
  notes: number[],
  left = leftShare(notes),
): PianoVoicing => ({
  id: `${chord.symbol}_${notes.join('-')}`,
  instrument: 'piano',
  name: chord.symbol,
  root: chord.root,
  quality: chord.quality,
  notes,
  left,
  fingers: pianoFingers(notes, left),
  inversion: inversionOf(chord, notes[0]),
  isTriad: chord.tones.length === 3 && notes.length === 3,
});

/** One hand's inversions climb from root position. Over a bass, the right hand stays near middle C. */
function voice(chord: Chord, { form, left, right }: Layout): PianoVoicing {
  const low = stack(left, right.length ? FLOORS.bass : FLOORS.rootless);
  const floor = low.length
    ? Math.max(FLOORS.right, low[low.length - 1] + 3)
    : stack([pitchClass(chord.root)], FLOORS.right)[0];
  const notes = [...low, ...stack(right, floor)];
  return { ...pianoVoicing(chord, notes, low.length), form };
}

/** A semitone at either edge of the right hand sours a voicing that has room to avoid it. */
const isSour = ({ left, right }: Layout) =>
  left.length > 0 &&
  [right.slice(0, 2), right.slice(-2)].some(([a, b]) => mod12(b - a) === 1);

/** Inversions for one hand, then two-hand, open, shell and rootless voicings. */
export const pianoVoicings = cached((symbol: string): PianoVoicing[] => {
  const chord = parseChord(symbol);
  if (!chord) {
    return [];
  }
  return layoutsOf(chord)
    .filter(layout => !isSour(layout))
    .map(layout => voice(chord, layout))
    .filter(
      ({ notes, fingers }) => notes.length <= MOST_NOTES && fingers[0] > 0,
    )
    .filter(
      ({ id }, index, all) => all.findIndex(it => it.id === id) === index,
    );
});
