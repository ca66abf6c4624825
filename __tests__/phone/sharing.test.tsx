import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { App } from '../../App';
import { linkTo } from '../../model/community/links';
import { BLANK } from '../../model/content';
import { OFFLINE, Refusal } from '../../model/Refusal';
import { snapshotOf } from '../../model/snapshot';
import { newUser } from '../../model/user';
import { phoneParts } from '../../phone/parts';
import { createServices } from '../../services';

const token = 'a1'.repeat(16);
const webOrigin = 'https://tonequilt.test';
const url = linkTo({ token }, webOrigin);

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

/** Signs anyone in, and knows one lesson. The real back end is tested against the emulators. */
function oneLesson() {
  let id;
  const away = () => Promise.reject(new Refusal(OFFLINE));
  const snapshot = snapshotOf({ ...BLANK, title: 'Week one' });
  return {
    auth: {
      userId: async () => id,
      onChange: () => {},
      signIn: async () => (id = 'pupil'),
    },
    profile: { read: async () => newUser({ id, email: '', displayName: '' }) },
    call: async (_, input) =>
      input?.token === token
        ? { snapshot, authorName: 'Teacher', copyCount: 0 }
        : away(),
    records: new Proxy({}, { get: () => away }),
  };
}

beforeEach(() => jest.useFakeTimers());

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
    const connect = async () => oneLesson();
    render(
      <App
        services={createServices({ ...phoneParts(), connect, webOrigin })}
      />,
    );
    await press('Sign in or create an account');
    fireEvent.changeText(await screen.findByLabelText('Email'), 'a@b.test');
    fireEvent.changeText(screen.getByLabelText('Password'), 'a secret');
    await press('Sign in');
    expect(
      await screen.findByRole('heading', { name: 'Week one' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Teacher · 0 copies')).toBeOnTheScreen();
  },
);
