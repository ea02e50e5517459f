import type { OutboxEntry, QueuedPhoto } from '#types/outbox/entry';
import { isUnsent } from '#lib/outbox/entries';
import { ApiFailure, isCutOff } from '../api/api-failure';
import { Delivery } from './delivery';
import type { EntryLog } from './entry-log';
import type { Author, Phone } from './phone';

/** After this many server errors for one entry, other visits' entries may overtake it. */
const PATIENCE = 3;
/** A photo that is cut off this many times in a row waits for the nurse to send it again. */
const UPLOAD_TRIES = 5;

interface Circumstances {
  epoch(): string | null;
  /** True once the nurse has signed out. */
  closed(): boolean;
}

/**
 * Carries a log's entries to the server. Reports and photos travel apart, so that a slow upload
 * never holds back a report. Each round throws the failure that cut it short.
 */
export class Courier {
  private readonly delivery: Delivery;
  private readonly serverErrors = new Map<string, number>();
  private readonly cutOffs = new Map<string, number>();

  constructor(
    private readonly phone: Phone,
    private readonly author: Author,
    private readonly log: EntryLog,
    private readonly circumstances: Circumstances,
  ) {
    this.delivery = new Delivery(phone.api, author);
  }

  sendEntries(): Promise<void> {
    return this.round('commands', isUnsent, async (entry) => {
      const epoch = this.circumstances.epoch();
      const result = await this.delivery.send(entry);
      // Her position stays on the phone no longer than it must.
      if (entry.kind === 'locate') return this.log.remove(entry);
      await this.log.update(entry.key, () => ({ ...result, epoch, sentAt: this.phone.now() }));
    });
  }

  sendPhotos(): Promise<void> {
    return this.round('photos', hasPhotoDue, async (entry) => {
      let url = entry.photo?.url;
      if (!url) {
        const uploaded = await this.upload(entry);
        await this.notePhoto(entry, uploaded);
        url = uploaded.url;
      }
      if (url) await this.notePhoto(entry, await this.delivery.attach(entry, url));
    });
  }

  private async upload(entry: OutboxEntry): Promise<Partial<QueuedPhoto>> {
    const tries = (this.cutOffs.get(entry.key) ?? 0) + 1;
    this.cutOffs.delete(entry.key);
    try {
      return await this.delivery.upload(entry, await this.log.photoOf(entry));
    } catch (error) {
      if (!isCutOff(error)) throw error;
      if (tries === UPLOAD_TRIES) return { stage: 'refused' };
      this.cutOffs.set(entry.key, tries);
      throw error;
    }
  }

  private notePhoto({ key }: OutboxEntry, changes: Partial<QueuedPhoto>): Promise<void> {
    return this.log.update(key, ({ photo }) => ({
      photo: photo && { ...photo, ...changes },
      sentAt: this.phone.now(),
    }));
  }

  private async round(
    lane: string,
    isDue: (entry: OutboxEntry) => boolean,
    send: (entry: OutboxEntry) => Promise<void>,
  ): Promise<void> {
    if (!this.log.all.some(isDue)) return;
    await this.phone.exclusively(`outbox.${this.author.id}.${lane}`, async () => {
      // Another tab may have sent some while this one waited.
      await this.log.load();
      const tried = new Set<string>();
      const overtaken = new Map<string, ApiFailure>();
      const isNext = (entry: OutboxEntry): boolean =>
        isDue(entry) && !tried.has(entry.key) && !overtaken.has(entry.visit.id);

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

  /** One entry that the server always chokes on must not hold back a day's work. */
  private mayBeOvertaken(attempt: string, error: unknown): error is ApiFailure {
    if (isCutOff(error)) return true;
    if (!(error instanceof ApiFailure) || !['internal', 'malformed'].includes(error.code ?? ''))
      return false;
    const errors = (this.serverErrors.get(attempt) ?? 0) + 1;
    this.serverErrors.set(attempt, errors);
    return errors >= PATIENCE;
  }
}

function hasPhotoDue(entry: OutboxEntry): boolean {
  return entry.photo?.stage === 'waiting' && !isUnsent(entry);
}
