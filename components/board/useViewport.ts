import { startTransition, useDeferredValue, useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStable } from '../../controls/useStable';
import type { Box } from '../../drawing/types';

/** React hears of scrolling in steps of this size. */
const BAND = 160;
const MARGIN = 12;

/** The part of the board that is in view. */
export function useViewport() {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [height, setHeight] = useState(window.height);
  const [top, setTop] = useState(0);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const animated = !useReducedMotion();
  // The first screen is shown before the cards around it are drawn.
  const reach = useDeferredValue(height, 0);

  const within = (box: Box, beyond: number) =>
    box.y < top + BAND + height + beyond && box.y + box.height > top - beyond;

  const enter = useStable((band: number) =>
    startTransition(() => setTop(band * BAND)),
  );
  const onScroll = useAnimatedScrollHandler(({ contentOffset: { y } }) => {
    const band = Math.floor(y / BAND);
    if (band !== Math.floor(offset.get() / BAND)) {
      scheduleOnRN(enter, band);
    }
    offset.set(y);
  });

  const listeners: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll,
    // A hidden screen measures nothing, and keeps the size that it had.
    onLayout: ({ nativeEvent }) =>
      setHeight(nativeEvent.layout.height || height),
    onContentSizeChange: measured => setWidth(measured || width),
  };

  return {
    width,
    height,
    scroller,
    offset,
    listeners,
    shows: (box: Box) => within(box, 0),
    isNear: (box: Box) => within(box, reach),
    /** Scrolls as little as brings a box into view, above whatever covers the bottom. */
    reveal(box: Box, covered: number) {
      const least = box.y + box.height + MARGIN - (height - covered);
      const y = Math.min(Math.max(offset.get(), least), box.y - MARGIN);
      scroller.current?.scrollTo({ y, animated });
    },
  };
}

export type Viewport = ReturnType<typeof useViewport>;
