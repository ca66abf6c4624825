import { screen } from '@testing-library/react-native';
import { watchable } from '../../services/watchable';
import { backendOn } from './member';
import { fill, mountPhone, press, startPhone } from './mount';

test('the first start offers Sign-in, and the session outlasts a restart offline', async () => {
  const backend = backendOn('plus');
  const connect = async () => backend;
  startPhone({ connect });
  await fill('Email', 'One@example.com ');
  await fill('Password', ' a secret');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await press('Sign in');
  await screen.findByRole('heading', { name: 'Dashboards' });
  expect(backend.auth.signIn).toHaveBeenCalledWith(
    'one@example.com',
    ' a secret',
  );
  screen.unmount();

  await mountPhone({ connect, online: watchable(false) });
  await press('Settings');
  expect(await screen.findByText('one@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Plus')).toBeOnTheScreen();
});

test('a release with no back end or store serves guests, and sells nothing', async () => {
  await mountPhone();
  await press('Settings');
  await screen.findByText('Note naming');
  expect(screen.queryByText('Sign in')).toBeNull();
  await press('Plan');
  expect(
    await screen.findByText(/Purchases are unavailable/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get Plus' })).toBeNull();
});
