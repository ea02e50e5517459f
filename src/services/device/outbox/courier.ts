import { isUnsent } from '#lib/agenda/commands';
import type { Command, QueuedPhoto } from '#types/agenda/command';
import { ApiFailure } from '../api/api-failure';
import type { CommandLog } from './command-log';
import { Delivery } from './delivery';
import type { Author, Phone } from './phone';

/** After this many server errors for one command, other visits' commands may overtake it. */
const PATIENCE = 3;

interface Circumstances {
  epoch(): string | null;
  /** True once she has signed out. */
  closed(): boolean;
}

/**
 * Carries a log's commands to the server. Reports and photos travel apart, so that a slow upload
 * never holds back a report. Each round throws the failure that cut it short.
 */
export class Courier {
  private readonly delivery: Delivery;
  private readonly serverErrors = new Map<string, number>();

  constructor(
    private readonly phone: Phone,
    private readonly author: Author,
    private readonly log: CommandLog,
    private readonly circumstances: Circumstances,
  ) {
    this.delivery = new Delivery(phone.api, author.token);
  }

  sendCommands(): Promise<void> {
    return this.round('commands', isUnsent, async (command) => {
      const epoch = this.circumstances.epoch();
      const result = await this.delivery.send(command);
      await this.log.update(command.key, () => ({ ...result, epoch, sentAt: this.phone.now() }));
    });
  }

  sendPhotos(): Promise<void> {
    return this.round('photos', hasPhotoDue, async (command) => {
      let url = command.photo?.url;
      if (!url) {
        const uploaded = await this.delivery.upload(command, await this.log.photoOf(command));
        await this.notePhoto(command, uploaded);
        url = uploaded.url;
      }
      if (url) await this.notePhoto(command, await this.delivery.attach(command, url));
    });
  }

  private notePhoto({ key }: Command, changes: Partial<QueuedPhoto>): Promise<void> {
    return this.log.update(key, ({ photo }) => ({
      photo: photo && { ...photo, ...changes },
      sentAt: this.phone.now(),
    }));
  }

  private async round(
    lane: string,
    isDue: (command: Command) => boolean,
    send: (command: Command) => Promise<void>,
  ): Promise<void> {
    if (!this.log.all.some(isDue)) return;
    await this.phone.exclusively(`outbox.${this.author.id}.${lane}`, async () => {
      // Another tab may have sent some while this one waited.
      await this.log.load();
      const tried = new Set<string>();
      const overtaken = new Map<string, ApiFailure>();
      const isNext = (command: Command): boolean =>
        isDue(command) && !tried.has(command.key) && !overtaken.has(command.visit.id);

      for (let next; (next = this.log.all.find(isNext)) && !this.circumstances.closed();) {
        tried.add(next.key);
        try {
          await send(next);
        } catch (error) {
          if (!this.mayBeOvertaken(`${lane}.${next.key}`, error)) throw error;
          overtaken.set(next.visit.id, error);
        }
      }
      for (const failure of overtaken.values()) throw failure;
    });
  }

  /** One command that the server always chokes on must not hold back a day's work. */
  private mayBeOvertaken(attempt: string, error: unknown): error is ApiFailure {
    if (!(error instanceof ApiFailure) || !['internal', 'malformed'].includes(error.code ?? ''))
      return false;
    const errors = (this.serverErrors.get(attempt) ?? 0) + 1;
    this.serverErrors.set(attempt, errors);
    return errors >= PATIENCE;
  }
}

function hasPhotoDue(command: Command): boolean {
  return command.photo?.stage === 'waiting' && !isUnsent(command);
}
