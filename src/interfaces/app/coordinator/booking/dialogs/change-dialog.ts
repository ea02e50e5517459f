import { NgTemplateOutlet } from '@angular/common';
import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { FormControl, NonNullableFormBuilder } from '@angular/forms';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import type { ScheduleChange } from '#types/booking/change';
import { applyChange } from '#types/contract/booking';
import { getNurse } from '#types/contract/nurses';
import { changeMessages } from '#shared/messages/booking/changes';
import { previewMessages } from '#shared/messages/booking/preview';
import { cancelling, isCarriedOut, updating } from '#lib/booking/requests';
import { type ChosenNurse, questionAbout, turnOf } from '#lib/booking/rows';
import { type ChangeScope, distinctScopes, isHandover, sessionsInScope } from '#lib/booking/scope';
import { startOf, timingOf, TypedMove } from '#lib/packages/typed-package';
import { Api } from '#services/device/api/api';
import { CheckboxField } from '#interfaces/app/ui/fields/checkbox-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Segment } from '#interfaces/app/ui/parts/segment';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import { Alternates } from '../alternates';
import {
  loadSessionInSchedule,
  type SessionInSchedule,
  type Rhythms,
  withRhythms,
} from '../customer-schedule';
import { NurseField } from '../nurse-field';
import { onceLoaded } from '../once-loaded';
import { injectPreview } from '../preview/preview';
import { PreviewList } from '../preview/preview-list';
import { PreviewSubmit } from '../preview/preview-submit';
import { FreeTimes } from '../times/free-times';
import { MoveFields } from '../times/move-fields';
import { SessionTitlePipe } from './session-title-pipe';
import { TwoPanes } from './two-panes';

export interface ChangeRequest {
  kind: 'move' | 'reassign' | 'offer' | 'cancel';
  sessionId: string;
  scope?: ChangeScope;
  startAt?: string;
  nurseId?: string | null;
}

type Loaded = SessionInSchedule & Rhythms & { nurse: ChosenNurse | null };

