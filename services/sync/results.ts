import * as z from 'zod/mini';
import { fromJson } from '../../model/json';
import type { Desk } from '../shelf/desk';
import { prefixOf } from '../shelf/ledger';
import { commit, GUEST, inTurn } from '../shelf/store';
import type { Results } from '../shelf/types';
import { watchable } from '../watchable';
import { cursorOf } from './cursor';

const resultSchema = z.looseObject({ id: z.string() });
const idsSchema = z.array(z.string());

type Result = z.infer<typeof resultSchema>;

const resultKey = (owner: string, id = '') => `${prefixOf(owner)}result/${id}`;
const outboxKey = (owner: string) => `${prefixOf(owner)}outbox`;

/** Game results: each is written once under its own id, so sending it again adds nothing. */
export function createResultLog(desk: Desk) {
  const { storage, owner, ask, notices, plan } = desk;
  const cursor = cursorOf(desk, 'gameResults');
  const all = watchable<Result[] | undefined>(undefined);
  const refused = new Set<string>();
  plan.subscribe(() => refused.clear());

  const outboxOf = async (whose: string) =>
    fromJson(idsSchema, await storage.getItem(outboxKey(whose))) ?? [];

  const readAll = async (keys: string[]) =>
    Object.values(await storage.getMany(keys)).flatMap(
      text => fromJson(resultSchema, text) ?? [],
    );

  const unsentOf = async (whose: string) =>
    readAll((await outboxOf(whose)).map(id => resultKey(whose, id)));

  async function load() {
    const keys = await storage.getAllKeys();
    all.set(
      await readAll(keys.filter(key => key.startsWith(resultKey(owner)))),
    );
  }

  async function keep(
    results: Result[],
    state: 'sent' | 'unsent',
    writes: Record<string, string> = {},
  ) {
    const ids = new Set(results.map(({ id }) => id));
    const others = (await outboxOf(owner)).filter(id => !ids.has(id));
    writes[outboxKey(owner)] = JSON.stringify(
      state === 'sent' ? others : [...others, ...ids],
    );
    for (const result of results) {
      writes[resultKey(owner, result.id)] = JSON.stringify(result);
    }
    await commit(desk, writes);
    all.set(
      all
        .get()
        ?.filter(({ id }) => !ids.has(id))
        .concat(results),
    );
  }

  const shown: Results = {
    get: all.get,
    subscribe(listener) {
      inTurn(desk, load).catch(notices.report);
      return all.subscribe(listener);
    },
    add: result =>
      inTurn(desk, () => keep([result], 'unsent')).then(desk.onQueued),
  };

  return {
    shown,

    takeFromGuest: () =>
      inTurn(desk, async () => {
        const results = await unsentOf(GUEST);
        if (results.length > 0) {
          const keys = [
            outboxKey(GUEST),
            ...results.map(({ id }) => resultKey(GUEST, id)),
          ];
          await keep(
            results,
            'unsent',
            Object.fromEntries(keys.map(key => [key, ''])),
          );
        }
      }),

    /** One that the rules refuse waits: for a pull to show that it arrived before, or for a plan that allows it. */
    async push() {
      const unsent = await unsentOf(owner);
      for (const result of unsent.filter(({ id }) => !refused.has(id))) {
        if (await ask(({ records }) => records.addResult(owner, result))) {
          await inTurn(desk, () => keep([result], 'sent'));
        } else {
          refused.add(result.id);
        }
      }
    },

    async pull() {
      const seen = await cursor.readOn(await cursor.load(), found =>
        inTurn(desk, () =>
          keep(
            found.map(({ id, fields }) => ({ ...fields, id })),
            'sent',
          ),
        ),
      );
      await cursor.save({ seen });
    },
  };
}

export type ResultLog = ReturnType<typeof createResultLog>;
