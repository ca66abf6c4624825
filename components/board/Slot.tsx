import { memo, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useStable } from '../../controls/useStable';
import type { Box, Point } from '../../drawing/types';
import { Card } from '../../Elements';
import type { Pull } from '../../model/gridView';
import { nameOf } from './BrokenCard';
import { BORDER } from './DrawingWindow';
import { Handle } from './Handle';
import type { Drag } from './useDrag';
import { WidgetCard, type CardProps } from './WidgetCard';

const GLIDE = { duration: 160 };
const LEAST_SIDE = 96;

/** A phone animates on its UI thread. A browser spares its main thread only for CSS. */
const IN_BROWSER = Platform.OS === 'web';
const CSS_GLIDE = {
  transitionProperty: 'transform',
  transitionDuration: GLIDE.duration,
  transitionTimingFunction: 'ease-in-out',
} as const;

const { placed, lifted } = StyleSheet.create({
  placed: { position: 'absolute' },
  lifted: {
    zIndex: 1,
    boxShadow: '0 6px 24px #00000080',
    ...(IN_BROWSER && { willChange: 'transform' }),
  },
});

/** Its parts clip themselves, since a rounded clip slows the painting of all that is inside. */
const Border = styled(Card)<{ $marked: boolean }>`
  flex: 1;
  overflow: visible;
  border-color: ${({ theme, $marked }) => ($marked ? theme.accent : theme.rule)};
`;

interface FollowProps extends Box {
  handle: Pull['handle'];
  drag: Drag;
  box: SharedValue<Box>;
}

/** Keeps the held card under the pointer. No other card listens to it. */
function Follow({ x, y, width, height, handle, drag, box }: FollowProps) {
  const { pointer, scrolled } = drag;
  useAnimatedReaction(
    () => ({ x: pointer.get().x, y: pointer.get().y + scrolled.get() }),
    by =>
      box.set(
        handle === 'move'
          ? { x: x + by.x, y: y + by.y, width, height }
          : {
              x,
              y,
              width: Math.max(LEAST_SIDE, width + by.x),
              height: Math.max(LEAST_SIDE, height + by.y),
            },
      ),
  );
  return null;
}

interface Props extends CardProps, Point {
  /** Absent where cards cannot be moved. */
  drag?: Drag;
  heldBy?: Pull['handle'];
  /** Another card is held. */
  makesWay: boolean;
}

/** A card's place on the board. It glides there without drawing the card again. */
export const Slot = memo(({ x, y, drag, heldBy, makesWay, ...card }: Props) => {
  const { widget, width, height } = card;
  const name = nameOf(widget);
  const box = useSharedValue<Box>({ x, y, width, height });
  const byCss = !useReducedMotion() && IN_BROWSER && makesWay;
  const glide = useStable((to: Box) =>
    box.set(byCss ? to : withTiming({ ...to }, GLIDE)),
  );
  const mounted = useRef(false);
  useLayoutEffect(() => {
    if (mounted.current && !heldBy) {
      glide({ x, y, width, height });
    }
    mounted.current = true;
  }, [glide, heldBy, x, y, width, height]);
  const place = useAnimatedStyle(() => {
    const now = box.get();
    return {
      width: now.width,
      height: now.height,
      transform: [{ translateX: now.x }, { translateY: now.y }],
    };
  });
  const handle = (which: Pull['handle']) =>
    drag && <Handle id={widget.id} handle={which} name={name} drag={drag} />;

  return (
    <Animated.View
      role="article"
      aria-label={name}
      style={[placed, heldBy && lifted, byCss && CSS_GLIDE, place]}
    >
      <Border $marked={Boolean(heldBy ?? card.panel)}>
        <WidgetCard
          {...card}
          width={width - 2 * BORDER}
          height={height - 2 * BORDER}
        />
      </Border>
      {handle('move')}
      {handle('resize')}
      {drag && heldBy && (
        <Follow {...{ x, y, width, height, drag, box }} handle={heldBy} />
      )}
    </Animated.View>
  );
});
