export { guitarVoicing, guitarVoicings } from './guitar';
export { pianoVoicing, pianoVoicings } from './piano';
export {
  carryOver,
  isPlayable,
  shapeOf,
  voicingFrom,
  voicingsOf,
} from './shapes';
export type { GuitarVoicing, HandShape, PianoVoicing, Voicing } from './types';
export { inversionName, soundingSymbol, spokenShape, traitsOf } from './words';
