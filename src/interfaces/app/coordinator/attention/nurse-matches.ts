import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { NurseProfile } from '#types/nurses/nurse';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';

/** The nurses among the results of Today's search. */
@Component({
  selector: 'app-nurse-matches',
  imports: [Badge, IonItem, IonLabel, IonRouterLink, PhonePipe, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': 'nurses().length === 0' },
  template: `
    @for (nurse of nurses(); track nurse.userId) {
      <ion-item [detail]="true" [routerLink]="['/coordinator/nurses', nurse.userId]">
        <ion-label
          >{{ nurse.fullName }}
          <p>{{ nurse.phone | phone }}{{ nurse.active ? '' : ' · ' + t().inactive }}</p></ion-label
        >
        <app-badge tone="teal" icon="medkit">{{ t().nurse }}</app-badge>
      </ion-item>
    }
  `,
})
export class NurseMatches {
  readonly nurses = input.required<readonly NurseProfile[]>();

  protected readonly t = injectMessages(rosterMessages);
}
