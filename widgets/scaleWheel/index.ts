import * as z from 'zod/mini';
import { keyName } from '../../theory/keys';
import { melody, upAndDown } from '../../theory/phrase';
import { homeRoot, scaleRun } from '../../theory/scales';
import { fieldsOf, INSTRUMENT_LABELS } from '../fields';
import type { WidgetKind } from '../kind';
import { instrumentSchema, TEMPO_RANGE, tempoSchema } from '../schemas';
import { drawWheel } from './draw';

const schema = z.object({
  instrument: z._default(instrumentSchema, 'piano'),
  tempo: z._default(tempoSchema, 90),
});

export const scaleWheel: WidgetKind<z.output<typeof schema>> = {
  name: 'Scale wheel',
  summary: 'How a scale is built, degree by degree',
  help: 'The wheel has all twelve notes, a half step apart, with the root at the top. A scale is a path around it in whole steps (W) and half steps (H), so its shape is the same in every key. The numbers outside are the degrees. Tap a note to hear it, or press play to watch the scale being built.',
  keyed: true,
  size: { w: 4, h: 9, minW: 2, minH: 7 },
  schema,
  heading: (_, { key }) => ({ title: 'Scale wheel', detail: keyName(key) }),
  fields: config => [
    fieldsOf(config).choice('instrument', 'Sound', INSTRUMENT_LABELS),
    fieldsOf(config).number('tempo', 'Tempo', TEMPO_RANGE),
  ],
  draw: ({ instrument }, scene, frame) => drawWheel(instrument, scene, frame),
  phrase({ instrument, tempo }, { key }) {
    const run = scaleRun(key, homeRoot(key.root, instrument));
    return melody(instrument, upAndDown(run), 60 / tempo);
  },
  task: (_, { key }) => `Name each note of ${keyName(key)}`,
};
