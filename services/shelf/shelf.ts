import { DELETED_MS } from '../../model/records';
import { Refusal } from '../../model/Refusal';
import { contentOf } from '../../model/snapshot';
import { createSync } from '../sync';
import { createLink } from '../sync/link';
import { hasPulled } from '../sync/pull';
import { createResultLog } from '../sync/results';
import { watchable } from '../watchable';
import { createActions, found } from './actions';
import { announceProblems } from './alerts';
import type { Desk, ShelfParts } from './desk';
import { createDrafts } from './drafts';
import { createEditing } from './editing';
import { accountHistory, guestHistory } from './history';
import { createStore, GUEST } from './store';
import { summariesOf } from './summaries';
import type { Editing, Shelf, Summary } from './types';

/** The server purges what it has. This purges what never reached it. */
function purgeUnsent({ store, now }: Desk) {
  const ids = store.entries
    .get()
    .filter(
      one => !one.uploaded && now() - (one.deletedAt ?? now()) > DELETED_MS,
    )
    .map(({ id }) => id);
  return store.change(ids, () => undefined);
}

export function createShelf(parts: ShelfParts): Shelf & { close(): void } {
  const { owner, plan, notices, foreground, tabs } = parts;
  const store = createStore(parts, owner);
  const link = createLink(parts.reach);
  const desk: Desk = {
    ...parts,
    store,
    ask: link.ask,
    onQueued: () => sync.send(),
  };
  const drafts = createDrafts(desk);
  const results = createResultLog(desk);
  const summaries = watchable<Summary[] | undefined>(undefined);
  const editors = new Set<Editing>();

  async function open() {
    await store.load();
    announceProblems(desk);
    await drafts.recover();
    if (owner !== GUEST) {
      await store.takeFromGuest();
      await results.takeFromGuest();
    }
    await purgeUnsent(desk);
  }

  async function keepListed() {
    const list = () =>
      summaries.set(summariesOf(plan.get(), store.entries.get()));
    store.entries.subscribe(list);
    plan.subscribe(list);
    // An account that is new to this device is not called empty before the server has been asked.
    if (
      owner === GUEST ||
      store.entries.get().length > 0 ||
      (await hasPulled(desk))
    ) {
      list();
    } else {
      sync.state.subscribe(() => {
        if (!summaries.get() && sync.state.get().status !== 'syncing') {
          list();
        }
      });
    }
  }

  const opened = open().catch(notices.report).then(keepListed);
  const sync = createSync(desk, results, opened);
  const flush = () => Promise.all([...editors].map(editor => editor.flush()));
  const settled = () => opened.then(flush);
  const stops = [
    foreground.subscribe(flush),
    parts.guardClosing?.(() => {
      flush();
      return tabs.pocket.atRisk();
    }),
    tabs.onFocus(drafts.recover),
    sync.close,
    link.close,
    store.close,
  ];

  async function syncNow() {
    await settled();
    for (const state of [...editors].map(({ saving }) => saving.get())) {
      if (state.status === 'failed') {
        throw new Refusal(state.reason);
      }
    }
    await sync.now();
  }

  /** One that is not here may be in the account, as when its address is opened on a new device. */
  async function shown(id: string) {
    await settled();
    const held =
      (await store.read(id)) ?? (await sync.now().then(() => store.read(id)));
    return found(held).copies[0];
  }

  async function edit(id: string) {
    await opened.then(drafts.recover);
    const editor = createEditing(desk, drafts, id, await shown(id));
    editors.add(editor);
    sync.refresh();
    async function close() {
      await editor.close();
      editors.delete(editor);
      await drafts.recover();
    }
    return { ...editor, close };
  }

  return {
    ...createActions(desk, settled),
    summaries,
    read: async id => contentOf((await shown(id)).snapshot),
    edit,
    sync: syncNow,
    syncState: sync.state,
    mend: sync.now,
    history:
      owner === GUEST ? guestHistory(desk) : accountHistory(desk, syncNow),
    results: results.shown,
    close() {
      stops.forEach(stop => stop?.());
      flush();
    },
  };
}
