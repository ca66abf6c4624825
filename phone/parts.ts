import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Parts } from '../services/parts';
import { watchable } from '../services/watchable';
import { files } from './files';
import { sharing } from './sharing';
import { soundParts } from './sound';
import { createTabs } from './tabs';
import { VideoFrame } from './VideoFrame';

export function phoneParts(): Parts {
  const online = watchable(true);
  // Its reachability check would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    online.set(isConnected !== false),
  );

  const foreground = watchable(true);
  AppState.addEventListener('change', state =>
    foreground.set(state === 'active'),
  );

  return {
    storage: createAsyncStorage('tonequilt'),
    tabs: createTabs(),
    online,
    foreground,
    ...soundParts(foreground),
    VideoFrame,
    sharing,
    files,
    onReady: () => BootSplash.hide({ fade: true }),
  };
}
