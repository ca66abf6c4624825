import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { GestureStateManager } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { mountPhone, openLink, press } from './mount';

const ios = Platform.OS === 'ios';
const modal = () => screen.UNSAFE_queryByType(Modal);
const pass = ms => act(async () => jest.advanceTimersByTime(ms));

async function openEditorWith(widget) {
  const services = await mountPhone();
  for (const name of ['New dashboard', 'Add widget', widget]) {
    await press(name);
  }
  return services;
}

test('each finger sounds once as it lands, and the last to lift ends the gesture', async () => {
  const { sound } = await openEditorWith('Fretboard');
  const play = jest.spyOn(sound, 'play');
  const end = jest.spyOn(GestureStateManager, 'fail').mockReturnValue();
  async function touch(callback, fret, numberOfTouches) {
    const spot = await screen.findByLabelText(
      RegExp(`^String 6, fret ${fret},`),
    );
    const { left, top, width, height } = StyleSheet.flatten(spot.props.style);
    const [x, y] = [left + width / 2, top + height / 2];
    const changedTouches = [{ id: fret, x, y, absoluteX: x, absoluteY: y }];
    getByGestureTestId('drawing').config[callback]({
      changedTouches,
      numberOfTouches,
    });
    await pass(20);
  }
  const heard = () => play.mock.calls.flatMap(([{ steps }]) => steps[0].notes);

  await touch('onTouchesDown', 3, 1);
  await touch('onTouchesDown', 5, 2);
  expect(heard()).toEqual([43, 45]);
  await touch('onTouchesUp', 3, 1);
  expect(end).not.toHaveBeenCalled();
  await touch('onTouchesUp', 5, 0);
  expect(end).toHaveBeenCalledTimes(1);
  expect(heard()).toEqual([43, 45]);
});

test('on iOS a layer waits for the last to leave, and Back closes it', async () => {
  await openEditorWith('Key signature');
  await press(/: settings$/);
  await press('Full screen');
  await pass(50);
  expect(modal().props.visible).toBe(!ios);
  await screen.findByLabelText('Leave full screen');
  await act(async () => modal().props.onRequestClose());
  expect(modal()).toBeNull();

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.queryAllByLabelText('Title')).toHaveLength(ios ? 1 : 0);
});

test('a sheet shows the notices that come while it is open, and gives way to a link', async () => {
  const { notices } = await mountPhone();
  act(() => notices.post({ text: 'Before' }));
  await press('Saved on this device');
  await screen.findByLabelText('Close');
  act(() => notices.post({ text: 'During' }));
  expect(within(modal()).getByText(/Before|During/)).toHaveTextContent(
    'During',
  );
  expect(screen.getAllByText(/Before|During/)).toHaveLength(2);

  await openLink('credits');
  await screen.findByText('Lettering');
  expect(modal()).toBeNull();
  expect(screen.getAllByText(/Before|During/)).toHaveLength(2);
});

test('a form keeps its field above the keyboard, and says its errors aloud', async () => {
  await mountPhone();
  await openLink('sign-in');
  await press('Email me a code');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    screen.getByRole('alert').props.children,
  );

  const spanning = (top, bottom) => ({
    getBoundingClientRect: () => ({ top, bottom }),
    contains: () => true,
    scrollTop: 10,
  });
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce(spanning(552, 600));
  fireEvent(screen.getByLabelText('Password'), 'layout', {
    currentTarget: spanning(100, 500),
  });
  // Android's own scroll view does this.
  const scrolls = ScrollView.prototype.scrollTo.mock.calls.filter(
    ([{ y }]) => y,
  );
  expect(scrolls).toEqual(ios ? [[{ y: 150 }]] : []);
});
