import { act, screen } from '@testing-library/react-native';
import { AI_FAILED, AI_UNAVAILABLE } from '../../model/ai';
import { BLANK } from '../../model/content';
import { OFFLINE } from '../../model/Refusal';
import { away, backendOn, mountMember } from './member';
import { fill, press } from './mount';

async function openBuilder(calls) {
  const services = await mountMember(backendOn('premium', calls));
  await press('Build with AI');
  return services;
}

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
  await fill('Song (optional)', 'red hous');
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

describe('a chord job', () => {
  const WORDS = 'the Hendrix chord';
  const GENERATE = 'Generate chord diagram';
  const READY = 'Your chord diagram is ready';
  const DONE = { status: 'done', resultChord: 'E7#9' };

  const start = generateChord =>
    mountMember(backendOn('premium', { generateChord }));

  async function unfoldInPicker() {
    await press('Add widget');
    await press(GENERATE);
  }

  test('outlasts its screen and a restart, and so does its chord', async () => {
    const unanswered = jest.fn(() => new Promise(() => {}));
    await openBuilder({ generateChord: unanswered });
    await press('Chord diagram');
    await fill('Chord', WORDS);
    await press(GENERATE);
    await press('Back');
    await screen.findByText('Generating your chord diagram…');
    screen.unmount();

    const answered = jest.fn(() => DONE);
    await start(answered);
    await screen.findByText(READY);
    await press('Open');
    await screen.findByRole('heading', { name: 'E7♯9' });
    screen.unmount();

    await openBuilder({ generateChord: answered });
    await press('Chord diagram');
    await screen.findByRole('heading', { name: 'E7♯9' });
    await press(GENERATE);
    expect(answered.mock.calls).toEqual(unanswered.mock.calls);
    expect(answered).toHaveBeenCalledTimes(1);
  });

  test('is sent again by itself when its answer is lost', async () => {
    const generateChord = jest.fn(away);
    await start(generateChord);
    await press('New dashboard');
    await unfoldInPicker();
    await fill('Chord', WORDS);
    await press(GENERATE);
    await screen.findByText(OFFLINE);
    generateChord.mockReturnValue(DONE);
    expect(await screen.findAllByLabelText(/: settings$/)).toHaveLength(2);
    expect(generateChord.mock.lastCall).toEqual(generateChord.mock.calls[0]);
  });

  test('that was left in the Widget Picker is added later, without a second job', async () => {
    let finish;
    const generateChord = jest.fn(() => new Promise(done => (finish = done)));
    await start(generateChord);
    await press('New dashboard');
    await unfoldInPicker();
    await fill('Chord', WORDS);
    await press(GENERATE);
    await press('Key signature');
    await act(async () => finish(DONE));
    await screen.findByText(READY);
    await press('Dismiss');

    await unfoldInPicker();
    await screen.findByDisplayValue(WORDS);
    await press(GENERATE);
    expect(await screen.findAllByLabelText(/: settings$/)).toHaveLength(3);
    expect(screen.queryByText(READY)).toBeNull();
    expect(generateChord).toHaveBeenCalledTimes(1);
  });
});

test('a server without a model says so', async () => {
  await openBuilder({ status: () => ({ ai: false }) });
  await screen.findByText(AI_UNAVAILABLE);
  expect(
    screen.getByRole('button', { name: 'Build dashboard' }),
  ).toBeDisabled();
});
