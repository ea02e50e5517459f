import { defineConfig } from 'vitest/config';

const serverTests = ['tests/server/**/*.test.ts'];
// Generous, because a slow machine must not fail a test: speed is measured in bench/.
const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['tests/{lib,shared,device}/**/*.test.ts'],
          setupFiles: ['tests/support/property-seed.ts'],
          ...timeouts,
        },
      },
      {
        test: {
          name: 'sqlite',
          include: serverTests,
          exclude: ['**/*.postgres.test.ts'],
          setupFiles: ['tests/support/property-seed.ts'],
          ...timeouts,
        },
      },
      {
        test: {
          name: 'postgres',
          include: serverTests,
          globalSetup: ['tests/support/processes/postgres-setup.ts'],
          setupFiles: ['tests/support/property-seed.ts'],
          ...timeouts,
        },
      },
    ],
  },
});
