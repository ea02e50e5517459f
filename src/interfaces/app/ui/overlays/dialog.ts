import {
  afterNextRender,
  afterRenderEffect,
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonFooter } from '@ionic/angular/ion-footer';
import { IonHeader } from '@ionic/angular/ion-header';
import { actionMessages } from '#shared/messages/core/actions';
import { Icon } from '../parts/icon';
import { injectMessages } from '../text/messages';
import { DialogRef } from './dialogs';

/** A sheet on phones, centred on laptops. Slots: `toolbar`, `footer`, and the scrolling body. */
@Component({
  selector: 'app-dialog',
  imports: [Icon, IonButton, IonFooter, IonHeader],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class]': 'size()' },
  template: `
    <ion-header class="top ion-no-border" role="none">
      <div class="grow">
        <h2 class="title">{{ heading() }}</h2>
        @if (subheading()) {
          <p class="small muted">{{ subheading() }}</p>
        }
      </div>
      <ion-button
        fill="clear"
        class="tone-grey"
        [attr.aria-label]="t().close"
        (click)="dialog.close()"
      >
        <ion-icon slot="icon-only" name="close" />
      </ion-button>
    </ion-header>
    <div class="stack toolbar"><ng-content select="[toolbar]" /></div>
    <!-- Not an ion-content, which has no height of its own. -->
    <div class="body ion-content-scroll-host" tabindex="0">
      <div class="stack"><ng-content /></div>
    </div>
    <ion-footer class="stack footer ion-no-border" role="none">
      <ng-content select="[footer]" />
    </ion-footer>
  `,
  styleUrl: './dialog.css',
})
export class Dialog {
  readonly heading = input.required<string>();
  readonly subheading = input<string | null>();
  /** `tall` keeps its height while a list is filtered; `wide` has room for a table. */
  readonly size = input<'usual' | 'tall' | 'wide'>('usual');

  /** A tap outside does not close it: for something that cannot be shown again. */
  readonly keepOpen = input(false, { transform: booleanAttribute });

  protected readonly dialog = inject(DialogRef);
  protected readonly t = injectMessages(actionMessages);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  constructor() {
    afterNextRender(() => this.resistSlips());
    // Ionic reads a modal's name once, before its content exists.
    afterRenderEffect(() =>
      this.modal()
        ?.shadowRoot?.querySelector('[role=dialog]')
        ?.setAttribute('aria-label', this.heading()),
    );
  }

  private modal(): HTMLIonModalElement | null {
    return this.host.closest('ion-modal');
  }

  /** A tap outside or a pull closes it, unless it holds a form: a slip must not lose what was typed. */
  private resistSlips(): void {
    const modal = this.modal();
    if (!modal) return;
    const holds = (): boolean => this.keepOpen() || this.host.querySelector('form') !== null;
    modal.canDismiss = (_result, role) => Promise.resolve(role !== 'gesture' || !holds());
    // Escape and Android's Back count as the backdrop for `canDismiss`, and they are no slips.
    modal.addEventListener('ionBackdropTap', (tap) => holds() && tap.stopImmediatePropagation(), {
      capture: true,
    });
  }
}
