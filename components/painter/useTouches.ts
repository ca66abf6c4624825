import { useRef } from 'react';
import {
  PointerType,
  useManualGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import type { Point } from '../../drawing/types';

const TAP_SLOP = 10;
const SWIPE_LENGTH = 36;

interface Listeners {
  onLand: (point: Point) => void;
  onTap: (point: Point) => void;
  onSwipe: (way: 'next' | 'previous') => void;
}

/** Follows every finger without claiming it, so that the page can still scroll. */
export function useTouches({ onLand, onTap, onSwipe }: Listeners) {
  const landings = useRef(new Map<number, TouchData>()).current;
  function lift(touch: TouchData) {
    const start = landings.get(touch.id);
    if (!start) {
      return;
    }
    landings.delete(touch.id);
    const dx = touch.absoluteX - start.absoluteX;
    const dy = touch.absoluteY - start.absoluteY;
    if (Math.hypot(dx, dy) < TAP_SLOP) {
      onTap(start);
    } else if (Math.abs(dx) > Math.max(SWIPE_LENGTH, 1.5 * Math.abs(dy))) {
      onSwipe(dx < 0 ? 'next' : 'previous');
    }
  }
  return useManualGesture({
    disableReanimated: true,
    onTouchesDown({ changedTouches, pointerType }) {
      // A key arrives as a touch in the middle, but belongs to the spot that has the focus.
      for (const touch of pointerType === PointerType.KEY
        ? []
        : changedTouches) {
        landings.set(touch.id, touch);
        onLand(touch);
      }
    },
    onTouchesUp: ({ changedTouches }) => changedTouches.forEach(lift),
    onTouchesCancel: () => landings.clear(),
  });
}
