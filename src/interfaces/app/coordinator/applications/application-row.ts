import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { Application } from '#types/applications/application';
import { hiringMessages } from '#shared/messages/applications/terms';
import { districtName } from '#lib/places/district-name';
import { formatNumber } from '#lib/text/format/numbers';
import { Clock } from '#services/device/core/clock';
import { ApplicationBadge } from '#interfaces/app/ui/applications/application-badge';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { DayPipe, DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-application-row',
  imports: [
    ApplicationBadge,
    Badge,
    DayPipe,
    DayTimePipe,
    Disc,
    IonItem,
    IonLabel,
    IonRouterLink,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let item = application();
    <ion-item [detail]="true" [routerLink]="['/coordinator/applications', item.id]">
      <app-disc slot="start" [name]="item.fullName" />
      <ion-label>
        {{ item.fullName }}
        <p>{{ summary() }}</p>
      </ion-label>
      @if (withStatus()) {
        <app-application-badge [status]="item.status" />
      } @else if (item.status === 'interview_scheduled') {
        <app-badge [tone]="overdue() ? 'amber' : 'blue'" [icon]="item.interviewMode ?? 'office'">
          {{ item.interviewAt | dayTime }}
        </app-badge>
      } @else {
        <span class="small muted">{{ terms().submittedOn(item.createdAt | day: 'date') }}</span>
      }
    </ion-item>
  `,
})
export class ApplicationRow {
  readonly application = input.required<Application>();
  readonly withStatus = input(false);

  private readonly now = inject(Clock).now;
  private readonly language = injectLanguage();
  protected readonly terms = injectMessages(hiringMessages);
  protected readonly overdue = computed(
    () => Date.parse(this.application().interviewAt ?? '') < this.now(),
  );
  protected readonly summary = computed(() => {
    const { qualification, experienceYears, district } = this.application();
    const { qualifications, years } = this.terms();
    return [
      qualifications[qualification],
      years(formatNumber(experienceYears, this.language())),
      districtName(district, this.language()),
    ].join(' · ');
  });
}
