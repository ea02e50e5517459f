import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type Type,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { Application, Transition } from '#types/applications/application';
import { getApplication, moveApplication } from '#types/contract/applications';
import { applicationDeskMessages } from '#shared/messages/applications/review';
import { hiringMessages } from '#shared/messages/applications/terms';
import { type LaterStep, nextStatusOf } from '#lib/applications/steps';
import { Api } from '#services/device/api/api';
import { ApplicationAnswers } from '#interfaces/app/ui/applications/application-answers';
import { ApplicationBadge } from '#interfaces/app/ui/applications/application-badge';
import { InterviewPanel } from '#interfaces/app/ui/applications/interview-panel';
import { StepTracker } from '#interfaces/app/ui/applications/step-tracker';
import { TrainingPanel } from '#interfaces/app/ui/applications/training-panel';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Photo } from '#interfaces/app/ui/photos/photo';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ContractDialog } from './contract-dialog';
import { InterviewDialog } from './interview-dialog';
import { RejectDialog } from './reject-dialog';
import { TrainingDialog } from './training-dialog';
import type { TransitionDialog } from './transition-dialog';

@Component({
  selector: 'app-application-page',
  imports: [
    ApplicationAnswers,
    ApplicationBadge,
    CallButton,
    DayPipe,
    Icon,
    InterviewPanel,
    IonButton,
    IonCard,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    LoadState,
    Notice,
    Page,
    Photo,
    RouterLink,
    StepTracker,
    TrainingPanel,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './application-page.html',
  styles: `
    .heading {
      min-height: 1.75rem;
    }
    app-photo {
      --photo-height: clamp(200px, 25vw, 340px);
    }
  `,
})
export class ApplicationPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly confirm = injectConfirm();
  protected readonly t = injectMessages(applicationDeskMessages);
  protected readonly terms = injectMessages(hiringMessages);
  protected readonly loader = injectLoader(() =>
    this.api.call(getApplication, { params: { id: this.id() } }),
  );
  protected readonly next = computed(() => {
    const application = this.loader.value();
    return application && nextStatusOf(application.status);
  });
  protected readonly moving = injectAction<Transition>((body, options) =>
    this.api.call(moveApplication, { params: { id: this.id() }, body }, options),
  );

  protected async advance(application: Application, status: LaterStep): Promise<void> {
    if (status === 'interview_scheduled') return this.setInterview(application);
    if (status === 'contracted') return this.ask(ContractDialog, application);

    const { questions, noWayBack, actions } = this.t();
    const heading = questions[status](application.fullName);
    if (!(await this.confirm({ heading, text: noWayBack, confirm: actions[status] }))) return;
    await this.moving.run({ status, version: application.version });
    await this.loader.reload();
  }

  protected setInterview(application: Application): Promise<void> {
    return this.ask(InterviewDialog, application);
  }

  protected setTraining(application: Application): Promise<void> {
    return this.ask(TrainingDialog, application);
  }

  protected reject(application: Application): Promise<void> {
    return this.ask(RejectDialog, application);
  }

  private async ask(dialog: Type<TransitionDialog>, application: Application): Promise<void> {
    const reload = (): Promise<Application | undefined> =>
      this.loader.reload().then(this.loader.value);
    await this.dialogs.open(dialog, { application, reload });
    await reload();
  }
}
