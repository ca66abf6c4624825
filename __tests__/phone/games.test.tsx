import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Dimensions, StyleSheet } from 'react-native';
// Compiled now, and not while a test waits for them.
import '../../components/games/GameScreen';
import '../../components/games/GamesScreen';
import { midiAt, positionsIn } from '../../theory/neck';
import { plainName, spoken } from '../../theory/notes';
import { mountPhone } from './mount';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const ROOM = { width: 374, height: 600 };
beforeAll(() => Dimensions.set({ window: PHONE, screen: PHONE }));

async function send(label, ...event) {
  const target = await screen.findByLabelText(label);
  await act(async () => fireEvent(target, ...event));
}

const nameOf = ({ string, fret }) => `String ${string}, fret ${fret}`;

test('a guest plays on an upright neck, is interrupted, and finds the round kept', async () => {
  const { sound } = await mountPhone();
  const play = jest.spyOn(sound, 'play');
  fireEvent.press(screen.getByText('Games'));
  await send('Play Find the note', 'press');
  await send('Start', 'press');
  fireEvent(screen.getByTestId('neck'), 'layout', {
    nativeEvent: { layout: ROOM },
  });

  const corner = await screen.findByLabelText('String 1, fret 12');
  const { left, top, width, height } = StyleSheet.flatten(corner.props.style);
  expect(left + width).toBeLessThan(ROOM.width);
  expect(top + height).toBeLessThan(ROOM.height);
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);

  const question = screen.getByLabelText(/^Find every/).props['aria-label'];
  const right = positionsIn([1, 12]).find(position =>
    question.includes(` ${spoken(plainName(midiAt(position), 'sharps'))},`),
  );
  await send(nameOf(right), 'accessibilityAction');
  expect(play.mock.lastCall[0].steps[0].notes).toEqual([midiAt(right)]);
  expect(screen.getByLabelText('Score: 1')).toBeOnTheScreen();
  await send(nameOf({ ...right, fret: right.fret - 1 }), 'accessibilityAction');
  expect(screen.getByText(/^That was .+, not /)).toBeOnTheScreen();

  await act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener('background')),
  );
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await send('Finish', 'press');
  expect(screen.getByText('Score 0')).toBeOnTheScreen();

  screen.unmount();
  await mountPhone();
  fireEvent.press(screen.getByText('Games'));
  expect(
    await screen.findByLabelText('Recent rounds: 0 in practice'),
  ).toBeOnTheScreen();
});
