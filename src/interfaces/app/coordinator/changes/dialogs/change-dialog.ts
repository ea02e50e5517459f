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
  untracked,
  viewChild,
} from '@angular/core';
import { FormControl, NonNullableFormBuilder } from '@angular/forms';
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
import { cancelling, updating } from '#lib/desk/changes/requests';
import { type ChosenNurse, questionAbout } from '#lib/desk/changes/rows';
import {
  type ChangeScope,
  distinctScopes,
  isHandover,
  packagesOf,
  visitsInScope,
} from '#lib/desk/changes/scope';
import { weekdaysOf } from '#lib/desk/changes/shift';
import { startOf, timingOf, TypedMove } from '#lib/desk/changes/typed-plan';
import { Api } from '#services/device/api/api';
import { reviewMessages } from '#shared/messages/coordinator/change-review';
import { changeMessages } from '#shared/messages/coordinator/changes';
import type { VisitChange } from '#types/sessions/change';
import { applyChange } from '#types/contract/sessions/changes';
import { getNurse } from '#types/contract/people/nurses';
import { type Closures, loadVisit, type Visit, withClosures } from '../family';
import { NurseField } from '../nurse-field';
import { onceLoaded } from '../once-loaded';
import { injectReview } from '../review/review';
import { ReviewList } from '../review/review-list';
import { ReviewSubmit } from '../review/review-submit';
import { FreeTimes } from '../times/free-times';
import { MoveFields } from '../times/move-fields';
import { VisitTitlePipe } from './visit-title-pipe';
import { TwoPanes } from './two-panes';

export interface ChangeRequest {
  kind: 'move' | 'reassign' | 'offer' | 'cancel';
  sessionId: string;
  scope?: ChangeScope;
  startAt?: string;
  nurseId?: string | null;
}

type Loaded = Visit & Closures & { nurse: ChosenNurse | null };

/** Moves, reassigns, offers again or cancels one visit, the remaining ones or a package. */
@Component({
  selector: 'app-change-dialog',
  imports: [
    CheckboxField,
    Dialog,
    Form,
    FreeTimes,
    LoadState,
    MoveFields,
    NgTemplateOutlet,
    NotesField,
    Notice,
    NurseField,
    ReviewList,
    ReviewSubmit,
    TwoPanes,
    Segment,
    VisitTitlePipe,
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
  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  private readonly nurseField = viewChild(NurseField);
  protected readonly t = injectMessages(changeMessages);
  protected readonly words = injectMessages(reviewMessages);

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
  protected readonly visit = injectLoader(() => this.load(this.request()));
  protected readonly filled = onceLoaded(this.visit.value, (loaded) => this.fill(loaded));

  protected readonly scope = linkedSignal(() => this.request().scope ?? 'one');
  protected readonly scopes = computed(() => {
    const visit = this.visit.value();
    const scopes = visit ? distinctScopes(visit.sessions, visit.session, this.scope()) : [];
    return scopes.map(({ scope, count }) => ({
      value: scope,
      label: this.t().scopes[scope](count),
    }));
  });
  protected readonly inScope = computed(() => {
    const visit = this.visit.value();
    return visit ? visitsInScope(visit.sessions, visit.session, this.scope()) : [];
  });
  protected readonly soleNurseId = computed(() => {
    const [first, ...others] = this.inScope().map((visit) => visit.nurseId);
    return others.every((nurseId) => nurseId === first) ? first : null;
  });
  protected readonly weekdays = computed(() => {
    const { sessions = [], closures = [] } = this.visit.value() ?? {};
    return weekdaysOf(packagesOf(this.inScope(), sessions), closures);
  });

  protected readonly review = injectReview(this.visit, () => ({
    changes: this.propose(),
    nurse: this.typed().nurse,
  }));
  protected readonly question = computed(() =>
    questionAbout(this.visit.value()?.customer.id ?? '', this.review.rows()),
  );
  protected readonly mayPublish = computed(
    () => this.typed().nurse?.nurseId === null && this.review.mayPublish(),
  );
  /** Overlapping visits stop a new offer, and end one that is open. */
  protected readonly overlap = computed((): 'withdrawsOffer' | 'overlapsItself' | null => {
    if (!this.review.overlapsItself()) return null;
    if (this.visit.value()?.customer.openOfferId) return 'withdrawsOffer';
    return this.typed().publish && this.mayPublish() ? 'overlapsItself' : null;
  });
  /** The main nurse whom this change could replace. */
  protected readonly outgoing = computed(() => {
    const [customer, { nurse }] = [this.visit.value()?.customer, this.typed()];
    return nurse && nurse.nurseId !== customer?.nurseId ? customer?.nurseName : null;
  });

  /** What the change amounts to, for the button and the toast. */
  protected readonly deed = computed(() => {
    const { nurse, publish } = this.typed();
    const { kind } = this.request();
    if (kind === 'cancel') return 'cancel';
    const moves = kind === 'move' && this.review.included().every((row) => row.moved);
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
      void this.visit.reload();
      void this.review.preview.reload();
      return code === 'stale' || code === 'wrong_status' ? this.t().outdated : undefined;
    },
  });

  constructor() {
    const usuallyHandsOver = computed(() => {
      const { customer, sessions = [] } = this.visit.value() ?? {};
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
    const [visit, profile] = await Promise.all([
      withClosures(this.api, loadVisit(this.api, sessionId)),
      nurseId ? this.api.call(getNurse, { params: { id: nurseId } }) : null,
    ]);
    const isNew = nurseId !== undefined && nurseId !== visit.session.nurseId;
    const wanted = isNew || this.request().kind === 'offer';
    const nurse = { nurseId: nurseId ?? null, nurseName: profile?.fullName ?? null };
    return { ...visit, nurse: wanted ? nurse : null };
  }

  private fill({ session, nurse }: Loaded): void {
    const { startAt = session.startAt } = this.request();
    this.form.patchValue({ ...timingOf(session), ...startOf({ startAt }), nurse });
  }

  private propose(): VisitChange[] {
    const [visit, { kind }] = [this.visit.value(), this.request()];
    if (kind === 'cancel') return cancelling(this.inScope());
    // Where no time is asked for, one that a colleague has set meanwhile must stand.
    const timing = kind !== 'move' && visit ? timingOf(visit.session) : {};
    const move = TypedMove.safeParse({ ...this.typed(), ...timing, reason: '' }).data;
    if (!visit || !move) return [];
    const target = { ...move, weekdays: this.weekdays(), nurseId: this.typed().nurse?.nurseId };
    return updating(this.inScope(), visit.session, target, visit.closures);
  }

  private async send(reason: string | null, options: SendOptions): Promise<void> {
    const { nurse, handover, publish } = this.typed();
    const visits = this.review.visits();
    const done = this.t().done[this.deed()](visits.length);
    const body = {
      visits,
      reason,
      mainNurseId: handover && this.outgoing() ? nurse?.nurseId : undefined,
      publish: publish && this.mayPublish() && !this.overlap(),
    };
    await this.api.call(applyChange, { params: { id: this.question().customerId }, body }, options);
    this.toasts.show(done);
    this.dialog.close(true);
  }
}
