import * as z from 'zod/mini';
import type { PianoVoicing } from '../../theory/voicings';
import { MOST_NOTES } from '../../theory/voicings/piano';
import { chordDiagram } from '../chordDiagram';
import { chordSchema, type ChordConfig } from '../chordDiagram/config';
import type { Parts } from '../chordDiagram/parts';
import { wholeNumber } from '../fields';
import type { WidgetKind } from '../kind';
import { keysEditor } from './editor';
import { chordKeys } from './keys';

const pianoKey = wholeNumber({ min: 21, max: 108 });

const isRising = (notes: number[]) =>
  notes.every((note, index) => index === 0 || note > notes[index - 1]);

export const pianoParts: Parts<PianoVoicing> = {
  instrument: 'piano',
  figure: chordKeys,
  editor: keysEditor,
};

export const pianoChord: WidgetKind<ChordConfig> = {
  ...chordDiagram(pianoParts),
  name: 'Piano chord',
  summary: 'Any chord on the keys, from inversions to jazz voicings',
  help: 'Press the marked keys together. Fingers run from 1, the thumb, to 5 on either hand, and middle C is C4. Tap to hear the chord, and swipe for inversions and for two-hand, open, shell and rootless voicings. In Settings you can pick keys of your own, and they are named for you.',
  size: { w: 3, h: 8, minW: 2, minH: 6 },
  schema: chordSchema(
    z.object({
      notes: z
        .array(pianoKey)
        .check(z.maxLength(MOST_NOTES), z.refine(isRising)),
      left: z.optional(wholeNumber({ min: 0, max: MOST_NOTES })),
    }),
    'block',
  ),
};
