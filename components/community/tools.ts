import { usePicked } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';
import { onDemand } from '../../controls/onDemand';
import type { Tool } from '../editor/tool';

const ShareSheet = onDemand(() => import('./ShareSheet'), { waiting: null });
const PublishSheet = onDemand(() => import('./PublishSheet'), {
  waiting: null,
});

/** What is already shared or published opens on any plan, so that it can be withdrawn. */
export function useSharingTools(id: string): Tool[] {
  const visibility = usePicked(
    useShelf().summaries,
    all => all?.find(one => one.id === id)?.visibility ?? 'private',
  );
  return [
    {
      label: 'Share',
      icon: 'share-variant',
      bar: 'labelled',
      feature: visibility === 'private' ? 'share' : undefined,
      needsConnection: true,
      whenLocked: visibility !== 'private',
      Sheet: ShareSheet,
    },
    {
      label: 'Publish',
      icon: 'earth',
      bar: 'labelled',
      feature: visibility === 'published' ? undefined : 'publish',
      needsConnection: true,
      whenLocked: visibility === 'published',
      Sheet: PublishSheet,
    },
  ];
}
