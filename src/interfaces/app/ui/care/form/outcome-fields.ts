import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  input,
  signal,
  type TemplateRef,
} from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { debounceTime, switchMap } from 'rxjs';
import { babySigns, type Readings } from '#types/care/outcome';
import type { ServiceType } from '#types/sessions/service';
import { alertMessages } from '#shared/messages/care/alerts';
import { findingMessages } from '#shared/messages/care/findings';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { isBabySign, judgeOutcome, levelOf } from '#lib/care/alerts';
import { describeBaby, urgentFirst } from '#lib/care/describe';
import { adultSignsFor, babiesInCare, type CareSubjects, isMotherCare } from '#lib/care/subjects';
import {
  readingUnits,
  readOutcome,
  typedBabies,
  type TypedOutcome,
  weightToConfirm,
} from '#lib/care/typed-outcome';
import type { Occasion } from '#lib/care/weights';
import { isAdultCare } from '#lib/customers/babies';
import { Connectivity } from '#services/device/core/connectivity';
import { Haptics } from '#services/device/platform/haptics';
import { CheckboxField } from '../../fields/checkbox-field';
import { NotesField } from '../../fields/notes-field';
import { TextField } from '../../fields/text-field';
import { injectPainted } from '../../page/painted';
import { Badge } from '../../parts/badge';
import { injectLanguage, injectMessages } from '../../text/messages';
import { CareWarning } from '../care-warning';
import { DangerSignsField } from './danger-signs-field';
import type { OutcomeControls } from './outcome-controls';
import { type BabyRow, ReadingsFields } from './readings-fields';
import { VitalsFields } from './vitals-fields';

/** A pulse of 80 is 8 for a moment. Vitals are judged once the typing has paused. */
const VITALS_SETTLE_MS = 700;

/** Next to what caused it. A number is the position of the baby among whose signs it stands. */
type WarningPlace = 'readings' | 'motherVitals' | 'adultSigns' | 'end' | number;

