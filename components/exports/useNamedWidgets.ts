import { useMemo } from 'react';
import { useViewpoint } from '../../contexts/session';
import { inReadingOrder, type Content } from '../../model/content';
import { wordsFor } from '../../model/exports';
import { nameOf } from '../board/BrokenCard';

/** A dashboard's widgets in reading order, each with a name that tells it from the others. */
export function useNamedWidgets({ widgets, key }: Content) {
  const viewpoint = useViewpoint();
  return useMemo(
    () =>
      inReadingOrder(widgets).map(widget => {
        const { title, detail, tasks } = wordsFor(widget, key, viewpoint);
        const words = new Set([
          nameOf(widget),
          title,
          widget.caption ?? detail,
        ]);
        const name = [...words].filter(Boolean).join(' · ');
        return { id: widget.id, name, tasks };
      }),
    [widgets, key, viewpoint],
  );
}
