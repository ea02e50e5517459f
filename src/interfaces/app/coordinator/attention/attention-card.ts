import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { AttentionItem, AttentionKind } from '#types/attention/attention';
import { describeItem } from '#lib/attention/describe';
import { Clock } from '#services/device/core/clock';
import { Disc } from '#interfaces/app/ui/parts/disc';
import type { Look } from '#interfaces/app/ui/parts/tone';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../nurses/desk-names';
import { WastedTripButton } from '../pay/wasted-trip';
import { injectNextActions } from './next-actions';

const looks: Record<AttentionKind, Look> = {
  urgent_alert: { tone: 'red', icon: 'warning' },
  watch_alert: { tone: 'amber', icon: 'thermometer' },
  nurse_on_leave: { tone: 'amber', icon: 'medkit' },
  nurse_inactive: { tone: 'amber', icon: 'person' },
  no_longer_fits: { tone: 'amber', icon: 'swap' },
  late_start: { tone: 'red', icon: 'hourglass' },
  unassigned: { tone: 'blue', icon: 'sparkles' },
  closure: { tone: 'amber', icon: 'office' },
  held_report: { tone: 'blue', icon: 'compare' },
  missed: { tone: 'red', icon: 'alert' },
  unfetched_change: { tone: 'amber', icon: 'phone' },
  unfinished: { tone: 'amber', icon: 'time' },
  doubtful: { tone: 'grey', icon: 'search' },
  proposed_pin: { tone: 'blue', icon: 'location' },
  birth_due: { tone: 'blue', icon: 'baby' },
  call_back: { tone: 'green', icon: 'call' },
  unpaid: { tone: 'amber', icon: 'wallet' },
  refund_due: { tone: 'amber', icon: 'wallet' },
  cash_held: { tone: 'amber', icon: 'wallet' },
  bank_account_changed: { tone: 'blue', icon: 'shield' },
  new_application: { tone: 'green', icon: 'document' },
  request: { tone: 'blue', icon: 'chat' },
  reported_issue: { tone: 'amber', icon: 'document' },
  follow_up: { tone: 'blue', icon: 'bell' },
  licence_expiring: { tone: 'amber', icon: 'ribbon' },
  skills_added: { tone: 'amber', icon: 'school' },
  server_trouble: { tone: 'red', icon: 'settings' },
  deletion_request: { tone: 'grey', icon: 'trash' },
};

@Component({
  selector: 'app-attention-card',
  imports: [Disc, IonButton, IonCard, IonRouterLink, RouterLink, WastedTripButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'article', '[attr.aria-label]': 'words().title' },
  template: `
    <ion-card class="stack" [class.featured]="urgent()" [class.tone-red]="urgent()">
      <div class="top">
        <app-disc [icon]="look().icon" [tone]="look().tone" />
        <div class="grow">
          <h3>
            @if (subject(); as subject) {
              <a [routerLink]="subject">{{ words().title }}</a>
            } @else {
              {{ words().title }}
            }
          </h3>
          <p class="small muted" [class.brief]="actions().length > 0" [title]="words().detail">
            {{ words().detail }}
          </p>
        </div>
      </div>
      <div class="columns">
        @for (action of actions(); track action.label) {
          @if (action.phone) {
            <ion-button [href]="'tel:' + action.phone">{{ action.label }}</ion-button>
          } @else if (action.url) {
            <ion-button [routerLink]="action.url">{{ action.label }}</ion-button>
          } @else {
            <ion-button [class.primary]="urgent()" (click)="action.run?.()">
              {{ action.label }}
            </ion-button>
          }
        }
      </div>
      @if (missedId(); as id) {
        <app-wasted-trip [sessionId]="id" />
      }
    </ion-card>
  `,
  styles: `
    ion-card {
      gap: 10px;
      padding: 12px;
    }
    .top {
      display: flex;
      align-items: center;
      gap: 10px;
    }
    .grow {
      overflow-wrap: anywhere;
    }
    h3 a {
      color: inherit;
      text-decoration: none;
    }
    h3 a:hover {
      text-decoration: underline;
    }
    .columns > :nth-child(3):last-child {
      grid-column: 1 / -1;
    }
    .columns:empty {
      display: none;
    }
    p {
      margin-top: 2px;
    }
    /* A card with no button has only its words to say what to do. */
    p.brief {
      display: -webkit-box;
      overflow: hidden;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 3;
    }
    ion-button {
      --padding-start: 8px;
      --padding-end: 8px;
    }
    @media (pointer: fine) and (min-width: 992px) {
      .columns {
        --target: 40px;
      }
    }
  `,
})
export class AttentionCard {
  readonly item = input.required<AttentionItem>();

  private readonly names = inject(DeskNames);
  private readonly router = inject(Router);
  private readonly language = injectLanguage();
  private readonly now = inject(Clock).now;
  private readonly actionsOf = injectNextActions();
  protected readonly missedId = computed(() => {
    const item = this.item();
    return item.kind === 'missed' ? item.visit.id : null;
  });
  protected readonly urgent = computed(() => this.item().kind === 'urgent_alert');
  protected readonly look = computed(
    (): Look => looks[this.item().kind] ?? { tone: 'grey', icon: 'help' },
  );
  protected readonly words = computed(() =>
    describeItem(this.item(), this.now(), this.language(), this.names),
  );
  protected readonly actions = computed(() =>
    this.actionsOf(this.item()).map((action) => ({
      ...action,
      url: action.address && this.router.parseUrl(action.address),
    })),
  );
  /** The title opens what the item is about. */
  protected readonly subject = computed(() => {
    const item = this.item();
    if (item.kind === 'call_back') return `/coordinator/enquiries/${item.enquiry.id}`;
    if (item.kind === 'birth_due') return `/coordinator/customers/${item.customer.id}`;
    if (item.kind === 'follow_up') return `/coordinator/${item.subject.kind}s/${item.subject.id}`;
    const isOneSession = 'visit' in item || ('alert' in item && item.customer !== null);
    return isOneSession ? `/coordinator/sessions/${item.sessionId}` : null;
  });
}
