import { isExpired } from '#lib/agenda/commands';
import { type Command, STORE_FORMAT } from '#types/agenda/command';
import { COMMANDS_PREFIX } from './command-log';
import type { Phone } from './phone';

/**
 * Removes what no command log will: the expired commands of nurses who have not come back to this
 * phone, and any photo whose report was never saved. Unsent work stays, whoever's it is.
 */
export async function sweep(phone: Phone, nurseId: string): Promise<void> {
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
