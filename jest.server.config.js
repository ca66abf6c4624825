const phoneProject = require('./__tests__/phone/project');

module.exports = {
  globalSetup: '<rootDir>/__tests__/server/startStack.ts',
  globalTeardown: '<rootDir>/__tests__/server/stopStack.ts',
  // The nightly job works on every account, so no two files run at once.
  maxWorkers: 1,
  // A mounted app has no way to stop its timers, since a phone just ends it.
  forceExit: true,
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'server',
      transform: { '\\.(js|tsx?)$': '<rootDir>/__tests__/compile.js' },
      testMatch: ['<rootDir>/__tests__/{server,rules}/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/dist/'],
      setupFiles: ['<rootDir>/dev/stayLocal.ts'],
    },
    ...['ios', 'android'].map(platform => ({
      ...phoneProject(platform),
      testMatch: ['<rootDir>/__tests__/server/*.test.tsx'],
    })),
  ],
};
