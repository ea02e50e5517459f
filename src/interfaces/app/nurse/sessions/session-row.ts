import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { sessionMessages } from '#shared/messages/sessions/own';
import { mustGoAgain } from '#lib/agenda/still-to-do';
import type { AgendaSession } from '#lib/agenda/view';
import { isOvernight, startDayOf } from '#lib/sessions/days';
import { formatDay, formatDayTime } from '#lib/text/format/dates';
import { spanOf } from '#lib/time/vietnam-time';
import { sessionLook } from '#interfaces/app/ui/parts/tone';
import { ClockPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { SessionBadges } from './session-badges';

/** One visit in a day's list. Its edge has the colour of its status. */
@Component({
  selector: 'app-session-row',
  imports: [
    ClockPipe,
    DistrictPipe,
    IonCard,
    IonRouterLink,
    RouterLink,
    ServicePipe,
    SessionBadges,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './session-row.html',
  styleUrl: './session-row.css',
})
export class BriefSessionRow {
  readonly session = input.required<AgendaSession>();
  /** The day under which it is listed. */
  readonly day = input.required<string>();

  private readonly language = injectLanguage();

  protected readonly t = injectMessages(sessionMessages);
  protected readonly end = computed(() => spanOf(this.session()).end);
  protected readonly isAhead = computed(() => this.session().status === 'scheduled');
  protected readonly tone = computed(() => sessionLook(this.session().status).tone);
  protected readonly remark = computed(() => {
    const [session, language, t] = [this.session(), this.language(), this.t()];
    const wasMoved = this.isAhead() && session.change?.kind === 'moved';
    if (session.movedTo) return t.movedTo(formatDayTime(session.movedTo.startAt, language));
    if (mustGoAgain(session)) return t.mustGoAgain;
    if (startDayOf(session) < this.day())
      return t.sinceYesterday(formatDay(session.startAt, language));
    if (isOvernight(session)) return t.overnight(formatDay(this.end(), language));
    const movedFrom = wasMoved ? session.change?.previousStartAt : null;
    return movedFrom && movedFrom !== session.startAt
      ? t.movedFrom(formatDayTime(movedFrom, language))
      : '';
  });
}
