import type { ComponentType } from 'react';
import { onDemand } from '../../controls/onDemand';
import type { WidgetType } from '../../widgets';
import type { BodyProps } from './props';

/** The views that a card shows in place of a widget's drawing. */
export const nativeBodies = {
  text: onDemand(() => import('./TextBody'), { likely: true }),
  video: onDemand(() => import('./VideoBody')),
} as Partial<Record<WidgetType, ComponentType<BodyProps>>>;
