import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const tab: WidgetKind<object> = {
  name: 'Guitar tab',
  summary: '',
  help: '',
  keyed: false,
  size: { w: 8, h: 8, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Guitar tab' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
