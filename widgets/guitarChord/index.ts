import * as z from 'zod/mini';
import { LAST_FRET, STRINGS } from '../../theory/neck';
import type { GuitarVoicing } from '../../theory/voicings';
import { MUTED } from '../../theory/voicings/frets';
import { chordDiagram } from '../chordDiagram';
import { chordSchema, type ChordConfig } from '../chordDiagram/config';
import type { Parts } from '../chordDiagram/parts';
import { wholeNumber } from '../fields';
import type { WidgetKind } from '../kind';
import { chordBox, FINGER_NAMES } from './box';
import { neckEditor, typedFields } from './editor';

const perString = (min: number, max: number) =>
  z.array(wholeNumber({ min, max })).check(z.length(STRINGS.length));

export const guitarParts: Parts<GuitarVoicing> = {
  instrument: 'guitar',
  figure: chordBox,
  editor: neckEditor,
  fields: typedFields,
};

export const guitarChord: WidgetKind<ChordConfig> = {
  ...chordDiagram(guitarParts),
  name: 'Guitar chord',
  summary: 'Any chord’s shapes, with fingers and inversions',
  help: 'The box is the neck standing upright. A ring is an open string, a cross a muted one, and a bar one finger laid flat. Fingers run from 1, the index, to 4, and a number beside the box is its first fret. Tap to hear the chord, and swipe for other voicings. In Settings you can enter a shape of your own, and it is named for you.',
  size: { w: 2, h: 8, minW: 2, minH: 6 },
  schema: chordSchema(
    z.object({
      frets: perString(MUTED, LAST_FRET),
      fingers: z.optional(perString(0, FINGER_NAMES.length - 1)),
    }),
    'strum',
  ),
};
