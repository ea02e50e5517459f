import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { profileMessages } from '#shared/messages/nurses/profile';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** A contract fills the profile from the application, with one district and all seven days. */
@Component({
  selector: 'app-confirm-profile',
  imports: [IonButton, IonRouterLink, Notice, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (profile()?.confirmed === false) {
      <app-notice icon="sparkles" [heading]="t().welcome">
        {{ t().confirmHint }}
        <ion-button action class="primary" routerLink="/nurse/profile/edit">{{
          t().check
        }}</ion-button>
      </app-notice>
    }
  `,
  styles: ':host { display: contents; }',
})
export class ConfirmProfileNotice {
  protected readonly t = injectMessages(profileMessages);
  protected readonly profile = inject(AgendaStore).profile;
}
