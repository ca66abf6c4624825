import type { Heard } from '../../drawing/types';
import { hasDegree } from '../../theory/chords/tones';
import { diatonicChords, type DiatonicChord } from '../../theory/diatonic';
import {
  fifthsOf,
  keySignature,
  noteAtFifths,
  rootsFor,
} from '../../theory/keys';
import { mod12, pitchClass } from '../../theory/notes';
import type { Scene } from '../kind';
import { sounds } from '../scaleSound';

/** Radii are shares of the whole. `lead` is how many fifths a ring's roots lie above the major key's. */
const RINGS = [
  {
    scale: 'major',
    suffix: '',
    triad: [0, 4, 7],
    lead: 0,
    outer: 1,
    inner: 0.73,
    size: 0.098,
  },
  {
    scale: 'minor',
    suffix: 'm',
    triad: [0, 3, 7],
    lead: 3,
    outer: 0.73,
    inner: 0.49,
    size: 0.08,
  },
  {
    suffix: '°',
    triad: [0, 3, 6],
    lead: 5,
    outer: 0.49,
    inner: 0.28,
    size: 0.07,
  },
];
const HOURS = Array.from({ length: 12 }, (_, hour) => hour);

export interface Wedge {
  ring: (typeof RINGS)[number];
  hour: number;
  root: string;
  /** The key's chord that stands here. */
  chord?: DiatonicChord;
}

const ringOf = (chord: DiatonicChord) =>
  RINGS[hasDegree(chord, '3') ? 0 : hasDegree(chord, 'b5') ? 2 : 1];

export function wedgesOf({ key, accidentals }: Scene): Wedge[] {
  const { fifths } = keySignature(key.root, key.scale);
  const chords = diatonicChords(key.root, key.scale, 3);
  return RINGS.flatMap(ring => {
    const roots = rootsFor(ring.scale ?? 'locrian', accidentals);
    return HOURS.map(hour => {
      const chord = chords.find(
        it =>
          ringOf(it) === ring && mod12(fifthsOf(it.root) - ring.lead) === hour,
      );
      // The key's neighbours are spelled as it is.
      const away = mod12(hour - fifths + 1) - 1;
      const root =
        away <= 1
          ? noteAtFifths(fifths + away + ring.lead)
          : roots[mod12(7 * (hour + ring.lead))];
      return { ring, hour, chord, root: chord?.root ?? root };
    });
  });
}

/** The triads within what sounds. Dm7 holds two, so the one on its bass wins. */
export function heardWedges(wedges: Wedge[], heard: Heard) {
  const within = wedges.filter(({ root, ring }) =>
    ring.triad.every(it => sounds(heard, pitchClass(root) + it)),
  );
  const bass = mod12(Math.min(...heard.notes));
  const onBass = within.filter(({ root }) => pitchClass(root) === bass);
  return onBass.length > 0 ? onBass : within;
}
