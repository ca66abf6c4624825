import { BLANK } from './content';
import { newDashboard } from './records';
import { settle } from './settle';
import { snapshotOf } from './snapshot';

const NOW = 1000;
const YEAR = 365 * 86_400_000;

const edit = (title, lineage, rev, editedAt) => ({
  snapshot: snapshotOf({ ...BLANK, title }),
  lineage,
  rev,
  editedAt,
});
const rival = editedAt => edit('Rival', ['c.1', 'a.1'], 1, editedAt);
const deletion = (at, editId = 'a.1') => ({
  id: 'd',
  deleted: true,
  at,
  editId,
});

const current = {
  ...newDashboard('me', edit('Current', ['b.2', 'a.1'], 1, 500), 0),
  visibility: 'published',
};

/** The steps in turn, from a device whose clock is off by `skew`. */
function after(steps, { room = true, skew = 0 } = {}) {
  let dashboard = current;
  const kept = [];
  for (const step of steps) {
    const outcome = settle(
      dashboard,
      { step, sentAt: NOW + skew },
      { now: NOW, room },
    );
    dashboard = outcome.dashboard;
    kept.push(
      ...(outcome.versions ?? []).map(({ snapshot }) => snapshot.title),
    );
  }
  return { ...dashboard, kept };
}

test.each([0, YEAR, -YEAR])(
  'the later edit wins and the other is kept, with a clock %i ms off',
  skew => {
    expect(after([rival(600 + skew)], { skew })).toMatchObject({
      title: 'Rival',
      updatedAt: 600,
      rev: 3,
      kept: ['Current'],
    });
    expect(after([rival(400 + skew)], { skew })).toMatchObject({
      title: 'Current',
      updatedAt: 500,
      rev: 2,
      kept: ['Rival'],
    });
  },
);

test('no edit is dated in the future', () => {
  expect(after([rival(YEAR)]).updatedAt).toBe(NOW);
});

test.each([rival(400), rival(600), deletion(600)])(
  'a repeat changes nothing',
  step => {
    expect(after([step, step])).toEqual(after([step]));
  },
);

test('after a lost reply, the next edit follows and the one before is dropped', () => {
  expect(after([edit('Next', ['b.3', 'a.1'], 1, 450)])).toMatchObject({
    title: 'Next',
    kept: [],
  });
  expect(after([edit('Before', ['b.1', 'a.1'], 1, 900)])).toMatchObject({
    title: 'Current',
    kept: [],
  });
});

test('an edit that the plan does not allow is kept as a version', () => {
  expect(after([rival(600)], { room: false })).toMatchObject({
    title: 'Current',
    kept: ['Rival'],
    setAside: [{ reason: 'plan' }],
  });
});

test.each([
  [800, null],
  [600, NOW],
])(
  'a deletion at 700 and an edit at %i agree in either order',
  (editedAt, deletedAt) => {
    const expected = { title: 'Rival', visibility: 'private', deletedAt };
    expect(after([deletion(700), rival(editedAt)])).toMatchObject(expected);
    expect(after([rival(editedAt), deletion(700)])).toMatchObject(expected);
  },
);

test('a deletion holds against an edit that its user had seen', () => {
  expect(after([deletion(400, 'b.2')]).deletedAt).toBe(NOW);
});

test('a restore needs room, and is not undone by a repeat of the deletion', () => {
  const steps = [
    deletion(700),
    { id: 'r', deleted: false, at: 800 },
    deletion(700),
  ];
  expect(after(steps).deletedAt).toBeNull();
  expect(after(steps, { room: false }).deletedAt).toBe(NOW);
});
