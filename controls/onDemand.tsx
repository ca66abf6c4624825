import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useWatch } from '../contexts/services';
import { Refusal } from '../model/Refusal';
import { watchable, type Watchable } from '../services/watchable';
import { Loading } from './States';

interface Options {
  /** Shown until its code has come. */
  waiting?: ReactNode;
  /** Most visits need it, so `loadAhead` fetches it before the others. */
  likely?: boolean;
}

const NOT_LOADED =
  "Part of the app didn't arrive. Check your connection, then reload.";

type Load = () => Promise<void>;

const likelyLoads: Load[] = [];
const otherLoads: Load[] = [];
let lastWanted: Promise<void> | undefined;

/**
 * A component whose code is fetched when it is first shown. React's `lazy` would
 * hold it behind its fallback for 300 ms, and never try again after a failure.
 */
export function onDemand<Props extends object>(
  importIt: () => Promise<{ default: ComponentType<Props> }>,
  { waiting = <Loading />, likely }: Options = {},
) {
  const loaded = watchable<ComponentType<Props> | undefined>(undefined);
  const load = async () => loaded.set((await importIt()).default);
  (likely ? likelyLoads : otherLoads).push(load);
  return function OnDemand(props: Props) {
    const Loaded = useWatch(loaded);
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (!loaded.get()) {
        lastWanted = load().catch(setFailure);
      }
    }, []);
    if (failure) {
      throw new Refusal(NOT_LOADED, { cause: failure });
    }
    return Loaded ? <Loaded {...props} /> : waiting;
  };
}

/** One at a time, and after what the screen waits for. A failure shows when the component is wanted. */
export async function loadAhead(online: Watchable<boolean>): Promise<void> {
  await lastWanted;
  // The lists grow as loaded code declares components of its own.
  const load = online.get() && (likelyLoads.shift() ?? otherLoads.shift());
  if (load) {
    await load().catch(() => {});
    await loadAhead(online);
  }
}
