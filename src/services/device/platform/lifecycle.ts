import { Injectable, signal } from '@angular/core';
import { App } from '@capacitor/app';
import { Subject } from 'rxjs';

@Injectable({ providedIn: 'root' })
export class Lifecycle {
  private readonly active = signal(!document.hidden);
  private readonly resumes = new Subject<void>();

  /** False while the app is in the background or its tab is hidden. */
  readonly visible = this.active.asReadonly();
  readonly resumed = this.resumes.asObservable();

  constructor() {
    void App.addListener('appStateChange', ({ isActive }) => {
      this.active.set(isActive);
      if (isActive) this.resumes.next();
    });
  }

  /** Makes every screen and store refresh, as a resume does. */
  refreshAll(): void {
    this.resumes.next();
  }

  /** What Android's Back does on a first screen. */
  async minimize(): Promise<void> {
    await App.minimizeApp();
  }
}
