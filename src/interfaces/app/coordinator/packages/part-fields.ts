import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { FormArray, FormControl, FormGroup } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { serviceTypes } from '#types/sessions/service';
import { limits } from '#shared/limits';
import { priceMessages } from '#shared/messages/billing/desk';
import { termMessages } from '#shared/messages/core/terms';
import { namedPackageMessages } from '#shared/messages/packages/named-packages';
import { usualMinutes } from '#lib/packages/typed-package';
import { partAfter, type PricedPart, type TypedPart } from '#lib/packages/typed-parts';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { DurationField } from '../booking/times/duration-field';
import { SelectField } from '#interfaces/app/ui/fields/select-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';

type PartControls = FormGroup<{ [Key in keyof PricedPart]: FormControl<PricedPart[Key]> }>;

function partControls(part: PricedPart): PartControls {
  const service = new FormControl(part.service, { nonNullable: true });
  const count = new FormControl(part.count, { nonNullable: true });
  const durationMin = new FormControl(part.durationMin, { nonNullable: true });
  service.valueChanges.subscribe((chosen) => {
    if (service.dirty && !durationMin.dirty) durationMin.setValue(String(usualMinutes[chosen]));
  });
  const price = new FormControl(part.price, { nonNullable: true });
  return new FormGroup({ service, count, durationMin, price });
}

export type PartsArray = FormArray<PartControls>;

export function partsArray(): PartsArray {
  return new FormArray<PartControls>([]);
}

/** Grows or shrinks the list to fit a record or a draft. */
export function fillParts(array: PartsArray, parts: readonly PricedPart[]): void {
  array.clear({ emitEvent: false });
  for (const part of parts) array.push(partControls(part), { emitEvent: false });
  array.updateValueAndValidity();
}

/** Services that follow each other on a day, each with its count and length. */
@Component({
  selector: 'app-part-fields',
  imports: [AmountField, DurationField, Icon, IonButton, SelectField, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @for (part of rows(); track part) {
      @let service = terms().shortServices[typed()[$index]?.service ?? 'newborn_bath'];
      <div class="stack" role="group" [attr.aria-label]="service">
        <div class="service">
          <app-select-field
            class="grow"
            [control]="part.controls.service"
            [label]="$first && !after() ? t().service : t().nextService"
            [choices]="services()"
            [errors]="{ invalid: t().serviceTwice }"
          />
          @if ($count > 1 || after()) {
            <ion-button
              fill="clear"
              class="tone-grey"
              [attr.aria-label]="t().removePart(service)"
              (click)="remove($index)"
            >
              <ion-icon slot="icon-only" name="trash" />
            </ion-button>
          }
        </div>
        <div class="columns">
          <app-text-field
            kind="integer"
            [control]="part.controls.count"
            [label]="t().count"
            [errors]="{ out_of_range: t().countRange(limits.sessionsPerRequest) }"
          />
          <app-duration-field
            [control]="part.controls.durationMin"
            [label]="t().duration"
            [errors]="{ out_of_range: t().durationRange(limits.sessionMinutes.min) }"
          />
        </div>
        @if (priced()) {
          <app-amount-field optional [control]="part.controls.price" [label]="prices().partPrice" />
        }
      </div>
    }
    @if (next(); as part) {
      <ion-button fill="clear" (click)="add(part)">
        <ion-icon slot="start" name="add" /> {{ t().addPart }}
      </ion-button>
    }
  `,
  styles: `
    .service {
      display: flex;
      align-items: start;
      gap: 4px;
    }
    .service ion-button {
      flex: none;
      margin-top: 1.6rem;
    }
  `,
})
export class PartFields {
  readonly control = input.required<PartsArray>();
  /** The control's value, as the form's signal has it. */
  readonly typed = input.required<readonly TypedPart[]>();
  /** A service that comes before these, and has fields of its own. */
  readonly after = input<TypedPart>();
  /** For the price list, where each has a price. */
  readonly priced = input(false);

  protected readonly t = injectMessages(namedPackageMessages);
  protected readonly terms = injectMessages(termMessages);
  protected readonly prices = injectMessages(priceMessages);
  protected readonly limits = limits;
  protected readonly services = computed(() => choicesOf(serviceTypes, this.terms().services));
  protected readonly rows = computed(() => this.control().controls.slice(0, this.typed().length));
  protected readonly next = computed(() => partAfter([this.after() ?? [], this.typed()].flat()));

  protected add(part: PricedPart): void {
    this.control().markAsDirty();
    this.control().push(partControls(part));
  }

  protected remove(index: number): void {
    this.control().markAsDirty();
    this.control().removeAt(index);
  }
}
