import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { Api } from '#services/device/api/api';
import { deskCalendarMessages } from '#shared/messages/desk/calendar';
import { closureMessages } from '#shared/messages/desk/closures';
import type { CalendarVisit } from '#types/desk/calendar';
import { keepClosureVisits } from '#types/contract/people/leave';
import type { Closure } from '#types/people/leave';
import { Desk } from '../desk';
import { injectOpenVisit } from '../visits/open-visit';
import { ClosureMoves } from './closure-moves';

/** One family's visits in a closure. Each opens its own menu, where it can be cancelled. */
@Component({
  selector: 'app-closure-family',
  imports: [DayTimePipe, DistrictPipe, RouterLink, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'article', class: 'card stack' },
  template: `
    @if (visits()[0]; as first) {
      <div>
        <h3>
          <a [routerLink]="['/coordinator/customers', first.customerId]">{{
            first.customerName
          }}</a>
        </h3>
        <p class="small muted">
          {{ first.service | service: 'short' }} · {{ first.district | district }} ·
          {{ first.nurse?.fullName ?? calendar().noNurse }}
        </p>
      </div>
      <div class="cluster grow">
        @for (visit of visits(); track visit.id) {
          <button type="button" class="chip numeric" aria-haspopup="dialog" (click)="open(visit)">
            {{ visit.startAt | dayTime }}
          </button>
        }
      </div>
      <div class="columns">
        <button
          type="button"
          class="button"
          [attr.aria-busy]="keeping.busy()"
          (click)="keep(first)"
        >
          {{ t().keep }}
        </button>
        <button type="button" class="button" (click)="moving.run(first)">
          {{ t().moveAfter }}
        </button>
      </div>
    }
  `,
  styles: `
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
    .chip {
      border-color: var(--line);
      font-size: var(--text-sm);
    }
  `,
})
export class ClosureFamily {
  readonly closure = input.required<Closure>();
  readonly visits = input.required<CalendarVisit[]>();

  private readonly api = inject(Api);
  private readonly moves = inject(ClosureMoves);
  private readonly confirm = injectConfirm();
  private readonly desk = inject(Desk);
  protected readonly t = injectMessages(closureMessages);
  protected readonly calendar = injectMessages(deskCalendarMessages);
  protected readonly open = injectOpenVisit();
  protected readonly moving = injectAction<CalendarVisit>((first) =>
    this.desk.refreshAfter(this.moves.propose(first)),
  );
  protected readonly keeping = injectAction<string[]>((sessionIds, options) =>
    this.api.call(
      keepClosureVisits,
      { params: { id: this.closure().id }, body: { sessionIds } },
      options,
    ),
  );

  protected async keep({ customerName }: CalendarVisit): Promise<void> {
    const ids = this.visits().map((visit) => visit.id);
    const question = {
      heading: this.t().keepQuestion(ids.length, customerName),
      confirm: this.t().keep,
    };
    if (await this.confirm(question)) await this.desk.refreshAfter(this.keeping.run(ids));
  }
}
