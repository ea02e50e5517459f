import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  inject,
} from '@angular/core';
import { Icon } from '../parts/icon';
import { Dialogs } from './dialogs';
import { Toasts } from './toasts';

@Component({
  selector: 'app-toast-outlet',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'status' },
  template: `
    @if (toasts.current(); as toast) {
      <div class="toast" [class.failed]="toast.failed">
        <app-icon [name]="toast.failed ? 'alert' : 'check-circle'" />
        <span class="grow">{{ toast.text }}</span>
        @if (toast.action; as action) {
          <button type="button" class="button plain" (click)="toasts.dismiss(); action.run()">
            {{ action.label }}
          </button>
        }
      </div>
    }
  `,
  styles: `
    /* Above the tab bar and the main action, and never in the way of a tap. */
    :host {
      position: fixed;
      inset: auto 16px calc(92px + var(--ion-safe-area-bottom, 0px));
      z-index: 1000;
      display: flex;
      justify-content: center;
      pointer-events: none;
    }
    .toast {
      display: flex;
      align-items: center;
      gap: 10px;
      max-width: 32rem;
      padding: 14px 16px;
      border-radius: 14px;
      background: var(--text);
      box-shadow: var(--shadow);
      color: var(--ground);
      font-size: 0.9375rem;
      animation: rise 180ms ease-out;
    }
    .failed {
      background: var(--red);
      color: var(--on-color);
    }
    .button {
      margin: -12px -8px -12px 0;
      color: inherit;
      text-decoration: underline;
      pointer-events: auto;
    }
    @keyframes rise {
      from {
        translate: 0 12px;
      }
    }
  `,
})
export class ToastOutlet {
  protected readonly toasts = inject(Toasts);

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const dialogs = inject(Dialogs);
    // A modal dialog covers and silences all else, so the outlet moves into the topmost one.
    afterRenderEffect(() =>
      (dialogs.topHost()?.querySelector('dialog') ?? document.body).append(host),
    );
  }
}
