import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { AlertItem } from '#types/attention/attention';
import { alertMessages } from '#shared/messages/care/alerts';
import { describeAlert } from '#lib/care/describe';
import { Attention } from '#services/device/attention/attention';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { CutOffBanner } from '../attention/cut-off-banner';
import { injectAcknowledge } from './acknowledge';
import { callForAttention } from './call-for-attention';

/** Stands above every coordinator screen for as long as an urgent alert is open, or none could arrive. */
@Component({
  selector: 'app-urgent-banner',
  imports: [CallButton, CutOffBanner, DayTimePipe, Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': '!items()[0] && !cutOff()' },
  template: `
    @if (items()[0]; as item) {
      <section [attr.aria-label]="t().urgent">
        <ion-icon name="warning" />
        <div class="grow" role="alert">
          <p class="strong findings">{{ describe(item) }}</p>
          <p class="whose">
            @if (items().length > 1) {
              <span class="strong">{{ t().more(items().length - 1) }}</span> ·
            }
            {{ item.customer?.motherName ?? item.nurse.fullName }} ·
            {{ item.alert.raisedAt | dayTime }}
          </p>
        </div>
        <app-call-button look="clear" class="laptop-only" [phone]="item.nurse.phone">{{
          t().callNurse
        }}</app-call-button>
        <ion-button class="respond" (click)="acknowledge(item)">
          {{ t().handle }}
        </ion-button>
      </section>
    }
    <app-cut-off-banner />
  `,
  styles: `
    :host {
      display: block;
    }
    section + app-cut-off-banner {
      --ion-safe-area-top: 0px;
    }
    section {
      display: flex;
      align-items: center;
      gap: 10px;
      padding: calc(8px + var(--ion-safe-area-top, 0px)) var(--gutter) 8px;
      background: var(--red);
      color: var(--on-color);
      /* It never scrolls away, so large text may not let it take the screen. */
      font-size: min(1rem, 19px);
      --tone: var(--on-color);
    }
    ion-button,
    app-call-button {
      font-size: 0.95em;
    }
    .whose {
      overflow: hidden;
      font-size: 0.875em;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    .findings {
      display: -webkit-box;
      overflow: hidden;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 2;
    }
    .respond {
      --background: var(--on-color);
      --color: var(--red);
      flex: none;
    }
    :focus-visible {
      outline-color: var(--on-color);
    }
    @media (prefers-color-scheme: dark) {
      section {
        /* The dark theme's red is a pale one for text, and would glare as a ground. */
        --red: #8c1d14;
        --on-color: #ffffff;
      }
    }
  `,
})
export class UrgentBanner {
  private readonly language = injectLanguage();

  protected readonly t = injectMessages(alertMessages);
  protected readonly items = inject(Attention).urgentAlerts;
  protected readonly cutOff = inject(Attention).cutOff;
  protected readonly acknowledge = injectAcknowledge();

  constructor() {
    callForAttention(computed(() => this.items().map(({ alert }) => alert.id)));
  }

  protected describe({ alert, customer }: AlertItem): string {
    return describeAlert(alert, customer?.babyNames ?? [], this.language());
  }
}
