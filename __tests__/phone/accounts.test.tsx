import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { OFFLINE, Refusal } from '../../model/Refusal';
import { newUser } from '../../model/user';
import { phoneParts } from '../../phone/parts';
import { createServices } from '../../services';
import { watchable } from '../../services/watchable';
import { mountPhone } from './mount';

const user = newUser({
  id: 'one',
  email: 'one@example.com',
  displayName: 'One',
  plan: 'plus',
  createdAt: 0,
});

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

const openSettings = async () =>
  fireEvent.press(await screen.findByText('Settings'));

/** Signs in, and has no other service. The real back end is tested against the emulators. */
function signInOnly() {
  let id;
  const away = () => Promise.reject(new Refusal(OFFLINE));
  return {
    auth: {
      userId: async () => id,
      onChange: () => {},
      signIn: jest.fn(async () => (id = user.id)),
    },
    profile: { read: async () => user },
    call: away,
    records: new Proxy({}, { get: () => away }),
  };
}

beforeEach(() => jest.useFakeTimers());

test('the first start offers Sign-in, and the session outlasts a restart offline', async () => {
  const backend = signInOnly();
  const connect = async () => backend;
  render(<App services={createServices({ ...phoneParts(), connect })} />);
  fireEvent.changeText(
    await screen.findByLabelText('Email'),
    'One@example.com ',
  );
  fireEvent.changeText(screen.getByLabelText('Password'), ' a secret');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await press('Sign in');
  await screen.findByRole('heading', { name: 'Dashboards' });
  expect(backend.auth.signIn).toHaveBeenCalledWith(user.email, ' a secret');
  screen.unmount();

  await mountPhone({ connect, online: watchable(false) });
  await openSettings();
  expect(await screen.findByText(user.email)).toBeOnTheScreen();
  expect(screen.getByText('Plus')).toBeOnTheScreen();
});

test('a release with no back end or store serves guests, and sells nothing', async () => {
  await mountPhone();
  await openSettings();
  await screen.findByText('Note naming');
  expect(screen.queryByText('Sign in')).toBeNull();
  await press('Plan');
  expect(
    await screen.findByText(/Purchases are unavailable/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get Plus' })).toBeNull();
});
