import { useMemo, useRef } from 'react';
import {
  GestureStateManager,
  PointerType,
  useManualGesture,
  type ManualGestureConfig,
  type TouchData,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useStable } from '../../controls/useStable';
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
  const land = useStable((touch: TouchData) => {
    landings.set(touch.id, touch);
    onLand(touch);
  });
  const lift = useStable((touch: TouchData) => {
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
  });
  const forget = useStable(() => landings.clear());

  const config = useMemo(
    (): ManualGestureConfig => ({
      testID: 'drawing',
      onTouchesDown: ({ changedTouches, pointerType }) => {
        'worklet';
        // A key arrives as a touch in the middle, but belongs to the spot that has the focus.
        if (pointerType !== PointerType.KEY) {
          changedTouches.forEach(touch => scheduleOnRN(land, touch));
        }
      },
      onTouchesUp: ({ changedTouches, numberOfTouches, handlerTag }) => {
        'worklet';
        changedTouches.forEach(touch => scheduleOnRN(lift, touch));
        // A manual gesture never ends by itself, and must do so before the next finger lands.
        if (numberOfTouches === 0) {
          GestureStateManager.fail(handlerTag);
        }
      },
      onTouchesCancel: () => {
        'worklet';
        scheduleOnRN(forget);
      },
    }),
    [land, lift, forget],
  );
  return useManualGesture(config);
}
