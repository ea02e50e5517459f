import { computed, inject, Injectable, signal } from '@angular/core';
import { catchUp, type PhoneClock, readClock } from '#lib/time/phone-clock';
import { dayOf, MINUTE } from '#lib/time/vietnam-time';
import { DeviceStorage } from '../platform/device-storage';

const OFFSET_KEY = 'clockOffset';
const SEEN_KEY = 'clockSeen';
const TICK_MS = 10_000;
/** The Date header counts whole seconds and takes a while to arrive. */
const TOLERANCE_MS = 5_000;

/** The time by the server's clock, in epoch milliseconds: a phone's own is often wrong. */
@Injectable({ providedIn: 'root' })
export class Clock {
  private readonly storage = inject(DeviceStorage);
  private state: PhoneClock = { offset: 0, seenAt: 0, fallen: 0 };
  /** The `seenAt` that the store holds, once that has been read. */
  private storedAt: number | null = null;
  private readonly hasFallen = signal(false);
  private readonly ticks = signal(Date.now());

  /** For screens. It moves on every ten seconds, on the round ones. */
  readonly now = this.ticks.asReadonly();
  readonly today = computed(() => dayOf(this.now()));
  /** The phone's clock has fallen back with no signal, so the time is a guess. */
  readonly isWrong = this.hasFallen.asReadonly();

  constructor() {
    setInterval(() => this.tick(), 1_000);
  }

  /** This very moment, to stamp a tap with. */
  time(): number {
    this.state = readClock(this.state, Date.now());
    return this.state.seenAt;
  }

  /** `isWrong` as of this very moment. */
  isWrongNow(): boolean {
    this.time();
    return this.state.fallen !== 0;
  }

  async restore(): Promise<void> {
    const [offset, seen] = await Promise.all([
      this.storage.get<number>(OFFSET_KEY),
      this.storage.get<Omit<PhoneClock, 'offset'>>(SEEN_KEY),
    ]);
    this.state = { seenAt: 0, fallen: 0, ...seen, offset: offset ?? 0 };
    this.storedAt = 0;
    this.tick();
  }

  correct(serverTime: number): void {
    if (!this.isWrongNow() && Math.abs(serverTime - this.time()) <= TOLERANCE_MS) return;
    this.state = { offset: serverTime - Date.now(), seenAt: serverTime, fallen: 0 };
    this.storedAt = 0;
    this.tick();
    this.storage.set(OFFSET_KEY, this.state.offset).catch(console.warn);
  }

  /** While it is wrong: the nurse says that this time has come. */
  catchUp(time: number): void {
    this.time();
    this.state = catchUp(this.state, time);
    this.tick();
  }

  /** So that a fall is noticed after a restart too. */
  private store(): void {
    const { seenAt, fallen } = this.state;
    const hasChanged = this.hasFallen() !== (fallen !== 0);
    if (this.storedAt === null || (!hasChanged && seenAt - this.storedAt < MINUTE)) return;
    this.storedAt = seenAt;
    // A full phone only notices less.
    this.storage.set(SEEN_KEY, { seenAt, fallen }).catch(() => undefined);
  }

  private tick(): void {
    const time = this.time();
    this.store();
    this.hasFallen.set(this.state.fallen !== 0);
    this.ticks.update((last) =>
      Math.floor(last / TICK_MS) === Math.floor(time / TICK_MS) ? last : time,
    );
  }
}
