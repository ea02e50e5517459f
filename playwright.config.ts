import { defineConfig } from '@playwright/test';
import { findChromium, testWorkers } from './scripts/test-tools.js';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: testWorkers,
  forbidOnly: true,
  retries: 0,
  reporter: 'list',
  // Generous, because a slow machine must not fail a test: speed is measured in bench/.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
