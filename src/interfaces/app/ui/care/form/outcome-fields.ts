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
} from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { switchMap } from 'rxjs';
import type { Readings } from '#types/care/outcome';
import type { ServiceType } from '#types/sessions/service';
import { alertMessages } from '#shared/messages/care/alerts';
import { findingMessages } from '#shared/messages/care/findings';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { judgeOutcome, levelOf } from '#lib/care/alerts';
import { describeBaby, urgentFirst } from '#lib/care/describe';
import { babiesInCare, type CareSubjects, isMotherCare } from '#lib/care/subjects';
import {
  readingNames,
  readingParsers,
  readingUnits,
  readOutcome,
  type TypedOutcome,
} from '#lib/care/typed-outcome';
import { isAdultCare } from '#lib/customers/babies';
import { Connectivity } from '#services/device/core/connectivity';
import { Haptics } from '#services/device/platform/haptics';
import { CheckboxField } from '../../fields/checkbox-field';
import { NotesField } from '../../fields/notes-field';
import { TextField } from '../../fields/text-field';
import { Badge } from '../../parts/badge';
import { injectLanguage, injectMessages } from '../../text/messages';
import { CareWarning } from '../care-warning';
import { DangerSignsField } from './danger-signs-field';
import type { OutcomeControls, ReadingControls } from './outcome-controls';
import { ReadingsFields } from './readings-fields';

interface BabyRow {
  controls: ReadingControls;
  baby: string;
  alarming: boolean;
  outOfRange: (keyof Readings)[];
}

/** The fields of a completed visit, in the words of its service, with the warning while typing. */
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
  protected readonly unfolded = signal(false);
  protected readonly adult = computed(() => isAdultCare(this.service()));
  protected readonly notesFirst = computed(() => isMotherCare(this.service()));
  protected readonly babyNames = computed(() => this.babies().map((baby) => baby.babyName));
  protected readonly typed = computed(() => {
    this.lastEvent();
    return this.form().getRawValue() as TypedOutcome;
  });
  protected readonly findings = computed(() =>
    judgeOutcome(readOutcome(this.typed()), this.babies()),
  );
  /** The warning stands next to what caused it: under the readings, or else under the signs. */
  protected readonly warnsAtReadings = computed(() =>
    urgentFirst(this.findings())
      .slice(0, 1)
      .some(({ kind }) => kind !== 'danger_sign'),
  );
  protected readonly foldedCount = computed(
    () => this.typed().dangerSigns.length + (this.typed().issues.trim() ? 1 : 0),
  );

  protected readonly rows = computed((): BabyRow[] => {
    const others = this.controls().otherBabies.controls.map((group) => group.controls);
    const findings = this.findings();
    return [this.controls(), ...others].slice(0, this.babies().length).map((controls, index) => ({
      controls,
      baby: describeBaby(this.babyNames(), index, this.language()),
      alarming: findings.some(({ baby, level }) => baby === index && level === 'urgent'),
      outOfRange: readingNames.filter((name) => {
        const { value, touched } = controls[name];
        return touched && readingParsers[name](value).error === 'out_of_range';
      }),
    }));
  });

  constructor() {
    const haptics = inject(Haptics);
    const isUrgent = computed(() => levelOf(this.findings()) === 'urgent');
    effect(() => {
      if (isUrgent()) haptics.warning();
    });
  }

  /** A reading that the record cannot hold may still be true, so it is kept as typed. */
  protected moveToIssues({ controls, baby }: BabyRow, name: keyof Readings): void {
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
    const boxes = [...this.host.querySelectorAll<HTMLElement>('app-readings-fields input')];
    const next = boxes[boxes.indexOf(event.target) + 1];
    if (next) next.focus();
    else event.target.blur();
  }
}
