import { hasUnsentWork, isExpired } from '#lib/agenda/commands';
import { groupBy } from '#lib/collections';
import { type Command, STORE_FORMAT } from '#types/agenda/command';
import { CommandLog, COMMANDS_PREFIX } from './command-log';
import type { Phone } from './phone';

type Stores = Pick<Phone, 'storage' | 'files' | 'now'>;

/**
 * Removes what no command log will: the expired commands of nurses who have not come back to this
 * phone, and any photo whose report was never saved. Unsent work stays, whoever's it is.
 */
export async function sweep(phone: Stores, nurseId?: string): Promise<void> {
  const { storage, files } = phone;
  for (const key of await storage.keys(COMMANDS_PREFIX)) {
    if (key.startsWith(`${COMMANDS_PREFIX}${nurseId}.`)) continue;
    const command = await storage.get<Command>(key);
    if (command?.format === STORE_FORMAT && isExpired(command, phone.now()))
      await storage.remove(key);
  }
  // A photo is stored under its command's name.
  for (const name of await files.oldNames()) {
    if ((await storage.get(name)) === null) await files.remove(name);
  }
}

/** Removes a nurse's visits that the server has whole, with their photos. */
export async function dropSentVisits(phone: Stores, nurseId: string): Promise<void> {
  const log = new CommandLog(phone, nurseId, () => undefined);
  await log.load();
  const visits = [...groupBy(log.all, ({ visit }) => visit.id).values()];
  for (const command of visits.filter(isSettled).flat()) await log.remove(command);
}

/** None of a visit's commands is left for her to send or decide on, and no refused Start is open. */
function isSettled(commands: readonly Command[]): boolean {
  const needsHer = (command: Command): boolean =>
    hasUnsentWork(command) || command.photo?.stage === 'refused';
  const last = commands.at(-1);
  return !commands.some(needsHer) && (last?.stage !== 'refused' || last.dismissed);
}
