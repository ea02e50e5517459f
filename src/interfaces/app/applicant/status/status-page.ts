import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { ApplicationAnswers } from '#interfaces/app/ui/applications/application-answers';
import { ApplicationBadge } from '#interfaces/app/ui/applications/application-badge';
import { InterviewPanel } from '#interfaces/app/ui/applications/interview-panel';
import { StepTracker } from '#interfaces/app/ui/applications/step-tracker';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { NotificationsBanner } from '#interfaces/app/ui/notifications/notifications-banner';
import { Page } from '#interfaces/app/ui/page/page';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { DirectionsLink } from '#interfaces/app/ui/parts/directions-link';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Photo } from '#interfaces/app/ui/photo/photo';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { mayEdit, stepNumberOf, steps } from '#lib/people/applications/steps';
import { Account } from '#services/device/account/account';
import { Drafts } from '#services/device/account/drafts';
import { OwnApplication } from '#services/device/applications/own-application';
import { CompanyStore } from '#services/device/company-store';
import { USUAL_POLL_MS } from '#services/device/polling';
import { actionMessages } from '#shared/messages/common/actions';
import { statusMessages } from '#shared/messages/hiring/status';
import { hiringMessages } from '#shared/messages/hiring/terms';
import { draftNameFor } from '../form/application-form';

@Component({
  selector: 'app-status-page',
  imports: [
    ApplicationAnswers,
    ApplicationBadge,
    CallLink,
    DirectionsLink,
    Icon,
    InterviewPanel,
    LoadState,
    NotificationsBanner,
    Page,
    Photo,
    RouterLink,
    StepTracker,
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

  protected readonly loader = injectLoader(() => this.own.load(), { everyMs: USUAL_POLL_MS });
  protected readonly draft = injectLoader(() => this.drafts.read(draftNameFor(null)));
  protected readonly step = computed(() => {
    const application = this.loader.value();
    const number = application && stepNumberOf(application.status);
    return number ? this.terms().stepOf(number, steps.length) : '';
  });
}
