import { counted } from '../../controls/words';
import type { Card } from '../../model/community/card';
import { readCover } from '../../model/entry';

/** What every list shows of someone else's dashboard. */
export const rowOf = (card: Card) => ({
  id: card.id,
  title: card.title,
  cover: readCover(card),
  warning: card.damaged ? "Damaged: it can't be opened" : undefined,
});

export const bylineOf = ({
  authorName,
  copyCount,
}: Pick<Card, 'authorName' | 'copyCount'>) =>
  `${authorName} · ${counted(copyCount, 'copy', 'copies')}`;
