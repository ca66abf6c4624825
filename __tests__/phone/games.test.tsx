import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { midiAt, positionsIn } from '../../theory/neck';
import { plainName, spoken } from '../../theory/notes';
import { mountPhone, press, sendToBackground } from './mount';

const ROOM = { width: 374, height: 600 };

async function activate(label) {
  const target = await screen.findByLabelText(label);
  await act(async () => fireEvent(target, 'accessibilityAction'));
}

const nameOf = ({ string, fret }) => `String ${string}, fret ${fret}`;

test('a guest plays on an upright neck, is interrupted, and finds the round kept', async () => {
  const { sound } = await mountPhone();
  const play = jest.spyOn(sound, 'play');
  await press('Games');
  await press('Play Find the note');
  await press('Start');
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
  await activate(nameOf(right));
  expect(play.mock.lastCall[0].steps[0].notes).toEqual([midiAt(right)]);
  expect(screen.getByLabelText('Score: 1')).toBeOnTheScreen();
  await activate(nameOf({ ...right, fret: right.fret - 1 }));
  expect(screen.getByText(/^That was .+, not /)).toBeOnTheScreen();

  await sendToBackground();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await press('Finish');
  expect(screen.getByText('Score 0')).toBeOnTheScreen();

  screen.unmount();
  await mountPhone();
  await press('Games');
  expect(
    await screen.findByLabelText('Recent rounds: 0 in practice'),
  ).toBeOnTheScreen();
});
