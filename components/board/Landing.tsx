import { useWindowDimensions } from 'react-native';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import type { Cell } from '../../model/content';
import { boxOf, ROW, type View } from '../../model/gridView';
import { memo } from 'react';
import type { Drag } from './useDrag';
import type { Viewport } from './useViewport';

/** A drag this near the top or bottom of the board scrolls it. */
const EDGE = 64;
/** In pixels a millisecond, at the very edge. */
const TOP_SPEED = 1;
const LONGEST_FRAME_MS = 50;

const Outline = styled.View`
  position: absolute;
  border: 2px dashed ${({ theme }) => theme.accent};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.well};
`;

interface SteeringProps extends Pick<
  Viewport,
  'scroller' | 'offset' | 'height'
> {
  drag: Drag;
  column: number;
}

/** Reports each cell that the drag reaches, and scrolls the page at its edges. */
const Steering = memo((props: SteeringProps) => {
  const { scroller, offset, height, column } = props;
  const { pointer, scrolled, reach } = props.drag;
  const bottom = useWindowDimensions().height;
  useAnimatedReaction(
    () => offset.get(),
    (now, before) => scrolled.set(scrolled.get() + now - (before ?? now)),
  );
  useAnimatedReaction(
    () => ({
      x: Math.round(pointer.get().x / column),
      y: Math.round((pointer.get().y + scrolled.get()) / ROW),
    }),
    ({ x, y }, before) => {
      if (x !== before?.x || y !== before.y) {
        scheduleOnRN(reach, x, y);
      }
    },
  );
  const depth = useDerivedValue(() => {
    const { y, windowY } = pointer.get();
    // A card that was picked up at an edge scrolls nothing until it is moved towards it.
    return y < 0
      ? clamp(windowY - (bottom - height + EDGE), -EDGE, 0)
      : clamp(windowY - (bottom - EDGE), 0, Math.min(y, EDGE));
  });
  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const time = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    const step = (depth.get() / EDGE) * TOP_SPEED * time;
    scrollTo(scroller, 0, Math.max(0, offset.get() + step), false);
  }, false);
  // Away from the edges no frame is asked for.
  useAnimatedReaction(
    () => depth.get() !== 0,
    (atEdge, before) => {
      if (atEdge !== before) {
        scheduleOnRN(setActive, atEdge);
      }
    },
  );
  return null;
});

interface Props {
  cell: Cell;
  view: View;
  viewport: Viewport;
  drag: Drag;
}

/** Where the held card would land. It is there for as long as a drag lasts. */
export function Landing({ cell, view, viewport, drag }: Props) {
  const { scroller, offset, height } = viewport;
  const { x, y, ...size } = boxOf(cell, view);
  return (
    <>
      <Outline style={{ left: x, top: y, ...size }} />
      <Steering {...{ scroller, offset, height, drag }} column={view.column} />
    </>
  );
}
