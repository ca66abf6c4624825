import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useViewpoint } from '../../contexts/session';
import { RowList, type RowListProps } from '../../controls/RowList';
import { useStable } from '../../controls/useStable';
import { useWide } from '../../controls/useWide';
import { Fill } from '../../Elements';
import type { Instrument } from '../../theory/types';
import type { Voicing } from '../../theory/voicings';
import { ChordRow, TILE_MARGIN, TILE_SIZES } from './ChordRow';

/** What a tile's name, traits and margins add to its figure, and the least that a screen's header takes. */
const HEIGHT_OF = { words: 88, header: 120 };

const Inset = styled(Fill)`
  padding: 0 ${TILE_MARGIN}px;
`;

const TopGap = styled.View`
  height: ${TILE_MARGIN}px;
`;

const topGap = <TopGap />;

/** The least width of a tile, and the most rows and tiles that the window can show. */
export function useScreenful(instrument: Instrument) {
  const window = useWindowDimensions();
  const { width, height } = TILE_SIZES[instrument];
  const tileWidth = width * (useWide() ? 1.3 : 1);
  const room = Math.max(1, window.height - HEIGHT_OF.header);
  const rows = Math.ceil(room / (height + HEIGHT_OF.words));
  const columns = Math.max(1, Math.floor(window.width / tileWidth));
  return { tileWidth, rows, tiles: rows * columns };
}

type ListProps = RowListProps<Voicing>;

interface Props extends Omit<ListProps, 'tileWidth' | 'keyOf' | 'renderRow'> {
  instrument: Instrument;
  chosen?: Voicing;
  onPress: (voicing: Voicing) => void;
}

export function VoicingList({ instrument, chosen, onPress, ...list }: Props) {
  const { leftHanded } = useViewpoint();
  const { tileWidth, rows } = useScreenful(instrument);
  const press = useStable(onPress);
  const chosenId = chosen?.id;
  const renderRow = useCallback(
    (voicings: Voicing[], width: number) => (
      <ChordRow
        {...{ voicings, width, leftHanded, chosenId }}
        onPress={press}
      />
    ),
    [leftHanded, chosenId, press],
  );
  return (
    <Inset>
      <RowList
        tileWidth={tileWidth}
        initialNumToRender={rows}
        keyOf={(_, place) => String(place)}
        renderRow={renderRow}
        ListHeaderComponent={topGap}
        {...list}
      />
    </Inset>
  );
}
