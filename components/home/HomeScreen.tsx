import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import styled from 'styled-components/native';
import { usePlan } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { onDemand } from '../../controls/onDemand';
import { Screen } from '../../controls/Screen';
import { SearchField } from '../../controls/SearchField';
import { Empty, Loading } from '../../controls/States';
import { TileList } from '../../controls/TileList';
import { useWide } from '../../controls/useWide';
import { useWindow } from '../../controls/useWindow';
import { Line } from '../../Elements';
import { BLANK } from '../../model/content';
import { allows } from '../../model/plans';
import { useWelcome } from '../account/useWelcome';
import { useSharedRows } from '../community/useSharedRows';
import { useGate } from '../plans/useGate';
import { CloudButton } from '../sync/CloudButton';
import { matching, ORDERS, type Order } from './arrange';
import { DashboardMenu } from './DashboardMenu';
import { DashboardRow, type Row } from './DashboardRow';
import { useCreate } from './useCreate';
import { useOwnRows, useStarterRows } from './useRows';
import { useShownSummaries } from './useShownSummaries';

const BuildWatch = onDemand(() => import('../ai/BuildWatch'), {
  waiting: null,
});

/** The least width at which both ways to make a dashboard are named in one row. */
const ROOM_FOR_NAMES = 390;

const ORDER_OPTIONS = (Object.keys(ORDERS) as Order[]).map(value => ({
  value,
  label: value,
}));

const Footer = styled(Line)`
  padding: 8px 16px 16px;
`;

const tileOf = (row: Row) => <DashboardRow {...row} />;

export function HomeScreen() {
  useWelcome();
  const navigation = useNavigation();
  const wide = useWide();
  const summaries = useShownSummaries();
  const create = useCreate();
  const gate = useGate();
  const plan = usePlan();
  const { width, fontScale } = useWindow();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<Order>('Last edited');
  const [sorting, setSorting] = useState(false);
  const [menuId, setMenuId] = useState<string>();

  const wanted = useDeferredValue(search);
  const own = useOwnRows(summaries, order, setMenuId);
  const sections = [
    { items: own ?? [] },
    { title: 'Shared with me', items: useSharedRows() },
    { title: 'Starter lessons', items: useStarterRows() },
  ].map(section => ({ ...section, items: matching(section.items, wanted) }));
  const inMenu = summaries?.find(({ id }) => id === menuId);

  const makers = (
    <>
      <Button
        label="New dashboard"
        icon="plus"
        look="filled"
        grow={!wide}
        disabled={!summaries}
        onPress={() => create(BLANK)}
      />
      <Button
        label="Build with AI"
        icon="creation"
        locked={!allows(plan, 'ai')}
        iconOnly={width < ROOM_FOR_NAMES * fontScale}
        onPress={() => gate('ai', () => navigation.navigate('Builder'))}
      />
    </>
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
  const noMatch = (
    <Empty
      icon="magnify"
      title="No dashboard matches"
      text="Try fewer words, or clear the search."
    />
  );
  const noneYet = (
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
  const toDeleted = (
    <Footer>
      <Button
        look="bare"
        icon="delete-restore"
        label="Recently deleted"
        onPress={() => navigation.navigate('Deleted')}
      />
    </Footer>
  );

  return (
    <Screen tab title="Dashboards" actions={<CloudButton />} filters={filters}>
      <ErrorBoundary fallback={null}>
        {allows(plan, 'ai') && <BuildWatch />}
      </ErrorBoundary>
      <TileList
        sections={own ? sections : []}
        tileWidth={380}
        renderTile={tileOf}
        ListHeaderComponent={
          own?.length === 0 && !wanted.trim() ? noneYet : null
        }
        ListEmptyComponent={own ? noMatch : <Loading />}
        ListFooterComponent={
          summaries?.some(one => one.deletedAt) ? toDeleted : null
        }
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
