import { act, fireEvent, screen } from '@testing-library/react-native';
import { AI_FAILED, AI_UNAVAILABLE } from '../../model/ai';
import { BLANK } from '../../model/content';
import { OFFLINE, Refusal } from '../../model/Refusal';
import { newUser } from '../../model/user';
import { phoneParts } from '../../phone/parts';
import { createServices } from '../../services';
import { mountPhone } from './mount';

const user = newUser({
  id: 'one',
  email: 'one@example.com',
  displayName: 'One',
  plan: 'premium',
  createdAt: 0,
});

const away = () => Promise.reject(new Refusal(OFFLINE));

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

/** The server has only these calls. The real one is tested against the emulators. */
async function openBuilder(calls) {
  const backend = {
    auth: { userId: async () => user.id, onChange: () => {} },
    profile: { read: async () => user },
    call: async (name, input) => (calls[name] ?? away)(input),
    records: new Proxy({}, { get: () => away }),
  };
  const connect = async () => backend;
  const earlierRun = createServices({ ...phoneParts(), connect });
  await earlierRun.session.signIn(async () => user.id);
  const services = await mountPhone({ connect });
  await press('Build with AI');
  return services;
}

beforeEach(() => jest.useFakeTimers());

test('a failed job keeps its words, and a retry outlasts a lost answer and opens the Editor', async () => {
  const buildDashboard = jest.fn();
  const { shelves } = await openBuilder({
    aiAllowance: () => ({ left: 7, resetsAt: 0 }),
    buildDashboard,
  });
  const id = await act(() => shelves.get().create({ ...BLANK, title: 'Made' }));
  buildDashboard
    .mockReturnValueOnce({ status: 'failed', error: AI_FAILED })
    .mockImplementationOnce(away)
    .mockReturnValue({ status: 'done', resultDashboardId: id });

  await screen.findByText(/7 of 50 jobs left today/);
  await press('Slow blues in A');
  fireEvent.changeText(screen.getByLabelText('Song (optional)'), 'red hous');
  await press(/Red House/);
  await press('Build dashboard');
  await screen.findByText(AI_FAILED);
  expect(screen.getByDisplayValue('Slow blues in A')).toBeOnTheScreen();

  await press('Try again');
  await screen.findByText(OFFLINE);
  expect(await screen.findByDisplayValue('Made')).toBeOnTheScreen();
  const [[failed], [lost], [resent]] = buildDashboard.mock.calls;
  expect(lost.id).not.toBe(failed.id);
  expect(resent).toEqual({
    id: lost.id,
    wish: {
      prompt: 'Slow blues in A',
      song: 'Red House',
      artist: 'Jimi Hendrix',
    },
  });
});

test('a server without a model says so', async () => {
  await openBuilder({ status: () => ({ ai: false }) });
  await screen.findByText(AI_UNAVAILABLE);
  expect(
    screen.getByRole('button', { name: 'Build dashboard' }),
  ).toBeDisabled();
});
