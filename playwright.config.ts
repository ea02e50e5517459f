import { defineConfig } from '@playwright/test';
import { findChromium, testWorkers } from './scripts/test-tools.js';

/** The specification's acceptance checks, by the titles of their tests. */
const acceptanceChecks = [
  'New applicant submits',
  'Experience too low',
  'Interview scheduled',
  'Contract without kit',
  'Offer matching',
  'Claim race',
  'Overlap refusal',
  'Start window',
  'Temperature warning',
  'Offline completion',
  'Customer finished',
];

export default defineConfig<{ mode: string }>({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: testWorkers,
  forbidOnly: true,
  retries: 0,
  reporter: 'list',
  // Generous, because a slow machine must not fail a test: speed is measured in bench/.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'all' },
    { name: 'ios', use: { mode: 'ios' }, grep: new RegExp(` (${acceptanceChecks.join('|')})$`) },
  ],
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
