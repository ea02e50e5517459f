import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Offer } from '#types/offers/offer';
import type { NewSession } from '#types/sessions/session';
import { offerMessages } from '#shared/messages/offers/offers';
import { daysTouched, spanOf } from '#lib/time/vietnam-time';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { DayPipe, SpanPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';

/** Every visit of an offer, with what speaks against each. */
@Component({
  selector: 'app-offer-times',
  imports: [Badge, DayPipe, ServicePipe, SpanPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ol class="small numeric">
      @for (session of offer().sessions; track $index) {
        <li class="spread">
          <span>
            {{ session.startAt | day }} · {{ session | span }}
            @if (session.service !== offer().service) {
              · {{ session.service | service: 'short' }}
            }
          </span>
          @if (markOf(session); as mark) {
            <app-badge [tone]="mark === 'clash' ? 'red' : 'amber'">{{ t().marks[mark] }}</app-badge>
          }
        </li>
      }
    </ol>
  `,
  styles: 'li { min-height: 36px; border-top: 1px solid var(--line); }',
})
export class OfferTimes {
  readonly offer = input.required<Offer>();
  protected readonly t = injectMessages(offerMessages);

  protected markOf(
    session: NewSession,
  ): 'clash' | 'tightRide' | 'dayOff' | 'hours' | 'rest' | null {
    const { fit } = this.offer();
    const isThis = ({ startAt }: { startAt: string }): boolean => startAt === session.startAt;
    if (fit?.clashes.some(isThis)) return 'clash';
    const days = daysTouched(spanOf(session));
    if (fit?.daysOff.some(({ day }) => days.includes(day))) return 'dayOff';
    if (fit?.outsideHours.some(isThis)) return 'hours';
    if (fit?.unrested.some(isThis)) return 'rest';
    return fit?.tightRides.some(isThis) ? 'tightRide' : null;
  }
}
