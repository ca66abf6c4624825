import { memo } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { Icon } from '../../controls/Icon';
import { onKeys } from '../../controls/keys';
import { TOUCH_SIZE } from '../../Elements';
import type { Pull } from '../../model/gridView';
import { GRIP_WIDTH, HEADER_HEIGHT } from './CardHeader';
import { useBoard } from './context';
import { STEPS } from './steps';
import type { Drag } from './useDrag';

/** Handles reach this far into the gap between cards, to be large enough for a thumb. */
const OVERHANG = 12;

const Grip = styled.View`
  position: absolute;
  top: 1px;
  left: -${OVERHANG}px;
  justify-content: center;
  width: ${GRIP_WIDTH + OVERHANG}px;
  height: ${HEADER_HEIGHT}px;
  padding-left: ${OVERHANG + 7}px;
  cursor: pointer;
`;

const Corner = styled.View`
  position: absolute;
  right: -${OVERHANG}px;
  bottom: -${OVERHANG}px;
  width: ${2 * OVERHANG}px;
  height: ${2 * OVERHANG}px;
  cursor: pointer;
`;

/** The corner runs along the card's two edges, and leaves the drawing's own corner to be tapped. */
const Arm = styled.View<{ $upright?: boolean }>`
  position: absolute;
  right: 0;
  bottom: 0;
  width: ${({ $upright }) => ($upright ? OVERHANG + 8 : TOUCH_SIZE)}px;
  height: ${({ $upright }) => ($upright ? TOUCH_SIZE : OVERHANG + 8)}px;
`;

const Mark = styled.View`
  margin: -6px;
  pointer-events: none;
`;

const LOOKS = {
  move: {
    Frame: Grip,
    verb: 'Move',
    face: <Icon name="drag-vertical" tone="inkMuted" />,
  },
  resize: {
    Frame: Corner,
    verb: 'Resize',
    face: [
      <Arm key="side" $upright />,
      <Arm key="foot" />,
      <Mark key="mark">
        <Icon name="resize-bottom-right" tone="line" size={16} />
      </Mark>,
    ],
  },
};

interface Props extends Pick<Pull, 'id' | 'handle'> {
  name: string;
  drag: Drag;
}

/** A card's grip or corner, for finger, mouse, arrow keys and screen reader. */
export const Handle = memo(({ id, handle, name, drag }: Props) => {
  const { Frame, verb, face } = LOOKS[handle];
  const { pointer, scrolled, begin, drop } = drag;
  const { nudge } = useBoard();
  const pan = usePanGesture({
    minDistance: 2,
    activeCursor: handle === 'move' ? 'grabbing' : 'nwse-resize',
    testID: `${verb} ${name}`,
    onActivate: ({ absoluteY }) => {
      'worklet';
      pointer.set({ x: 0, y: 0, windowY: absoluteY });
      scrolled.set(0);
      scheduleOnRN(begin, { id, handle, x: 0, y: 0 });
    },
    onUpdate: ({ translationX, translationY, absoluteY }) => {
      'worklet';
      pointer.set({ x: translationX, y: translationY, windowY: absoluteY });
    },
    onDeactivate: ({ translationX, translationY, canceled }) => {
      'worklet';
      const x = canceled ? 0 : translationX;
      const y = canceled ? 0 : translationY + scrolled.get();
      scheduleOnRN(drop, { id, handle, x, y });
    },
  });
  const nudges = Object.fromEntries(
    STEPS.map(({ key, x, y }) => [key, () => nudge({ id, handle, x, y })]),
  );
  return (
    <GestureDetector gesture={pan}>
      <Frame
        accessible
        collapsable={false}
        role="button"
        tabIndex={0}
        aria-label={`${verb} ${name}`}
        accessibilityActions={STEPS.map(step => ({
          name: step.key,
          label: step[handle],
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          nudges[nativeEvent.actionName]?.()
        }
        {...onKeys(nudges)}
      >
        {face}
      </Frame>
    </GestureDetector>
  );
});
