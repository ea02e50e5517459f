import { hasUnsentWork, inOrder } from '#lib/agenda/commands';
import { type Command, STORE_FORMAT } from '#types/agenda/command';
import type { Phone } from './phone';

export const COMMANDS_PREFIX = 'outbox.';

/**
 * One nurse's commands on a phone. Each has a key of its own in the store, so that two tabs never
 * overwrite each other's, and saving takes no longer with a long queue.
 */
export class CommandLog {
  private readonly prefix: string;
  private commands: readonly Command[] = [];
  private turn: Promise<unknown> = Promise.resolve();

  /** Commands that a later release saved. They are left as they are until it runs again. */
  unreadable = 0;

  constructor(
    private readonly phone: Pick<Phone, 'storage' | 'files'>,
    nurseId: string,
    private readonly onChange: () => void,
  ) {
    this.prefix = `${COMMANDS_PREFIX}${nurseId}.`;
  }

  /** In the order of sending. */
  get all(): readonly Command[] {
    return this.commands;
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const { storage } = this.phone;
      const keys = await storage.keys(this.prefix);
      const stored = await Promise.all(keys.map((key) => storage.get<{ format: number }>(key)));
      const readable = stored.filter((value): value is Command => value?.format === STORE_FORMAT);
      this.unreadable = stored.filter((value) => value && value.format > STORE_FORMAT).length;
      this.show(readable);
    });
  }

  /** Rejects if the phone cannot keep it. */
  add(command: Command, photo?: Blob | null): Promise<void> {
    const name = this.prefix + command.key;
    return this.inTurn(async () => {
      try {
        if (photo) await this.phone.files.write(name, photo);
        await this.phone.storage.set(name, command);
      } catch (error) {
        if (photo) await this.phone.files.remove(name);
        throw error;
      }
      this.show([...this.commands, command]);
    });
  }

  update(key: string, changesTo: (command: Command) => Partial<Command>): Promise<void> {
    return this.inTurn(async () => {
      const before = await this.phone.storage.get<Command>(this.prefix + key);
      if (!before) return this.show(this.without(key));
      const after = { ...before, ...changesTo(before) } as Command;
      // If a full store refuses this, the command is sent again later, which its key makes harmless.
      await this.phone.storage.set(this.prefix + key, after).catch(() => undefined);
      this.show([...this.without(key), after]);
    });
  }

  remove({ key, photo }: Command): Promise<void> {
    return this.inTurn(async () => {
      if (photo) await this.phone.files.remove(this.prefix + key);
      await this.phone.storage.remove(this.prefix + key);
      this.show(this.without(key));
    });
  }

  photoOf({ key }: Command): Promise<Blob | null> {
    return this.phone.files.read(this.prefix + key);
  }

  /** Makes room: these copies only guard against a restore of the server. */
  async dropSentPhotos(): Promise<void> {
    for (const { key, photo } of this.commands) {
      if (photo?.stage !== 'attached' || !photo.kept) continue;
      await this.phone.files.remove(this.prefix + key);
      await this.update(key, () => ({ photo: { ...photo, kept: false } }));
    }
  }

  /** Makes more room, from finished visits that the server has whole. */
  async dropSentReports(): Promise<void> {
    const done = this.commands.filter(
      (command) =>
        command.kind !== 'start' && !hasUnsentWork(command) && command.photo?.stage !== 'refused',
    );
    for (const command of this.commands) {
      if (done.some(({ visit, order }) => visit.id === command.visit.id && order >= command.order))
        await this.remove(command);
    }
  }

  private without(key: string): Command[] {
    return this.commands.filter((command) => command.key !== key);
  }

  private show(commands: readonly Command[]): void {
    this.commands = inOrder(commands);
    this.onChange();
  }

  /** One at a time, so that a slow load cannot hide a command saved meanwhile. */
  private inTurn(task: () => Promise<void>): Promise<void> {
    const result = this.turn.then(task);
    this.turn = result.catch(() => undefined);
    return result;
  }
}
