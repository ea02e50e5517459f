import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { testWorkers } from './scripts/test-tools.js';

const serverTests = ['tests/server/**/*.test.ts'];
/** These replace a module, so they cannot share the others' imports. */
const pluginTests = ['tests/device/downloads.test.ts'];

function project(test: TestProjectInlineConfiguration['test']): TestProjectInlineConfiguration {
  return { extends: true, test };
}

export default defineConfig({
  resolve: {
    alias: [
      {
        find: /^.*\/core\/workers$/,
        replacement: fileURLToPath(new URL('tests/support/built-workers.ts', import.meta.url)),
      },
    ],
  },
  test: {
    // Importing the server takes longer than most files' tests, and no test leaves state behind.
    isolate: false,
    maxWorkers: testWorkers,
    setupFiles: ['tests/support/property-seed.ts'],
    // Generous, because a slow machine must not fail a test: speed is measured in bench/.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      project({
        name: 'unit',
        include: ['tests/{lib,shared,device}/**/*.test.ts'],
        exclude: pluginTests,
      }),
      project({ name: 'plugins', include: pluginTests, isolate: true }),
      project({
        name: 'sqlite',
        include: serverTests,
        exclude: ['**/*.postgres.test.ts'],
      }),
      project({
        name: 'postgres',
        include: serverTests,
        globalSetup: ['tests/support/processes/postgres-setup.ts'],
      }),
    ],
  },
});
