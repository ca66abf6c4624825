import { lazy, type ComponentType } from 'react';
import type { WidgetType } from '../../widgets';
import type { BodyProps } from './props';

/** The views that a card shows in place of a widget's drawing. */
export const nativeBodies = {
  text: lazy(async () => ({ default: (await import('./TextBody')).TextBody })),
  video: lazy(async () => ({
    default: (await import('./VideoBody')).VideoBody,
  })),
} as Partial<Record<WidgetType, ComponentType<BodyProps>>>;
