import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';
import { TEST_PORTS } from './dev/ports';
import { urlOf } from './dev/project';
import './dev/stayLocal';

// Acceptance checks run at both widths. Any other test runs wide, or narrow if it is tagged @phone.
export default defineConfig({
  testDir: '__tests__/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: urlOf(TEST_PORTS.web),
    launchOptions: { executablePath: chromiumPath },
    actionTimeout: 20_000,
  },
  projects: [
    {
      name: 'phone',
      grep: /check \d+:|@phone/,
      use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
      },
    },
    {
      name: 'desktop',
      grepInvert: /@phone/,
      use: { viewport: { width: 1360, height: 900 } },
    },
  ],
  webServer: {
    command: 'node --import=tsx dev/testStack.ts',
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    port: TEST_PORTS.web,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
  },
});
