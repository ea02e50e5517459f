import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { IonBackButton } from '@ionic/angular/ion-back-button';
import { IonFooter } from '@ionic/angular/ion-footer';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonTitle } from '@ionic/angular/ion-title';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { IonContent } from '@ionic/angular/ion-content';
import { IonRefresher } from '@ionic/angular/ion-refresher';
import { IonRefresherContent } from '@ionic/angular/ion-refresher-content';
import { actionMessages } from '#shared/messages/core/actions';
import { stateMessages } from '#shared/messages/core/states';
import { Connectivity } from '#services/device/core/connectivity';
import { quietly } from '#services/device/core/polling';
import { Icon } from '../parts/icon';
import { injectMessages } from '../text/messages';
import { injectPageEvent, injectPageShown } from './page-shown';

export interface Reloadable {
  reload(): Promise<unknown>;
}

/** The frame of every screen. Slots: `actions`, `toolbar`, `footer`, and the scrolling body. */
@Component({
  selector: 'app-page',
  imports: [
    Icon,
    IonBackButton,
    IonContent,
    IonFooter,
    IonHeader,
    IonRefresher,
    IonRefresherContent,
    IonTitle,
    IonToolbar,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'ion-page', '[class.inner]': 'back()', '[attr.data-width]': 'width()' },
  templateUrl: './page.html',
  styleUrl: './page.css',
})
export class Page {
  readonly heading = input.required<string>();
  readonly subheading = input<string | null>();
  /** Shows Back, and says where it leads when no page lies underneath. */
  readonly back = input<string>();
  readonly width = input<'slim' | 'narrow' | 'wide' | 'full'>('narrow');
  /** What pulling down reloads. */
  readonly refresh = input<Reloadable>();
  /** Names what a screen that changes in place is showing. Something new is shown from its top. */
  readonly showing = input<string>();

  protected readonly online = inject(Connectivity).online;
  protected readonly actions = injectMessages(actionMessages);
  protected readonly states = injectMessages(stateMessages);
  /** What a phone reaches through More, a laptop has in its side menu. */
  protected readonly backOnPhoneOnly = computed(() => this.back()?.endsWith('/more'));

  /** In letters: what two lines hold on a small phone. */
  protected readonly longHeading = 28;
  protected readonly scrolled = signal(false);

  private readonly content = viewChild.required(IonContent);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly shown = injectPageShown();

  constructor() {
    effect(() => {
      if (this.shown() && this.heading()) document.title = this.heading();
    });
    injectPageEvent('ionViewDidEnter').subscribe(() => this.announce());
    this.scrollUpForWhatIsNew();
  }

  protected async reload(refresher: EventTarget | null): Promise<void> {
    await quietly(Promise.resolve(this.refresh()?.reload()));
    await (refresher as HTMLIonRefresherElement).complete();
  }

  private scrollUpForWhatIsNew(): void {
    let last: string | undefined;
    effect(() => {
      // A page that is covered cannot scroll, so it waits for its return.
      if (!this.shown() || this.showing() === last) return;
      if (last !== undefined) void this.content().scrollToTop();
      last = this.showing();
    });
  }

  /** Keyboards and screen readers start from the new page's heading. */
  private announce(): void {
    if (this.host.contains(document.activeElement)) return;
    this.host.querySelector('h1')?.focus({ preventScroll: true });
  }
}
