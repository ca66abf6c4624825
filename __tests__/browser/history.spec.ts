import { db } from '../stack';
import { openAs } from './accounts';
import { addWidget, card, newDashboard } from './editor';
import { button, expect, goOffline, test } from './fixtures';
import { cloud, idOf, openTool, version } from './saving';

async function saveVersion(page, number) {
  await openTool(page, 'Save version');
  await expect(page.getByText(`Saved as version ${number}`)).toBeVisible();
}

test('check 8: restoring version 1 gives its widgets and a version 3', async ({
  page,
}) => {
  await openAs(page, 'plus');
  await newDashboard(page);
  const dashboard = db.doc(`dashboards/${idOf(page)}`);
  await addWidget(page, 'Fretboard');
  await saveVersion(page, 1);
  await addWidget(page, 'Key signature');
  await saveVersion(page, 2);

  await openTool(page, 'History');
  await expect(version(page, 2)).toContainText('2 widgets');
  await version(page, 1).click();
  const preview = name =>
    page.getByRole('group', { name }).getByRole('img').first();
  await expect(preview('Version 1')).toHaveAccessibleName(/1 widget$/);
  await expect(preview('Now')).toHaveAccessibleName(/2 widgets$/);
  await button(page, 'Restore').click();
  await expect(version(page, 3)).toContainText('1 widget');

  await button(page, 'Back').click();
  await expect(card(page)).toHaveCount(1);
  await expect(card(page, 'Fretboard')).toBeVisible();
  const { docs } = await dashboard
    .collection('versions')
    .orderBy('number')
    .get();
  const layout = (await dashboard.get()).get('layout');
  expect(docs.map(doc => doc.get('snapshot.layout') === layout)).toEqual([
    true,
    false,
    true,
  ]);
});

test('History says when it is offline, and comes back by itself', async ({
  page,
  context,
}) => {
  await openAs(page, 'plus');
  await newDashboard(page);
  await expect(cloud(page, 'Saved')).toBeVisible();
  await openTool(page, 'History');
  await expect(page.getByText('No versions yet')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Save version').click();
  await expect(version(page, 1)).toBeVisible();
});
