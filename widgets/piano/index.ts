import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const piano: WidgetKind<object> = {
  name: 'Piano keyboard',
  summary: '',
  help: '',
  keyed: true,
  size: { w: 8, h: 7, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Piano keyboard' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
