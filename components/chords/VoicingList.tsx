import { useCallback, type ComponentProps } from 'react';
import styled from 'styled-components/native';
import { useViewpoint } from '../../contexts/session';
import { TileList } from '../../controls/TileList';
import { useStable } from '../../controls/useStable';
import { useWide } from '../../controls/useWide';
import { Fill } from '../../Elements';
import type { Instrument } from '../../theory/types';
import type { Voicing } from '../../theory/voicings';
import { ChordTile, TILE_MARGIN, TILE_SIZES } from './ChordTile';

const Inset = styled(Fill)`
  padding: 0 ${TILE_MARGIN}px;
`;

const TopGap = styled.View`
  height: ${TILE_MARGIN}px;
`;

type ListProps = ComponentProps<typeof TileList<Voicing>>;

interface Props extends Omit<ListProps, 'tileWidth' | 'keyOf' | 'renderTile'> {
  instrument: Instrument;
  chosen?: Voicing;
  onPress: (voicing: Voicing) => void;
}

export function VoicingList({ instrument, chosen, onPress, ...list }: Props) {
  const { leftHanded } = useViewpoint();
  const press = useStable(onPress);
  const renderTile = useCallback(
    (voicing: Voicing, width: number) => (
      <ChordTile
        {...{ voicing, width, leftHanded }}
        chosen={voicing.id === chosen?.id}
        onPress={press}
      />
    ),
    [leftHanded, chosen?.id, press],
  );
  return (
    <Inset>
      <TileList
        tileWidth={TILE_SIZES[instrument].width * (useWide() ? 1.3 : 1)}
        initialNumToRender={3}
        keyOf={(_, place) => String(place)}
        renderTile={renderTile}
        ListHeaderComponent={<TopGap />}
        {...list}
      />
    </Inset>
  );
}
