import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { getHolidays, setHoliday } from '#types/contract/holidays';
import type { Holiday } from '#types/holidays/holiday';
import { holidayMessages } from '#shared/messages/holidays/holidays';
import { Account } from '#services/device/accounts/account';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { HolidayDialog } from './holiday-dialog';

@Component({
  selector: 'app-holidays-page',
  imports: [
    DayPipe,
    Icon,
    IonButton,
    IonItem,
    IonLabel,
    IonList,
    IonToggle,
    LoadState,
    Notice,
    Page,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/settings" [heading]="t().title" [refresh]="holidays">
      <div toolbar class="spread">
        <ion-button fill="outline" [attr.aria-label]="t().earlier" (click)="year.set(year() - 1)">
          <ion-icon slot="icon-only" name="back" />
        </ion-button>
        <h2 class="title numeric" aria-live="polite">{{ year() }}</h2>
        <ion-button fill="outline" [attr.aria-label]="t().later" (click)="year.set(year() + 1)">
          <ion-icon slot="icon-only" name="forward" />
        </ion-button>
      </div>
      <p class="muted">{{ t().purpose }} {{ isOwner() ? '' : t().ownersOnly }}</p>
      <app-load-state [loader]="holidays" />
      @if (holidays.value(); as list) {
        @if (!list.hasLunarDays) {
          <app-notice tone="amber">{{ t().noLunarDays }}</app-notice>
        }
        <ion-list>
          @for (holiday of list.days; track holiday.day) {
            <ion-item>
              <ion-toggle
                [checked]="holiday.counts"
                [disabled]="!isOwner()"
                (ionChange)="toggle(holiday, $event.target)"
              >
                <ion-label>
                  {{ holiday.day | day: 'long' }}
                  <p>
                    {{ holiday.name ?? (holiday.occasion ? t().occasions[holiday.occasion] : '') }}
                  </p>
                </ion-label>
              </ion-toggle>
            </ion-item>
          }
        </ion-list>
      }
      @if (isOwner()) {
        <ion-button footer class="main" (click)="add()">
          <ion-icon slot="start" name="add" /> {{ t().add }}
        </ion-button>
      }
    </app-page>
  `,
})
export class HolidaysPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly me = inject(Account).me;
  private readonly today = inject(Clock).today;
  private readonly confirm = injectConfirm();
  protected readonly t = injectMessages(holidayMessages);
  protected readonly isOwner = computed(() => this.me()?.owner === true);
  protected readonly year = signal(Number(this.today().slice(0, 4)));
  protected readonly holidays = injectLoader(() =>
    this.api.call(getHolidays, { query: { year: String(this.year()) } }),
  );
  private readonly setting = injectAction<{ day: string; counts: boolean }>(
    async ({ day, counts }, options) =>
      this.holidays.set(
        await this.api.call(setHoliday, { params: { day }, body: { counts } }, options),
      ),
  );

  protected async toggle({ day, counts }: Holiday, toggle: { checked: boolean }): Promise<void> {
    const t = this.t();
    const question = { heading: t.pastQuestion, text: t.pastText, confirm: t.pastConfirm };
    const isMeant = day >= this.today() || (await this.confirm(question));
    if (!isMeant || !(await this.setting.run({ day, counts: !counts }))) toggle.checked = counts;
  }

  protected async add(): Promise<void> {
    const saved = await this.dialogs.open(HolidayDialog);
    if (!saved) return;
    this.year.set(saved.year);
    this.holidays.set(saved);
  }
}
