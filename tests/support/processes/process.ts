import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const MAIN = 'dist/server/main.js';

function spawnCommand(args, env, wrapper = []) {
  const [program, ...rest] = [...wrapper, process.execPath, MAIN, ...args];
  return spawn(program, rest, { env: { PATH: process.env.PATH, PORT: '0', ...env } });
}

/** Runs the built `nurse-scheduling` command to its end. */
export async function runCommand(args, env) {
  const child = spawnCommand(args, env);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

/** Starts the built `serve` or `demo` on a free loopback port, and waits until it says so. */
export async function startProcess(command, env, { wrapper, keepOutput = false } = {}) {
  const child = spawnCommand([command], env, wrapper);
  const closed = once(child, 'close');
  // A benchmark that fails must not leave its server running.
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  child.once('close', () => process.off('exit', kill));
  const errors = text(child.stderr);
  const lines = [];
  const url = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (keepOutput || !line.startsWith('{')) lines.push(line);
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    closed.then(async () => reject(new Error(`The server did not start: ${await errors}`)));
  });

  return {
    url,
    pid: child.pid,
    /** What it has printed; its log too, with `keepOutput`. */
    lines,
    fetch: (path, init) => fetch(url + path, init),
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
