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

test('a server without a model says so', async () => {
  await openBuilder({ status: () => ({ ai: false }) });
  await screen.findByText(AI_UNAVAILABLE);
  expect(
    screen.getByRole('button', { name: 'Build dashboard' }),
  ).toBeDisabled();
});
