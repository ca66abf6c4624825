import type { Key } from '../theory/types';
import type { Scene } from '../widgets/kind';
import { LIMITS } from './limits';

/** A place on the grid of twelve columns. */
export interface Cell {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface Widget extends Cell {
  id: string;
  /** Any text: a type from a later release is kept as it is. */
  type: string;
  followGlobal: boolean;
  /** Its own key, used while it does not follow the dashboard's. */
  key?: Key;
  caption?: string;
  /** As stored. `openWidget` validates it. */
  config: unknown;
}

/** The part of a dashboard that its owner edits, and that a version or a copy holds. */
export interface Content {
  title: string;
  key: Key;
  widgets: Widget[];
}

/** The settings of whoever is looking. */
export type Viewpoint = Omit<Scene, 'key'>;

export const BLANK: Content = {
  title: 'Untitled dashboard',
  key: { root: 'C', scale: 'major' },
  widgets: [],
};

export const keyOf = (
  widget: Pick<Widget, 'followGlobal' | 'key'>,
  globalKey: Key,
) => (widget.followGlobal ? globalKey : (widget.key ?? globalKey));

export const inReadingOrder = <T extends Cell>(cells: readonly T[]) =>
  [...cells].sort((a, b) => a.y - b.y || a.x - b.x);

/** The one widget that stands for a dashboard in a list. */
export interface Cover extends Pick<Widget, 'type' | 'config'> {
  key: Key;
}

/** These can be long, so they stand in by their type alone. */
const WRITTEN = ['text', 'tab', 'video'];

/** The first diagram. It asks nothing of the widgets' code, which Home starts without. */
export function coverOf({ widgets, key }: Content): Cover | undefined {
  const ordered = inReadingOrder(widgets);
  const diagram = ordered.find(({ type }) => !WRITTEN.includes(type));
  return diagram
    ? { type: diagram.type, config: diagram.config, key: keyOf(diagram, key) }
    : ordered[0] && { type: ordered[0].type, config: {}, key };
}

/** Why a title cannot be used. */
export function titleRefusal(title: string) {
  const { length } = title.trim();
  if (length === 0) {
    return 'A dashboard needs a title.';
  }
  return length > LIMITS.title
    ? `A title can have ${LIMITS.title} characters. This one has ${length}.`
    : undefined;
}
