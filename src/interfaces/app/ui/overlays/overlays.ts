import { inject, Injectable } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import { filter } from 'rxjs';

interface Overlay<Result> extends HTMLElement {
  present(): Promise<void>;
  dismiss(): Promise<boolean>;
  onWillDismiss(): Promise<{ data?: Result }>;
  onDidDismiss(): Promise<unknown>;
}

/** What sheets, alerts and action sheets have in common. */
@Injectable({ providedIn: 'root' })
export class Overlays {
  private readonly router = inject(Router);
  private readonly open = new Set<unknown>();

  /**
   * Shows an overlay until it is dismissed or its page is left, and gives its answer. A double tap
   * asks twice for the same `kind`: the second gets no overlay and no answer.
   */
  async show<Result>(
    kind: unknown,
    create: () => Promise<Overlay<Result>>,
  ): Promise<Result | undefined> {
    if (this.open.has(kind)) return undefined;
    this.open.add(kind);
    const creating = create();
    const leaving = this.router.events
      .pipe(filter((event) => event instanceof NavigationStart))
      .subscribe(() => void creating.then((overlay) => overlay.dismiss()));
    try {
      const overlay = await creating;
      const answer = overlay.onWillDismiss();
      void overlay.onDidDismiss().then(() => releasePage(overlay));
      await Promise.race([overlay.present(), answer]);
      const { data } = await answer;
      // It is still on screen for a moment, and must not be answered again.
      overlay.toggleAttribute('data-leaving', true);
      return data;
    } finally {
      leaving.unsubscribe();
      this.open.delete(kind);
    }
  }
}

/** When two overlays leave together, Ionic leaves the page hidden from screen readers. */
function releasePage(gone: HTMLElement): void {
  const overlays = document.querySelectorAll('ion-modal, ion-alert, ion-action-sheet');
  if ([...overlays].some((overlay) => overlay !== gone)) return;
  document.querySelector('ion-router-outlet')?.removeAttribute('aria-hidden');
  document.body.classList.remove('backdrop-no-scroll');
}
