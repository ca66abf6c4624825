import type { WidgetKind } from '../kind';
import { chartOf } from './chart';
import { commands } from './commands';
import { schema, type Config } from './config';
import { draw } from './draw';
import { fields } from './fields';
import { phrase } from './phrase';
import { heading, reverseTask, task } from './words';

export const fretboard: WidgetKind<Config> = {
  name: 'Fretboard',
  summary: 'Scales, chords and CAGED shapes across the guitar neck',
  help: 'This is the neck as you see it when you look down at your guitar, and fret 0 is the open string. Tap any fret to hear it. The square is the root, the note that feels like home; the third is yellow, the fifth blue and the seventh purple. To learn one position at a time, choose a CAGED shape or a pentatonic box in Settings.',
  keyed: true,
  instrument: 'guitar',
  size: { w: 8, h: 8, minW: 3, minH: 7 },
  schema,
  heading,
  fields,
  draw,
  phrase,
  isSilent: (config, scene) => chartOf(config, scene).marks.length === 0,
  task,
  reverseTask,
  commands,
};
