import {
  closeShelves,
  makeDevice,
  rename,
  summaryOf,
  titled,
  titlesOn,
} from '../../__tests__/sync/device';
import { DAMAGED, TOO_NEW } from '../../model/layout';
import { DELETED_MS } from '../../model/records';
import { NO_ROOM } from '../../model/slot';

jest.useFakeTimers();
afterEach(closeShelves);

const recordKey = id => `shelf/guest/dashboard/${id}`;

async function begin(plan = 'plus') {
  const device = makeDevice({ plan });
  const shelf = await device.open();
  return { device, shelf, id: await shelf.create(titled('First')) };
}

function fillUp(device) {
  const { gate } = device;
  device.gate = name =>
    name === 'setMany' ? Promise.reject(new Error('Full')) : gate();
  return () => (device.gate = gate);
}

test('an Editor saves one second after the last change, and at once in the background', async () => {
  const { device, shelf, id } = await begin();
  const editing = await shelf.edit(id);
  const titleAfter = ms =>
    jest.advanceTimersByTimeAsync(ms).then(() => titlesOn(shelf)[0]);

  editing.change(titled('Second'));
  expect(await titleAfter(900)).toBe('First');
  editing.change(titled('Third'));
  expect(await titleAfter(999)).toBe('First');
  expect(await titleAfter(1)).toBe('Third');

  editing.change(titled('Fourth'));
  device.foreground.set(false);
  expect(await titleAfter(0)).toBe('Fourth');
  expect(editing.base.get().title).toBe('First');
});

test('an empty title holds no other change back', async () => {
  const { shelf, id } = await begin();
  const editing = await shelf.edit(id);
  const key = { root: 'Eb', scale: 'dorian' };
  editing.change({ ...titled(' '), key });
  await editing.close();
  expect(await shelf.read(id)).toMatchObject({ title: 'First', key });
});

test('a full store is reported and changes nothing, and a closed Editor’s work waits for room', async () => {
  const { device, shelf, id } = await begin();
  const before = new Map(device.disk);
  const editing = await shelf.edit(id);
  const makeRoom = fillUp(device);

  await expect(shelf.create(titled('Second'))).rejects.toThrow(
    'storage is full',
  );
  editing.change(titled('Typed'));
  await expect(shelf.sync()).rejects.toThrow('storage is full');
  await editing.close();
  expect(device.told()).toEqual([expect.stringContaining('storage is full')]);
  expect([device.disk, titlesOn(shelf)]).toEqual([before, ['First']]);

  makeRoom();
  expect((await shelf.edit(id)).base.get().title).toBe('Typed');
});

test.each([
  ['{"format":1,"cop', DAMAGED],
  ['{"format":2}', TOO_NEW],
])(
  'the record %s is left alone, and the others open',
  async (text, message) => {
    const { device, shelf, id } = await begin();
    const other = await shelf.create(titled('Other'));
    device.disk.set(recordKey(id), text);

    await expect(shelf.edit(id)).rejects.toThrow(message);
    await expect(rename(shelf, id, 'Over it')).rejects.toThrow(message);
    expect(summaryOf(shelf, id)).toMatchObject({
      title: 'First',
      damaged: true,
    });
    expect(device.disk.get(recordKey(id))).toBe(text);
    expect((await shelf.read(other)).title).toBe('Other');
  },
);

test('a damaged index is made again from the records', async () => {
  const { device, shelf } = await begin();
  await shelf.create(titled('Second'));
  [...device.disk.keys()]
    .filter(key => key.includes('/index/'))
    .forEach(key => device.disk.set(key, '[{'));
  expect(titlesOn(await device.open())).toEqual(['First', 'Second']);
});

test('listing reads no dashboard', async () => {
  const { device } = await begin();
  const gate = jest.fn(device.gate);
  expect(titlesOn(await device.open({ gate }))).toEqual(['First']);
  expect(gate).not.toHaveBeenCalledWith('getItem');
});

test('the Free plan has one dashboard, and a deleted one leaves room', async () => {
  const { shelf, id } = await begin('free');
  await expect(shelf.create(titled('Second'))).rejects.toThrow(NO_ROOM);
  await shelf.remove(id);
  await Promise.allSettled([
    shelf.create(titled('Second')),
    shelf.create(titled('Third')),
  ]);
  await expect(shelf.restore(id)).rejects.toThrow(NO_ROOM);
  expect(titlesOn(shelf)).toEqual(['Second']);
});

test("a guest's deleted dashboard is purged after 30 days", async () => {
  const { device, shelf, id } = await begin();
  await shelf.remove(id);
  jest.advanceTimersByTime(DELETED_MS);
  expect(summaryOf(await device.open(), id)).toBeDefined();
  jest.advanceTimersByTime(1);
  expect(summaryOf(await device.open(), id)).toBeUndefined();
  expect(device.disk.has(recordKey(id))).toBe(false);
});

test('of two tabs that edit at once, the later wins and the other can be restored', async () => {
  const { device, shelf, id } = await begin();
  const [one, other] = [
    await shelf.edit(id),
    await (await device.open()).edit(id),
  ];
  one.change(titled('Earlier'));
  jest.advanceTimersByTime(10);
  other.change(titled('Later'));
  await other.flush();
  await one.flush();

  expect(one.base.get().title).toBe('Later');
  expect(device.told()).toEqual([expect.stringContaining('two places')]);
  await shelf.history.restore(id, 1);
  expect(titlesOn(shelf)).toEqual(['Earlier']);
  expect(await shelf.history.list(id)).toMatchObject([
    { snapshot: { title: 'Later' } },
  ]);
});
