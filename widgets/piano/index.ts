import { melody, strike, upAndDown } from '../../theory/phrase';
import type { WidgetKind } from '../kind';
import { chartOf } from './chart';
import { schema, type Config } from './config';
import { draw } from './draw';
import { fields } from './fields';
import { heading, reverseTask, task } from './words';

export const piano: WidgetKind<Config> = {
  name: 'Piano keyboard',
  summary: 'Scales, fingerings and chord voicings in any register',
  help: 'Tap a key to hear it, or several at once. Every C lies just left of a pair of black keys, and middle C is C4. The square is the root; the third is yellow, the fifth blue and the seventh purple. Settings has chords, inversions and finger numbers, where 1 is the thumb of either hand.',
  keyed: true,
  instrument: 'piano',
  size: { w: 8, h: 7, minW: 3, minH: 5 },
  schema,
  heading,
  fields,
  draw,
  task,
  reverseTask,
  phrase(config, { key }) {
    const { notes } = chartOf(config, key);
    return config.show === 'chord'
      ? strike('piano', notes, config.stroke)
      : melody('piano', upAndDown(notes));
  },
};
