import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { createServices } from '../services';
import type { Parts } from '../services/parts';
import { phoneParts } from './parts';

/** Starts the phone app on the phone's own parts and those that the entry hands in. */
export function launch(handedIn: Partial<Parts>) {
  const services = createServices({ ...phoneParts(), ...handedIn });
  AppRegistry.registerComponent(name, () => () => <App services={services} />);
}
