const phoneProject = require('./__tests__/phone/project');

module.exports = {
  // A mounted app has no way to stop its timers, since a phone just ends it.
  forceExit: true,
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'unit',
      transform: { '\\.(js|tsx?)$': '<rootDir>/__tests__/compile.js' },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/__tests__/(server|rules)/'],
    },
    ...['ios', 'android'].map(platform => ({
      ...phoneProject(platform),
      testMatch: ['<rootDir>/__tests__/phone/*.test.tsx'],
      fakeTimers: { enableGlobally: true },
    })),
  ],
};
