import type { Entry } from '../../model/entry';
import { afterPurge, withServers } from '../../model/held';
import {
  currentEdit,
  dashboardSchema,
  standingSchema,
  type Standing,
} from '../../model/records';
import type { Desk } from '../shelf/desk';
import { cursorOf, START } from './cursor';
import type { Found } from './records';

/** More than the clocks of the functions and of the database differ by. */
const SLACK_MS = 60_000;

export const hasPulled = (desk: Desk) =>
  cursorOf(desk, 'dashboards')
    .load()
    .then(
      cursor => cursor !== START,
      () => false,
    );

/** Takes in what changed on the server. `mended` names a damaged dashboard to replace. */
export async function pull(desk: Desk, mended?: string) {
  const { store, owner, ask } = desk;
  const cursor = cursorOf(desk, 'dashboards');
  const present = new Set<string>();

  function take(found: Found[]) {
    const page = new Map(found.map(({ id, fields }) => [id, fields]));
    return store.change([...page.keys()], (held, id) => {
      present.add(id);
      const { data } = dashboardSchema.safeParse(page.get(id));
      return data && (!held?.damaged || id === mended)
        ? withServers(held, currentEdit(data), standingSchema.parse(data))
        : held;
    });
  }

  const drop = (
    suspect: (entry: Entry) => boolean,
    isGone: (standing: Standing) => boolean,
  ) =>
    store.change(
      store.entries
        .get()
        .filter(entry => entry.uploaded && suspect(entry))
        .map(({ id }) => id),
      held =>
        held?.standing && isGone(held.standing) ? afterPurge(held) : held,
    );

  const from = mended ? START : await cursor.load();
  let seen = await cursor.readOn(from, take);

  // A purge leaves no document to read, so the user's record says how far it has gone.
  const user = await ask(({ profile }) => profile.read(owner));
  const purgedThrough = user?.purgedThrough ?? from.purgedThrough;
  if (purgedThrough && purgedThrough !== from.purgedThrough) {
    const sawEveryDeletion =
      purgedThrough + SLACK_MS < Math.max(...from.seen) / 1000;
    if (sawEveryDeletion) {
      await drop(
        ({ deletedAt, queued }) => deletedAt !== null || queued,
        ({ deletedAt }) => deletedAt !== null && deletedAt <= purgedThrough,
      );
    } else {
      if (from !== START) {
        present.clear();
        seen = await cursor.readOn(START, take);
      }
      await drop(
        ({ id }) => !present.has(id),
        () => true,
      );
    }
  }
  await cursor.save({ seen, purgedThrough });
}
