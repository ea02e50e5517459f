import {
  afterNextRender,
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  ElementRef,
  inject,
  input,
  viewChild,
} from '@angular/core';
import { Platform } from '@ionic/angular/platform';
import { actionMessages } from '#shared/messages/core/actions';
import { Icon } from '../parts/icon';
import { uniqueId } from '../parts/unique-id';
import { injectMessages } from '../text/messages';
import { DialogRef } from './dialogs';

/** Ionic's own overlays answer Android's Back at this priority, ahead of navigation. */
const OVERLAY_PRIORITY = 100;

/** A sheet on phones, centred on laptops. Slots: `toolbar`, `footer`, and the scrolling body. */
@Component({
  selector: 'app-dialog',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '(mousedown)': 'onPress($event)' },
  template: `
    <dialog #element [class]="size()" [attr.aria-labelledby]="headingId" (close)="dialog.close()">
      <div class="frame">
        <div class="top">
          <div class="grow">
            <h2 class="title" tabindex="-1" [id]="headingId">{{ heading() }}</h2>
            @if (subheading()) {
              <p class="small muted">{{ subheading() }}</p>
            }
          </div>
          <button
            type="button"
            class="button plain icon tone-grey"
            [attr.aria-label]="t().close"
            (click)="dialog.close()"
          >
            <app-icon name="close" />
          </button>
        </div>
        <div class="stack toolbar"><ng-content select="[toolbar]" /></div>
        <div class="body" tabindex="0">
          <div class="stack"><ng-content /></div>
        </div>
        <div class="stack footer"><ng-content select="[footer]" /></div>
      </div>
    </dialog>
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
  protected readonly headingId = uniqueId('dialog');
  private readonly element = viewChild.required<ElementRef<HTMLDialogElement>>('element');

  constructor() {
    afterNextRender(() => this.element().nativeElement.showModal());
    const back = inject(Platform).backButton.subscribeWithPriority(OVERLAY_PRIORITY, () =>
      this.dialog.close(),
    );
    inject(DestroyRef).onDestroy(() => back.unsubscribe());
  }

  /** A tap outside closes it, unless it holds a form: a slip must not lose what was typed. */
  protected onPress({ target }: Event): void {
    const element = this.element().nativeElement;
    if (target === element && !this.keepOpen() && !element.querySelector('form'))
      this.dialog.close();
  }
}
