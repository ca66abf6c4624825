// One seeded story of three devices that edit through faults, and what must hold at its end.
// Every edit adds a mark to the content and none removes one, so a missing mark is a lost edit.
import { Refusal } from '../../model/Refusal';
import { contentOf } from '../../model/snapshot';
import { createTabs } from '../../phone/tabs';
import { diceOf, unreliable } from './chance';
import { closeShelves, makeDevice, titled } from './device';

const YEAR = 365 * 86_400_000;
const NEVER = () => new Promise(() => {});

const marksOf = ({ widgets }) => widgets[0]?.config ?? [];

const marked = (content, mark) =>
  titled(mark, [
    {
      id: 'w',
      type: 'marks',
      x: 0,
      y: 0,
      w: 1,
      h: 1,
      followGlobal: true,
      config: [...marksOf(content), mark],
    },
  ]);

function playerOf(story, backend) {
  const { dice, world, owed } = story;
  const skew = dice.pick([0, 0, YEAR, -YEAR]);
  const device = makeDevice({
    ...world,
    backend: unreliable(backend, story),
    now: () => Date.now() + skew,
  });
  let shelf, open, fuse;

  /** Of the app that ran before, only the store and the pocket remain. */
  function launch() {
    const life = (fuse = { left: Infinity });
    const { pocket } = device.tabs;
    device.tabs = { ...createTabs(), pocket: { ...pocket } };
    Object.assign(pocket, createTabs().pocket);
    shelf?.close();
    open = undefined;
    shelf = device.start({
      gate() {
        if (fuse === life && life.left-- === 0) {
          launch();
        }
        return fuse === life ? Promise.resolve() : NEVER();
      },
      doubtPlan: () => device.plan.set(world.plan),
    });
  }

  const newMark = () => `mark ${++story.marks}`;
  const withOne = (deleted, act) => () => {
    const fitting = shelf.summaries
      .get()
      ?.filter(one => (one.deletedAt !== null) === deleted);
    return fitting?.length && act(dice.pick(fitting).id, newMark());
  };

  const deeds = {
    async create() {
      const mark = newMark();
      await shelf.create(marked(titled(mark), mark));
      owed.push(mark);
    },
    update: withOne(false, async (id, mark) => {
      await shelf.update(id, content => marked(content, mark));
      owed.push(mark);
    }),
    openEditor: withOne(false, async id => {
      deeds.closeEditor();
      const editing = await shelf.edit(id);
      const editor = { editing, content: editing.base.get(), typed: [] };
      editing.base.subscribe(() => (editor.content = editing.base.get()));
      editing.saving.subscribe(
        () =>
          editing.saving.get().status === 'saved' &&
          owed.push(...editor.typed.splice(0)),
      );
      open = editor;
    }),
    type() {
      if (!open) {
        return deeds.openEditor();
      }
      const mark = newMark();
      open.typed.push(mark);
      open.editing.change((open.content = marked(open.content, mark)));
    },
    closeEditor() {
      open?.editing.close();
      open = undefined;
    },
    remove: withOne(false, id => shelf.remove(id)),
    restore: withOne(true, id => shelf.restore(id)),
    restoreVersion: withOne(
      false,
      id => story.alone || shelf.history.restore(id, 1),
    ),
    toggleNetwork: () => device.online.set(!device.online.get()),
    focus() {
      device.foreground.set(false);
      device.plan.set(world.plan);
      device.foreground.set(true);
    },
    closePage() {
      device.foreground.set(false);
      owed.push(...(open?.typed ?? []));
      launch();
      device.foreground.set(true);
    },
    crashSoon: () => (fuse.left = dice.pick([...Array(16).keys()])),
    changePlan: () => world.setPlan(world.plan === 'free' ? 'plus' : 'free'),
  };
  const weighted = [
    ...Object.values(deeds),
    deeds.update,
    deeds.update,
    deeds.focus,
    ...Array(6).fill(deeds.type),
  ];

  launch();
  return {
    create: deeds.create,
    act: async () => dice.pick(weighted)(),
    catchUp() {
      fuse.left = Infinity;
      device.online.set(true);
      device.plan.set(world.plan);
      return shelf.sync();
    },
    look: () =>
      Promise.all(
        shelf.summaries.get().map(async summary => ({
          ...summary,
          content:
            summary.id === open?.id
              ? open.content
              : await shelf.read(summary.id),
        })),
      ),
  };
}

/** Gives the server's dashboards at the end. */
export async function playSchedule(seed, world, steps) {
  const dice = diceOf(seed);
  const story = {
    dice,
    world,
    owed: [],
    inFlight: [],
    marks: 0,
    calm: false,
    alone: seed % 4 === 0,
  };
  const players = world.backends.map(backend => playerOf(story, backend));
  const faults = [];

  await world.finish(players[0].create());
  for (let step = 0; step < steps; step++) {
    const player = story.alone ? players[0] : dice.pick(players);
    player.act().catch(error => error instanceof Refusal || faults.push(error));
    await world.pass(dice.pick([1, 30, 300, 1200, 1200, 15_000]), dice);
  }

  story.calm = true;
  for (let round = 0; round < 3; round++) {
    await world.finish(
      Promise.allSettled(players.map(player => player.catchUp())),
    );
    await world.finish(Promise.allSettled(story.inFlight));
  }

  const dashboards = await world.dashboards();
  const seen = await world.finish(
    Promise.all(players.map(player => player.look())),
  );
  const truth = Object.fromEntries(
    dashboards
      .filter(({ purged }) => !purged)
      .map(one => [one.id, [contentOf(one), one.deletedAt]]),
  );
  const kept = new Set(
    [
      ...dashboards
        .flatMap(one => [one, ...one.versions.map(({ snapshot }) => snapshot)])
        .map(contentOf),
      ...seen.flat().map(({ content }) => content),
    ].flatMap(marksOf),
  );

  expect({
    seed,
    faults,
    shown: seen.map(all =>
      Object.fromEntries(
        all
          .filter(({ parked }) => !parked)
          .map(one => [one.id, [one.content, one.deletedAt]]),
      ),
    ),
    lost: story.owed.filter(mark => !kept.has(mark)),
    needless: dashboards
      .flatMap(({ setAside }) => setAside)
      .filter(({ reason }) => story.alone && reason === 'conflict'),
  }).toEqual({
    seed,
    faults: [],
    shown: players.map(() => truth),
    lost: [],
    needless: [],
  });
  closeShelves();
  return dashboards;
}
