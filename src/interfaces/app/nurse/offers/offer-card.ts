import { ChangeDetectionStrategy, Component, computed, input, output, signal } from '@angular/core';
import type { Offer } from '#types/offers/offer';
import { offerMessages } from '#shared/messages/offers/offers';
import { distinct } from '#lib/core/collections';
import { rhythmOf } from '#lib/offers/rhythm';
import { formatClock, formatDay, formatDuration, formatWeekdays } from '#lib/text/format/dates';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { OfferFit } from './offer-fit';
import { OfferTimes } from './offer-times';

@Component({
  selector: 'app-offer-card',
  imports: [Badge, DistrictPipe, Icon, IconLine, OfferFit, OfferTimes, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'card stack', role: 'article' },
  templateUrl: './offer-card.html',
  styles: `
    :host {
      gap: 8px;
    }
    .spread {
      align-items: flex-start;
    }
    h2 {
      flex: 1 1 10rem;
    }
    .unfold {
      align-self: flex-start;
      margin: -6px -12px;
      font-weight: 500;
    }
    .open {
      rotate: 180deg;
    }
  `,
})
export class OfferCard {
  readonly offer = input.required<Offer>();
  readonly busy = input(false);
  readonly accepted = output();

  private readonly language = injectLanguage();
  private readonly rhythm = computed(() => rhythmOf(this.offer().sessions));

  protected readonly t = injectMessages(offerMessages);
  protected readonly unfolded = signal(false);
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
