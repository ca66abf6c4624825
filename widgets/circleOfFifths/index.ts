import * as z from 'zod/mini';
import type { WidgetKind } from '../kind';

export const circleOfFifths: WidgetKind<object> = {
  name: 'Circle of fifths',
  summary: '',
  help: '',
  keyed: true,
  size: { w: 4, h: 16, minW: 2, minH: 5 },
  schema: z.object({}),
  heading: () => ({ title: 'Circle of fifths' }),
  fields: () => [],
  draw: (_config, _scene, frame) => ({ ...frame, shapes: [], spots: [] }),
};
