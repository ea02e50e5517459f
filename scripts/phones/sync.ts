// Builds the web app for the server at SERVER_URL and copies it into android/ and ios/.
// It needs neither Android's SDK nor Xcode.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const OLDEST_NODE = 22;
const firebaseFiles = ['android/app/google-services.json', 'ios/App/App/GoogleService-Info.plist'];

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function serverOrigin(address = ''): string {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`)
    stop(
      'Set SERVER_URL to the server’s https address with no path, such as https://care.example.',
    );
  return url.origin;
}

function run(script: string, ...args: string[]): void {
  const { status } = spawnSync(process.execPath, [`node_modules/${script}`, ...args], {
    stdio: 'inherit',
    // As for the web app: fewer, larger chunks open sooner.
    env: { ...process.env, NG_BUILD_OPTIMIZE_CHUNKS: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}

const serverUrl = serverOrigin(process.env.SERVER_URL);
if (parseInt(process.versions.node) < OLDEST_NODE)
  stop(`Capacitor needs Node ${OLDEST_NODE} or later, and this is ${process.versions.node}.`);

run(
  '@angular/cli/bin/ng.js',
  'build',
  '--output-path=dist/phone',
  `--define=SERVER_URL=${JSON.stringify(serverUrl)}`,
);
run('@capacitor/cli/bin/capacitor', 'sync');

for (const file of firebaseFiles.filter((file) => !existsSync(file)))
  console.warn(`${file} is missing, so that app will get no pushes.`);
console.log(`Both projects now talk to ${serverUrl}.`);
