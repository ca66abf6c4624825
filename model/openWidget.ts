import { isWidgetType, kindOf } from '../widgets';
import type { WidgetKind } from '../widgets/kind';
import type { Widget } from './content';

export interface OpenWidget {
  kind: WidgetKind<object>;
  config: object;
}

/** A widget's kind and validated config, or nothing if it cannot be read. */
export function openWidget({
  type,
  config,
}: Pick<Widget, 'type' | 'config'>): OpenWidget | undefined {
  if (!isWidgetType(type)) {
    return undefined;
  }
  const kind = kindOf(type);
  const read = kind.schema.safeParse(config);
  return read.success ? { kind, config: read.data } : undefined;
}
