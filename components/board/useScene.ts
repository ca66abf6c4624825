import { useMemo } from 'react';
import { useWatchableKey } from '../../contexts/draft';
import { useViewpoint } from '../../contexts/session';
import { BLANK, keyOf, type Widget } from '../../model/content';
import { derived } from '../../services/watchable';
import type { Scene } from '../../widgets/kind';

/** A widget's scene. It stays the same object through a change of key that the widget does not follow. */
export function useScene({ followGlobal, key }: Widget, keyed?: boolean) {
  const globalKey = useWatchableKey();
  const viewpoint = useViewpoint();
  return useMemo(() => {
    const inKey = derived(globalKey, now =>
      keyed ? keyOf({ followGlobal, key }, now) : BLANK.key,
    );
    return derived(inKey, (now): Scene => ({ ...viewpoint, key: now }));
  }, [globalKey, viewpoint, keyed, followGlobal, key]);
}
