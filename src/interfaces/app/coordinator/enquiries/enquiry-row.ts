import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { Enquiry } from '#types/enquiries/enquiry';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { describeEnquiry } from '#lib/enquiries/describe';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-enquiry-row',
  imports: [Badge, IonItem, IonLabel, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-item [detail]="true" [routerLink]="['/coordinator/enquiries', enquiry().id]">
      <ion-label>
        {{ enquiry().motherName }}
        <p>{{ detail() }}</p>
      </ion-label>
      @if (amongOthers()) {
        <app-badge icon="chat">{{ enquiry().closedAt ? t().closed : t().one }}</app-badge>
      }
    </ion-item>
  `,
})
export class EnquiryRow {
  readonly enquiry = input.required<Enquiry>();
  /** It stands beside customers, and so says what it is. */
  readonly amongOthers = input(false);

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(enquiryMessages);
  protected readonly detail = computed(() => describeEnquiry(this.enquiry(), this.language()));
}
