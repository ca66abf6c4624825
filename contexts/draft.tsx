import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { v4 as newId } from 'uuid';
import { BLANK, type Content } from '../model/content';
import { draftReducer, startDraft, type DraftAction } from '../reducers/draft';
import { derived, watchable } from '../services/watchable';
import type { Seed } from '../widgets/kind';
import { usePicked, useServices, useWatch } from './services';

function createStore(base: Content) {
  const draft = watchable(startDraft(base));
  const dispatch = (action: DraftAction) =>
    draft.set(draftReducer(draft.get(), action));
  return { draft, dispatch, key: derived(draft, ({ content }) => content.key) };
}

// Its value never changes, or React would search every card's views at each edit.
const StoreContext = createContext(createStore(BLANK));

export const useDraft = () => useWatch(use(StoreContext).draft);

/** One part of the content, without a render for any other edit. */
export const useContent = <Part extends keyof Content>(part: Part) =>
  usePicked(use(StoreContext).draft, ({ content }) => content[part]);

export const useGlobalKey = () => useContent('key');

/** The dashboard's key for a card, of which only the parts that show it are to render. */
export const useWatchableKey = () => use(StoreContext).key;

/** Never causes a render, so cards use it and not the draft itself. */
export const useDispatch = () => use(StoreContext).dispatch;

export const adding = (seeds: Seed[]): DraftAction => ({
  type: 'add',
  seeds,
  newIds: seeds.map(() => newId()),
});

export const duplicating = (id: string): DraftAction => ({
  type: 'duplicate',
  id,
  newId: newId(),
});

interface Props {
  /** The draft starts again whenever this changes. */
  base: Content;
  children: ReactNode;
}

/** Holds the open dashboard. It saves nothing by itself. */
export function DraftProvider({ base, children }: Props) {
  const { notices } = useServices();
  const [store] = useState(() => createStore(base));
  const begunFrom = useRef(base);
  useLayoutEffect(() => {
    if (base !== begunFrom.current) {
      begunFrom.current = base;
      store.dispatch({ type: 'replace', content: base });
    }
  }, [store, base]);
  const refused = usePicked(store.draft, draft => draft.refused);
  useEffect(
    () => refused && notices.post({ text: refused.reason }),
    [refused, notices],
  );
  return <StoreContext value={store}>{children}</StoreContext>;
}
