import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { statusMessages } from '#shared/messages/applications/status';
import { hiringMessages } from '#shared/messages/applications/terms';
import { actionMessages } from '#shared/messages/core/actions';
import { mayEdit, stepNumberOf, steps } from '#lib/applications/steps';
import { Account } from '#services/device/accounts/account';
import { Drafts } from '#services/device/accounts/drafts';
import { OwnApplication } from '#services/device/applications/own-application';
import { CompanyStore } from '#services/device/company/company-store';
import { USUAL_POLL_MS } from '#services/device/core/polling';
import { ApplicationAnswers } from '#interfaces/app/ui/applications/application-answers';
import { ApplicationBadge } from '#interfaces/app/ui/applications/application-badge';
import { InterviewPanel } from '#interfaces/app/ui/applications/interview-panel';
import { StepTracker } from '#interfaces/app/ui/applications/step-tracker';
import { TrainingPanel } from '#interfaces/app/ui/applications/training-panel';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectSavedFirst } from '#interfaces/app/ui/loading/saved-first';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { DirectionsButton } from '#interfaces/app/ui/parts/directions-button';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Photo } from '#interfaces/app/ui/photos/photo';
import { NotificationsBanner } from '#interfaces/app/ui/push/notifications-banner';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { draftNameFor } from './application-form';

@Component({
  selector: 'app-status-page',
  imports: [
    ApplicationAnswers,
    ApplicationBadge,
    CallButton,
    DirectionsButton,
    Icon,
    InterviewPanel,
    IonAccordion,
    IonAccordionGroup,
    IonButton,
    IonCard,
    IonItem,
    IonLabel,
    IonRouterLink,
    LoadState,
    NotificationsBanner,
    Page,
    Photo,
    RouterLink,
    StepTracker,
    TrainingPanel,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './status-page.html',
})
export class StatusPage {
  private readonly own = inject(OwnApplication);
  private readonly drafts = inject(Drafts);

  private readonly me = inject(Account).me;
  protected readonly t = injectMessages(statusMessages);
  protected readonly terms = injectMessages(hiringMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly mayEdit = mayEdit;
  /** A former nurse comes here from her own first screen. */
  protected readonly back = computed(() => (this.me()?.role === 'nurse' ? '/' : undefined));

  protected readonly loader = injectSavedFirst(
    () => this.own.saved(),
    () => this.own.load(),
    { everyMs: USUAL_POLL_MS },
  );
  protected readonly draft = injectLoader(() => this.drafts.read(draftNameFor(null)));
  protected readonly step = computed(() => {
    const application = this.loader.value();
    const number = application && stepNumberOf(application.status);
    return number ? this.terms().stepOf(number, steps.length) : '';
  });
}
