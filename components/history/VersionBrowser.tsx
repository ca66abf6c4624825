import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/services';
import { Column } from '../../controls/Screen';
import { Sheet } from '../../controls/Sheet';
import { useWide } from '../../controls/useWide';
import { Fill } from '../../Elements';
import type { Content } from '../../model/content';
import type { Version } from '../../model/records';
import type { Summary } from '../../services/shelf/types';
import { Comparison } from './Comparison';
import { nameOf, VersionRow } from './VersionRow';

const Panes = styled(Fill)`
  flex-direction: row;
`;

const ListPane = styled.View`
  width: 320px;
  border-right-width: 1px;
  border-right-color: ${({ theme }) => theme.rule};
`;

interface Props {
  summary: Summary;
  versions: Version[];
  current: Content;
}

/** The chosen version opens beside the list, or over it on a phone. */
export function VersionBrowser({ versions, ...dashboard }: Props) {
  const { notices } = useServices();
  const wide = useWide();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [number, setNumber] = useState<number>();
  const chosen =
    versions.find(version => version.number === number) ??
    (wide ? versions[0] : undefined);
  const letGo = () => setNumber(undefined);

  const list = (
    <FlatList
      data={versions}
      keyExtractor={nameOf}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item }) => (
        <VersionRow
          version={item}
          chosen={item === chosen}
          onPress={() => setNumber(item.number)}
        />
      )}
    />
  );
  const comparison = chosen && (
    <Comparison
      {...dashboard}
      version={chosen}
      onRestored={() => {
        letGo();
        notices.post({ text: `Restored version ${chosen.number}` });
      }}
    />
  );

  return wide ? (
    <Panes>
      <ListPane>{list}</ListPane>
      <Fill>
        <Column width={1600}>{comparison}</Column>
      </Fill>
    </Panes>
  ) : (
    <>
      {list}
      {chosen && (
        <Sheet title={nameOf(chosen)} onClose={letGo}>
          {comparison}
        </Sheet>
      )}
    </>
  );
}
