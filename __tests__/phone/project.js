/** A Jest project that resolves and runs code as one phone platform does. */
module.exports = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/phone/nativeModules.tsx',
    '<rootDir>/__tests__/phone/strict.ts',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/__tests__/compile.js',
    '\\.mp3$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gorhom|@?firebase|uuid)',
  ],
});
