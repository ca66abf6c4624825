import { parseChord } from './chords';
import { fifthsOf, noteAtFifths, writable } from './keys';
import { pitchClass } from './notes';
import { scaleNotes } from './scales';
import type { Chord, Key } from './types';

// A bare numeral is the scale's own degree. A sign counts from the major scale, unless it undoes
// the scale's own: in A minor, VII and bVII are both G, and #vi is F#.

export const ROMAN = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const NUMERAL =
  /^(##?|bb?)?(VII|VI|V|IV|III|II|I)(.*?)(?:\/(##?|b)?([1-7]))?$/i;
const SUBSTITUTE = /^sub[ -]?V(?!I)/i;
const DIMINISHED = /^(dim|m\d+b5)/;
const MINOR = /^(m(?!aj)|dim)/;

const SUFFIXES: [pattern: RegExp, replacement: string][] = [
  [/^m(\d+)b5/, 'ø$1'],
  [/^dim/, '°'],
  [/^aug/, '+'],
  [/^((?:maj)?\d+)#5/, '+$1'],
  [/Maj(\d+)/, '(maj$1)'],
  [/^m(?!aj)/, ''],
];

/** A degree of the major scale, and how many semitones the key's own scale moves it. */
function degreeIn(key: Key, step: number, quality = '') {
  const major = fifthsOf(scaleNotes(key.root, 'major')[step]);
  const note = scaleNotes(key.root, key.scale)[step];
  // vii° stands on the leading note, in minor too.
  const leads = step === 6 && DIMINISHED.test(quality);
  return { major, own: leads ? major : fifthsOf(note) };
}

function noteOn(key: Key, step: number, sign = '', quality = '') {
  const { major, own } = degreeIn(key, step, quality);
  const shift = fifthsOf(`C${sign}`);
  return noteAtFifths((shift * (own - major) > 0 ? major : own) + shift);
}

/** In a key of seven notes: `writeNumeral('Bb', 'maj7', C major)` is `bVIImaj7`. */
export function writeNumeral(root: string, quality: string, key: Key) {
  const inScale = scaleNotes(key.root, key.scale).indexOf(root);
  const byLetter = (root.charCodeAt(0) - key.root.charCodeAt(0) + 7) % 7;
  const step = inScale < 0 ? byLetter : inScale;
  const sign = ['', 'b', '#', 'bb', '##'].find(
    it => noteOn(key, step, it, quality) === root,
  );
  const roman = MINOR.test(quality) ? ROMAN[step].toLowerCase() : ROMAN[step];
  const suffix = SUFFIXES.reduce((so, [a, b]) => so.replace(a, b), quality);
  return (sign ?? '') + roman + suffix;
}

/** A note's number in a key of seven notes, as the root of a quality: Bb in C major is `b7`. */
export function degreeOf(note: string, quality: string, key: Key) {
  const alike = ['', 'b', '#', '##']
    .flatMap(sign =>
      ROMAN.map((_, step) => ({
        degree: sign + (step + 1),
        name: noteOn(key, step, sign, quality),
      })),
    )
    .filter(({ name }) => pitchClass(name) === pitchClass(note));
  return (alike.find(({ name }) => name === note) ?? alike[0]).degree;
}

function readSimple(text: string, key: Key): Chord | null {
  if (SUBSTITUTE.test(text)) {
    const major = { root: key.root, scale: 'major' };
    return readSimple(text.replace(SUBSTITUTE, 'bII'), major);
  }
  const parts = NUMERAL.exec(text);
  if (!parts) {
    return null;
  }
  const [, sign, roman, typed, bassSign, bassDegree] = parts;
  const suffix = typed.replace(/^[#b].*/, '($&)');
  const plain = parseChord(`C${suffix}`);
  const lowered = roman === roman.toLowerCase() && plain?.notes.includes('E');
  const shape = lowered ? parseChord(`Cm${suffix}`) : plain;
  if (shape?.root !== 'C' || /\/[a-h][#b]*$/i.test(suffix)) {
    return null;
  }
  const step = ROMAN.indexOf(roman.toUpperCase());
  const root = noteOn(key, step, sign?.toLowerCase(), shape.quality);
  const bass = bassDegree ? noteOn(key, +bassDegree - 1, bassSign) : root;
  return parseChord(`${writable(root)}${shape.quality}/${writable(bass)}`);
}

/** In C major, `ii7` is Dm7, `V7/V` is D7, `subV7` is Db7 and `I/3` is C/E. Null if the text is no numeral. */
export function readNumeral(text: string, key: Key) {
  const [numeral, of, ...more] = text.split(/\/(?=[#b]*[iv])/i);
  if (of === undefined) {
    return readSimple(numeral, key);
  }
  const target = more.length === 0 && readSimple(of, key);
  if (!target) {
    return null;
  }
  const scale = MINOR.test(target.quality) ? 'minor' : 'major';
  return readSimple(numeral, { root: target.root, scale });
}
