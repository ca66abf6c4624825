import { Note } from 'tonal';
import { cached } from './cached';
import { mod12, plainName, withSigns } from './notes';
import { MODES, scaleAliases, scaleTones } from './scales';
import type { Accidentals, Key } from './types';

const ORDER_OF_SHARPS = 'FCGDAEB';

/** Fifths above C: `fifthsOf('D')` is 2 and `fifthsOf('Bb')` is -2. */
export function fifthsOf(note: string) {
  const { letter, alt } = Note.get(note);
  return ORDER_OF_SHARPS.indexOf(letter) - 1 + 7 * alt;
}

/** `noteAtFifths(-2)` is Bb. */
export const noteAtFifths = cached((fifths: number) =>
  Note.transposeFifths('C', fifths),
);

/** A chord symbol has room for a double sign at most: `F###` is `G#`. */
export const writable = (note: string) =>
  note.length > 3 ? Note.simplify(note) : note;

/** For display: `scaleName('dorian b2')` is `dorian ♭2`. */
export const scaleName = (scale: string) =>
  scale
    .replace(/(mode|mystery) #/, '$1 ')
    .replace(/#5p/i, '#5')
    .replace(/[#b]+\d/g, withSigns);

/** For display: `B♭ minor pentatonic`. */
export const keyName = ({ root, scale }: Key) =>
  `${withSigns(root)} ${scaleName(scale)}`;

/** The third decides. With both thirds or neither, the sixth and seventh do. */
export function isMinor(scale: string) {
  const degrees = scaleTones({ root: 'C', scale }).map(({ degree }) => degree);
  const has = (degree: string) => degrees.includes(degree);
  return has('b3') === has('3')
    ? (has('b6') || has('b7')) && !has('7')
    : has('b3');
}

/** A scale's place in `MODES`, or -1 if it is none of the seven. */
export const modeIndex = cached((scale: string) =>
  MODES.findIndex(mode => scaleAliases(scale).includes(mode)),
);

/** The major or minor key whose signature it is written in: C major for D dorian, A minor for A blues. */
export function parentKey({ root, scale }: Key): Key {
  const mode = modeIndex(scale);
  return mode < 0 || MODES[mode] === 'aeolian'
    ? { root, scale: isMinor(scale) ? 'minor' : 'major' }
    : { root: noteAtFifths(fifthsOf(root) + 1 - mode), scale: 'major' };
}

/** The other key with its parent's signature: E minor for G major, and the reverse. */
export function relativeKey(key: Key): Key {
  const { root, scale } = parentKey(key);
  return scale === 'major'
    ? { root: noteAtFifths(fifthsOf(root) + 3), scale: 'minor' }
    : { root: noteAtFifths(fifthsOf(root) - 3), scale: 'major' };
}

/** `keySignature('D', 'major')` is 2 fifths, with F# and C#. Flats count down from 0. */
export function keySignature(root: string, scale: string) {
  const parent = parentKey({ root, scale });
  const fifths = fifthsOf(parent.root) - (parent.scale === 'minor' ? 3 : 0);
  const added = Array.from({ length: Math.abs(fifths) }, (_, index) =>
    noteAtFifths(fifths > 0 ? 6 + index : -2 - index),
  );
  // Past seven, a double sign takes the place of its letter's single one.
  return { fifths, accidentals: added.slice(-7) };
}

/** `signatureName(-2)` is `2 flats`. */
export function signatureName(fifths: number) {
  const count = Math.abs(fifths);
  return `${count} ${fifths > 0 ? 'sharp' : 'flat'}${count > 1 ? 's' : ''}`;
}

/** The twelve roots from C, each with the shorter signature: Eb major but C# minor. The setting breaks ties. */
export function rootsFor(scale: string, accidentals: Accidentals) {
  const { fifths } = keySignature('C', scale);
  const signs = (root: string) => Math.abs(fifths + fifthsOf(root));
  return Array.from({ length: 12 }, (_, pitch) => {
    const liked = plainName(pitch, accidentals);
    const other = plainName(
      pitch,
      accidentals === 'flats' ? 'sharps' : 'flats',
    );
    return signs(other) < signs(liked) ? other : liked;
  });
}

/** A major or minor key within seven sharps or flats: G# major is chosen as Ab major. */
export function choosable({ root, scale }: Key): Key {
  const { fifths } = keySignature(root, scale);
  const turns = Math.abs(fifths) > 7 ? Math.round(fifths / 12) : 0;
  return { root: noteAtFifths(fifthsOf(root) - 12 * turns), scale };
}

/** Spells a pitch as the key or its parent does. The setting names the notes outside both. */
export function nameInKey(pitch: number, key: Key, accidentals: Accidentals) {
  const within = (context: Key) =>
    scaleTones(context).find(tone => tone.pitchClass === mod12(pitch))?.note;
  return within(key) ?? within(parentKey(key)) ?? plainName(pitch, accidentals);
}
