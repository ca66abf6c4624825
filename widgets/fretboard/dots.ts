import { isAt, LAST_FRET, midiAt, TUNINGS, within } from '../../theory/neck';
import { mod12, pitchClass } from '../../theory/notes';
import { scaleTones } from '../../theory/scales';
import type { Key } from '../../theory/types';
import type { Config, Dot } from './config';

const onNeck = ({ fret }: Dot) => within([0, LAST_FRET], fret);

/** How far a note of one scale bends to keep its degree in another: -1 for the third, from major to minor. */
function bendOf(midi: number, from: Key, to: Key) {
  const [before, after] = [scaleTones(from), scaleTones(to)];
  const index = before.findIndex(tone => tone.pitchClass === mod12(midi));
  return index >= 0 && before.length === after.length
    ? after[index].semitones - before[index].semitones
    : 0;
}

/**
 * The user's own dots in any key, one to a position. They slide together, the
 * way that keeps most of them on the neck, and the rest come round an octave.
 */
export function dotsIn({ own, tuning }: Config, key: Key): Dot[] {
  if (!own || (own.key.root === key.root && own.key.scale === key.scale)) {
    return own?.dots ?? [];
  }
  const up = mod12(pitchClass(key.root) - pitchClass(own.key.root));
  const [near, far] = (up <= 6 ? [up, up - 12] : [up - 12, up]).map(shift =>
    own.dots.map(dot => {
      const bend = bendOf(midiAt(dot, TUNINGS[tuning].notes), own.key, key);
      return { ...dot, fret: dot.fret + shift + bend };
    }),
  );
  return (far.filter(onNeck).length > near.filter(onNeck).length ? far : near)
    .map(dot => (onNeck(dot) ? dot : { ...dot, fret: mod12(dot.fret) }))
    .flatMap(dot =>
      // The marker to hide may have moved to either end of the neck.
      dot.hidden && mod12(dot.fret) === 0
        ? [0, LAST_FRET].map(fret => ({ ...dot, fret }))
        : dot,
    )
    .filter((dot, index, dots) => dots.findIndex(isAt(dot)) === index);
}
