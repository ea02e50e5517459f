import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { updateProfile } from '#types/contract/nurses';
import { type Hours, ProfileChanges } from '#types/nurses/nurse';
import { type ServiceType, serviceTypes } from '#types/sessions/service';
import { actionMessages } from '#shared/messages/core/actions';
import { termMessages } from '#shared/messages/core/terms';
import { profileMessages } from '#shared/messages/nurses/profile';
import { formatPhone } from '#lib/text/format/numbers';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Api } from '#services/device/api/api';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { WeekdaysField } from '#interfaces/app/ui/fields/weekdays-field';
import { HoursField } from '#interfaces/app/ui/nurses/hours-field';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { PhotoUploadField } from '#interfaces/app/ui/photos/photo-upload-field';
import { DistrictField } from '#interfaces/app/ui/places/district-field';
import { injectEditedRecord } from '#interfaces/app/ui/saving/edited-record';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AgendaGate } from '../agenda/agenda-gate';

@Component({
  selector: 'app-profile-form-page',
  imports: [
    AgendaGate,
    ChipsField,
    DistrictField,
    Form,
    HoursField,
    Page,
    PhotoUploadField,
    SubmitButton,
    TextField,
    WeekdaysField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './profile-form-page.html',
})
export class ProfileFormPage {
  private readonly api = inject(Api);
  private readonly agenda = inject(AgendaStore);
  private readonly navigation = inject(Navigation);
  private readonly toasts = inject(Toasts);
  private readonly terms = injectMessages(termMessages);

  protected readonly t = injectMessages(profileMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly photoField = viewChild(PhotoUploadField);
  protected readonly skills = computed(() => choicesOf(serviceTypes, this.terms().services));
  protected readonly profile = this.agenda.profile;
  protected readonly form = inject(NonNullableFormBuilder).group({
    photoUrl: null as string | null,
    phone: '',
    districts: [[] as string[]],
    skills: [[] as ServiceType[]],
    availableDays: [[] as number[]],
    availableHours: [null as Hours | null],
  });
  protected readonly edited = injectEditedRecord(
    this.form,
    { value: this.profile, reload: () => this.agenda.refresh() },
    (profile) => ({ ...profile, phone: formatPhone(profile.phone) }),
  );
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: ProfileChanges,
    toInput: (typed) => ({ ...typed, version: this.edited.version() }),
    draft: () => (this.edited.version() ? `profile.${this.edited.version()}` : undefined),
    send: (body, options) => this.api.call(updateProfile, { body }, options),
    done: async () => {
      await this.agenda.refresh();
      this.toasts.show(this.actions().saved);
      await this.navigation.back('/nurse/profile');
    },
    catchUp: () => this.edited.catchUp(),
  });
}
