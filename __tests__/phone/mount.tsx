import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { configure, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { phoneParts } from '../../phone/parts';
import { createServices } from '../../services';

// A screen's first import is compiled while a test waits for it.
configure({ asyncUtilTimeout: 120_000 });

beforeEach(clearAllMockStorages);

/** Mounts the app on the phone's own parts, as its entry does. */
export async function mountPhone(handedIn = {}) {
  const services = createServices({ ...phoneParts(), ...handedIn });
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Dashboards' });
  return services;
}
