import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const guitarChord: WidgetKind<object> = {
  name: 'Guitar chord',
  summary: '',
  help: '',
  keyed: true,
  size: { w: 2, h: 8, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Guitar chord' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
