import { definingTones } from '../chords/tones';
import { LAST_FRET, STANDARD_TUNING } from '../neck';
import { pitchClass } from '../notes';
import type { Chord } from '../types';
import { MUTED, WIDEST_STRETCH } from './frets';
import { awkwardness, bassCost, roughness, thinness } from './rank';
import type { Candidate } from './types';

const TOP_STRING = 5;

/** Nobody would choose an inversion or a rich chord's shape that has this many more flaws than the best. */
const TOLERANCE = 6.5;

/** For each string, the frets that give one of some pitch classes, from the nut up. */
const fretsWith = (pitches: number[]) =>
  STANDARD_TUNING.map(open => {
    const frets = [];
    for (let fret = 0; fret <= LAST_FRET; fret++) {
      if (pitches.includes((open + fret) % 12)) {
        frets.push(fret);
      }
    }
    return frets;
  });

/** A shape needs the defining tones above the root. For each need that a pitch class meets, `rivals` has the other that would, or itself. */
function needsOf(chord: Chord) {
  const groups = definingTones(chord).slice(1);
  const rivals = Array.from({ length: 12 }, (): number[] => []);
  for (const [tone, other = tone] of groups) {
    rivals[tone.pitchClass].push(other.pitchClass);
    if (other !== tone) {
      rivals[other.pitchClass].push(tone.pitchClass);
    }
  }
  return { needed: groups.length, rivals };
}

/**
 * The shapes within a hand's stretch that have the chord's defining tones and nothing foreign.
 * They grow from the bass up. No note takes a flaw away, so one with too many grows no further.
 */
export function shapesOf(chord: Chord): Candidate[] {
  const own = chord.tones.map(tone => tone.pitchClass);
  const root = own[0];
  const bass = pitchClass(chord.bass);
  const isRich = own.length > 4;
  const { needed, rivals } = needsOf(chord);
  const upperFrets = fretsWith(own);
  const bassFrets = bass === root ? upperFrets : fretsWith([bass]);
  // A compact voicing of a ninth or more may leave its root to the bass player.
  const rootlessSize = isRich && bass === root ? Math.max(4, needed) : -1;

  const shapes: Candidate[] = [];
  const frets = STANDARD_TUNING.map(() => MUTED);
  const notes: number[] = [];
  const heard = new Array<number>(12).fill(0);
  let tolerated = Infinity;
  // These two go by the bass that is being tried.
  let bassFlaw = 0;
  let isPlain = false;

  /** How many needs a pitch class would be the first to meet. */
  function countMet(pitch: number) {
    let met = 0;
    for (let index = 0; index < rivals[pitch].length; index++) {
      met += heard[rivals[pitch][index]] ? 0 : 1;
    }
    return met;
  }

  /**
   * Takes the shape of `count` notes that ends on string `last`, then adds each note that can come next.
   * Its held frets run from `low` to `high`, and it skips a string after `gapAfter` notes, if at all.
   */
  function grow(
    last: number,
    count: number,
    missing: number,
    low: number,
    high: number,
    gapAfter: number,
    rough: number,
  ) {
    const flaws = awkwardness(frets, low, high, gapAfter) + rough + bassFlaw;
    if (flaws > tolerated && !isPlain) {
      return;
    }
    const top = STANDARD_TUNING[last] + frets[last];
    notes[count - 1] = top;
    heard[top % 12]++;
    if (
      !missing &&
      (heard[root] || (count === rootlessSize && !frets.includes(0)))
    ) {
      shapes.push({
        frets: frets.slice(),
        notes: notes.slice(0, count),
        low,
        flaws,
        thin: thinness(chord, heard),
        isPlain,
      });
      tolerated = Math.min(tolerated, flaws + TOLERANCE);
    }
    // A finger beside them can damp one string, or the two next to the bass.
    const isHeld = frets[last] > 0;
    const furthest = last + (gapAfter ? 1 : count === 1 && isHeld ? 3 : 2);
    for (let string = last + 1; string <= furthest; string++) {
      const room = TOP_STRING - string;
      if (room < 0 || room < missing - 1) {
        break;
      }
      const skips = string > last + 1;
      const choices = upperFrets[string];
      for (let index = 0; index < choices.length; index++) {
        const fret = choices[index];
        if (low && fret - low > WIDEST_STRETCH) {
          break;
        }
        if (fret ? high - fret > WIDEST_STRETCH : skips && !isHeld) {
          continue;
        }
        const note = STANDARD_TUNING[string] + fret;
        // A small chord has strings to spare, for a unison or an open top string that rings under the rest.
        const rises =
          note > top ||
          (!isRich &&
            (note === top || (room === 0 && fret === 0 && count > 2)));
        const unmet =
          missing && !heard[note % 12]
            ? missing - countMet(note % 12)
            : missing;
        if (rises && unmet <= room) {
          frets[string] = fret;
          grow(
            string,
            count + 1,
            unmet,
            fret && fret < low ? fret : low || fret,
            fret > high ? fret : high,
            skips ? count : gapAfter,
            rough + roughness(top, note, count === 1),
          );
        }
      }
      frets[string] = MUTED;
    }
    heard[top % 12]--;
  }

  for (let string = 0; string <= frets.length - (needed || 1); string++) {
    for (const fret of bassFrets[string]) {
      const pitch = (STANDARD_TUNING[string] + fret) % 12;
      frets[string] = fret;
      bassFlaw = bassCost(chord, pitch);
      isPlain = !isRich && pitch === root;
      grow(string, 1, needed - countMet(pitch), fret, fret, 0, 0);
    }
    frets[string] = MUTED;
  }
  return shapes.filter(shape => shape.isPlain || shape.flaws <= tolerated);
}
