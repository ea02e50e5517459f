import { computed, inject, Injectable, isDevMode, signal } from '@angular/core';
import { SwUpdate } from '@angular/service-worker';
import { Capacitor } from '@capacitor/core';
import { filter, merge } from 'rxjs';
import { HOUR } from '#lib/time/vietnam-time';
import { poll } from '../core/polling';

interface InstallPrompt extends Event {
  prompt(): Promise<unknown>;
}

/** The phone apps carry their files with them, and are updated by their stores. */
export function needsServiceWorker(): boolean {
  return !isDevMode() && !Capacitor.isNativePlatform();
}

/** Updating and installing the app in a browser. */
@Injectable({ providedIn: 'root' })
export class WebApp {
  private readonly updates = inject(SwUpdate);
  private readonly ready = signal(false);
  private readonly installPrompt = signal<InstallPrompt | null>(null);

  /** A new release is on the device. It starts at the next launch, or with `update`. */
  readonly updateReady = this.ready.asReadonly();
  readonly installable = computed(() => this.installPrompt() !== null);

  constructor() {
    addEventListener('beforeinstallprompt', (event) =>
      this.installPrompt.set(event as InstallPrompt),
    );
    if (!this.updates.isEnabled) return;
    merge(
      this.updates.versionUpdates.pipe(filter(({ type }) => type === 'VERSION_READY')),
      this.updates.unrecoverable,
    ).subscribe(() => this.ready.set(true));
    // A check fails whenever there is no signal, and the next one makes up for it.
    poll(() => this.updates.checkForUpdate().catch(() => false), { everyMs: HOUR });
  }

  /** Drafts and the outbox are on the device, so nothing is lost. */
  update(): void {
    location.reload();
  }

  async install(): Promise<void> {
    const prompt = this.installPrompt();
    this.installPrompt.set(null);
    await prompt?.prompt();
  }
}
