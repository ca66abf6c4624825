import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { titled } from '../sync/device';
import { mountPhone } from './mount';

const press = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

test('going to the background saves an edit for the next start', async () => {
  await mountPhone();
  await screen.findByText('No dashboards yet');
  await press('New dashboard');
  await userEvent.paste(await screen.findByLabelText('Title'), 'On the bus');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, tell]) =>
      tell('background'),
    ),
  );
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
