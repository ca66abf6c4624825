import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { commands } from 'react-native-video';
import * as device from 'react-native-volume-manager';
import { ThemeProvider } from 'styled-components/native';
import { SAMPLE_FILES } from '../../assets/samples';
import { SoundBanner } from '../../components/sound/SoundBanner';
import { ServicesContext } from '../../contexts/services';
import { palettes } from '../../Palette';
import { soundParts } from '../../phone/sound';
import { sampleOf } from '../../services/sound/samples';
import { watchable } from '../../services/watchable';
import { melody, strike } from '../../theory/phrase';

beforeEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

const range = (from, length) => Array.from({ length }, (_, n) => from + n);
const players = () =>
  screen.queryAllByTestId('player', { includeHiddenElements: true });
const sent = () => commands.mock.calls.map(call => call.slice(1).join(' '));
const struck = () =>
  commands.mock.calls
    .filter(([, command]) => command === 'resume')
    .map(([file]) => Number(file.match(/\d+/)));
const run = action => act(async () => action());
const report = (listen, event) => run(() => listen.mock.lastCall[0](event));

/** In short steps, so that players mount and load as time goes by. */
async function pass(ms) {
  for (let left = ms; left > 0; left -= 100) {
    await run(() => jest.advanceTimersByTime(Math.min(left, 100)));
  }
}

async function mount() {
  const foreground = watchable(true);
  const { sound, SoundHost } = soundParts(foreground);
  const session = { setPrefs: ({ volume }) => sound.setVolume(volume) };
  render(
    <ServicesContext value={{ sound, session }}>
      <ThemeProvider theme={palettes.dark}>
        <SoundBanner />
        <SoundHost />
      </ThemeProvider>
    </ServicesContext>,
  );
  const leave = sound.prepare('guitar', range(40, 37));
  await pass(1);
  const play = phrase => run(() => sound.play(phrase));
  return { sound, play, leave, foreground };
}

test('every note of both instruments is bundled', () => {
  const wanted = ['guitar', 'piano'].flatMap(instrument =>
    range(0, 128).flatMap(note => sampleOf(instrument, note) ?? []),
  );
  expect(new Set(Object.keys(SAMPLE_FILES))).toEqual(new Set(wanted));
  expect(new Set(wanted).size).toBe(53 + 88);
});

test('twelve players wait, paused, until the screen is left', async () => {
  const { leave } = await mount();
  expect(players()).toHaveLength(12);
  expect(players()[0].props).toMatchObject({
    paused: true,
    disableFocus: true,
  });
  leave();
  await pass(600);
  expect(players()).toHaveLength(0);
  expect(
    device.addSilentListener.mock.results[0].value.remove,
  ).toHaveBeenCalled();
});

test('a preloaded note starts at once, restarts if struck again, and fades and winds back at the end', async () => {
  const { sound } = await mount();
  sound.play(strike('guitar', [48]));
  expect(sent()).toEqual(['setVolume 1', 'resume']);
  await pass(1000);
  sound.play(strike('guitar', [48]));
  await pass(2900);
  expect(sent().slice(2)).toEqual(['seek 0', 'setVolume 1', 'resume']);
  await pass(200);
  expect(sent().slice(5)).toEqual([
    'setVolume 0.5',
    'setVolume 0.15',
    'pause',
    'seek 0',
  ]);
  expect(struck()).toEqual([48, 48]);
});

test('a strum that was not preloaded still comes 30 ms a note', async () => {
  const { play } = await mount();
  await play(strike('guitar', [40, 59, 64], 'strum'));
  await pass(28);
  expect(struck()).toEqual([40]);
  await pass(30);
  expect(struck()).toEqual([40, 59]);
  await pass(3);
  expect(struck()).toEqual([40, 59, 64]);
});

test('a run of more notes than players is loaded ahead and played whole', async () => {
  const { play } = await mount();
  await play(melody('piano', range(50, 30), 0.12));
  await pass(4000);
  expect(struck()).toEqual(range(50, 30));
  expect(players()).toHaveLength(12);
});

test('six-note chords with nothing in common follow one another whole', async () => {
  const { play } = await mount();
  const steps = range(0, 4).map(n => ({
    at: n * 0.6,
    notes: range(50 + 6 * n, 6),
    spread: 0.03,
  }));
  await play({ instrument: 'guitar', steps });
  await pass(2500);
  expect(struck()).toEqual(range(50, 24));
});

test('an interruption stops the music, and afterwards a tap sounds again', async () => {
  const { play, foreground } = await mount();
  await play(melody('guitar', [40, 42, 44]));
  await pass(100);
  await run(() => foreground.set(false));
  await pass(2000);
  expect(sent()).toContain('pause');
  await run(() => foreground.set(true));
  await play(strike('guitar', [45]));
  expect(struck()).toEqual([40, 45]);
  expect(device.setActive).toHaveBeenCalledTimes(2);
});

test('a player that failed is replaced at the next tap', async () => {
  const { play } = await mount();
  fireEvent(players()[0], 'error');
  await play(strike('guitar', [40]));
  expect(struck()).toEqual([40]);
});

test('"Sound is off" follows the silent switch and the media volume, not the ringer', async () => {
  await mount();
  const banner = () => screen.queryByText('Sound is off');
  await report(device.addVolumeListener, { volume: 0, type: 'ring' });
  expect(banner()).toBeNull();
  await report(device.addSilentListener, { isMuted: true });
  expect(banner()).toBeOnTheScreen();
  await report(device.addVolumeListener, { volume: 0, type: 'music' });
  await report(device.addSilentListener, { isMuted: false });
  expect(banner()).toBeOnTheScreen();
  await report(device.addVolumeListener, { volume: 0.2 });
  expect(banner()).toBeNull();
});

test('at volume 0 the banner offers to turn it up', async () => {
  const { sound } = await mount();
  await run(() => sound.setVolume(0));
  fireEvent.press(screen.getByRole('button', { name: 'Turn up' }));
  expect(screen.queryByText('Sound is off')).toBeNull();
});
