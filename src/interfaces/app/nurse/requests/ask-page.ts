import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  signal,
  untracked,
} from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { Asking, type RequestKind } from '#types/requests/request';
import { askingMessages } from '#shared/messages/requests/asking';
import { requestMessages } from '#shared/messages/requests/requests';
import { detailsOf, expectedAt, plannedKinds } from '#lib/requests/rules';
import { askingOf, delaysAt, kindsFor, typedRequestErrors } from '#lib/requests/typed-request';
import { startDayOf } from '#lib/sessions/days';
import { formatClock, formatDayTime, formatDuration } from '#lib/text/format/dates';
import { Outbox } from '#services/device/outbox/outbox';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { TimeField } from '#interfaces/app/ui/fields/time-field';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { FormClosed } from '../care/form-closed';
import { SessionScreen } from '../sessions/session-screen';

@Component({
  selector: 'app-ask-page',
  imports: [
    ChipsField,
    DateField,
    Form,
    FormClosed,
    NotesField,
    Notice,
    Page,
    SubmitButton,
    TimeField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './ask-page.html',
})
export class AskPage extends SessionScreen {
  private readonly outbox = inject(Outbox);
  private readonly names = injectMessages(requestMessages);
  /** The choices are those of this moment, so that none moves under her finger. */
  private readonly openedAt = this.clock.now();
  private readonly isFilled = signal(false);

  protected readonly asking = injectMessages(askingMessages);
  protected readonly plannedKinds = plannedKinds;
  protected readonly open = this.sessionForForm(() => true);
  private readonly startAt = computed(() => this.open()?.startAt ?? '');
  protected readonly about = computed(() => {
    const session = this.open();
    const when = session && formatDayTime(session.startAt, this.language());
    return [when, session?.customer?.motherName].filter(Boolean).join(' · ');
  });
  protected readonly kinds = computed(() => {
    const session = this.open();
    return choicesOf(session ? kindsFor(session, this.openedAt) : [], this.names().kinds);
  });
  protected readonly delays = computed(() =>
    delaysAt(this.startAt(), this.openedAt).map((minutes) => {
      const arrival = formatClock(expectedAt({ startAt: Date.parse(this.startAt()), minutes }));
      return { value: minutes, label: `${formatDuration(minutes, this.language())} · ${arrival}` };
    }),
  );
  protected readonly scopes = computed(() => {
    const left = (this.record()?.sessions ?? []).filter(
      ({ status, nurseId, startAt }) =>
        status === 'scheduled' && nurseId === this.open()?.nurseId && startAt >= this.startAt(),
    );
    const one = { value: false, label: this.asking().thisOne };
    return left.length > 1
      ? [one, { value: true, label: this.asking().theRest(left.length) }]
      : [one];
  });

  protected readonly form = inject(NonNullableFormBuilder).group({
    kind: null as RequestKind | null,
    note: '',
    minutes: null as number | null,
    rest: false,
    day: '',
    clock: '',
  });
  protected readonly typed = injectFormValue(this.form);
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: Asking,
    toInput: (typed) => askingOf(typed, this.startAt()),
    check: (typed) => typedRequestErrors(typed, this.startAt()),
    controls: { wantedAt: 'day' },
    draft: () => (this.isFilled() ? `request.${this.id()}` : undefined),
    send: async (asking) => {
      const session = this.open();
      if (session) await this.outbox.ask(session, detailsOf(asking));
    },
    done: () => {
      this.toasts.show(this.asking().saved);
      return this.navigation.back(this.address());
    },
  });

  constructor() {
    super();
    effect(() => {
      const session = this.open();
      if (session) untracked(() => this.suggest(startDayOf(session)));
    });
  }

  /** Being late and a slip in a report are common enough to need no tap. */
  private suggest(sessionDay: string): void {
    const { kind, day } = this.form.controls;
    const offered = this.kinds().map(({ value }) => value);
    const likely = offered.find((one) => one === 'late' || one === 'correction') ?? null;
    if (!kind.value) kind.setValue(likely);
    if (!day.value) day.setValue(sessionDay);
    this.isFilled.set(true);
  }
}
