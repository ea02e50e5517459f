import { computed, inject, Injectable, signal } from '@angular/core';
import { dayOf } from '#lib/time/vietnam-time';
import { DeviceStorage } from '../platform/device-storage';

const KEY = 'clockOffset';
const TICK_MS = 10_000;
/** The Date header counts whole seconds and takes a while to arrive. */
const TOLERANCE_MS = 5_000;

/** The time by the server's clock, in epoch milliseconds: a phone's own is often wrong. */
@Injectable({ providedIn: 'root' })
export class Clock {
  private readonly storage = inject(DeviceStorage);
  private offset = 0;
  private readonly ticks = signal(Date.now());

  /** For screens. It moves on every ten seconds, on the round ones. */
  readonly now = this.ticks.asReadonly();
  readonly today = computed(() => dayOf(this.now()));

  constructor() {
    setInterval(() => this.tick(), 1_000);
  }

  /** This very moment, to stamp a tap with. */
  time(): number {
    return Date.now() + this.offset;
  }

  async restore(): Promise<void> {
    this.offset = (await this.storage.get<number>(KEY)) ?? 0;
    this.tick();
  }

  correct(serverTime: number): void {
    if (Math.abs(serverTime - this.time()) <= TOLERANCE_MS) return;
    this.offset = serverTime - Date.now();
    this.tick();
    void this.storage.set(KEY, this.offset);
  }

  private tick(): void {
    const time = this.time();
    this.ticks.update((last) =>
      Math.floor(last / TICK_MS) === Math.floor(time / TICK_MS) ? last : time,
    );
  }
}
