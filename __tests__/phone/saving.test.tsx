import { act, screen } from '@testing-library/react-native';
import { titled } from '../sync/device';
import { fill, mountPhone, press, sendToBackground } from './mount';

test('going to the background saves an edit for the next start', async () => {
  await mountPhone();
  await screen.findByText('No dashboards yet');
  await press('New dashboard');
  await fill('Title', 'On the bus');
  await sendToBackground();
  expect(
    screen.getByRole('button', { name: 'Saved on this device' }),
  ).toBeVisible();

  screen.unmount();
  await mountPhone();
  expect(await screen.findByText('On the bus')).toBeVisible();
});

test("the cloud button leads to a conflict's other copy, and restores it", async () => {
  const shelf = (await mountPhone()).shelves.get();
  const id = await act(async () => {
    const made = await shelf.create(titled('Start'));
    const editors = [await shelf.edit(made), await shelf.edit(made)];
    editors[0].change(titled('Earlier'));
    editors[1].change(titled('Later'));
    await Promise.all(editors.map(editor => editor.close()));
    return made;
  });

  for (const name of ['Needs a look', 'Compare', /Conflict copy/, 'Restore']) {
    await press(name);
  }
  await screen.findByText('Restored version 1');
  expect((await shelf.read(id)).title).toBe('Earlier');
});
