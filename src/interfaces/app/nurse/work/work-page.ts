import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { workMessages } from '#shared/messages/work/work';
import { uncountedSessions } from '#lib/work/uncounted';
import { Outbox } from '#services/device/outbox/outbox';
import { OwnWork } from '#services/device/work/own-work';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectSavedFirst } from '#interfaces/app/ui/loading/saved-first';
import { Page } from '#interfaces/app/ui/page/page';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { injectChosenMonth } from '#interfaces/app/ui/work/chosen-month';
import { MonthPicker } from '#interfaces/app/ui/work/month-picker';
import { NurseMonthView } from '#interfaces/app/ui/work/nurse-month';

@Component({
  selector: 'app-work-page',
  imports: [
    DayTimePipe,
    IonButton,
    IonRouterLink,
    LoadState,
    MonthPicker,
    Notice,
    NurseMonthView,
    Page,
    RouterLink,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/nurse/profile" [heading]="t().mine" [refresh]="work">
      <app-month-picker toolbar [month]="chosenMonth()" />
      @for (group of apart(); track group.icon) {
        <app-notice tone="amber" [icon]="group.icon" [heading]="group.heading">
          <p>{{ group.text }}</p>
          <ul class="numeric">
            @for (session of group.sessions; track $index) {
              <li>{{ session.startAt | dayTime }} · {{ session.service | service: 'short' }}</li>
            }
          </ul>
          <ion-button action routerLink="/nurse/sync">{{ t().openSync }}</ion-button>
        </app-notice>
      }
      <app-load-state [loader]="work" />
      @if (work.value(); as work) {
        <p class="small muted">
          {{ work.savedAt ? t().asOf(work.savedAt | dayTime) : t().sameAsOffice }}
        </p>
        <app-nurse-month [work]="work" />
      }
    </app-page>
  `,
})
export class WorkPage {
  readonly month = input<string>();

  private readonly ownWork = inject(OwnWork);
  private readonly outbox = inject(Outbox);
  protected readonly t = injectMessages(workMessages);
  protected readonly chosenMonth = injectChosenMonth(this.month);

  protected readonly work = injectSavedFirst(
    () => this.ownWork.saved(this.chosenMonth()),
    () => {
      // Read so that a report's arrival at the server brings new totals.
      this.outbox.unsentSessions();
      return this.ownWork.load(this.chosenMonth());
    },
  );

  protected readonly apart = computed(() => {
    const t = this.t();
    const counted = this.work.value()?.sessions ?? [];
    const { unsynced, inReview } = uncountedSessions(
      this.outbox.lines(),
      this.chosenMonth(),
      counted,
    );
    const groups = [
      {
        icon: 'cloud-upload',
        heading: t.unsynced(unsynced.length),
        text: t.unsyncedText,
        sessions: unsynced,
      },
      {
        icon: 'hourglass',
        heading: t.inReview(inReview.length),
        text: t.inReviewText,
        sessions: inReview,
      },
    ] as const;
    return groups.filter(({ sessions }) => sessions.length > 0);
  });
}
