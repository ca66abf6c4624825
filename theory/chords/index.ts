export { chordRoots, nameChord } from './name';
export { CHORD_NAME_LIMIT, parseChord } from './parse';
export { QUALITIES, type Family, type Quality } from './qualities';
export { chordRefusal, nearestChords } from './refusal';
export { toneIn } from './tones';
