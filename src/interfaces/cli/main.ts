#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from '#services/server/core/operator-error';
import { VERSION } from '#services/server/core/version';
import { isOutage } from '#services/server/database/errors';

// Each command loads only what it needs, so that the small ones start quickly.
const program = new Command('nurse-scheduling')
  .description('The work app of a home postpartum-care company.')
  .version(VERSION)
  .showHelpAfterError()
  .addHelpText(
    'after',
    '\nSettings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL and more (docs/settings.md).',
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
  .action(async (phone: string, options: { name?: string }) =>
    (await import('./coordinator')).coordinator(phone, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  const isOperatorsToMend =
    error instanceof OperatorError ||
    isOutage(error) ||
    (error instanceof Error && 'syscall' in error);
  console.error(isOperatorsToMend ? `error: ${(error as Error).message}` : error);
  process.exitCode = 1;
}
