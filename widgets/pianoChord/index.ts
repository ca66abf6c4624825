import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const pianoChord: WidgetKind<object> = {
  name: 'Piano chord',
  summary: '',
  help: '',
  keyed: true,
  size: { w: 4, h: 7, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Piano chord' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
