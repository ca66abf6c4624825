import { createNotices } from './notices';
import type { Parts } from './parts';
import { createSession } from './session';
import { createShelves } from './shelf';

export function createServices(parts: Parts) {
  const notices = createNotices();
  const session = createSession(parts, notices);
  const shelves = createShelves(parts, session, notices);
  const applyVolume = () => parts.sound.setVolume(session.prefs.get().volume);
  applyVolume();
  session.prefs.subscribe(applyVolume);
  return { ...parts, notices, session, shelves };
}

export type Services = ReturnType<typeof createServices>;
