import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import angular from 'angular-eslint';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const pure = ['types', 'shared', 'lib'];
const appFolders = ['welcome', 'applicant', 'nurse', 'coordinator'];

/** The import table of docs/architecture.md: each folder, and the others that it may import. */
const mayImport = {
  types: ['shared/limits.ts'],
  shared: ['types'],
  lib: ['types', 'shared'],
  'services/server': pure,
  'services/device': pure,
  'interfaces/http': [...pure, 'services/server'],
  'interfaces/cli': [...pure, 'services/server', 'interfaces/http'],
  'interfaces/app': [...pure, 'services/device'],
  'interfaces/app/ui': [...pure, 'services/device'],
  ...Object.fromEntries(
    appFolders.map((folder) => [
      `interfaces/app/${folder}`,
      [...pure, 'services/device', 'interfaces/app/ui'],
    ]),
  ),
};

/** The server's nouns, lowest first. Each imports only those before it. */
const serverNouns = [
  'database',
  'core',
  'spreadsheets',
  'accounts',
  'company',
  'customers',
  'photos',
  'nurses',
  'applications',
  'billing',
  'sessions',
  'requests',
  'office-log',
  'leave',
  'holidays',
  'packages',
  'offers',
  'booking',
  'doubts',
  'care',
  'door',
  'held-reports',
  'agenda',
  'calendar',
  'enquiries',
  'outreach',
  'attention',
  'planner',
  'exports',
  'imports',
  'statements',
  'work',
  'pay',
  'push',
  'privacy',
  'backup',
  'demo',
];

const unordered = readdirSync(new URL('src/services/server', import.meta.url)).filter(
  (name) => !name.endsWith('.ts') && !serverNouns.includes(name),
);
if (unordered.length > 0) throw new Error(`Give ${unordered.join(', ')} a place in serverNouns.`);

const folderZones = Object.entries(mayImport).map(([folder, others]) => ({
  target: `src/${folder}`,
  from: 'src',
  except: [folder, ...others],
  message: `${folder} may import only ${others.join(', ')}.`,
}));

const nounZones = serverNouns.map((noun, index) => ({
  target: `src/services/server/${noun}`,
  from: 'src/services/server',
  // The demo acts as users do, through the table of every use case.
  except: [...serverNouns.slice(0, index + 1), ...(noun === 'demo' ? ['use-cases.ts'] : [])],
  message: `${noun} may import only the nouns before it in serverNouns.`,
}));

const purePackages = ['zod/mini$', 'date-fns', '@date-fns/', 'pure-rand', 'uqr'];
const devicePackages = [...purePackages, '@angular/', 'rxjs'];
const plugins = ['@capacitor/', '@capacitor-firebase/', 'firebase/', '@ionic/pwa-elements'];

/** The packages that each folder may import, as the start of their names. */
const mayUse = {
  types: ['zod/mini$'],
  shared: [],
  lib: purePackages,
  'services/device': devicePackages,
  'services/device/platform': [...devicePackages, ...plugins],
  // Only Ionic's per-component paths: its root import adds 34 kB to the first load.
  'interfaces/app': [...devicePackages, '@ionic/angular/', '@ionic/core/', 'ionicons', 'uplot'],
};

export default defineConfig(
  globalIgnores(['dist', 'data', '.angular', 'out-tsc', 'android', 'ios', 'test-results']),
  {
    files: ['**/*.{js,ts}'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // It objects to assertions that widen what a generic call infers, such as a form's value.
      '@typescript-eslint/no-unnecessary-type-assertion': 'off',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/unbound-method': ['error', { ignoreStatic: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: [...folderZones, ...nounZones] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^zod/] > ImportSpecifier[imported.name="z"]',
          message: "Write `import * as z from 'zod/mini'`: the named import costs 80 kB.",
        },
      ],
    },
  },
  Object.entries(mayUse).map(([folder, packages]) => ({
    files: [`src/${folder}/**/*.ts`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(?!${['[.#]', ...packages].join('|')})`,
              message: `${folder} may not use this package.`,
            },
          ],
        },
      ],
    },
  })),
  {
    files: ['src/{types,shared,lib}/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Time arrives as an argument.' },
        { object: 'Math', property: 'random', message: 'Seeds arrive as arguments.' },
      ],
    },
  },
  {
    files: ['src/interfaces/app/**/*.ts', 'src/services/device/**/*.ts'],
    extends: [angular.configs.tsRecommended],
    processor: angular.processInlineTemplates,
    rules: { '@angular-eslint/prefer-on-push-component-change-detection': 'error' },
  },
  {
    files: ['src/interfaces/app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Element[name=/^(button|input|select|textarea|dialog|details|progress)$/]:not(:has(TextAttribute[value="file"]))',
          message: 'Use Ionic’s component. LOOK.md lists them.',
        },
      ],
    },
  },
);
