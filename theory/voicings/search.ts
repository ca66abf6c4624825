import { definingTones } from '../chords/tones';
import { everyIn, LAST_FRET, STANDARD_TUNING } from '../neck';
import { pitchClass } from '../notes';
import type { Chord } from '../types';
import { MUTED, WIDEST_STRETCH } from './frets';
import type { Frets } from './types';

/** Whether a finger can damp the strings skipped before this one: the two beside the bass, or any one. */
function canSkip(frets: Frets, last: number, string: number, sounding: number) {
  const skipped = string - last - 1;
  if (sounding === 0 || skipped === 0) {
    return true;
  }
  const isFirstGap = frets.lastIndexOf(MUTED, last) <= last - sounding;
  return skipped === 1
    ? isFirstGap && (frets[last] > 0 || frets[string] > 0)
    : skipped === 2 && sounding === 1 && frets[last] > 0;
}

/** Every shape within a hand's stretch that has the chord's defining tones and nothing foreign. */
export function shapesOf(chord: Chord): Frets[] {
  const own = chord.tones.map(tone => tone.pitchClass);
  const [root, bass] = [chord.root, chord.bass].map(pitchClass);
  const needs = definingTones(chord)
    .slice(1)
    .map(([tone, other = tone]) => ({
      either: tone.pitchClass,
      or: other.pitchClass,
    }));
  const fretsWith = (pitches: number[]) =>
    STANDARD_TUNING.map(open =>
      everyIn([0, LAST_FRET]).filter(fret =>
        pitches.includes((open + fret) % 12),
      ),
    );
  const upperFrets = fretsWith(own);
  const bassFrets = bass === root ? upperFrets : fretsWith([bass]);
  // A compact voicing of a ninth or more may leave its root to the bass player.
  const rootlessSize =
    own.length > 4 && bass === root ? Math.max(4, needs.length) : -1;

  const shapes: Frets[] = [];
  const frets = STANDARD_TUNING.map(() => MUTED);
  const heard = new Array<number>(12).fill(0);

  function countMissing() {
    let missing = 0;
    for (const { either, or } of needs) {
      missing += heard[either] || heard[or] ? 0 : 1;
    }
    return missing;
  }

  /** Adds a note on each string past `last`. The frets held so far run from `low` to `high`. */
  function extend(last: number, sounding: number, low: number, high: number) {
    const missing = countMissing();
    if (
      !missing &&
      (heard[root] || (sounding === rootlessSize && !frets.includes(0)))
    ) {
      shapes.push(frets.slice());
    }
    const top = sounding ? STANDARD_TUNING[last] + frets[last] : 0;
    for (
      let string = last + 1;
      string <= frets.length - (missing || 1);
      string++
    ) {
      for (const fret of (sounding ? upperFrets : bassFrets)[string]) {
        const from = fret > 0 && fret < low ? fret : low;
        const to = fret > high ? fret : high;
        if (to - from > WIDEST_STRETCH) {
          continue;
        }
        const note = STANDARD_TUNING[string] + fret;
        // A small chord has strings to spare, for a unison or an open top string that rings under the rest.
        const rings =
          note === top || (string === 5 && fret === 0 && sounding > 2);
        const rises = note > top || (rings && own.length < 5);
        frets[string] = fret;
        if (rises && canSkip(frets, last, string, sounding)) {
          heard[note % 12]++;
          extend(string, sounding + 1, from, to);
          heard[note % 12]--;
        }
      }
      frets[string] = MUTED;
    }
  }

  extend(-1, 0, LAST_FRET, 0);
  return shapes;
}
