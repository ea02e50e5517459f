import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Fit } from '#types/booking/fit';
import { offerMessages } from '#shared/messages/offers/offers';
import { distinct } from '#lib/core/collections';
import { startDayOf } from '#lib/sessions/days';
import { Badge } from '#interfaces/app/ui/parts/badge';
import type { Look } from '#interfaces/app/ui/parts/tone';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** How an offer suits the nurse's calendar. Only an overlap stops her from accepting. */
@Component({
  selector: 'app-offer-fit',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'cluster tight' },
  template: `
    @for (remark of remarks(); track remark.icon) {
      <app-badge [tone]="remark.tone" [icon]="remark.icon">{{ remark.words }}</app-badge>
    } @empty {
      <app-badge tone="green" icon="check-circle">{{ t().fits }}</app-badge>
    }
  `,
})
export class OfferFit {
  readonly fit = input.required<Fit>();

  protected readonly t = injectMessages(offerMessages);
  protected readonly remarks = computed(() => {
    const { clashes, tightRides, daysOff, outsideHours, unrested } = this.fit();
    const t = this.t();
    const remarks: (Look & { words: string })[] = [];
    if (clashes.length > 0)
      remarks.push({ tone: 'red', icon: 'ban', words: t.clashes(clashes.length) });

    const [tightest] = [...tightRides].sort(
      (a, b) => a.gapMin - a.rideMin - (b.gapMin - b.rideMin),
    );
    if (tightest) {
      const days = distinct(tightRides.map(startDayOf)).length;
      const words = t.tightRides(days, tightest.gapMin, tightest.rideMin);
      remarks.push({ tone: 'amber', icon: 'bike', words });
    }
    if (daysOff.length > 0) {
      const days = distinct(daysOff.map(({ day }) => day)).length;
      remarks.push({ tone: 'amber', icon: 'moon', words: t.daysOff(days) });
    }
    if (outsideHours.length > 0)
      remarks.push({
        tone: 'amber',
        icon: 'hourglass',
        words: t.outsideHours(outsideHours.length),
      });
    if (unrested[0])
      remarks.push({ tone: 'amber', icon: 'alert', words: t.unrested[unrested[0].reason] });
    return remarks;
  });
}
