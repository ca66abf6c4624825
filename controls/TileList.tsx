import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { RowList, type RowListProps } from './RowList';

const Abreast = styled.View`
  flex-direction: row;
`;

interface Props<Item> extends Omit<RowListProps<Item>, 'keyOf' | 'renderRow'> {
  /** While it stays the same, a tile is drawn again only when its row changes. */
  renderTile: (item: Item, width: number) => ReactElement;
}

/** A long list of tiles that are each drawn by themselves. */
export function TileList<Item extends { id: string }>(props: Props<Item>) {
  const { renderTile, ...list } = props;
  const renderRow = useCallback(
    (items: Item[], width: number) => (
      <Abreast>
        {items.map(item => (
          <View key={item.id} style={{ width }}>
            {renderTile(item, width)}
          </View>
        ))}
      </Abreast>
    ),
    [renderTile],
  );
  return <RowList {...list} keyOf={({ id }) => id} renderRow={renderRow} />;
}
