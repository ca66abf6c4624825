import { usePicked } from '../../contexts/services';
import type { Drawing, Size } from '../../drawing/types';
import type { Watchable } from '../../services/watchable';

/** A drawing and its spoken name. The views around it render again only for a new size. */
export type LiveDrawing<Action> = Watchable<
  Drawing<Action> & { label: string }
>;

export const useSizeOf = (drawing: Watchable<Size>): Size => ({
  width: usePicked(drawing, ({ width }) => width),
  height: usePicked(drawing, ({ height }) => height),
});
