import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonChip } from '@ionic/angular/ion-chip';
import { type CalendarFilter, NO_NURSE, sessionStates } from '#types/calendar/calendar';
import { getNurse } from '#types/contract/nurses';
import { serviceTypes } from '#types/sessions/service';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { termMessages } from '#shared/messages/core/terms';
import { districtName } from '#lib/places/district-name';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectActionSheet } from '#interfaces/app/ui/overlays/action-sheet';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Chip } from '#interfaces/app/ui/parts/chip';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { serviceIcon } from '#interfaces/app/ui/parts/tone';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import { stateLook } from '../sessions/session-look';
import { NurseChooser } from './nurse-chooser';

type FilterName = keyof CalendarFilter;

/** A chip for each filter. One that is set shows its value, and a tap clears it. */
@Component({
  selector: 'app-calendar-filters',
  imports: [Chip, Icon, IonChip],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (chip of chips(); track chip.name) {
      <ion-chip
        appChip
        [attr.aria-pressed]="chip.isSet"
        (click)="chip.isSet ? changed.emit([chip.name, undefined]) : choose(chip.name)"
      >
        {{ chip.label }} <ion-icon class="small" [name]="chip.isSet ? 'close' : 'down'" />
      </ion-chip>
    }
  `,
  styles: `
    :host {
      display: flex;
      gap: 8px;
      margin: -5px calc(-1 * var(--gutter));
      padding: 5px var(--gutter);
      overflow-x: auto;
      scrollbar-width: none;
    }
    ion-chip {
      flex: none;
      font-size: var(--text-sm);
    }
  `,
})
export class CalendarFilters {
  readonly filter = input.required<CalendarFilter>();
  readonly changed = output<[FilterName, string | undefined]>();

  private readonly names = inject(DeskNames);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly chooseAmong = injectActionSheet();
  private readonly language = injectLanguage();
  private readonly t = injectMessages(deskCalendarMessages);
  private readonly terms = injectMessages(termMessages);
  private readonly nurseId = computed(() => this.filter().nurseId);
  private readonly nurse = injectLoader(async () => {
    const id = this.nurseId();
    return id && id !== NO_NURSE ? this.api.call(getNurse, { params: { id } }) : null;
  });

  protected readonly chips = computed(() => {
    const t = this.t();
    const { nurseId, district, service, state } = this.filter();
    const nurse = this.nurse.value();
    const values: Record<FilterName, string | undefined> = {
      nurseId:
        nurseId === NO_NURSE
          ? t.noNurse
          : nurse && nurse.userId === nurseId
            ? this.names.short(nurse.userId, nurse.fullName)
            : '',
      district: district && districtName(district, this.language()),
      service: service && this.terms().shortServices[service],
      state: state && t.states[state],
    };
    return (Object.keys(values) as FilterName[]).map((name) => ({
      name,
      isSet: this.filter()[name] !== undefined,
      label: values[name] || t.filters[name],
    }));
  });

  protected async choose(name: FilterName): Promise<void> {
    const value = await this.ask(name, this.t().filters[name]);
    if (value) this.changed.emit([name, value]);
  }

  private async ask(name: FilterName, heading: string): Promise<string | undefined> {
    const { dialogs } = this;
    switch (name) {
      case 'nurseId': {
        const others = [{ id: NO_NURSE, fullName: this.t().noNurse }];
        return (await dialogs.open(NurseChooser, { heading, others }))?.id;
      }
      case 'district': {
        const { DistrictPicker } = await import('#interfaces/app/ui/places/district-picker');
        return (await dialogs.open(DistrictPicker, { heading, codes: [] }))?.district.code;
      }
      case 'service': {
        const { services } = this.terms();
        const choices = serviceTypes.map((value) => ({
          value,
          label: services[value],
          icon: serviceIcon(value),
        }));
        return this.chooseAmong({ heading, choices });
      }
      case 'state': {
        const { states } = this.t();
        const choices = sessionStates.map((value) => ({
          value,
          label: states[value],
          icon: stateLook(value).icon,
        }));
        return this.chooseAmong({ heading, choices });
      }
    }
  }
}
