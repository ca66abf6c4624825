import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { useSummaries } from '../../contexts/shelf';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { Screen } from '../../controls/Screen';
import { SearchField } from '../../controls/SearchField';
import { Empty, Loading } from '../../controls/States';
import { TileList } from '../../controls/TileList';
import { useWide } from '../../controls/useWide';
import { counted, whenText } from '../../controls/words';
import { Line } from '../../Elements';
import { BLANK } from '../../model/content';
import type { Summary } from '../../services/shelf/types';
import { useWelcome } from '../account/useWelcome';
import { CloudButton } from '../sync/CloudButton';
import { arrange, ORDERS, type Order } from './arrange';
import { DashboardMenu } from './DashboardMenu';
import { DashboardRow } from './DashboardRow';
import { useCreate } from './useCreate';

const ORDER_OPTIONS = (Object.keys(ORDERS) as Order[]).map(value => ({
  value,
  label: value,
}));

const Footer = styled(Line)`
  padding: 8px 16px 16px;
`;

const detailOf = ({ widgetCount, updatedAt, visibility }: Summary) =>
  [counted(widgetCount, 'widget'), whenText(updatedAt)]
    .concat(visibility === 'private' ? [] : visibility)
    .join(' · ');

export function HomeScreen() {
  useWelcome();
  const navigation = useNavigation();
  const wide = useWide();
  const summaries = useSummaries();
  const create = useCreate();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<Order>('Last edited');
  const [sorting, setSorting] = useState(false);
  const [menuId, setMenuId] = useState<string>();

  const wanted = useDeferredValue(search);
  const own = useMemo(
    () =>
      arrange(summaries?.filter(one => !one.deletedAt) ?? [], wanted, order),
    [summaries, wanted, order],
  );
  const inMenu = own.find(({ id }) => id === menuId);

  const makers = (
    <Button
      label="New dashboard"
      icon="plus"
      look="filled"
      grow={!wide}
      disabled={!summaries}
      onPress={() => create(BLANK)}
    />
  );
  const filters = (
    <>
      <Line>
        <SearchField
          label="Search dashboards"
          value={search}
          onChange={setSearch}
        />
        <Button
          label="Sort"
          icon="sort"
          iconOnly
          aria-expanded={sorting}
          look={sorting ? 'filled' : 'outlined'}
          onPress={() => setSorting(!sorting)}
        />
        {wide && makers}
      </Line>
      {sorting && (
        <Choice
          label="Sort by"
          options={ORDER_OPTIONS}
          value={order}
          onChange={setOrder}
        />
      )}
    </>
  );
  const nothing = wanted.trim() ? (
    <Empty
      icon="magnify"
      title="No dashboard matches"
      text="Try fewer words, or clear the search."
    />
  ) : (
    <Empty
      icon="view-dashboard"
      title="No dashboards yet"
      text="Put a fretboard, a keyboard and chords on one page, and hear them in any key."
    >
      <Line $wrap>
        <Button grow label="Start blank" onPress={() => create(BLANK)} />
        <Button
          grow
          label="Browse community"
          onPress={() => navigation.navigate('Tabs', { screen: 'Community' })}
        />
      </Line>
    </Empty>
  );

  return (
    <Screen tab title="Dashboards" actions={<CloudButton />} filters={filters}>
      <TileList
        sections={[{ items: own }]}
        tileWidth={380}
        keyOf={({ id }) => id}
        ListEmptyComponent={summaries ? nothing : <Loading />}
        renderTile={summary => (
          <DashboardRow
            title={summary.title}
            cover={summary.cover}
            detail={detailOf(summary)}
            warning={
              summary.damaged
                ? "Damaged: it can't be opened"
                : summary.locked && 'Read-only'
            }
            onOpen={() => navigation.navigate('Editor', { id: summary.id })}
            onMenu={() => setMenuId(summary.id)}
          />
        )}
      />
      {!wide && <Footer>{makers}</Footer>}
      {inMenu && (
        <DashboardMenu
          summary={inMenu}
          create={create}
          onClose={() => setMenuId(undefined)}
        />
      )}
    </Screen>
  );
}