/** The fields of an outcome or an observation, in the words of its service, with the warning while typing. */
@Component({
  selector: 'app-outcome-fields',
  imports: [
    Badge,
    CareWarning,
    CheckboxField,
    DangerSignsField,
    IonAccordion,
    IonAccordionGroup,
    IonItem,
    IonLabel,
    NgTemplateOutlet,
    NotesField,
    ReadingsFields,
    TextField,
    VitalsFields,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './outcome-fields.html',
  styles: ':host { gap: 16px; }',
})
export class OutcomeFields {
  /** The `controls` of a form made with `outcomeControls()`. */
  readonly controls = input.required<OutcomeControls>();
  readonly service = input.required<ServiceType>();
  /** The customer. Without her there is one baby, with no name. */
  readonly customer = input<CareSubjects | null>();
  readonly lastReadings = input<readonly Readings[]>([]);
  /** With it, a weight is set against the last week's. */
  readonly occasion = input<Occasion>();
  /** Stands in an urgent warning, and says itself whether the office knows. */
  readonly tellOffice = input<TemplateRef<unknown>>();
  /** What to say when too little is filled in, if not the usual. */
  readonly requiredText = input<string>();

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly language = injectLanguage();
  private readonly form = computed(() => this.controls().motherNotes.root);
  private readonly lastEvent = toSignal(
    toObservable(this.form).pipe(switchMap((form) => form.events)),
  );
  private readonly babies = computed(() => babiesInCare(this.customer(), this.service()));

  protected readonly t = injectMessages(outcomeMessages);
  protected readonly alertWords = injectMessages(alertMessages);
  protected readonly findingWords = injectMessages(findingMessages);
  protected readonly online = inject(Connectivity).online;
  protected readonly babySigns = babySigns;
  protected readonly unfolded = signal(false);
  protected readonly painted = injectPainted();
  protected readonly adult = computed(() => isAdultCare(this.service()));
  protected readonly notesFirst = computed(() => isMotherCare(this.service()));
  protected readonly babyNames = computed(() => this.babies().map((baby) => baby.babyName));
  protected readonly typed = computed(() => {
    this.lastEvent();
    return this.form().getRawValue() as TypedOutcome;
  });
  private readonly settledVitals = toSignal(
    toObservable(computed(() => this.typed().vitals)).pipe(debounceTime(VITALS_SETTLE_MS)),
  );
  readonly findings = computed(() => {
    const vitals = this.settledVitals();
    const typed = { ...this.typed(), ...(vitals && { vitals }) };
    const rows = typedBabies(typed);
    // Until a fall is confirmed, the form asks about it instead.
    return judgeOutcome(readOutcome(typed), this.babies(), this.occasion()).filter(
      ({ kind, baby = 0 }) =>
        kind !== 'weight_fall' || !weightToConfirm(rows[baby] ?? typed, baby, this.occasion()),
    );
  });
  protected readonly warnsAt = computed((): WarningPlace => {
    const [first] = urgentFirst(this.findings());
    if (first?.kind !== 'danger_sign')
      return first?.adult === 'mother' ? 'motherVitals' : 'readings';
    if (!this.unfolded()) return 'end';
    const isBabys = first.sign && !this.typed().dangerSigns.includes(first.sign);
    return isBabys ? (first.baby ?? 0) : 'adultSigns';
  });
  protected readonly foldedCount = computed(() => {
    const typed = this.typed();
    const signs = [typed.dangerSigns, ...typedBabies(typed).map((baby) => baby.babySigns)].flat();
    return signs.length + (typed.issues.trim() ? 1 : 0);
  });
  protected readonly vitalsCount = computed(
    () => Object.values(this.typed().vitals).filter((text) => text.trim()).length,
  );
  protected readonly adultSignList = computed(() => adultSignsFor(this.service()));
  /** A report or a draft of 1.0.0 may hold a baby's signs that name no baby. */
  protected readonly unnamedSigns = computed(() => this.typed().dangerSigns.filter(isBabySign));
  protected readonly unnamedBaby = computed(() => {
    const { whichBaby, subjects } = this.findingWords();
    return this.babies().length > 1 ? whichBaby : subjects.baby;
  });
  /** With no baby left in care, no phrase may speak of one. */
  protected readonly phrases = computed(() =>
    this.adult() || this.rows().length > 0 ? (this.t().phrases[this.service()] ?? []) : [],
  );
  protected readonly notesErrors = computed(() => {
    const words = this.requiredText() ?? (this.rows().length === 0 && this.t().careNotesRequired);
    return words ? { outcome_required: words } : {};
  });

  /** A baby who has left care is not asked about, but what the form holds of her is never hidden. */
  protected readonly rows = computed((): BabyRow[] => {
    const others = this.controls().otherBabies.controls.map((group) => group.controls);
    const allTyped = typedBabies(this.typed());
    return [this.controls(), ...others].flatMap((controls, position) => {
      const [baby, typed] = [this.babies()[position], allTyped[position]];
      if (!typed) return [];
      const { babyWeightG, babyTempC, babySigns } = controls;
      const isInUse = [babyWeightG, babyTempC, babySigns].some(
        ({ value, dirty }) => dirty || value.length > 0,
      );
      if ((!baby || baby.babyAway) && !isInUse) return [];
      const alarming = this.findings().some(
        (finding) => finding.baby === position && ['fever', 'cold'].includes(finding.kind),
      );
      const name = describeBaby(this.babyNames(), position, this.language());
      return { position, name, controls, typed, alarming };
    });
  });

  constructor() {
    const haptics = inject(Haptics);
    const isUrgent = computed(() => levelOf(this.findings()) === 'urgent');
    effect(() => {
      if (isUrgent()) haptics.warning();
    });
  }

  /** A reading that the record cannot hold may still be true, so it is kept as typed. */
  protected moveToIssues({ controls, name: baby }: BabyRow, name: keyof Readings): void {
    const { issues, tempOutOfRange } = this.controls();
    const reading = `${controls[name].value.trim()} ${readingUnits[name]}`;
    const line = this.t().movedReading(baby, this.t().readings[name], reading);
    issues.markAsDirty();
    issues.setValue(`${issues.value.trim()}\n${line}`.trim());
    if (name === 'babyTempC') tempOutOfRange.setValue(true);
    controls[name].setValue('');
    this.unfolded.set(true);
  }

  /** The fields inside send `ionChange` too. */
  protected followFold({ target, currentTarget, detail }: CustomEvent<{ value: unknown }>): void {
    if (target === currentTarget) this.unfolded.set(Boolean(detail.value));
  }

  /** Enter after the weight must lead to the temperature, and not save half a report. */
  protected focusNext(event: Event): void {
    if (!(event.target instanceof HTMLInputElement)) return;
    event.preventDefault();
    const group = event.target.closest('app-vitals-fields')
      ? 'app-vitals-fields'
      : 'app-readings-fields';
    const boxes = [...this.host.querySelectorAll<HTMLElement>(`${group} input`)];
    const next = boxes[boxes.indexOf(event.target) + 1];
    if (next) next.focus();
    else event.target.blur();
  }
}
