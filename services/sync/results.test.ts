import { closeShelves, makeDevice } from '../../__tests__/sync/device';
import { OFFLINE, Refusal } from '../../model/Refusal';
import { GUEST } from '../shelf/store';

afterEach(closeShelves);

const resultsOn = ({ results }) =>
  new Promise(done => results.subscribe(() => done(results.get())));

test("a guest's result reaches the account once, though its reply is lost, and other devices", async () => {
  const stored = [];
  const addResult = jest.fn(async (_owner, fields) => {
    if (stored.some(({ id }) => id === fields.id)) {
      return false;
    }
    stored.push({ id: fields.id, stamp: 1, fields });
    throw new Refusal(OFFLINE);
  });
  const changes = (name, _owner, seen) => ({
    found: stored.filter(
      ({ stamp }) => name === 'gameResults' && !seen.includes(stamp),
    ),
  });
  const account = {
    owner: 'me',
    backend: { records: { addResult, changes }, profile: { read() {} } },
  };
  const result = { id: 'round', score: 7 };
  const device = makeDevice(account);
  await (await device.open({ owner: GUEST })).results.add(result);

  const shelf = await device.open();
  await shelf.sync();
  addResult.mockClear();
  await shelf.sync();

  expect(addResult).not.toHaveBeenCalled();
  expect(stored).toHaveLength(1);
  expect(await resultsOn(shelf)).toEqual([result]);
  expect(await resultsOn(await makeDevice(account).open())).toEqual([result]);
  expect(await resultsOn(await device.open({ owner: GUEST }))).toEqual([]);
});
