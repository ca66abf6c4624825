import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const keySignature: WidgetKind<object> = {
  name: 'Key signature',
  summary: '',
  help: '',
  keyed: true,
  size: { w: 4, h: 8, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Key signature' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
