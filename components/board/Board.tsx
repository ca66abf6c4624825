import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useContent } from '../../contexts/draft';
import { useAnnouncement } from '../../controls/useAnnouncement';
import { useStable } from '../../controls/useStable';
import { useWide } from '../../controls/useWide';
import { inReadingOrder, type Cell, type Widget } from '../../model/content';
import { boxOf, heightOf, pulled, ROW, show } from '../../model/gridView';
import { COLUMNS } from '../../model/layout';
import { BoardContext } from './context';
import { Landing } from './Landing';
import { OrderContext } from './order';
import { Slot } from './Slot';
import { useBoardState } from './useBoardState';
import { useDrag } from './useDrag';
import { usePlayer } from './usePlayer';
import { useViewport } from './useViewport';

const GROW = { flexGrow: 1 };

const Canvas = styled.View`
  flex-grow: 1;
  overflow: hidden;
`;

const Unseen = styled.Text`
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  opacity: 0;
`;

const placeInWords = ({ x, y, w, h }: Cell) =>
  `Column ${x + 1}, row ${y + 1}, ${w} wide, ${h} high`;

const freeSideOf = ({ x, w }: Cell) => (x > COLUMNS - x - w ? 'left' : 'right');

interface Props {
  editable?: boolean;
  /** Shown while there is no widget. */
  empty: ReactNode;
}

const Grid = memo((props: Props & { widgets: Widget[] }) => {
  const { widgets, editable = false } = props;
  const player = usePlayer(widgets);
  const viewport = useViewport();
  const { view, opened, sought, controls } = useBoardState(
    widgets,
    viewport.width,
    editable,
  );
  const { pull, drag } = useDrag(view);

  const ordered = useMemo(() => inReadingOrder(widgets), [widgets]);
  const atRest = useMemo(() => show(widgets, view), [widgets, view]);
  const shown = pull ? show(pulled(widgets, view, pull), view) : atRest;
  const cells = new Map<string | undefined, Cell>(
    shown.map(cell => [cell.id, cell]),
  );

  // A bottom sheet hides half the window, and the last card must be able to rise above it.
  const wide = useWide();
  const halfWindow = useWindowDimensions().height / 2;
  const { bottom } = useSafeAreaInsets();
  const covered = opened?.panel === 'sheet' && !wide ? halfWindow : bottom;
  const soughtCell = cells.get(sought?.id);
  const reveal = useStable(
    () => soughtCell && viewport.reveal(boxOf(soughtCell, view), covered),
  );
  useEffect(reveal, [reveal, sought]);
  const nudgedTo = sought?.nudged && soughtCell && placeInWords(soughtCell);
  useAnnouncement(nudgedTo);

  // The held card keeps its first place, from which it follows the pointer.
  const boxes = atRest.map(cell =>
    boxOf((cell.id !== pull?.id && cells.get(cell.id)) || cell, view),
  );
  const near = boxes.map(viewport.isNear);
  // Tab and Shift+Tab always find the next card, and whatever is in use or may be playing stays.
  const isMounted = ({ id, type }: Widget, index: number) =>
    near[index] ||
    near[index - 1] ||
    near[index + 1] ||
    type === 'video' ||
    [pull?.id, opened?.id, sought?.id, player].includes(id);

  const landing = cells.get(pull?.id);
  const slack = landing ? (landing.h * ROW) / 2 : covered;
  const height =
    Math.max(heightOf(atRest, view), heightOf(shown, view)) + slack;

  return (
    <GestureHandlerRootView>
      <BoardContext value={controls}>
        <Animated.ScrollView
          ref={viewport.scroller}
          testID="board"
          contentContainerStyle={GROW}
          keyboardShouldPersistTaps="handled"
          {...viewport.listeners}
        >
          <Canvas style={{ minHeight: height }}>
            {widgets.length === 0 && props.empty}
            {landing && (
              <Landing cell={landing} {...{ view, viewport, drag }} />
            )}
            <OrderContext value={ordered.map(({ id }) => id).join()}>
              {ordered.map((widget, index) => {
                const panel =
                  widget.id === opened?.id ? opened.panel : undefined;
                return (
                  isMounted(widget, index) && (
                    <Slot
                      key={widget.id}
                      {...boxes[index]}
                      widget={widget}
                      grown={view.spans && (atRest[index].h - widget.h) * ROW}
                      onScreen={viewport.shows(boxes[index])}
                      panel={panel}
                      sheetSide={panel && freeSideOf(atRest[index])}
                      drag={editable ? drag : undefined}
                      heldBy={widget.id === pull?.id ? pull.handle : undefined}
                      makesWay={pull !== undefined && widget.id !== pull.id}
                    />
                  )
                );
              })}
            </OrderContext>
          </Canvas>
        </Animated.ScrollView>
      </BoardContext>
      <Unseen aria-live="polite">{nudgedTo}</Unseen>
    </GestureHandlerRootView>
  );
});

/** The open dashboard's cards. It fills its screen down to the bottom of the window. */
export function Board(props: Props) {
  return <Grid {...props} widgets={useContent('widgets')} />;
}
