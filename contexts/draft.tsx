import {
  createContext,
  use,
  useEffect,
  useReducer,
  useState,
  type Dispatch,
  type ReactNode,
} from 'react';
import { v4 as newId } from 'uuid';
import { BLANK, type Content } from '../model/content';
import { draftReducer, startDraft, type DraftAction } from '../reducers/draft';
import type { Seed } from '../widgets/kind';
import { useServices } from './services';

const DraftContext = createContext(startDraft(BLANK));
const KeyContext = createContext(BLANK.key);
const DispatchContext = createContext<Dispatch<DraftAction>>(() => {});

export const useDraft = () => use(DraftContext);

/** The dashboard's key, without a render for any other edit. */
export const useGlobalKey = () => use(KeyContext);

/** Never causes a render, so cards use it and not the draft itself. */
export const useDispatch = () => use(DispatchContext);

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
  const [draft, dispatch] = useReducer(draftReducer, base, startDraft);
  const [begunFrom, setBegunFrom] = useState(base);
  if (base !== begunFrom) {
    setBegunFrom(base);
    dispatch({ type: 'replace', content: base });
  }
  const { refused } = draft;
  useEffect(
    () => refused && notices.post({ text: refused.reason }),
    [refused, notices],
  );
  return (
    <DispatchContext value={dispatch}>
      <DraftContext value={draft}>
        <KeyContext value={draft.content.key}>{children}</KeyContext>
      </DraftContext>
    </DispatchContext>
  );
}
