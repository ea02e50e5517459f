import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { OutcomeView } from '#interfaces/app/ui/care/outcome-view';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Row } from '#interfaces/app/ui/parts/row';
import { SessionBadge } from '#interfaces/app/ui/parts/status-badges';
import { Photo } from '#interfaces/app/ui/photo/photo';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { babyNamesOf } from '#lib/care/subjects';
import { shortName } from '#lib/text/names';
import { termMessages } from '#shared/messages/common/terms';
import { customerPageMessages } from '#shared/messages/coordinator/customer-page';
import { visitMessages } from '#shared/messages/coordinator/visit';
import type { Customer } from '#types/customer';
import type { Session } from '#types/sessions/session';

/** One of a family's visits, with its outcome and photo once it has them. */
@Component({
  selector: 'app-visit-row',
  imports: [Badge, DayTimePipe, OutcomeView, Photo, RouterLink, Row, SessionBadge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let visit = session();
    <a
      appRow
      class="numeric"
      [heading]="visit.startAt | dayTime"
      [detail]="detail()"
      [routerLink]="['/coordinator/sessions', visit.id]"
    >
      <app-session-badge end [status]="visit.status" />
    </a>
    @if (visit.reportedAt && !customer().erasedAt) {
      <div class="report small">
        <app-outcome
          class="grow"
          [report]="visit"
          [service]="visit.service"
          [babyNames]="babyNames()"
        />
        @if (visit.makeUp; as makeUp) {
          <app-badge [tone]="makeUp === 'owed' ? 'amber' : 'grey'">
            {{ words().makeUps[makeUp] }}
          </app-badge>
        }
        @if (visit.photoUrl; as url) {
          <div class="photo">
            @defer (on viewport) {
              <app-photo [src]="url" [label]="words().photo" />
            } @placeholder {
              <div></div>
            }
          </div>
        }
      </div>
    }
  `,
  styles: `
    .report {
      display: flex;
      align-items: start;
      gap: 12px;
      padding: 0 14px 12px;
      --min: 7.5rem;
    }
    .photo {
      flex: none;
      width: 96px;
      min-height: var(--photo-height);
      --photo-height: 72px;
    }
  `,
})
export class VisitRow {
  readonly session = input.required<Session>();
  readonly customer = input.required<Customer>();

  private readonly t = injectMessages(customerPageMessages);
  private readonly terms = injectMessages(termMessages);
  protected readonly words = injectMessages(visitMessages);
  protected readonly babyNames = computed(() =>
    babyNamesOf(this.customer(), this.session().service),
  );
  protected readonly detail = computed(() => {
    const { number, makeUpFor, service, nurseName } = this.session();
    return [
      number > 0 && (makeUpFor ? this.t().makeUp : this.t().visitNumber(number)),
      service !== this.customer().service && this.terms().shortServices[service],
      nurseName ? shortName(nurseName) : this.words().noNurse,
    ]
      .filter(Boolean)
      .join(' · ');
  });
}
