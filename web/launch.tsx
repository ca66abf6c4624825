import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createServices } from '../services';
import type { Parts } from '../services/parts';
import './page.css';
import { webParts } from './parts';

/** Starts the web app on the browser's own parts and those that the entry hands in. */
export function launch(handedIn: Partial<Parts>) {
  const services = createServices({ ...webParts(), ...handedIn });
  const { prefs } = services.session;
  prefs.subscribe(() => {
    document.documentElement.style.colorScheme = prefs.get().theme;
  });
  const root = document.body.appendChild(document.createElement('div'));
  root.id = 'app';
  createRoot(root).render(<App services={services} />);
}
