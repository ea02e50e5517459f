import type { Router } from '@angular/router';
import type { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';

interface View {
  id: number;
  url: string;
  stackId?: string;
}

/** The part of Ionic's private `StackController` that is used here. A browser test guards it. */
interface Stacks {
  views: View[];
  nextId: number;
  activeView?: View;
  setActive(view: View): unknown;
}

interface Places {
  /** The address of each tab's first page. */
  roots(): string[];
  homeOf(path: string): string;
}

/** Ionic's name for the tab at an address: `schedule` for `/nurse/schedule`. */
export function tabOf(path: string): string {
  return path.split('/')[2] ?? '';
}

/**
 * Ionic takes a page's tab from its address. A session or a customer has one address, for links and
 * notifications, and is opened from several tabs. So here a page joins the tab that it was opened
 * from, and Back returns to where she was.
 */
export class TabStacks {
  private chosen?: string;

  constructor(
    private readonly router: Router,
    private readonly places: Places,
  ) {}

  /** She tapped a tab, which returns to the page that it last showed. */
  choose(path: string): void {
    this.chosen = tabOf(path);
  }

  govern(outlet: IonRouterOutlet): void {
    const stacks = outlet['stackCtrl'] as Stacks;
    // The first page is shown before the outlet can be reached.
    for (const view of stacks.views) view.stackId = tabOf(this.places.homeOf(view.url));
    const setActive = stacks.setActive.bind(stacks);
    stacks.setActive = (view) => {
      this.place(view, stacks);
      this.chosen = undefined;
      return setActive(view);
    };
  }

  private place(view: View, stacks: Stacks): void {
    const active = stacks.activeView;
    const known = stacks.views.includes(view);
    const returning =
      known &&
      ([active?.stackId, this.chosen].includes(view.stackId) ||
        this.router.currentNavigation()?.trigger === 'popstate');

    if (!returning && !this.places.roots().includes(view.url)) {
      view.stackId = active?.stackId ?? tabOf(this.places.homeOf(view.url));
      view.id = stacks.nextId++;
      if (known) stacks.views = stacks.views.filter((other) => other !== view);
    }
    // To replace a page, Ionic drops the last of all its views, whichever tab that is in.
    if (active) stacks.views = [...stacks.views.filter((other) => other !== active), active];
  }
}
