import { Injectable } from '@angular/core';
import { Browser } from '@capacitor/browser';

@Injectable({ providedIn: 'root' })
export class ExternalLinks {
  /** Resolves even if a blocker stopped the window, so a screen must also show what it links to. */
  async open(url: string): Promise<void> {
    await Browser.open({ url });
  }
}
