import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { loadAhead } from '../controls/onDemand';
import type { Parts } from '../services/parts';
import { watchable } from '../services/watchable';
import { guardClosing } from './closing';
import { files } from './files';
import { sharing } from './sharing';
import { onShortcut } from './shortcuts';
import { soundParts } from './sound';
import { createTabs } from './tabs';
import { VideoFrame } from './VideoFrame';

/** The first screen has the network to itself for this long. */
const SETTLING_MS = 500;

export function webParts(): Parts {
  const online = watchable(navigator.onLine);
  window.addEventListener('online', () => online.set(true));
  window.addEventListener('offline', () => online.set(false));

  const foreground = watchable(!document.hidden);
  const showing = () => foreground.set(!document.hidden);
  document.addEventListener('visibilitychange', showing);
  window.addEventListener('pageshow', showing);
  window.addEventListener('pagehide', () => foreground.set(false));

  return {
    storage: createAsyncStorage('tonequilt'),
    tabs: createTabs(),
    online,
    foreground,
    ...soundParts(foreground),
    VideoFrame,
    sharing,
    files,
    onShortcut,
    guardClosing,
    remScale:
      parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
    onReady: () => setTimeout(loadAhead, SETTLING_MS, online),
    webOrigin: window.location.origin,
  };
}
