import styled from 'styled-components/native';
import { useOnline } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Empty, Loading } from '../../controls/States';
import { TileList } from '../../controls/TileList';
import { useWide } from '../../controls/useWide';
import { Stack } from '../../Elements';
import type { Search } from '../../model/community/search';
import { Awaiting } from './Awaiting';
import { Failure } from './Failure';
import { ListingCard } from './ListingCard';
import { useListings } from './useListings';

const Footer = styled(Stack)`
  align-items: center;
  padding: 16px;
`;

const noMatch = (
  <Empty
    icon="magnify"
    title="No dashboard matches"
    text="Search looks at titles, authors and tags. Try fewer words, or another instrument."
  />
);

const noneYet = (
  <Empty
    icon="earth"
    title="Nothing to show yet"
    text="Open one of your dashboards and choose Publish to be the first."
  />
);

export function Listings({ search }: { search: Search }) {
  const { listings, subject, pages, awaited } = useListings(search);
  const tileWidth = useWide() ? 280 : 380;
  if (!useOnline() || !listings) {
    return <Awaiting query={awaited} name="Community" />;
  }
  const more = () => pages.fetchNextPage({ cancelRefetch: false });
  const none = search.text.trim() || search.tag ? noMatch : noneYet;
  const empty = pages.isPlaceholderData ? <Loading /> : none;
  const footer = (
    <Footer>
      <Failure error={pages.error} />
      {pages.hasNextPage && (
        <Button label="Show more" busy={pages.isFetching} onPress={more} />
      )}
    </Footer>
  );
  return (
    <TileList
      sections={[{ items: listings }]}
      subject={subject}
      tileWidth={tileWidth}
      keyOf={({ id }) => id}
      renderTile={(listing, width) => (
        <ListingCard listing={listing} width={width} />
      )}
      onEndReached={() => pages.hasNextPage && !pages.error && more()}
      ListEmptyComponent={pages.hasNextPage ? null : empty}
      ListFooterComponent={footer}
    />
  );
}
