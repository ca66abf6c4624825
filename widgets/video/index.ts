import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const video: WidgetKind<object> = {
  name: 'Video',
  summary: '',
  help: '',
  keyed: false,
  size: { w: 4, h: 8, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Video' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
