import { Note } from 'tonal';
import { readable } from './chartSpelling';
import { parseChord } from './chords';
import { qualityOf } from './chords/formula';
import { hasDegree } from './chords/tones';
import { chordKey, diatonicChords, isBlues, stackedChords } from './diatonic';
import { fifthsOf, noteAtFifths, writable } from './keys';
import { mod12, pitchClass } from './notes';
import { originIn, rootInKey } from './numerals';
import { scaleNotes } from './scales';
import type { Chord, Key } from './types';

const DOMINANT = 4;

const symbolOf = (root: string, quality: string, bass: string) =>
  root + quality + (pitchClass(bass) === pitchClass(root) ? '' : `/${bass}`);

const indexOf = (note: string, notes: string[]) =>
  notes.map(pitchClass).indexOf(pitchClass(note));

function notesOf(key: Key) {
  const { root, scale } = chordKey(key);
  return scaleNotes(root, scale);
}

/** Keeps a double sign only where the new key has it. */
function move(note: string, from: string, to: Key) {
  const moved = noteAtFifths(
    fifthsOf(note) + fifthsOf(to.root) - fifthsOf(from),
  );
  const signs = moved.length - 1;
  const plain = signs < 2 || (signs === 2 && notesOf(to).includes(moved));
  return plain ? moved : Note.simplify(moved);
}

/** A bass that is one of the chord's notes stays that note of the new chord. */
function withBass(moved: Chord, chord: Chord, otherwise: string) {
  const bass = moved.tones[indexOf(chord.bass, chord.notes)]?.note ?? otherwise;
  return symbolOf(moved.root, moved.quality, writable(bass));
}

function byInterval(chord: Chord, from: Key, to: Key) {
  const root = move(rootInKey(chord, from), from.root, to);
  const moved = parseChord(root + chord.quality);
  const bass = move(chord.bass, from.root, to);
  return moved
    ? withBass(readable(moved, to), chord, bass)
    : symbolOf(root, chord.quality, bass);
}

/** Between keys named by their chords, such as `A` or `F#m`: Amaj7/C# from A to C is `Cmaj7/E`. */
export function transposeChord(symbol: string, fromKey: string, toKey: string) {
  const [chord, from, to] = [symbol, fromKey, toKey].map(parseChord);
  const keyOn = ({ root, quality }: Chord) => ({
    root,
    scale: quality === 'm' ? 'minor' : 'major',
  });
  return chord && from && to
    ? byInterval(chord, keyOn(from), keyOn(to))
    : symbol;
}

/** A chord of the key with colour added, such as Cmaj9 or Cm6. A dominant is at home in major and minor alike. */
function isColoured(chord: Chord, key: Key, step: number) {
  const hasMajorThird = hasDegree(chord, '3');
  return (
    step >= 0 &&
    (hasMajorThird ? step !== DOMINANT : hasDegree(chord, 'b3')) &&
    originIn(chord, key) === 'diatonic'
  );
}

/** The key's own chord, with as much of another's colour as the key has. A tonic keeps its sixth. */
function withColour(plain: Chord, chord: Chord, key: Key) {
  const colour = chord.tones.filter(({ degree, semitones }) => {
    const pitch = mod12(pitchClass(plain.root) + semitones);
    return (
      !/^[b#]*[1357]$/.test(degree) &&
      (notesOf(key).map(pitchClass).includes(pitch) ||
        (degree === '6' && plain.root === key.root))
    );
  });
  const degrees = [...plain.tones, ...colour].map(({ degree }) => degree);
  return parseChord(plain.root + qualityOf(degrees)) ?? plain;
}

/**
 * A diatonic chord takes the new scale's chord on its degree, and others move
 * by interval: C F G in C major are D G A in D major, and Am Dm Em in A minor.
 */
export function followKey(symbol: string, from: Key, to: Key): string {
  const chord = parseChord(symbol);
  const sameScale = from.scale === to.scale;
  if (!chord || (sameScale && from.root === to.root)) {
    return symbol;
  }
  const size = hasDegree(chord, 'bb7', 'b7', '7') ? 4 : 3;
  const step = indexOf(chord.root, notesOf(from));
  const own = stackedChords(from.root, from.scale, size)[step];
  const isPlain = own?.quality === chord.quality;
  const blues = isBlues(from.scale) || isBlues(to.scale);
  if (sameScale || !(isPlain || (!blues && isColoured(chord, from, step)))) {
    return byInterval(chord, from, to);
  }
  const stacked = stackedChords(to.root, to.scale, size)[step];
  const offered = diatonicChords(to.root, to.scale, size).find(
    ({ root }) => root === stacked.root,
  );
  const bass =
    notesOf(to)[indexOf(chord.bass, notesOf(from))] ??
    move(chord.bass, from.root, to);
  const moved = isPlain ? (offered ?? stacked) : withColour(stacked, chord, to);
  return withBass(moved, chord, bass);
}
