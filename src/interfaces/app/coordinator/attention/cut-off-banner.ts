import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { cutOffMessages } from '#shared/messages/attention/cut-off';
import { Attention } from '#services/device/attention/attention';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Stands above every coordinator screen while silence does not mean that all is well. */
@Component({
  selector: 'app-cut-off-banner',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'alert', '[hidden]': '!cutOff()' },
  template: `
    @if (cutOff()) {
      <ion-icon name="offline" />
      <p>
        <span class="strong">{{ t().heading }}</span> {{ t().hint }}
      </p>
    }
  `,
  styles: `
    :host {
      display: flex;
      align-items: center;
      gap: 10px;
      padding: calc(6px + var(--ion-safe-area-top, 0px)) var(--gutter) 6px;
      background: var(--amber-soft);
      color: var(--amber);
      /* It never scrolls away, so large text may not let it take the screen. */
      font-size: min(0.875rem, 17px);
    }
  `,
})
export class CutOffBanner {
  protected readonly t = injectMessages(cutOffMessages);
  protected readonly cutOff = inject(Attention).cutOff;
}
