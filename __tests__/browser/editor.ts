import { placeSeeds } from '../../model/grid';
import { writeLayout } from '../../model/layout';
import { button, expect, openAsGuest } from './fixtures';

/** The open sheet, or a widget in full screen. */
export const sheet = page => page.getByRole('dialog');

/** The cards of a kind, by its name in the Widget Picker, or all cards. Far ones are not mounted. */
export const card = (page, name?) =>
  page.getByRole('article', { name, exact: true });

export const titleField = page =>
  page.getByRole('textbox', { name: 'Title', exact: true });

export const keyButton = page => page.getByRole('button', { name: /^Key: / });

/** From Home, opens a blank dashboard. On a blank page it starts as a guest first. */
export async function newDashboard(page, title?) {
  if (page.url() === 'about:blank') {
    await openAsGuest(page);
  }
  await button(page, 'New dashboard').click();
  await expect(titleField(page)).toBeVisible();
  if (title) {
    await titleField(page).fill(title);
  }
}

/** Adds a widget by its name, and gives the last card of that kind. */
export async function addWidget(page, name) {
  await button(page, 'Add widget').click();
  await button(sheet(page), name).click();
  await expect(sheet(page)).toBeHidden();
  const added = card(page, name).last();
  await expect(added).toBeInViewport();
  return added;
}

export async function closeSheet(page) {
  await button(sheet(page), 'Close').click();
  await expect(sheet(page)).toBeHidden();
}

/** Picks one of a field's options: `choose(settings, 'Labels', 'Degrees')`. */
export const choose = (scope, field, name) =>
  scope
    .getByRole('radiogroup', { name: field, exact: true })
    .getByRole('radio', { name, exact: true })
    .click();

/** Sets the dashboard's key: `setKey(page, 'F sharp', 'Minor pentatonic')`. */
export async function setKey(page, root, scale?) {
  await keyButton(page).click();
  if (scale) {
    await choose(sheet(page), 'Scale', scale);
  }
  await choose(sheet(page), 'Key note', root);
  await closeSheet(page);
}

/** The button that holds a card's title. */
export const heading = ofCard =>
  ofCard.getByRole('button', { name: /: (settings|options)$/ });

/** Opens a card's sheet, and gives it. */
export async function openSettings(ofCard) {
  await heading(ofCard).click();
  await expect(button(sheet(ofCard.page()), 'Close')).toBeInViewport();
  return sheet(ofCard.page());
}

/** The open dashboard's layout in this browser's store, after writing one if it is given. */
export const storedLayout = (page, layout?) =>
  page.evaluate(async written => {
    const done = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await done(indexedDB.open('tonequilt'));
    const [table] = database.objectStoreNames;
    const store = database.transaction(table, 'readwrite').objectStore(table);
    const ending = `/dashboard/${location.pathname.split('/')[2]}`;
    const key = (await done(store.getAllKeys())).find(one =>
      one.endsWith(ending),
    );
    const record = JSON.parse(await done(store.get(key)));
    const { snapshot } = record.copies[0];
    if (written) {
      snapshot.layout = written;
      store.put(JSON.stringify(record), key);
      await new Promise(resolve => (store.transaction.oncomplete = resolve));
    }
    return snapshot.layout;
  }, layout);

/** Opens a guest's dashboard of these seeds, without the time that adding each would take. */
export async function openWith(page, seeds) {
  await newDashboard(page);
  let count = 0;
  await storedLayout(
    page,
    writeLayout(placeSeeds([], seeds, () => `w${count++}`)),
  );
  await page.reload();
  await expect(card(page).first()).toBeVisible();
}
