import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { linkTo } from '../../model/community/links';
import { BLANK } from '../../model/content';
import { snapshotOf } from '../../model/snapshot';
import { phoneParts } from '../../phone/parts';
import { backendOn } from './member';
import { fill, press, startPhone } from './mount';

const token = 'a1'.repeat(16);
const webOrigin = 'https://tonequilt.test';
const url = linkTo({ token }, webOrigin);

const viewDashboard = source =>
  source.token === token && {
    snapshot: snapshotOf({ ...BLANK, title: 'Week one' }),
    authorName: 'Teacher',
    copyCount: 0,
  };

test('a link goes to the clipboard, and to the share sheet in the field that it reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { sharing } = phoneParts();
  await sharing.copy(url);
  await sharing.send({ title: 'Week one', url });
  expect(Clipboard.setString).toHaveBeenCalledWith(url);
  expect(share.mock.calls[0][0]).toMatchObject(
    Platform.OS === 'ios' ? { url } : { message: url },
  );
});

test.each([url, linkTo({ token })])(
  '%s opens the lesson, after Sign-in',
  async link => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
    const backend = backendOn('free', { viewDashboard });
    startPhone({ connect: async () => backend, webOrigin });
    await press('Sign in or create an account');
    await fill('Email', 'a@b.test');
    await fill('Password', 'a secret');
    await press('Sign in');
    expect(
      await screen.findByRole('heading', { name: 'Week one' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Teacher · 0 copies')).toBeOnTheScreen();
  },
);

test('a waiting link opens after Sign-in, though whoever noted it was quicker to take it away', async () => {
  const { storage } = phoneParts();
  await storage.setItem('community/awaitedLink', token);
  const signIn = 'tonequilt://sign-in';
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(signIn);
  const backend = backendOn('free', { viewDashboard });
  startPhone({ connect: async () => backend });
  await fill('Email', 'a@b.test');
  await fill('Password', 'a secret');
  await storage.removeItem('community/awaitedLink');
  await press('Sign in');
  expect(
    await screen.findByRole('heading', { name: 'Week one' }),
  ).toBeOnTheScreen();
});
