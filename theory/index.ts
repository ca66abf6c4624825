// The folder's face, for use outside the app. The app imports each file directly, to load no more than it needs.
export { nameChord, parseChord } from './chords';
export { diatonicChords } from './diatonic';
export { keySignature } from './keys';
export { scaleNotes } from './scales';
export { parseTab } from './tab';
export { transposeChord } from './transpose';
export { guitarVoicings } from './voicings';
