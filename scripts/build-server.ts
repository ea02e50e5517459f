import { rmSync } from 'node:fs';
import { build } from 'esbuild';

rmSync('dist/server', { recursive: true, force: true });

await build({
  // Each *.worker.ts is an entry of its own, which `startWorker` finds beside main.js.
  entryPoints: ['src/interfaces/cli/main.ts', 'src/services/server/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
});
