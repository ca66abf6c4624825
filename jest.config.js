const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/phone/nativeModules.tsx'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: {
    '\\.mp3$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gorhom|uuid)',
  ],
});

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/__tests__/(server|rules)/'],
    },
    phone('ios'),
    phone('android'),
  ],
};
