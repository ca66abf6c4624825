import styled from 'styled-components/native';
import { useOnline } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Empty, Loading } from '../../controls/States';
import { TileList } from '../../controls/TileList';
import { useStable } from '../../controls/useStable';
import { useWide } from '../../controls/useWide';
import { Stack } from '../../Elements';
import type { Listing } from '../../model/community/card';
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

const cardOf = (listing: Listing, width: number) => (
  <ListingCard listing={listing} width={width} />
);

export function Listings({ search }: { search: Search }) {
  const { listings, subject, pages, awaited } = useListings(search);
  const tileWidth = useWide() ? 280 : 380;
  const more = useStable(() => pages.fetchNextPage({ cancelRefetch: false }));
  if (!useOnline() || !listings) {
    return <Awaiting query={awaited} name="Community" />;
  }
  const hasMore = pages.hasNextPage && !pages.isFetching && !pages.error;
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
      renderTile={cardOf}
      onWantsMore={hasMore ? more : undefined}
      ListEmptyComponent={pages.hasNextPage ? null : empty}
      ListFooterComponent={footer}
    />
  );
}
