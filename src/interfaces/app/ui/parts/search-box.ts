import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  input,
  model,
  output,
  viewChild,
} from '@angular/core';
import { limits } from '#shared/limits';
import { actionMessages } from '#shared/messages/core/actions';
import { injectMessages } from '../text/messages';
import { Icon } from './icon';

const PAUSE_MS = 200;

/** `query` follows the typing after a short pause, or at once if `instant`. */
@Component({
  selector: 'app-search-box',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="field-box">
      <app-icon class="muted" name="search" />
      <input
        #box
        type="search"
        enterkeyhint="search"
        autocomplete="off"
        [maxLength]="maxLength"
        [attr.aria-label]="label()"
        [placeholder]="label()"
        (input)="onInput()"
        (keydown.enter)="$event.preventDefault(); report(); entered.emit(box.value)"
      />
      @if (query()) {
        <button
          type="button"
          class="button plain icon tone-grey"
          [attr.aria-label]="t().clear"
          (click)="query.set(''); box.focus()"
        >
          <app-icon name="close" />
        </button>
      }
    </div>
  `,
  styles: `
    :host {
      display: block;
      min-width: 0;
    }
    .field-box {
      min-height: var(--target);
      padding-inline-start: 12px;
    }
    .field-box > input {
      padding: 8px 10px;
      text-overflow: ellipsis;
    }
    .button {
      margin: -1px;
    }
    input::-webkit-search-cancel-button {
      display: none;
    }
  `,
})
export class SearchBox {
  readonly label = input.required<string>();
  readonly query = model('');
  readonly instant = input(false, { transform: booleanAttribute });
  readonly entered = output<string>();

  protected readonly t = injectMessages(actionMessages);
  protected readonly maxLength = limits.nameLength;
  private readonly box = viewChild.required<ElementRef<HTMLInputElement>>('box');
  private timer?: ReturnType<typeof setTimeout>;
  private reported = '';

  constructor() {
    // Only a query set from outside is written to the box: rewriting it would break Telex.
    effect(() => {
      if (this.query() === this.reported) return;
      this.box().nativeElement.value = this.reported = this.query();
    });
    inject(DestroyRef).onDestroy(() => clearTimeout(this.timer));
  }

  focus(): void {
    this.box().nativeElement.focus();
  }

  protected onInput(): void {
    clearTimeout(this.timer);
    if (this.instant()) this.report();
    else this.timer = setTimeout(() => this.report(), PAUSE_MS);
  }

  protected report(): void {
    this.reported = this.box().nativeElement.value;
    this.query.set(this.reported);
  }
}
