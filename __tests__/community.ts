import { randomUUID } from 'node:crypto';
import { createDashboard } from '../functions/dashboards/create';
import { BLANK } from '../model/content';
import { placeSeeds } from '../model/grid';
import { callAs, db, serverWith } from './stack';

/** A word that no other test's dashboards have. */
export const freshWord = () => `w${randomUUID().slice(0, 8)}`;

/** A private dashboard with a fretboard. `fields` are then written over its record. */
export async function makeDashboard(owner, title = 'Lesson', fields?) {
  const id = randomUUID();
  const widgets = placeSeeds([], [{ type: 'fretboard' }], randomUUID);
  const content = { ...BLANK, title, widgets };
  await createDashboard(serverWith(), { ownerId: owner.id, id, content });
  if (fields) {
    await db.doc(`dashboards/${id}`).update(fields);
  }
  return id;
}

export async function makePublished(owner, title?, tags = [], fields?) {
  const id = await makeDashboard(owner, title, fields);
  await callAs(owner)('publish', { id, tags });
  return id;
}

export async function makeShared(owner, title?) {
  const id = await makeDashboard(owner, title);
  const { token } = await callAs(owner)('share', { id });
  return { id, token };
}
