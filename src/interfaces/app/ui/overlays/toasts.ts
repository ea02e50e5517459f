import { Injectable, signal } from '@angular/core';

const SHORT_MS = 4_000;
const LONG_MS = 8_000;

export interface Toast {
  text: string;
  failed?: boolean;
  /** Such as Undo. */
  action?: { label: string; run: () => unknown };
}

/** One short message at a time, which goes by itself. What must be read belongs in a notice. */
@Injectable({ providedIn: 'root' })
export class Toasts {
  private readonly state = signal<Toast | null>(null);
  private timer?: ReturnType<typeof setTimeout>;

  readonly current = this.state.asReadonly();

  show(text: string, options: Omit<Toast, 'text'> = {}): void {
    clearTimeout(this.timer);
    this.state.set({ text, ...options });
    this.timer = setTimeout(
      () => this.dismiss(),
      options.action || options.failed ? LONG_MS : SHORT_MS,
    );
  }

  dismiss(): void {
    this.state.set(null);
  }
}
