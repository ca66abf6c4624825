import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccount } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { Screen } from '../../controls/Screen';
import { SearchField } from '../../controls/SearchField';
import { useWide } from '../../controls/useWide';
import { useWindow } from '../../controls/useWindow';
import { Line } from '../../Elements';
import type { Search } from '../../model/community/search';
import type { Option } from '../../widgets/kind';
import { InstrumentToggles } from './InstrumentToggles';
import { Listings } from './Listings';
import { useHiddenAuthors } from './useHiddenAuthors';

/** Below this width the instruments' names would squeeze the search field. */
const LABELS_FROM = 375;

const ORDER_OPTIONS: Option<Search['order']>[] = [
  { value: 'updatedAt', label: 'Newest' },
  { value: 'copyCount', label: 'Most copied' },
];

/** The screens that only some people have a use for. */
function Shortcuts() {
  const navigation = useNavigation();
  const iconOnly = !useWide();
  const hasHidden = Boolean(useHiddenAuthors().data?.length);
  const isModerator = useAccount()?.role === 'moderator';
  return (
    <>
      {hasHidden && (
        <Button
          label="Hidden authors"
          icon="account-off"
          look="bare"
          iconOnly={iconOnly}
          onPress={() => navigation.navigate('HiddenAuthors')}
        />
      )}
      {isModerator && (
        <Button
          label="Reports"
          icon="flag"
          look="bare"
          iconOnly={iconOnly}
          onPress={() => navigation.navigate('Reports')}
        />
      )}
    </>
  );
}

export default function CommunityScreen() {
  const wide = useWide();
  const { width, fontScale } = useWindow();
  const [search, setSearch] = useState<Search>({
    text: '',
    order: 'updatedAt',
  });
  const change = (part: Partial<Search>) => setSearch({ ...search, ...part });

  const orders = (
    <Choice
      label="Sort by"
      options={ORDER_OPTIONS}
      value={search.order}
      onChange={order => change({ order })}
    />
  );
  const filters = (
    <>
      <Line>
        {wide && orders}
        <SearchField
          label="Search Community"
          placeholder={wide ? 'Search titles, authors and tags' : undefined}
          value={search.text}
          onChange={text => change({ text })}
        />
        <InstrumentToggles
          iconOnly={width < LABELS_FROM * fontScale}
          isOn={tag => tag === search.tag}
          onChange={(tag, on) => change({ tag: on ? tag : undefined })}
        />
      </Line>
      {!wide && orders}
    </>
  );
  return (
    <Screen tab title="Community" actions={<Shortcuts />} filters={filters}>
      <Listings search={search} />
    </Screen>
  );
}
