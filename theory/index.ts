// The folder's face, for use outside the app. The app imports each file directly, to load no more than it needs.
export { diatonicChords } from './diatonic';
export { keySignature } from './keys';
export { scaleNotes } from './scales';
export { transposeChord } from './transpose';
export { parseChord } from './chords';
