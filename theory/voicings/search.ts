import { definingTones } from '../chords/tones';
import { everyIn, LAST_FRET, STANDARD_TUNING } from '../neck';
import { pitchClass } from '../notes';
import type { Chord } from '../types';
import { MUTED, WIDEST_STRETCH } from './frets';
import type { Frets } from './types';

/** A hand can damp one string between those that sound, or the two beside the bass. */
function canDamp(frets: Frets, sounding: number) {
  const first = frets.findIndex(fret => fret !== MUTED);
  const last = frets.findLastIndex(fret => fret !== MUTED);
  const skipped = last - first + 1 - sounding;
  if (skipped === 0) {
    return true;
  }
  const gap = frets.indexOf(MUTED, first);
  return skipped === 1
    ? frets[gap - 1] > 0 || frets[gap + 1] > 0
    : skipped === 2 &&
        frets[first] > 0 &&
        gap === first + 1 &&
        frets[gap + 1] === MUTED &&
        sounding === 4;
}

/** Every shape within a hand's stretch that has the chord's defining tones and nothing foreign. */
export function shapesOf(chord: Chord): Frets[] {
  const own = chord.tones.map(tone => tone.pitchClass);
  const [root, bass] = [chord.root, chord.bass].map(pitchClass);
  const needs = definingTones(chord)
    .slice(1)
    .map(group => group.map(tone => tone.pitchClass));
  const fretsWith = (pitches: number[]) =>
    STANDARD_TUNING.map(open =>
      everyIn([0, LAST_FRET]).filter(fret =>
        pitches.includes((open + fret) % 12),
      ),
    );
  const upperFrets = fretsWith(own);
  const bassFrets = bass === root ? upperFrets : fretsWith([bass]);

  const shapes: Frets[] = [];
  const frets = STANDARD_TUNING.map(() => MUTED);
  const heard = new Array<number>(12).fill(0);
  const isHeard = (pitch: number) => heard[pitch] > 0;
  const countMissing = (count: number, group: number[]) =>
    group.some(isHeard) ? count : count + 1;

  /** Only a close four-string voicing of a ninth or more leaves its root to the bass player. */
  const hasRoot = (sounding: number) =>
    isHeard(root) ||
    (own.length > 4 &&
      bass === root &&
      sounding >= 4 &&
      sounding <= Math.max(4, needs.length) &&
      !frets.includes(0));

  function extend(
    string: number,
    sounding: number,
    lowest: number,
    low: number,
    high: number,
  ) {
    if (needs.reduce(countMissing, 0) > frets.length - string) {
      return;
    }
    if (string === frets.length) {
      if (hasRoot(sounding) && canDamp(frets, sounding)) {
        shapes.push(frets.slice());
      }
      return;
    }
    for (const fret of (sounding ? upperFrets : bassFrets)[string]) {
      const note = STANDARD_TUNING[string] + fret;
      const from = fret > 0 ? Math.min(low, fret) : low;
      const to = Math.max(high, fret);
      if (to - from <= WIDEST_STRETCH && note > lowest) {
        frets[string] = fret;
        heard[note % 12]++;
        extend(string + 1, sounding + 1, lowest || note, from, to);
        heard[note % 12]--;
      }
    }
    frets[string] = MUTED;
    extend(string + 1, sounding, lowest, low, high);
  }

  extend(0, 0, 0, LAST_FRET, 0);
  return shapes;
}
