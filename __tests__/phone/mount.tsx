import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';
import { App } from '../../App';
import { phoneParts } from '../../phone/parts';
import { createServices } from '../../services';

configure({ asyncUtilTimeout: 20_000 });

export function resize(width, height) {
  const window = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
}

beforeEach(() => {
  jest.clearAllMocks();
  clearAllMockStorages();
  resize(390, 844);
});

/** Starts the app on the phone's own parts, as its entry does. */
export function startPhone(handedIn = {}) {
  const services = createServices({ ...phoneParts(), ...handedIn });
  render(<App services={services} />);
  return services;
}

/** The same, and waits for Home. */
export async function mountPhone(handedIn = {}) {
  const services = startPhone(handedIn);
  await screen.findByText('Starter lessons');
  return services;
}

/** Waits for the topmost control with this label or text, and presses it. */
export async function press(name) {
  const control = await waitFor(() => {
    const found =
      screen.queryAllByLabelText(name).at(-1) ??
      screen.getAllByText(name).at(-1);
    expect(found).toBeEnabled();
    return found;
  });
  await act(async () => fireEvent.press(control));
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

const emit = ({ addEventListener }, event) =>
  act(async () =>
    addEventListener.mock.calls.forEach(([, hear]) => hear(event)),
  );

export const sendToBackground = () => emit(AppState, 'background');

export const openLink = path => emit(Linking, { url: `tonequilt://${path}` });
