import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const scaleWheel: WidgetKind<object> = {
  name: 'Scale wheel',
  summary: '',
  help: '',
  keyed: true,
  size: { w: 4, h: 8, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Scale wheel' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
