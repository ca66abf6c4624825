import { circleOfFifths } from './circleOfFifths';
import { fretboard } from './fretboard';
import { guitarChord } from './guitarChord';
import { keySignature } from './keySignature';
import { modeTable } from './modeTable';
import { piano } from './piano';
import { pianoChord } from './pianoChord';
import { scaleWheel } from './scaleWheel';
import { tab } from './tab';
import { text } from './text';
import { video } from './video';
import type { WidgetKind } from './kind';

const kinds = {
  fretboard,
  piano,
  guitarChord,
  pianoChord,
  scaleWheel,
  circleOfFifths,
  keySignature,
  modeTable,
  tab,
  text,
  video,
};

export type WidgetType = keyof typeof kinds;

/** In the order of the Widget Picker. */
export const WIDGET_TYPES = Object.keys(kinds) as WidgetType[];

export const isWidgetType = (type: string): type is WidgetType =>
  Object.hasOwn(kinds, type);

/** Give a kind only a config that its own schema has read. */
export const kindOf = (type: WidgetType): WidgetKind<object> => kinds[type];
