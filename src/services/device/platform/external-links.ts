import { Injectable } from '@angular/core';
import { Browser } from '@capacitor/browser';
import { APPLE_MAPS } from '#lib/places/directions';

@Injectable({ providedIn: 'root' })
export class ExternalLinks {
  /** Resolves even if a blocker stopped the window, so a screen must also show what it links to. */
  async open(url: string): Promise<void> {
    // Apple's map works as a page on any phone. The in-app browser would keep other links from
    // their apps, such as Google Maps or Zalo; a new window goes to the system, which finds them.
    if (url.startsWith(APPLE_MAPS)) await Browser.open({ url });
    else window.open(url, '_blank', 'noopener');
  }
}
