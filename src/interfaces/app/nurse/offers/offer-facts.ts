import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Offer } from '#types/offers/offer';
import { offerMessages } from '#shared/messages/offers/offers';
import { distinct } from '#lib/core/collections';
import { rhythmOf } from '#lib/offers/rhythm';
import { formatClock, formatDay, formatDuration, formatWeekdays } from '#lib/text/format/dates';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { OfferPay } from '../pay/offer-pay';
import { OfferFit } from './offer-fit';

/** What, where and when an offer is, and how it suits the nurse. */
@Component({
  selector: 'app-offer-facts',
  imports: [DistrictPipe, IconLine, OfferFit, OfferPay, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @if (otherServices().length > 0) {
      <app-icon-line icon="add">{{ t().with(otherServices() | service) }}</app-icon-line>
    }
    <app-icon-line icon="location">{{ offer().district | district }}</app-icon-line>
    <app-icon-line icon="calendar">
      {{ when() }}
      <div class="small muted">{{ length() }}</div>
    </app-icon-line>
    <app-offer-pay [offer]="offer()" />
    @if (offer().offerNote) {
      <p class="muted typed">{{ offer().offerNote }}</p>
    }
    @if (offer().fit; as fit) {
      <app-offer-fit [fit]="fit" />
    }
  `,
  styles: ':host { gap: 8px; }',
})
export class OfferFacts {
  readonly offer = input.required<Offer>();

  private readonly language = injectLanguage();
  private readonly rhythm = computed(() => rhythmOf(this.offer().sessions));

  protected readonly t = injectMessages(offerMessages);
  protected readonly otherServices = computed(() => {
    const { service, sessions } = this.offer();
    return distinct(sessions.map((session) => session.service)).filter(
      (other) => other !== service,
    );
  });
  /** "Từ T5 07/01 · 15:30 · hằng ngày" */
  protected readonly when = computed(() => {
    const { firstDay, lastDay, clocks, weekdays } = this.rhythm();
    const [language, startAt = ''] = [this.language(), this.offer().sessions[0]?.startAt];
    const day = formatDay(firstDay, language);
    return joined(
      firstDay === lastDay ? day : this.t().from(day),
      clocks.join(', ') || formatClock(startAt),
      clocks.length > 0 && weekdays.length > 0 && formatWeekdays(weekdays, language),
    );
  });
  /** "45 phút mỗi ca · đến T7 16/01" */
  protected readonly length = computed(() => {
    const { firstDay, lastDay, durationMin } = this.rhythm();
    const [language, t] = [this.language(), this.t()];
    const duration = durationMin !== null && formatDuration(durationMin, language);
    return joined(
      duration && (this.offer().sessions.length > 1 ? t.each(duration) : duration),
      firstDay !== lastDay && t.until(formatDay(lastDay, language)),
    );
  });
}

function joined(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
