import {
  memo,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { usePicked, useServices } from '../../contexts/services';
import { useStable } from '../../controls/useStable';
import type { Size } from '../../drawing/types';
import type { Action } from '../../widgets/kind';
import { useSizeOf, type LiveDrawing } from '../painter/liveDrawing';
import { Playable } from '../painter/Playable';
import { OrderContext } from './order';

/** Of a card, on each side. */
export const BORDER = 1;

/** A drawing that is over by no more than its card's border is not worth scrolling. */
export const overflows = (length: number, room: number) =>
  length > room + 2 * BORDER;

const CENTRED = { alignItems: 'center' } as const;

const Middle = styled.View`
  align-items: center;
  justify-content: center;
`;

interface Props extends Size {
  drawing: LiveDrawing<Action>;
  owner?: string;
  onAction: (action: Action) => void;
}

/** Scrolls one way. It starts at the drawing's focus and keeps the playing in view. */
function Scroller(props: Props & { sideways: boolean; children: ReactNode }) {
  const { drawing, owner, width, height, sideways, children } = props;
  const { sounding } = useServices().sound;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const axis = sideways ? 'x' : 'y';
  const room = sideways ? width : height;
  const size = useSizeOf(drawing);
  const focus = usePicked(drawing, now => (sideways ? now.focusX : undefined));

  const showFocus = useStable(() => {
    if (focus !== undefined) {
      const x = Math.max(0, Math.min(focus - room / 2, size.width - room));
      scroller.current?.scrollTo({ x, animated: false });
    }
  });
  useEffect(showFocus, [showFocus, focus]);

  // A browser forgets how far a view was scrolled when it is moved among its siblings.
  const order = use(OrderContext);
  useLayoutEffect(() => {
    if (offset.current > 0) {
      scroller.current?.scrollTo({ [axis]: offset.current, animated: false });
    }
  }, [axis, order]);

  const follow = useStable(() => {
    const now = sounding.get();
    const box =
      now.cue && now.owner === owner && drawing.get().cueBox?.(now.cue);
    if (!box) {
      return;
    }
    const start = box[axis] - offset.current;
    const spare = room - (sideways ? box.width : box.height);
    if (start < 0 || start > spare) {
      const to = Math.max(0, box[axis] - Math.max(0, spare / 2));
      scroller.current?.scrollTo({ [axis]: to, animated });
    }
  });
  useEffect(() => sounding.subscribe(follow), [sounding, follow]);

  return (
    <ScrollView
      ref={scroller}
      horizontal={sideways}
      nestedScrollEnabled
      persistentScrollbar={!sideways}
      style={sideways ? { width, maxHeight: size.height } : { width }}
      contentContainerStyle={sideways ? undefined : CENTRED}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset[axis];
      }}
      onContentSizeChange={showFocus}
    >
      {children}
    </ScrollView>
  );
}

/** Shows a drawing in the room that there is: centred if it is smaller, and scrolling if it is larger. */
export const DrawingWindow = memo((props: Props) => {
  const { width, height, ...playable } = props;
  const size = useSizeOf(props.drawing);
  const scrolled = (sideways: boolean, content: ReactNode) => {
    const side = sideways ? 'width' : 'height';
    return overflows(size[side], props[side]) ? (
      <Scroller {...props} sideways={sideways}>
        {content}
      </Scroller>
    ) : (
      content
    );
  };
  return (
    <Middle style={{ width, height }}>
      {scrolled(false, scrolled(true, <Playable {...playable} />))}
    </Middle>
  );
});
