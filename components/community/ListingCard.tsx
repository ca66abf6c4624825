import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import styled from 'styled-components/native';
import { useWide } from '../../controls/useWide';
import { Detail, Heading, Stack, Touch } from '../../Elements';
import type { Listing } from '../../model/community/card';
import { DashboardRow } from '../home/DashboardRow';
import { Thumbnail } from '../painter/Thumbnail';
import { bylineOf, rowOf } from './rowOf';

const MARGIN = 16;

const Poster = styled(Touch)`
  gap: 8px;
  padding: ${MARGIN}px;
`;

interface Props {
  listing: Listing;
  width: number;
}

/** A row on a phone, and a poster where there is room. */
export const ListingCard = memo(({ listing, width }: Props) => {
  const navigation = useNavigation();
  const row = rowOf(listing);
  const byline = bylineOf(listing);
  const tags = listing.tags.join(' · ');
  const open = () => navigation.navigate('Published', { id: listing.id });
  const inner = width - 2 * MARGIN;
  return useWide() ? (
    <Poster role="button" onPress={open}>
      <Thumbnail cover={row.cover} width={inner} height={inner * 0.7} />
      <Stack $gap={0}>
        <Heading numberOfLines={2}>{row.title}</Heading>
        <Detail>{byline}</Detail>
        {tags ? <Detail $tone="accent">{tags}</Detail> : null}
        {row.warning && <Detail $tone="caution">{row.warning}</Detail>}
      </Stack>
    </Poster>
  ) : (
    <DashboardRow
      {...row}
      detail={() => `${byline}\n${tags}`.trim()}
      onOpen={open}
    />
  );
});
