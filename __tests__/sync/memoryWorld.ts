// A server in memory around the real settling code, on Jest's fake clock.
// Its few lines of rules mirror firestore.rules, which the run on the emulators uses instead.
import { editedFields } from '../../model/records';
import { Refusal } from '../../model/Refusal';
import { settle } from '../../model/settle';
import { hasRoom, oldestOf } from '../../model/slot';
import { restored } from '../../model/versions';

export function memoryWorld(plan) {
  const stored = new Map();
  const purged = [];
  let stamp = 0;
  let purgedThrough;

  const freeSlot = () => oldestOf([...stored.values()]);
  const roomFor = id => hasRoom({ plan: world.plan, freeSlot: freeSlot() }, id);
  const isNear = time =>
    time >= Date.now() - 20_000 && time <= Date.now() + 2000;

  function put(id, { dashboard, versions = [] }) {
    if (dashboard !== stored.get(id)) {
      stamp = Math.max(stamp + 1, Date.now() * 1000);
      stored.set(id, {
        ...dashboard,
        id,
        stamp,
        versions: [...(dashboard.versions ?? []), ...versions].slice(-50),
      });
    }
    return true;
  }

  function purge() {
    for (const dashboard of stored.values()) {
      if (dashboard.deletedAt !== null && dashboard.deletedAt < Date.now()) {
        purgedThrough = Math.max(purgedThrough ?? 0, dashboard.deletedAt);
        purged.push({ ...dashboard, purged: true });
        stored.delete(dashboard.id);
      }
    }
  }

  const calls = {
    settle(submission) {
      const { id } = submission;
      const outcome = settle(stored.get(id), submission, {
        now: Date.now(),
        room: roomFor(id),
      });
      return outcome && put(id, outcome) ? outcome.dashboard : null;
    },
    restoreVersion({ id, number, writer }) {
      const dashboard = stored.get(id);
      const version = dashboard?.versions.find(one => one.number === number);
      if (!version || dashboard.deletedAt !== null || !roomFor(id)) {
        throw new Refusal('Not restored');
      }
      put(
        id,
        restored(dashboard, version, {
          writer,
          plan: world.plan,
          now: Date.now(),
        }),
      );
    },
  };

  const backend = {
    call: (name, input) => calls[name](input),
    profile: { read: () => ({ purgedThrough }) },
    records: {
      create: (id, dashboard, claimsSlot) =>
        !stored.has(id) &&
        roomFor(id) &&
        claimsSlot === !freeSlot() &&
        isNear(dashboard.updatedAt) &&
        put(id, { dashboard }),
      update: (id, edit) =>
        stored.get(id)?.rev === edit.rev &&
        stored.get(id).deletedAt === null &&
        roomFor(id) &&
        isNear(edit.editedAt) &&
        put(id, { dashboard: { ...stored.get(id), ...editedFields(edit) } }),
      changes: (name, _owner, seen) => ({
        found: [...stored.values()]
          .filter(
            one =>
              name === 'dashboards' &&
              one.stamp > seen[0] &&
              !seen.includes(one.stamp),
          )
          .map(fields => ({ id: fields.id, stamp: fields.stamp, fields })),
      }),
    },
  };

  const world = {
    owner: 'owner',
    plan,
    backends: [backend, backend, backend],
    setPlan: next => (world.plan = next),
    dashboards: () => [...stored.values(), ...purged],
    travel: ms => ms && new Promise(arrive => setTimeout(arrive, ms)),
    async pass(ms, dice) {
      await jest.advanceTimersByTimeAsync(ms);
      if (dice.chance(0.03)) {
        purge();
      }
    },
    async finish(work) {
      let done = false;
      Promise.allSettled([work]).then(() => (done = true));
      while (!done) {
        await jest.advanceTimersByTimeAsync(5000);
      }
      return work;
    },
  };
  return world;
}
