#!/usr/bin/env node
import { Command } from 'commander';
import type { RestoreOptions } from '#services/server/backup/restore';
import { OperatorError } from '#services/server/core/operator-error';
import { isOutage } from '#services/server/core/outage';
import { VERSION } from '#services/server/core/version';
import { DriverNotBuilt } from '#services/server/database/errors';

// Each command loads only what it needs, so that the small ones start quickly.
const program = new Command('nurse-scheduling')
  .description('The work app of a home postpartum-care company.')
  .version(VERSION)
  .showHelpAfterError()
  .addHelpText(
    'after',
    '\nSettings are environment variables, such as PORT, HOST, DATA_DIR and DATABASE_URL.\ndocs/settings.md lists them all.',
  );

program
  .command('serve')
  .description('migrate the database, then serve the API and the web app')
  .action(async () =>
    (await import('./with-services')).withServices((await import('./serve')).serve),
  );

program
  .command('demo')
  .description('serve a sample company from a temporary folder; real data is never touched')
  .action(async () => (await import('./demo')).demo());

program
  .command('coordinator')
  .description('create a coordinator or reset one, and print her one-time code')
  .argument('<phone>', 'her mobile number')
  .option('--name <name>', 'her full name')
  .option('--owner', 'make an existing coordinator an owner; a new one always is')
  .action(async (phone: string, options: { name?: string; owner?: boolean }) =>
    (await import('./coordinator')).coordinator(phone, options),
  );

program
  .command('backup')
  .description('write records and photos to one archive, also while the server runs')
  .argument('<file>', 'the archive to write, such as backup.tar.gz')
  .action(async (file: string) => (await import('./backup')).backup(file));

program
  .command('restore')
  .description('load an archive into SQLite or PostgreSQL; the server must be stopped')
  .argument('<file>', 'an archive written by backup, or a daily one')
  .option('--force', 'replace the data that is there')
  .option('--allow-missing-photos', 'restore a daily backup that has lost some of its photos')
  .action(async (file: string, options: RestoreOptions) =>
    (await import('./backup')).restore(file, options),
  );

// The database, photos and backups hold health records: only their owner may read them.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  const isOperatorsToMend =
    error instanceof OperatorError ||
    error instanceof DriverNotBuilt ||
    isOutage(error) ||
    (error instanceof Error && 'syscall' in error);
  console.error(isOperatorsToMend ? `error: ${(error as Error).message}` : error);
  process.exitCode = 1;
}
