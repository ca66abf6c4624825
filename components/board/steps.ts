import type { IconName } from '../../controls/Icon';
import type { Point } from '../../drawing/types';
import type { Pull } from '../../model/gridView';

interface Step extends Point, Record<Pull['handle'], string> {
  key: string;
  icon: IconName;
}

/** The four ways to nudge a card, by arrow key, screen reader or button. */
export const STEPS: Step[] = [
  {
    x: -1,
    y: 0,
    key: 'ArrowLeft',
    icon: 'arrow-left',
    move: 'Move left',
    resize: 'Narrower',
  },
  {
    x: 1,
    y: 0,
    key: 'ArrowRight',
    icon: 'arrow-right',
    move: 'Move right',
    resize: 'Wider',
  },
  {
    x: 0,
    y: -1,
    key: 'ArrowUp',
    icon: 'arrow-up',
    move: 'Move up',
    resize: 'Shorter',
  },
  {
    x: 0,
    y: 1,
    key: 'ArrowDown',
    icon: 'arrow-down',
    move: 'Move down',
    resize: 'Taller',
  },
];
