import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const modeTable: WidgetKind<object> = {
  name: 'Mode table',
  summary: '',
  help: '',
  keyed: true,
  size: { w: 4, h: 9, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Mode table' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
