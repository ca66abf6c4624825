import {
  memo,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  FlatList,
  Platform,
  useWindowDimensions,
  type FlatListProps,
  type View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Detail, Fill } from '../Elements';
import { sameItems } from './sameItems';

const GROW = { flexGrow: 1 };

/** A browser's scroll bar would otherwise change the rows' width as it comes and goes. */
const GUTTER = Platform.select<object>({ web: { scrollbarGutter: 'stable' } });

const SectionName = styled(Detail)`
  padding: 24px 16px 4px;
  text-transform: uppercase;
`;

type ListParts = Pick<
  FlatListProps<unknown>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'initialNumToRender'
>;

export interface RowListProps<Item> extends ListParts {
  /** Empty ones are left out. */
  sections: { title?: string; items: readonly Item[] }[];
  /** A row holds as many tiles as have this width. */
  tileWidth: number;
  /** What the list shows. When it changes, the list goes back to its top. */
  subject?: string;
  /** Tiles without state can go by their place, and are then reused for other items. */
  keyOf: (item: Item, place: number) => string;
  /** `width` is one tile's. While this stays the same, a row is drawn again only for other items. */
  renderRow: (items: Item[], width: number) => ReactNode;
  /**
   * Called, once for each time it is given, when the last row is drawn or there is none.
   * A list's own `onEndReached` is missed if scrolling ends before that row is drawn.
   */
  onWantsMore?: () => void;
}

interface Row<Item> {
  key: string;
  title?: string;
  items: Item[];
}

type RowProps<Item> = Omit<Row<Item>, 'key'> & {
  width: number;
  renderRow: RowListProps<Item>['renderRow'];
  onDrawn?: () => void;
};

function useCallWhenGiven(call?: () => void) {
  useEffect(() => {
    call?.();
  }, [call]);
}

function DrawnRow<Item>(props: RowProps<Item>) {
  const { title, items, width, renderRow, onDrawn } = props;
  useCallWhenGiven(onDrawn);
  return (
    <>
      {title && (
        <SectionName role="heading" aria-level={2}>
          {title}
        </SectionName>
      )}
      <KeptTiles {...{ items, width, renderRow }} />
    </>
  );
}

function Tiles<Item>({ items, width, renderRow }: RowProps<Item>) {
  return renderRow(items, width);
}

const KeptTiles = memo(
  Tiles,
  (was, now) =>
    was.width === now.width &&
    was.renderRow === now.renderRow &&
    sameItems(was.items, now.items),
) as typeof Tiles;

function rowsOf<Item>(
  { sections, keyOf }: RowListProps<Item>,
  columns: number,
) {
  return sections.flatMap(({ title, items }) =>
    Array.from(
      { length: Math.ceil(items.length / columns) },
      (_, row): Row<Item> => ({
        key: `${title} ${keyOf(items[row * columns], row)}`,
        title: row === 0 ? title : undefined,
        items: items.slice(row * columns, (row + 1) * columns),
      }),
    ),
  );
}

/** A long list that uses the width that it has, and draws only the rows near the screen. */
export function RowList<Item>(props: RowListProps<Item>) {
  const { tileWidth, subject, renderRow, onWantsMore } = props;
  const frame = useRef<View>(null);
  const list = useRef<FlatList<Row<Item>>>(null);
  const paddingBottom = useSafeAreaInsets().bottom;
  const guess = useWindowDimensions().width;
  const [room, setRoom] = useState(0);
  // Measured before the first paint, so that no tile is drawn twice.
  useLayoutEffect(() => {
    const measured = frame.current?.offsetWidth;
    setRoom(known => measured || known || guess);
  }, [guess]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  const columns = Math.max(1, Math.floor(room / tileWidth));
  const width = Math.floor(room / columns);
  const rows = rowsOf(props, columns);
  useCallWhenGiven(rows.length === 0 ? onWantsMore : undefined);
  return (
    <Fill ref={frame}>
      {room > 0 && (
        <FlatList
          ref={list}
          data={rows}
          style={GUTTER}
          contentContainerStyle={[rows.length === 0 && GROW, { paddingBottom }]}
          keyboardShouldPersistTaps="handled"
          windowSize={4}
          maxToRenderPerBatch={2}
          initialNumToRender={props.initialNumToRender}
          ListHeaderComponent={props.ListHeaderComponent}
          ListFooterComponent={props.ListFooterComponent}
          ListEmptyComponent={props.ListEmptyComponent}
          // A hidden screen measures no width, and keeps the one that it had.
          onContentSizeChange={measured => setRoom(measured || room)}
          renderItem={({ item: { title, items }, index }) => (
            <DrawnRow
              {...{ title, items, width, renderRow }}
              onDrawn={index === rows.length - 1 ? onWantsMore : undefined}
            />
          )}
        />
      )}
    </Fill>
  );
}
