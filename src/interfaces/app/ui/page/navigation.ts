import { inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { filter, map } from 'rxjs';

/** Moves through the stack of pages. A plain step forward is a `routerLink`. */
@Injectable({ providedIn: 'root' })
export class Navigation {
  private readonly router = inject(Router);
  private readonly stack = inject(NavController);

  /** The current address, without query or fragment. */
  readonly path = toSignal(
    this.router.events.pipe(
      filter((event) => event instanceof NavigationEnd),
      map(() => pathOf(this.router.url)),
    ),
    { initialValue: pathOf(this.router.url) },
  );

  async forward(url: string): Promise<void> {
    await this.stack.navigateForward(url);
  }

  /** To the page underneath, or to `fallback` after a deep link or a reload. */
  async back(fallback: string): Promise<void> {
    if (!(await this.stack.pop())) await this.stack.navigateBack(fallback, { replaceUrl: true });
  }

  /** In place of this page, so that Back does not return to a form that was sent. */
  async replace(url: string): Promise<void> {
    await this.stack.navigateForward(url, { replaceUrl: true });
  }

  /** Starts a new stack, as a tab does. */
  async root(url: string, options: { replaceUrl?: boolean } = {}): Promise<void> {
    if (url !== this.router.url) await this.stack.navigateRoot(url, options);
  }
}

function pathOf(url: string): string {
  return url.replace(/[?#].*/, '');
}
