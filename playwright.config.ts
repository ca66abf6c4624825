import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';
import { TEST_PORTS } from './dev/ports';

const vite = 'dev/web --config vite.config.mts --outDir ../../dist/test';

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
    baseURL: `http://127.0.0.1:${TEST_PORTS.web}`,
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
    command: `vite build ${vite} --logLevel error && vite preview ${vite} --host 127.0.0.1 --port ${TEST_PORTS.web}`,
    port: TEST_PORTS.web,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
  },
});
