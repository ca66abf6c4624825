import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  SectionList,
  useWindowDimensions,
  View,
  type SectionListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Detail, Fill } from '../Elements';

const GROW = { flexGrow: 1 };

const Tiles = styled.View`
  flex-direction: row;
`;

const SectionName = styled(Detail)`
  padding: 24px 16px 4px;
  text-transform: uppercase;
`;

type ListParts = Pick<
  SectionListProps<unknown>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onEndReached'
  | 'initialNumToRender'
>;

interface Props<Item> extends ListParts {
  /** Empty ones are left out. */
  sections: { title?: string; items: readonly Item[] }[];
  /** A row holds as many tiles as have this width. */
  tileWidth: number;
  /** What the list shows. When it changes, the list goes back to its top. */
  subject?: string;
  /** Tiles without state can go by their place, and are then reused for other items. */
  keyOf: (item: Item, place: number) => string;
  /** While it stays the same, a list that grows leaves its earlier tiles alone. */
  renderTile: (item: Item, width: number) => ReactElement;
  /** Surer than `onEndReached`, which is missed if scrolling ends before the last row is drawn. */
  onLastDrawn?: () => void;
}

interface CellProps<Item> extends Pick<Props<Item>, 'renderTile'> {
  item: Item;
  columns: number;
  width: number;
  onDrawn?: () => void;
}

function Cell<Item>(props: CellProps<Item>) {
  const { item, columns, width, renderTile, onDrawn } = props;
  useEffect(() => onDrawn?.(), [onDrawn]);
  return useMemo(
    () => (
      <View style={{ width: `${100 / columns}%` }}>
        {renderTile(item, width)}
      </View>
    ),
    [item, columns, width, renderTile],
  );
}

/** A long list that uses the width that it has, and draws only what is near the screen. */
export function TileList<Item>(props: Props<Item>) {
  const {
    sections,
    tileWidth,
    subject,
    keyOf,
    renderTile,
    onLastDrawn,
    ...parts
  } = props;
  const frame = useRef<View>(null);
  const list = useRef<SectionList<Item[], { title?: string }>>(null);
  const paddingBottom = useSafeAreaInsets().bottom;
  const guess = useWindowDimensions().width;
  const [room, setRoom] = useState(0);
  // Measured before the first paint, so that no tile is drawn twice.
  useLayoutEffect(() => {
    const measured = frame.current?.offsetWidth;
    setRoom(known => measured || known || guess);
  }, [guess]);
  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [subject]);

  const columns = Math.max(1, Math.floor(room / tileWidth));
  const width = Math.floor(room / columns);
  const last = sections.at(-1)?.items.at(-1);
  const rows = sections
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => ({
      key: title ?? 'untitled',
      title,
      data: Array.from(
        { length: Math.ceil(items.length / columns) },
        (_, row) => items.slice(row * columns, (row + 1) * columns),
      ),
    }));
  return (
    // A hidden screen measures no width, and keeps the one that it had.
    <Fill
      ref={frame}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      {room > 0 && (
        <SectionList
          ref={list}
          sections={rows}
          keyExtractor={(row, place) => keyOf(row[0], place)}
          contentContainerStyle={[rows.length === 0 && GROW, { paddingBottom }]}
          keyboardShouldPersistTaps="handled"
          stickySectionHeadersEnabled={false}
          windowSize={5}
          maxToRenderPerBatch={2}
          renderSectionHeader={({ section }) =>
            section.title ? (
              <SectionName role="heading" aria-level={2}>
                {section.title}
              </SectionName>
            ) : null
          }
          renderItem={({ item: row }) => (
            <Tiles>
              {row.map((item, place) => (
                <Cell
                  key={keyOf(item, place)}
                  {...{ item, columns, width, renderTile }}
                  onDrawn={item === last ? onLastDrawn : undefined}
                />
              ))}
            </Tiles>
          )}
          {...parts}
        />
      )}
    </Fill>
  );
}
