import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Files } from './files';
import type { Sharing } from './sharing';
import type { Sound } from './sound/types';
import type { Tabs } from './tabs';
import type { VideoFrameProps } from './video';
import type { Watchable } from './watchable';

export type Shortcut = 'undo' | 'redo' | 'save';

/** What an entry point hands to the app. */
export interface Parts {
  storage: AsyncStorage;
  tabs: Tabs;
  online: Watchable<boolean>;
  /** False while the app is in the background or its page is hidden or closing. */
  foreground: Watchable<boolean>;
  sound: Sound;
  /** Views that the sound needs mounted. */
  SoundHost?: ComponentType;
  VideoFrame: ComponentType<VideoFrameProps>;
  sharing: Sharing;
  files: Files;
  /** Loads the back end. Without one the app serves guests only. */
  connect?: () => Promise<Backend>;
  /** Without it, purchases are unavailable. */
  billing?: Billing;
  /** Where the web app is served. Share links begin with it. */
  webOrigin?: string;
  /** How far a browser's font size is from 16 px, which its `fontScale` leaves out. */
  remScale?: number;
  /** Listens to the keyboard until the result is called. */
  onShortcut?: (listener: (name: Shortcut) => void) => () => void;
  /** Until the result is called, a page that is about to close asks first if it `wouldLose` something. */
  guardClosing?: (wouldLose: () => boolean) => () => void;
  /** Called once the first screen is up. */
  onReady?: () => void;
}
