import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { formMessages } from '#shared/messages/core/forms';
import { districts, HO_CHI_MINH_CITY } from '#shared/places/districts';
import { provinces } from '#shared/places/provinces';
import { toggled } from '#lib/core/toggled';
import { districtName } from '#lib/places/district-name';
import { type DistrictMatch, searchDistricts } from '#lib/places/district-search';
import { isServed, serviceAreaOf } from '#lib/places/service-area';
import { CompanyStore } from '#services/device/company/company-store';
import { EmptyState } from '../loading/empty-state';
import { Dialog } from '../overlays/dialog';
import { DialogRef } from '../overlays/dialogs';
import { Icon } from '../parts/icon';
import { SearchBox } from '../parts/search-box';
import { injectLanguage, injectMessages } from '../text/messages';

@Component({
  selector: 'app-district-picker',
  imports: [
    Dialog,
    EmptyState,
    Icon,
    IonButton,
    IonCheckbox,
    IonItem,
    IonLabel,
    IonList,
    SearchBox,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './district-picker.html',
})
export class DistrictPicker {
  readonly heading = input.required<string>();
  readonly codes = input.required<string[]>();
  /** Given for a choice of several: each tick counts at once, however the picker is closed. */
  readonly onChange = input<(codes: string[]) => void>();
  /** For choosing what the company serves: every district of these provinces is offered. */
  readonly wholeProvinces = input<string[]>();

  readonly dialog = inject<DialogRef<DistrictMatch>>(DialogRef);
  private readonly language = injectLanguage();
  private readonly company = inject(CompanyStore).company;
  protected readonly t = injectMessages(formMessages);
  protected readonly query = signal('');
  protected readonly ticked = linkedSignal(() => this.codes());

  private readonly area = computed(() => {
    const whole = this.wholeProvinces();
    const company = this.company();
    // A copy of the company that 1.0.0 saved has no districts.
    return whole
      ? { provinces: whole, districts: [] }
      : {
          provinces: company?.provinces ?? [HO_CHI_MINH_CITY],
          districts: company?.districts ?? [],
        };
  });
  private readonly served = computed(() => [...serviceAreaOf(this.area()), ...this.codes()]);

  /** A district chosen earlier stays on the list, so it can be unticked once no longer served. */
  private readonly provinceCodes = computed(() => [
    ...new Set([
      ...this.area().provinces,
      ...this.codes().flatMap((code) => districts.get(code)?.province ?? []),
    ]),
  ]);

  protected readonly rows = computed(() =>
    searchDistricts(this.query(), this.provinceCodes(), (code) =>
      isServed(code, this.served()),
    ).map((match) => ({
      match,
      code: match.district.code,
      name: districtName(match.district.code, this.language()),
      detail: this.detailOf(match),
    })),
  );

  protected choose(match: DistrictMatch | undefined): void {
    if (!match) return;
    if (this.onChange()) this.tick(toggled(this.ticked(), match.district.code));
    else this.dialog.close(match);
  }

  protected tickAll(): void {
    this.tick(this.rows().map((row) => row.code));
  }

  protected tick(codes: string[]): void {
    this.ticked.set(codes);
    this.onChange()?.(codes);
  }

  private detailOf({ district, ward, alias }: DistrictMatch): string {
    return [
      ward && this.t().ward(ward.name),
      alias && this.t().formerly(alias),
      this.provinceCodes().length > 1 && provinces.get(district.province),
    ]
      .filter(Boolean)
      .join(' · ');
  }
}
