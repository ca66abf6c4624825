import { createContext, use } from 'react';
import type { Widget } from '../../model/content';
import type { Pull } from '../../model/gridView';
import type { OpenWidget } from '../../model/openWidget';
import type { Watchable } from '../../services/watchable';
import type { Action, Scene } from '../../widgets/kind';

/** What a card can open over the board. */
export type Panel = 'sheet' | 'fullScreen';

/** What a card may ask of its board. It never changes while the board is open. */
export interface BoardControls {
  editable: boolean;
  openPanel: (id: string, panel?: Panel) => void;
  /** Reports the height that would show a card's whole drawing, or 0 if it fits. */
  need: (id: string, height: number) => void;
  nudge: (step: Pull) => void;
}

export const BoardContext = createContext({} as BoardControls);

export const useBoard = () => use(BoardContext);

/** A readable widget as the parts of its card see it. */
export interface LiveWidget extends OpenWidget {
  widget: Widget;
  /** Watched only by what shows it, so that a change of key leaves the card's frame alone. */
  scene: Watchable<Scene>;
  playing: boolean;
  /** Absent if it has nothing to play. */
  togglePlay?: () => void;
  act: (action: Action, run?: string) => void;
}
