import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  inject,
  input,
  model,
  output,
  viewChild,
} from '@angular/core';
import { IonSearchbar } from '@ionic/angular/ion-searchbar';
import { limits } from '#shared/limits';
import { actionMessages } from '#shared/messages/core/actions';
import { injectMessages } from '../text/messages';

const PAUSE_MS = 200;

/** `query` follows the typing after a short pause, or at once if `instant`. */
@Component({
  selector: 'app-search-box',
  imports: [IonSearchbar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-searchbar
      enterkeyhint="search"
      autocomplete="off"
      [attr.maxlength]="maxLength"
      [placeholder]="label()"
      (ionInput)="onInput()"
      (keydown.enter)="onEnter($event)"
    />
  `,
  styles: `
    :host {
      display: block;
      min-width: 0;
    }
  `,
})
export class SearchBox {
  readonly label = input.required<string>();
  readonly query = model('');
  readonly instant = input(false, { transform: booleanAttribute });
  readonly entered = output<string>();

  protected readonly maxLength = limits.nameLength;
  private readonly t = injectMessages(actionMessages);
  private readonly bar = viewChild.required(IonSearchbar);
  private timer?: ReturnType<typeof setTimeout>;
  private reported = '';

  constructor() {
    // Only a query set from outside is written to the box: rewriting it would break Telex.
    effect(() => {
      if (this.query() !== this.reported) this.bar().value = this.reported = this.query();
    });
    effect(() => void this.nameParts(this.label(), this.t().clear));
    inject(DestroyRef).onDestroy(() => clearTimeout(this.timer));
  }

  focus(): void {
    void this.bar().setFocus();
  }

  protected onInput(): void {
    clearTimeout(this.timer);
    if (this.instant() || !this.bar().value) this.report();
    else this.timer = setTimeout(() => this.report(), PAUSE_MS);
  }

  protected onEnter(key: Event): void {
    if (!(key.target instanceof HTMLInputElement)) return;
    key.preventDefault();
    this.report();
    this.entered.emit(this.reported);
  }

  private report(): void {
    this.reported = this.bar().value ?? '';
    this.query.set(this.reported);
  }

  /** Ionic names them in English, and has no setting for it. */
  private async nameParts(label: string, clear: string): Promise<void> {
    const box = await this.bar().getInputElement();
    box.ariaLabel = label;
    box.parentElement?.querySelector('.searchbar-clear-button')?.setAttribute('aria-label', clear);
  }
}
