// Jest has no native side, so each library's own mock takes its place.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

// These libraries ship no mock. A view keeps its props, and is found by its test id.
jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  const WebView = props => <View testID="webview" {...props} />;
  return { __esModule: true, default: WebView, WebView };
});
jest.mock('react-native-pdf', () => {
  const { View } = require('react-native');
  return props => <View testID="pdf" {...props} />;
});
jest.mock('react-native-video', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  /** Called with the file, the command and its argument. */
  const commands = jest.fn();
  function Video({ ref, onLoad, ...props }) {
    const file = props.source.uri.testUri.split('/').pop();
    useImperativeHandle(ref, () =>
      Object.fromEntries(
        ['seek', 'resume', 'pause', 'setVolume'].map(command => [
          command,
          (...args) => commands(file, command, ...args),
        ]),
      ),
    );
    useEffect(() => {
      onLoad();
    }, [onLoad]);
    return <View testID="player" {...props} />;
  }
  return { __esModule: true, default: Video, commands };
});
jest.mock('react-native-volume-manager', () => ({
  getVolume: jest.fn(async () => ({ volume: 0.5 })),
  addVolumeListener: jest.fn(() => ({ remove: jest.fn() })),
  addSilentListener: jest.fn(() => ({ remove: jest.fn() })),
  setCategory: jest.fn(async () => {}),
  setActive: jest.fn(async () => {}),
}));
jest.mock('react-native-blob-util', () => {
  const fetch = jest.fn(async () => ({ info: () => ({ status: 200 }) }));
  return {
    fetch,
    config: jest.fn(() => ({ fetch })),
    fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn(async () => {}) },
    android: { actionViewIntent: jest.fn(async () => true) },
    MediaCollection: { copyToMediaStore: jest.fn(async () => 'content://1') },
  };
});
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true, message: '' })),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
