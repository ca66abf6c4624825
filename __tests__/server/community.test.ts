import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { PROJECT_ID } from '../../dev/project';
import { community } from '../../functions/community';
import { SAME_AS_TAKEN_DOWN } from '../../model/community/records';
import { freshWord, makePublished, makeShared } from '../community';
import { callAs, db, makeAccount, recordOf, serverWith } from '../stack';
import { deviceOf } from './device';
import { shelfOf } from './shelves';

let guest;

beforeAll(async () => {
  guest = await deviceOf();
});

/** The titles on each page of a guest's search. */
async function pagesOf(search, after?) {
  const wanted = { order: 'updatedAt', ...search };
  const { listings, next } = await guest.community.page(wanted, after);
  const titles = listings.map(({ title }) => title);
  return next ? [titles, ...(await pagesOf(search, next))] : [titles];
}

const titlesFor = async (text, rest?) =>
  (await pagesOf({ text, ...rest })).flat();

describe('search', () => {
  const name = freshWord();
  const drills = Array.from({ length: 30 }, (_, n) => `Slow blues ${n}`);
  const etude = 'Slow étude in F♯, 练习';

  beforeAll(async () => {
    const author = await makeAccount('plus', { displayName: name });
    for (const [n, title] of [etude, ...drills].entries()) {
      await makePublished(author, title, [n % 10 ? 'guitar' : 'piano'], {
        updatedAt: 990 + n,
        copyCount: 110 - n,
      });
    }
  });

  test('pages through everything, in either order', async () => {
    const pages = await pagesOf({ text: name });
    expect(pages.map(page => page.length)).toEqual([24, 7]);
    expect(pages.flat()).toEqual([etude, ...drills].reverse());
    expect(await titlesFor(name, { order: 'copyCount' })).toEqual([
      etude,
      ...drills,
    ]);
  });

  test('puts a match of many words on the first page, however far down it is', async () => {
    expect(await pagesOf({ text: `f# ETU ${name} slow 练` })).toEqual([
      [etude],
    ]);
    expect(await titlesFor(`${name} blues etude`)).toEqual([]);
  });

  test('joins words, instrument and order', async () => {
    const found = order => titlesFor(`blu ${name}`, { tag: 'piano', order });
    const expected = [drills[9], drills[19], drills[29]];
    expect(await found('copyCount')).toEqual(expected);
    expect(await found('updatedAt')).toEqual(expected.reverse());
  });
});

test('a card follows a new title and a new display name', async () => {
  const [before, after, name] = [freshWord(), freshWord(), freshWord()];
  const author = await makeAccount('plus');
  const id = await makePublished(author, before);
  async function onceFound(text) {
    const titles = await titlesFor(text);
    return titles.length > 0 ? titles : pause(100).then(() => onceFound(text));
  }

  const shelf = await shelfOf(author);
  await shelf.sync();
  await shelf.update(id, content => ({ ...content, title: after }));
  await shelf.sync();
  expect(await onceFound(after)).toEqual([after]);
  expect(await titlesFor(before)).toEqual([]);
  await shelf.backend.profile.rename(author.id, name);
  expect(await onceFound(name)).toEqual([after]);
});

describe('moderation', () => {
  const complaint = { reason: 'Spam or misleading', note: 'Only adverts' };
  let owner, member, moderator;

  beforeEach(async () => {
    owner = await makeAccount('plus');
    member = callAs(await makeAccount('premium'));
    moderator = callAs(await makeAccount('free', { role: 'moderator' }));
  });

  const reportsOn = async id =>
    (await moderator('listReports')).filter(one => one.dashboardId === id);

  test('a takedown ends the listing and the link for good', async () => {
    const title = freshWord();
    const { id, token } = await makeShared(owner, title);
    await callAs(owner)('publish', { id, tags: [] });
    await member('report', { source: { id }, ...complaint });
    await member('report', { source: { token }, ...complaint });
    expect(await reportsOn(id)).toMatchObject([{ title, ...complaint }]);

    const order = { id, takeDown: true };
    await expect(member('listReports')).rejects.toThrow('moderators only');
    await expect(member('closeReports', order)).rejects.toThrow(
      'moderators only',
    );
    await moderator('closeReports', order);
    expect(await reportsOn(id)).toEqual([]);
    expect(await titlesFor(title)).toEqual([]);
    expect(await member('viewDashboard', { token })).toBeNull();
    for (const name of ['share', 'publish']) {
      await expect(callAs(owner)(name, { id, tags: [] })).rejects.toThrow(
        'took this dashboard down',
      );
    }
  });

  test("a takedown holds for its owner's unchanged duplicates, and for nobody else's", async () => {
    const id = await makePublished(owner);
    const other = callAs(await makeAccount('plus'));
    const copyId = randomUUID();
    await other('copyDashboard', { source: { id }, copyId });
    await moderator('closeReports', { id, takeDown: true });

    const shelf = await shelfOf(owner);
    const content = { ...(await shelf.read(id)), title: 'Another name' };
    const duplicate = { id: await shelf.create(content), tags: [] };
    await shelf.sync();
    await community.dashboardPurged(serverWith(), id);
    for (const name of ['share', 'publish']) {
      await expect(callAs(owner)(name, duplicate)).rejects.toThrow(
        SAME_AS_TAKEN_DOWN,
      );
    }

    const published = { published: true, takenDown: false };
    expect(await other('publish', { id: copyId, tags: [] })).toMatchObject(
      published,
    );
    const widgets = [{ ...content.widgets[0], caption: 'Reworked' }];
    await shelf.update(duplicate.id, () => ({ ...content, widgets }));
    await shelf.sync();
    expect(await callAs(owner)('publish', duplicate)).toMatchObject(published);
  });

  test('a damaged dashboard can be taken down, and the record goes with its account', async () => {
    const { id } = await makeShared(owner);
    await db.doc(`dashboards/${id}`).update({ layout: '{' });
    await moderator('closeReports', { id, takeDown: true });
    const records = db.collection('takedowns').where('ownerId', '==', owner.id);
    expect((await records.get()).size).toBe(1);
    await callAs(owner)('deleteAccount', owner);
    expect((await records.get()).size).toBe(0);
  });

  test('a moderator sees a shared lesson only while it is reported', async () => {
    const { id, token } = await makeShared(owner);
    expect(await moderator('viewDashboard', { id })).toBeNull();
    await member('report', { source: { token }, ...complaint });
    expect(await moderator('viewDashboard', { id })).toMatchObject({ id });
    expect(await member('viewDashboard', { id })).toBeNull();
    await moderator('closeReports', { id, takeDown: false });
    expect(await moderator('viewDashboard', { id })).toBeNull();
    expect(await member('viewDashboard', { token })).toMatchObject({ id });
  });

  test('the script grants the role, to a confirmed address only', async () => {
    // The rest of this process's environment points it at the emulators.
    const env = {
      ...process.env,
      GOOGLE_CLOUD_PROJECT: PROJECT_ID,
      METADATA_SERVER_DETECTION: 'none',
    };
    expect(
      env.FIRESTORE_EMULATOR_HOST && env.FIREBASE_AUTH_EMULATOR_HOST,
    ).toBeTruthy();
    const grant = ({ email }) =>
      promisify(execFile)(
        process.execPath,
        ['--import=tsx', 'scripts/role.ts', email, 'moderator'],
        { env },
      );
    await grant(owner);
    expect(await recordOf(owner)).toMatchObject({ role: 'moderator' });
    const unproved = await makeAccount('free', { emailProved: false });
    await expect(grant(unproved)).rejects.toThrow('confirm the address');
  });
});
