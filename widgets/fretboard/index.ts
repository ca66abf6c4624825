import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const fretboard: WidgetKind<object> = {
  name: 'Fretboard',
  summary: '',
  help: '',
  keyed: true,
  size: { w: 8, h: 8, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Fretboard' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
