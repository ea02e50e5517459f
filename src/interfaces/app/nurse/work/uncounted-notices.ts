import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { SeenSession } from '#types/outbox/entry';
import type { WorkSession } from '#types/work/work-summary';
import { workMessages } from '#shared/messages/work/work';
import { uncountedSessions } from '#lib/work/uncounted';
import { Outbox } from '#services/device/outbox/outbox';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';

/** The sessions that she has completed and a month's totals lack: unsent, or held by the office. */
@Component({
  selector: 'app-uncounted-notices',
  imports: [DayTimePipe, IonButton, IonRouterLink, Notice, RouterLink, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { style: 'display: contents' },
  template: `
    @for (group of groups(); track group.icon) {
      <app-notice tone="amber" [icon]="group.icon" [heading]="group.heading">
        <p>{{ worthOf()(group.sessions) }} {{ group.text }}</p>
        <ul class="numeric">
          @for (session of group.sessions; track $index) {
            <li>{{ session.startAt | dayTime }} · {{ session.service | service: 'short' }}</li>
          }
        </ul>
        <ion-button action routerLink="/nurse/sync">{{ t().openSync }}</ion-button>
      </app-notice>
    }
  `,
})
export class UncountedNotices {
  readonly month = input.required<string>();
  readonly counted = input.required<readonly Pick<WorkSession, 'id' | 'status'>[]>();
  readonly worthOf = input<(sessions: SeenSession[]) => string>(() => '');

  private readonly outbox = inject(Outbox);
  protected readonly t = injectMessages(workMessages);
  protected readonly groups = computed(() => {
    const t = this.t();
    const { unsynced, inReview } = uncountedSessions(
      this.outbox.lines(),
      this.month(),
      this.counted(),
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
