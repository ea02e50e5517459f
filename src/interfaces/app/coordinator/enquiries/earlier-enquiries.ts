import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listEnquiries } from '#types/contract/enquiries';
import { AnyPhone } from '#types/core/fields';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';

const MOST_LISTED = 3;

/** Leads to the open enquiries of a number that is being typed, so that none is noted twice. */
@Component({
  selector: 'app-earlier-enquiries',
  imports: [DayPipe, IonButton, IonRouterLink, Notice, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': '!earlier.value()?.length' },
  template: `
    @if (earlier.value()?.length) {
      <app-notice tone="blue" icon="chat" [heading]="t().askedBefore">
        @for (enquiry of earlier.value(); track enquiry.id) {
          <ion-button
            action
            [routerLink]="['/coordinator/enquiries', enquiry.id]"
            (click)="followed.emit()"
          >
            {{ enquiry.motherName }} · {{ enquiry.createdAt | day: 'dayMonth' }}
          </ion-button>
        }
      </app-notice>
    }
  `,
})
export class EarlierEnquiries {
  /** As typed. */
  readonly phone = input.required<string>();
  readonly followed = output();

  private readonly api = inject(Api);
  private readonly number = computed(() => AnyPhone.safeParse(this.phone()).data);
  protected readonly t = injectMessages(enquiryMessages);
  protected readonly earlier = injectLoader(async () => {
    const query = { phone: this.number(), limit: MOST_LISTED };
    return query.phone ? (await this.api.call(listEnquiries, { query })).items : [];
  });
}
