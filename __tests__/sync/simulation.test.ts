import { memoryWorld } from './memoryWorld';
import { playSchedule } from './schedule';

let mockIds = 0;
jest.mock('uuid', () => ({ v4: () => `id${++mockIds}` }));
jest.useFakeTimers();

test('in 1,000 schedules devices converge, lose no edit, and see no conflict when alone', async () => {
  const reached = { conflict: 0, plan: 0, restored: 0, purged: 0 };
  for (let seed = 1; seed <= 1000; seed++) {
    mockIds = 0;
    jest.clearAllTimers();
    jest.setSystemTime(Date.UTC(2027, 0, 1));
    const dashboards = await playSchedule(
      seed,
      memoryWorld(seed % 3 ? 'plus' : 'free'),
      40,
    );
    for (const { setAside, versions, purged } of dashboards) {
      setAside.forEach(({ reason }) => reached[reason]++);
      reached.restored += versions.filter(
        ({ kind }) => kind === 'restored',
      ).length;
      reached.purged += purged ? 1 : 0;
    }
  }
  expect(Object.entries(reached).filter(([, count]) => count < 20)).toEqual([]);
}, 600_000);
