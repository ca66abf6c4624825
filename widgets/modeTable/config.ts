import * as z from 'zod/mini';
import { modesOf, type Mode } from '../../theory/modes';
import { melody, type Phrase } from '../../theory/phrase';
import { homeRoot, scaleRun } from '../../theory/scales';
import type { Key } from '../../theory/types';
import { instrumentSchema } from '../schemas';

const PACE = 0.28;

/** Eight notes and a breath. */
const BEATS_A_MODE = 10;

export const schema = z.object({
  sharing: z._default(z.enum(['root', 'notes']), 'root'),
  order: z._default(z.enum(['brightness', 'degree']), 'brightness'),
  labels: z._default(z.enum(['note', 'degree']), 'note'),
  instrument: z._default(instrumentSchema, 'piano'),
});

export type Config = z.output<typeof schema>;

export function rowsOf({ sharing, order }: Config, key: Key) {
  const modes = modesOf(key, sharing);
  return order === 'degree' ? modes.sort((a, b) => a.step - b.step) : modes;
}

export const cueOf = ({ scale }: Mode, column: number) =>
  `${scale} ${column % 7}`;

/** Each mode rising through an octave, one after another. */
export const playModes = ({ instrument }: Config, modes: Mode[]): Phrase => ({
  instrument,
  steps: modes.flatMap((mode, row) => {
    const run = scaleRun(mode, homeRoot(mode.root, instrument));
    return melody(instrument, run, PACE).steps.map((step, column) => ({
      ...step,
      at: step.at + row * BEATS_A_MODE * PACE,
      cue: cueOf(mode, column),
    }));
  }),
});
