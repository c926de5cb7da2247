import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST, PORTS } from './dev/addresses';
import { findChromium } from './dev/prerequisites';

export default defineConfig({
  testDir: 'test',
  projects: [
    { name: 'browser', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screens/screenshots.ts' },
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  // The emulator starts a process for each function's first call.
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${PORTS.app}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`, '--disable-quic'],
    },
  },
});
