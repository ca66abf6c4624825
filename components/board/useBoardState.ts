import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from '../../contexts/draft';
import { useStable } from '../../controls/useStable';
import type { Widget } from '../../model/content';
import { viewOf, type Pull } from '../../model/gridView';
import type { BoardControls, Panel } from './context';

/** What a board keeps apart from the draft, and the controls by which its cards change that. */
export function useBoardState(
  widgets: Widget[],
  width: number,
  editable: boolean,
) {
  const dispatch = useDispatch();
  const [needs, setNeeds] = useState(() => new Map<string, number>());
  const [opened, setOpened] = useState<{ id: string; panel: Panel }>();
  /** The card to bring into view. It is a new object each time. */
  const [sought, setSought] = useState<{ id: string; nudged?: boolean }>();
  const view = useMemo(() => viewOf(width, needs), [width, needs]);

  if (opened && !widgets.some(({ id }) => id === opened.id)) {
    setOpened(undefined);
  }

  const known = useRef(widgets);
  useEffect(() => {
    const ids = new Set(known.current.map(({ id }) => id));
    const added = widgets.find(({ id }) => !ids.has(id));
    known.current = widgets;
    if (added) {
      setSought({ id: added.id });
    }
  }, [widgets]);

  const openPanel = useStable((id: string, panel?: Panel) => {
    dispatch({ type: 'endRun' });
    setOpened(panel && { id, panel });
    setSought(panel === 'sheet' ? { id } : undefined);
  });
  const need = useStable((id: string, height: number) => {
    if (height !== (needs.get(id) ?? 0)) {
      setNeeds(all => new Map(all).set(id, height));
    }
  });
  const nudge = useStable((pull: Pull) => {
    dispatch({ type: 'nudge', view, pull, run: pull.handle + pull.id });
    setSought({ id: pull.id, nudged: true });
  });
  const controls = useMemo<BoardControls>(
    () => ({ editable, openPanel, need, nudge }),
    [editable, openPanel, need, nudge],
  );
  return { view, opened, sought, controls };
}
