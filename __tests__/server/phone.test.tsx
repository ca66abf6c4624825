import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { act, configure, screen } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { v4 as newId } from 'uuid';
import { appParts } from '../../dev/appParts';
import { TEST_PORTS } from '../../dev/ports';
import { fill, press, sendToBackground, startPhone } from '../phone/mount';

// The clock is real here, and a screen is compiled while the test waits for it.
configure({ asyncUtilTimeout: 120_000 });

const email = `${newId()}@tonequilt.test`;

const start = () =>
  startPhone(appParts(() => import('../../phone/firebase'), TEST_PORTS));

/** Leaves nothing but what the device has stored. */
async function quit({ shelves }) {
  await sendToBackground();
  screen.unmount();
  // A sync that is cut off would be tried again for ever.
  shelves.get().close();
  await Promise.all(getApps().map(deleteApp));
}

async function submit(button) {
  await fill('Email', email);
  await fill('Password', 'a long enough secret');
  await press(button);
}

test('a new member builds, stays signed in after a restart, and finds it all on another phone', async () => {
  const first = start();
  await press('Create account');
  await fill('Display name', 'Pupil');
  await submit('Create account');
  await press('Not now');
  await press('New dashboard');
  await press('Add widget');
  await press('Key signature');
  await act(first.shelves.get().sync);
  await quit(first);

  const restarted = start();
  await press(/^1 widget/);
  await fill('Title', 'Week one');
  await act(restarted.shelves.get().sync);
  await screen.findByLabelText('Saved');
  await quit(restarted);

  clearAllMockStorages();
  const another = start();
  await submit('Sign in');
  await press('Week one');
  expect(await screen.findByLabelText(/: settings$/)).toBeOnTheScreen();
  await quit(another);
});
