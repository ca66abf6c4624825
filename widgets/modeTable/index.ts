import { keySignature, noteAtFifths } from '../../theory/keys';
import { withSigns } from '../../theory/notes';
import { fieldsOf, INSTRUMENT_LABELS } from '../fields';
import type { WidgetKind } from '../kind';
import { playModes, rowsOf, schema, type Config } from './config';
import { drawTable } from './draw';

export const modeTable: WidgetKind<Config> = {
  name: 'Mode table',
  summary: 'The seven modes side by side',
  help: 'A mode is the major scale started from another of its notes. On one root, from bright to dark, each mode lowers one note of the mode above. The gold note gives a mode its colour, so listen for it. Tap a name to hear the mode, or a note to hear it alone.',
  keyed: true,
  size: { w: 4, h: 9, minW: 3, minH: 7 },
  schema,
  heading({ sharing, order }, { key }) {
    const major = noteAtFifths(keySignature(key.root, key.scale).fifths);
    return {
      title:
        sharing === 'root'
          ? `Modes on ${withSigns(key.root)}`
          : `Modes of ${withSigns(major)} major`,
      detail: order === 'brightness' ? 'bright to dark' : 'by degree',
    };
  },
  fields(config) {
    const { choice } = fieldsOf(config);
    return [
      choice('sharing', 'Compare', { root: 'Same root', notes: 'Same notes' }),
      choice('order', 'Order', {
        brightness: 'Bright to dark',
        degree: 'By degree',
      }),
      choice('labels', 'Labels', { note: 'Notes', degree: 'Degrees' }),
      choice('instrument', 'Sound', INSTRUMENT_LABELS),
    ];
  },
  draw: drawTable,
  phrase: (config, { key }) => playModes(config, rowsOf(config, key)),
  task: ({ labels }) => `Fill in the ${labels}s of each mode`,
};
