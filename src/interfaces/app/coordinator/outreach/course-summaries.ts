import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { termMessages } from '#shared/messages/core/terms';
import { outreachMessages } from '#shared/messages/outreach/outreach';
import { distinct } from '#lib/core/collections';
import { describeCourseDays, finishedCourses } from '#lib/outreach/summary';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerSchedule } from '../booking/customer-schedule';
import { injectCustomerTexts } from './customer-texts';

/** A summary to send for each of a customer's finished packages, the latest first. */
@Component({
  selector: 'app-course-summaries',
  imports: [Disc, IonItem, IonLabel, IonList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': 'rows().length === 0' },
  template: `
    <ion-list>
      @for (row of rows(); track $index) {
        <ion-item button [detail]="true" (click)="texts.summary(schedule().customer, row.course)">
          <app-disc slot="start" icon="ribbon" />
          <ion-label>
            {{ t().summary }}
            <p>{{ row.detail }}</p>
          </ion-label>
        </ion-item>
      }
    </ion-list>
  `,
})
export class CourseSummaries {
  readonly schedule = input.required<CustomerSchedule>();

  private readonly language = injectLanguage();
  private readonly terms = injectMessages(termMessages);
  protected readonly t = injectMessages(outreachMessages);
  protected readonly texts = injectCustomerTexts();
  protected readonly rows = computed(() => {
    const { customer, sessions } = this.schedule();
    return finishedCourses(customer.erasedAt ? [] : sessions)
      .reverse()
      .map((course) => {
        const services = distinct(course.map(({ service }) => this.terms().shortServices[service]));
        const days = describeCourseDays(course, this.language());
        return { course, detail: `${services.join(', ')} · ${days}` };
      });
  });
}
