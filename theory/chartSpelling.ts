import { Note } from 'tonal';
import { parseChord } from './chords';
import { isDominant } from './chords/tones';
import { chordKey } from './diatonic';
import { fifthsOf, noteAtFifths } from './keys';
import { mod12, pitchClass } from './notes';
import { originIn, rootInKey } from './numerals';
import { scaleTones } from './scales';
import type { Chord, Key } from './types';

/** Cb, Fb, E#, B# and double signs. */
const isAwkward = (note: string) => Note.simplify(note) !== note;

/** The same chord under another name for its root. */
function renamed(chord: Chord, root: string) {
  const turn = fifthsOf(root) - fifthsOf(chord.root);
  const bass = Note.simplify(noteAtFifths(fifthsOf(chord.bass) + turn));
  return (turn !== 0 && parseChord(`${root}${chord.quality}/${bass}`)) || chord;
}

/** A chord from outside the key takes its easier name, as on a lead sheet: E7 for the Fb7 of Eb major. */
export function readable(chord: Chord, key: Key) {
  const { root, tones } = chord;
  const hasDoubleSign = tones.some(
    ({ note, degree }) => note.length > 2 && /^(1|b?3|5|b?7)$/.test(degree),
  );
  if (!hasDoubleSign && !isAwkward(root)) {
    return chord;
  }
  const origin = originIn(chord, key);
  const isOnDegree = scaleTones(chordKey(key)).some(it => it.note === root);
  const stays = {
    diatonic: true,
    secondary: isOnDegree || !isDominant(chord),
    borrowed: isOnDegree || (root === 'Cb' && !hasDoubleSign),
    chromatic: isOnDegree && isDominant(chord),
  };
  const easier = isAwkward(root) ? Note.simplify(root) : Note.enharmonic(root);
  return stays[origin] ? chord : renamed(chord, easier);
}

/** A root that falls a fifth, or a dominant's that falls a semitone, is spelled from where it lands. */
function rootBefore(next: Chord, chord: Chord, key: Key) {
  const fall = mod12(pitchClass(chord.root) - pitchClass(next.root));
  const leads = fall === 7 || (fall === 1 && isDominant(chord));
  if (
    !leads ||
    chord.root === key.root ||
    originIn(chord, key) === 'diatonic'
  ) {
    return undefined;
  }
  const root = noteAtFifths(fifthsOf(next.root) + (fall === 7 ? 1 : -5));
  return isAwkward(root) ? undefined : root;
}

/**
 * Keeps a passage in another key to that key's names: `Bbm7 D#7 Abmaj7` is `Bbm7 Eb7 Abmaj7`.
 * Where a chord leads nowhere, it has the name that it has elsewhere.
 */
export function inStep(chords: Chord[], key: Key) {
  const led: Chord[] = [];
  const elsewhere = new Map<string, Chord>();
  for (let at = chords.length - 2; at >= 0; at--) {
    const root = rootBefore(led[at + 1] ?? chords[at + 1], chords[at], key);
    if (root) {
      led[at] = renamed(chords[at], root);
      elsewhere.set(chords[at].symbol, led[at]);
    }
  }
  return chords.map((it, at) => led[at] ?? elsewhere.get(it.symbol) ?? it);
}

/** Chords of any spelling, as a chart in the key would write them. */
export const charted = (chords: Chord[], key: Key) =>
  inStep(
    chords.map(it => readable(renamed(it, rootInKey(it, key)), key)),
    key,
  );
