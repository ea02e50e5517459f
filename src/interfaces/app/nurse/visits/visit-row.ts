import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { sessionLook } from '#interfaces/app/ui/parts/tone';
import { ClockPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import type { Visit } from '#lib/agenda/visits';
import { formatDay, formatDayTime } from '#lib/text/format/dates';
import { isOvernight, startDayOf } from '#lib/agenda/schedule/days';
import { spanOf } from '#lib/time/vietnam-time';
import { visitMessages } from '#shared/messages/nurse/visit';
import { VisitBadges } from './visit-badges';

/** One visit in a day's list. Its edge has the colour of its status. */
@Component({
  selector: 'app-visit-row',
  imports: [ClockPipe, DistrictPipe, RouterLink, ServicePipe, VisitBadges],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './visit-row.html',
  styleUrl: './visit-row.css',
})
export class VisitRow {
  readonly visit = input.required<Visit>();
  /** The day under which it is listed. */
  readonly day = input.required<string>();

  private readonly language = injectLanguage();

  protected readonly t = injectMessages(visitMessages);
  protected readonly end = computed(() => spanOf(this.visit()).end);
  protected readonly isAhead = computed(() => this.visit().status === 'scheduled');
  protected readonly tone = computed(() => sessionLook(this.visit().status).tone);
  protected readonly remark = computed(() => {
    const [visit, language, t] = [this.visit(), this.language(), this.t()];
    const wasMoved = this.isAhead() && visit.change?.kind === 'moved';
    if (startDayOf(visit) < this.day()) return t.sinceYesterday(formatDay(visit.startAt, language));
    if (isOvernight(visit)) return t.overnight(formatDay(this.end(), language));
    const movedFrom = wasMoved ? visit.change?.previousStartAt : null;
    return movedFrom && movedFrom !== visit.startAt
      ? t.movedFrom(formatDayTime(movedFrom, language))
      : '';
  });
}
