module.exports = {
  testMatch: ['<rootDir>/__tests__/{server,rules}/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  globalSetup: '<rootDir>/__tests__/server/startStack.ts',
  globalTeardown: '<rootDir>/__tests__/server/stopStack.ts',
  setupFiles: ['<rootDir>/dev/stayLocal.ts'],
  // The nightly job works on every account, so no two files run at once.
  maxWorkers: 1,
  testTimeout: 90_000,
};
