import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonChip } from '@ionic/angular/ion-chip';
import type { BriefSession } from '#types/calendar/calendar';
import { keepClosureVisits } from '#types/contract/leave';
import type { Closure } from '#types/leave/leave';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { closureMessages } from '#shared/messages/leave/closures';
import { Api } from '#services/device/api/api';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Chip } from '#interfaces/app/ui/parts/chip';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { Desk } from '../calendar/desk';
import { injectOpenSession } from '../calendar/sessions/open-session';
import { DeskNames } from '../nurses/desk-names';
import { ClosureMoves } from './closure-moves';

/** One family's visits in a closure. Each opens its own menu, where it can be cancelled. */
@Component({
  selector: 'app-closure-customer',
  imports: [Chip, DayTimePipe, DistrictPipe, IonButton, IonCard, IonChip, RouterLink, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-card class="stack" role="article">
      @if (sessions()[0]; as first) {
        <div>
          <h3>
            <a [routerLink]="['/coordinator/customers', first.customerId]">{{
              first.customerName
            }}</a>
          </h3>
          <p class="small muted">
            {{ first.service | service: 'short' }} · {{ first.district | district }} ·
            {{
              first.nurse ? names.full(first.nurse.id, first.nurse.fullName) : calendar().noNurse
            }}
          </p>
        </div>
        <div class="cluster grow">
          @for (session of sessions(); track session.id) {
            <ion-chip appChip class="numeric" aria-haspopup="dialog" (click)="open(session)">
              {{ session.startAt | dayTime }}
            </ion-chip>
          }
        </div>
        <div class="columns">
          <ion-button [attr.aria-busy]="keeping.busy()" (click)="keep(first)">
            {{ t().keep }}
          </ion-button>
          <ion-button (click)="moving.run(first)">
            {{ t().moveAfter }}
          </ion-button>
        </div>
      }
    </ion-card>
  `,
  styles: `
    :host {
      display: grid;
    }
    .columns {
      --min: 8rem;
    }
    a {
      color: inherit;
      text-decoration: none;
    }
    .cluster {
      align-content: start;
      gap: 6px;
    }
    ion-chip {
      border-color: var(--line);
      font-size: var(--text-sm);
    }
  `,
})
export class ClosureCustomer {
  readonly closure = input.required<Closure>();
  readonly sessions = input.required<BriefSession[]>();

  protected readonly names = inject(DeskNames);
  private readonly api = inject(Api);
  private readonly moves = inject(ClosureMoves);
  private readonly confirm = injectConfirm();
  private readonly desk = inject(Desk);
  protected readonly t = injectMessages(closureMessages);
  protected readonly calendar = injectMessages(deskCalendarMessages);
  protected readonly open = injectOpenSession();
  protected readonly moving = injectAction<BriefSession>((first) =>
    this.desk.refreshAfter(this.moves.propose(first)),
  );
  protected readonly keeping = injectAction<string[]>((sessionIds, options) =>
    this.api.call(
      keepClosureVisits,
      { params: { id: this.closure().id }, body: { sessionIds } },
      options,
    ),
  );

  protected async keep({ customerName }: BriefSession): Promise<void> {
    const ids = this.sessions().map((session) => session.id);
    const question = {
      heading: this.t().keepQuestion(ids.length, customerName),
      confirm: this.t().keep,
    };
    if (await this.confirm(question)) await this.desk.refreshAfter(this.keeping.run(ids));
  }
}
