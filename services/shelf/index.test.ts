import { createShelves } from '.';
import {
  makeDevice,
  rename,
  storageOn,
  summaryOf,
  titled,
  titlesOn,
} from '../../__tests__/sync/device';
import { memoryWorld } from '../../__tests__/sync/memoryWorld';
import { OFFLINE, Refusal } from '../../model/Refusal';
import { READ_ONLY } from '../../model/slot';
import { watchable } from '../watchable';

jest.useFakeTimers();

function begin() {
  const device = makeDevice();
  const account = watchable(null);
  const servers = { one: memoryWorld('free'), other: memoryWorld('free') };
  const backendOf = async id =>
    device.online.get()
      ? servers[id].backends[0]
      : Promise.reject(new Refusal(OFFLINE));
  const shelves = createShelves(
    { ...device, storage: storageOn(device.disk, device.gate) },
    { account, backendOf, refresh() {} },
    device.notices,
  );
  async function become(id, plan = 'free') {
    account.set(id && { id, plan: servers[id].setPlan(plan) });
    await jest.advanceTimersByTimeAsync(1);
    return shelves.get();
  }
  const onServer = id => servers[id].dashboards().map(({ title }) => title);
  return { device, shelves, become, onServer };
}

test("the guest's work moves in at sign-in, and waits read-only until there is room", async () => {
  const { device, become, onServer } = begin();
  const own = await become('one');
  await own.create(titled('Own'));
  await own.sync();
  const guest = await become(null);
  const id = await guest.create(titled('Begun'));
  (await guest.edit(id)).change(titled('Still typing'));

  const shelf = await become('one');
  expect(summaryOf(shelf, id)).toMatchObject({
    title: 'Still typing',
    locked: READ_ONLY,
  });
  expect(device.told()).toEqual([
    expect.stringContaining('stays on this device'),
  ]);

  await become('one', 'plus');
  expect([onServer('one'), device.told()]).toEqual([
    ['Own', 'Still typing'],
    [],
  ]);
  expect(titlesOn(await become(null))).toEqual([]);
});

test('unsent edits outlast a sign-out, out of sight of other accounts', async () => {
  const { device, become, onServer } = begin();
  const shelf = await become('one');
  device.online.set(false);
  await rename(shelf, await shelf.create(titled('Made')), 'Unsent');

  expect(titlesOn(await become(null))).toEqual([]);
  device.online.set(true);
  expect([
    titlesOn(await become('other')),
    onServer('other'),
    onServer('one'),
  ]).toEqual([[], [], []]);
  await become('one');
  expect(onServer('one')).toEqual(['Unsent']);
});

test('erasing an account leaves nothing of it on the device', async () => {
  const { device, shelves, become } = begin();
  await (await become('other')).create(titled('Stays'));
  await (await become('one')).create(titled('Goes'));
  await become(null);
  await shelves.erase('one');
  expect([...device.disk.keys()].filter(key => key.includes('/one/'))).toEqual(
    [],
  );
  expect([...device.disk.values()].join()).toMatch('Stays');
});
