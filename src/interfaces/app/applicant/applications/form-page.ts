import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  signal,
  untracked,
} from '@angular/core';
import { type Application, NewApplication, qualifications } from '#types/applications/application';
import { submitApplication, updateMyApplication } from '#types/contract/applications';
import type { Problem } from '#types/core/problem';
import { serviceTypes } from '#types/sessions/service';
import { limits } from '#shared/limits';
import { applicationFormMessages } from '#shared/messages/applications/form';
import { hiringMessages } from '#shared/messages/applications/terms';
import { actionMessages } from '#shared/messages/core/actions';
import { termMessages } from '#shared/messages/core/terms';
import { latestBirthDay } from '#lib/applications/requirements';
import { mayEdit } from '#lib/applications/steps';
import { Account } from '#services/device/accounts/account';
import { Api } from '#services/device/api/api';
import { isRefusal } from '#services/device/api/api-failure';
import { OwnApplication } from '#services/device/applications/own-application';
import { Clock } from '#services/device/core/clock';
import { CheckboxField } from '#interfaces/app/ui/fields/checkbox-field';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectSavedFirst } from '#interfaces/app/ui/loading/saved-first';
import { Skeleton } from '#interfaces/app/ui/loading/skeleton';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { PhotoUploadField } from '#interfaces/app/ui/photos/photo-upload-field';
import { DistrictField } from '#interfaces/app/ui/places/district-field';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import {
  applicationForm,
  draftNameFor,
  errorsBeyondSchema,
  toAnswers,
  typedFrom,
} from './application-form';

const STATUS_PAGE = '/applicant/status';

/** A first application, an edit of a submitted one, or a new one after a rejection. */
@Component({
  selector: 'app-form-page',
  imports: [
    CheckboxField,
    ChipsField,
    DateField,
    DistrictField,
    Form,
    LoadState,
    Page,
    PhotoUploadField,
    Skeleton,
    SubmitButton,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './form-page.html',
})
export class FormPage {
  private readonly api = inject(Api);
  private readonly own = inject(OwnApplication);
  private readonly navigation = inject(Navigation);
  private readonly toasts = inject(Toasts);
  private readonly today = inject(Clock).today;
  private readonly language = injectLanguage();
  private readonly trade = injectMessages(termMessages);

  protected readonly t = injectMessages(applicationFormMessages);
  protected readonly terms = injectMessages(hiringMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly statusPage = STATUS_PAGE;
  protected readonly statementLimit = limits.statementLength;
  protected readonly latestBirthDay = computed(() => latestBirthDay(this.today()));
  protected readonly qualifications = computed(() =>
    choicesOf(qualifications, this.terms().qualifications),
  );
  protected readonly services = computed(() => choicesOf(serviceTypes, this.trade().services));

  protected readonly loader = injectSavedFirst(
    () => this.own.saved(),
    () => this.own.load(),
  );
  /** What the form was filled from. A later load must not touch what the applicant is typing. */
  protected readonly base = signal<Application | null | undefined>(undefined);
  protected readonly editing = computed(() => this.base()?.status === 'submitted');
  protected readonly form = applicationForm(inject(Account).me()?.phone ?? '');
  protected readonly statement = injectFormValue(this.form.controls.statement);
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewApplication,
    toInput: toAnswers,
    check: (typed) => errorsBeyondSchema(typed, this.today()),
    draft: () => {
      const base = this.base();
      return base === undefined ? undefined : draftNameFor(base);
    },
    send: (answers, options) => this.send(answers, options),
    explain: (problem) => this.explain(problem),
    done: () => {
      this.toasts.show(this.editing() ? this.actions().saved : this.t().submitted);
      return this.navigation.back(STATUS_PAGE);
    },
  });

  constructor() {
    effect(() => {
      const application = this.loader.value();
      // The phone's copy may be out of date, so it fills the form only if the server cannot.
      if (application !== undefined && !this.loader.loading() && this.base() === undefined)
        untracked(() => this.fill(application));
    });
  }

  private fill(application: Application | null): void {
    if (application && !mayEdit(application.status) && application.status !== 'rejected')
      return void this.navigation.replace(STATUS_PAGE);
    if (application) this.form.patchValue(typedFrom(application, this.language()));
    this.base.set(application);
  }

  private async send(answers: NewApplication, options: SendOptions): Promise<unknown> {
    const version = this.base()?.version;
    try {
      return await (this.editing()
        ? this.api.call(updateMyApplication, { body: { ...answers, version } }, options)
        : this.api.call(submitApplication, { body: answers }, options));
    } catch (error) {
      // The reason for a refusal is in what has become of the applicant's application.
      if (isRefusal(error)) await this.loader.reload();
      throw error;
    }
  }

  private explain({ code }: Problem): string | undefined {
    const latest = this.loader.value();
    if (!latest || !['wrong_status', 'stale', 'duplicate'].includes(code)) return undefined;
    if (!mayEdit(latest.status)) return this.t().locked(this.terms().statuses[latest.status]);
    if (code === 'wrong_status') return undefined;
    this.base.set(latest);
    return this.t().alreadySaved;
  }
}