/** Moves, reassigns, offers again or cancels one visit, the remaining ones or a package. */
@Component({
  selector: 'app-change-dialog',
  imports: [
    Alternates,
    CheckboxField,
    Dialog,
    Form,
    FreeTimes,
    IonAccordion,
    IonAccordionGroup,
    IonItem,
    IonLabel,
    LoadState,
    MoveFields,
    NgTemplateOutlet,
    NotesField,
    Notice,
    NurseField,
    PreviewList,
    PreviewSubmit,
    Segment,
    SessionTitlePipe,
    TwoPanes,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './change-dialog.html',
  styles: `
    @media (max-width: 767.98px) {
      .first {
        order: -1;
      }
    }
  `,
})
export class ChangeDialog {
  readonly request = input.required<ChangeRequest>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  protected readonly names = inject(DeskNames);
  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  private readonly nurseField = viewChild(NurseField);
  protected readonly t = injectMessages(changeMessages);
  protected readonly words = injectMessages(previewMessages);

  protected readonly form = inject(NonNullableFormBuilder).group({
    day: '',
    clock: '',
    durationMin: '',
    keepWeekdays: true,
    nurse: new FormControl<ChosenNurse | null>(null),
    handover: false,
    publish: true,
    reason: '',
  });
  protected readonly typed = injectFormValue(this.form);
  protected readonly session = injectLoader(() => this.load(this.request()));
  protected readonly filled = onceLoaded(this.session.value, (loaded) => this.fill(loaded));

  protected readonly scope = linkedSignal(() => this.request().scope ?? 'one');
  protected readonly scopes = computed(() => {
    const session = this.session.value();
    const scopes = session ? distinctScopes(session.sessions, session.session, this.scope()) : [];
    return scopes.map(({ scope, count }) => ({
      value: scope,
      label: this.t().scopes[scope](count),
    }));
  });
  protected readonly inScope = computed(() => {
    const session = this.session.value();
    return session ? sessionsInScope(session.sessions, session.session, this.scope()) : [];
  });
  protected readonly soleNurseId = computed(() => {
    const [first, ...others] = this.inScope().map((session) => session.nurseId);
    return others.every((nurseId) => nurseId === first) ? first : null;
  });
  /** Of each package that the change reaches, unless that is every day. */
  protected readonly weekdays = computed(() =>
    (this.session.value()?.packages ?? [])
      .filter(
        ({ id, weekdays }) =>
          weekdays.length < 7 && this.inScope().some((one) => one.packageId === id),
      )
      .map(({ weekdays }) => weekdays),
  );

  protected readonly alternates = signal<readonly ChosenNurse[]>([]);
  private readonly proposal = computed(() => this.propose());
  protected readonly preview = injectPreview(this.session, () => ({
    changes: this.proposal().visits,
    nurse: this.typed().nurse,
    alternates: this.alternates(),
  }));
  protected readonly question = computed(() =>
    questionAbout(
      this.session.value()?.customer.id ?? '',
      turnOf(this.preview.rows(), 0, this.alternates().length + 1),
    ),
  );
  protected readonly mayPublish = computed(
    () => this.typed().nurse?.nurseId === null && this.preview.mayPublish(),
  );
  /** Overlapping visits stop a new offer, and end one that is open. */
  protected readonly overlap = computed((): 'withdrawsOffer' | 'overlapsItself' | null => {
    if (!this.preview.overlapsItself()) return null;
    if (this.session.value()?.customer.openOfferId) return 'withdrawsOffer';
    return this.typed().publish && this.mayPublish() ? 'overlapsItself' : null;
  });
  /** The main nurse whom this change could replace. */
  protected readonly outgoing = computed(() => {
    const [customer, { nurse }] = [this.session.value()?.customer, this.typed()];
    if (!nurse || !customer?.nurseName || nurse.nurseId === customer.nurseId) return null;
    return this.names.full(customer.nurseId, customer.nurseName);
  });

  /** What the change amounts to, for the button and the toast. */
  protected readonly deed = computed(() => {
    const { nurse, publish } = this.typed();
    const { kind } = this.request();
    if (kind === 'cancel') return 'cancel';
    const moves = kind === 'move' && this.preview.included().every((row) => row.moved);
    if (!nurse || moves) return 'move';
    if (nurse.nurseId) return 'reassign';
    return publish && this.mayPublish() && this.overlap() !== 'withdrawsOffer'
      ? 'offer'
      : 'unassign';
  });

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: TypedMove,
    send: ({ reason }, options) => this.send(reason, options),
    explain: ({ code }) => {
      void this.session.reload();
      void this.preview.loader.reload();
      return code === 'stale' || code === 'wrong_status' ? this.t().outdated : undefined;
    },
  });

  private sent?: { visits: ScheduleChange['visits']; done: string };

  constructor() {
    // After a lost reply, a schedule that is loaded again may show the change, and leave nothing to retry.
    effect(() => {
      const sessions = this.session.value()?.sessions ?? [];
      if (this.saving.canRetry() && this.sent && isCarriedOut(this.sent.visits, sessions))
        untracked(() => this.finish());
    });
    const usuallyHandsOver = computed(() => {
      const { customer, sessions = [] } = this.session.value() ?? {};
      return isHandover(customer?.nurseId ?? null, sessions, this.question().sessionIds ?? []);
    });
    effect(() => {
      const handover = usuallyHandsOver();
      untracked(() => this.form.patchValue({ handover }));
    });
    afterRenderEffect(() => {
      const field = this.nurseField();
      if (this.request().kind === 'reassign') untracked(() => void field?.pick());
    });
  }

  private async load({ sessionId, nurseId }: ChangeRequest): Promise<Loaded> {
    const [session, profile] = await Promise.all([
      withRhythms(this.api, loadSessionInSchedule(this.api, sessionId)),
      nurseId ? this.api.call(getNurse, { params: { id: nurseId } }) : null,
    ]);
    const isNew = nurseId !== undefined && nurseId !== session.session.nurseId;
    const wanted = isNew || this.request().kind === 'offer';
    const nurse = { nurseId: nurseId ?? null, nurseName: profile?.fullName ?? null };
    return { ...session, nurse: wanted ? nurse : null };
  }

  private fill({ session, nurse }: Loaded): void {
    const { startAt = session.startAt } = this.request();
    this.form.patchValue({ ...timingOf(session), ...startOf({ startAt }), nurse });
  }

  private propose(): Pick<ScheduleChange, 'visits' | 'patterns'> {
    const [session, { kind }] = [this.session.value(), this.request()];
    if (kind === 'cancel') return { visits: cancelling(this.inScope()) };
    // Where no time is asked for, one that a colleague has set meanwhile must stand.
    const timing = kind !== 'move' && session ? timingOf(session.session) : {};
    const move = TypedMove.safeParse({ ...this.typed(), ...timing, reason: '' }).data;
    if (!session || !move) return { visits: [] };
    const target = { ...move, nurseId: this.typed().nurse?.nurseId };
    return updating(this.inScope(), session.session, target, session);
  }

  /** Left out, the server decides; so a box that she has unticked must say that the main nurse stays. */
  private mainNurseId(): string | null | undefined {
    if (!this.outgoing()) return undefined;
    if (this.typed().handover) return this.typed().nurse?.nurseId;
    return this.form.controls.handover.dirty ? this.session.value()?.customer.nurseId : undefined;
  }

  private async send(reason: string | null, options: SendOptions): Promise<void> {
    const { publish } = this.typed();
    const sessions = this.preview.sessions();
    this.sent = { visits: sessions, done: this.t().done[this.deed()](sessions.length) };
    const body = {
      visits: sessions,
      patterns: this.proposal().patterns,
      reason,
      mainNurseId: this.mainNurseId(),
      publish: publish && this.mayPublish() && !this.overlap(),
    };
    await this.api.call(applyChange, { params: { id: this.question().customerId }, body }, options);
    this.finish();
  }

  private finish(): void {
    if (this.sent) this.toasts.show(this.sent.done);
    this.sent = undefined;
    this.dialog.close(true);
  }
}
