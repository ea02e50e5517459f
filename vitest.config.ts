import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { testWorkers } from './scripts/test-tools.js';

const serverTests = ['tests/server/**/*.test.ts'];
/** These replace a module, so they cannot share the others' imports. */
const pluginTests = ['tests/device/downloads.test.ts'];

const builtWorkers = {
  find: /^.*\/core\/workers$/,
  replacement: fileURLToPath(new URL('tests/support/built-workers.ts', import.meta.url)),
};

function project(test: TestProjectInlineConfiguration['test']): TestProjectInlineConfiguration {
  return {
    resolve: { alias: [builtWorkers] },
    test: {
      // Importing the server takes longer than most files' tests, and no test leaves state behind.
      isolate: false,
      setupFiles: ['tests/support/property-seed.ts'],
      // Generous, because a slow machine must not fail a test: speed is measured in bench/.
      testTimeout: 120_000,
      hookTimeout: 120_000,
      ...test,
    },
  };
}

export default defineConfig({
  test: {
    // Not inherited by the projects, where it would override `--maxWorkers`.
    maxWorkers: testWorkers,
    projects: [
      project({
        name: 'unit',
        include: ['tests/{lib,shared,device}/**/*.test.ts'],
        exclude: pluginTests,
      }),
      project({ name: 'plugins', include: pluginTests, isolate: true }),
      project({ name: 'sqlite', include: serverTests, exclude: ['**/*.postgres.test.ts'] }),
      project({
        name: 'postgres',
        include: serverTests,
        globalSetup: ['tests/support/processes/postgres-setup.ts'],
      }),
    ],
  },
});
