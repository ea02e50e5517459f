import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { removePayRate } from '#types/contract/pay';
import type { PayRate } from '#types/pay/rate';
import { serviceTypes } from '#types/sessions/service';
import { termMessages } from '#shared/messages/core/terms';
import { rateMessages } from '#shared/messages/pay/rates';
import { describeRate } from '#lib/pay/describe-rate';
import { standingOf } from '#lib/pay/rates';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { injectActionSheet } from '#interfaces/app/ui/overlays/action-sheet';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import { RateDialog } from './rate-dialog';

type NamedRate = PayRate & { nurseName: string | null };

/** Some rates, by service and then latest first. A tap changes, corrects or removes one. */
@Component({
  selector: 'app-rate-list',
  imports: [Badge, IonItem, IonLabel, IonList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': 'rows().length === 0' },
  template: `
    <ion-list>
      @for (row of rows(); track row.rate.id) {
        <ion-item button [detail]="true" (click)="open(row.rate, row.title)">
          <ion-label>
            <div class="spread">
              <span>{{ row.title }}</span>
              <span class="strong numeric">{{ row.amount }}</span>
            </div>
            <p class="numeric">{{ row.details }}</p>
            @if (row.standing !== 'current') {
              <app-badge [tone]="row.standing === 'coming' ? 'blue' : 'grey'">
                {{ t().standings[row.standing] }}
              </app-badge>
            }
          </ion-label>
        </ion-item>
      }
    </ion-list>
  `,
})
export class RateList {
  readonly all = input.required<readonly NamedRate[]>();
  /** `company`, `nurses`, or one nurse's id. */
  readonly whose = input.required<string>();
  readonly changed = output();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly names = inject(DeskNames);
  private readonly today = inject(Clock).today;
  private readonly choose = injectActionSheet();
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  private readonly terms = injectMessages(termMessages);
  private readonly removing = injectAction<string>((id, options) =>
    this.api.call(removePayRate, { params: { id } }, options),
  );
  protected readonly t = injectMessages(rateMessages);
  protected readonly rows = computed(() => {
    const [all, whose] = [this.all(), this.whose()];
    return all
      .filter(({ nurseId }) => (whose === 'nurses' ? nurseId : (nurseId ?? 'company') === whose))
      .sort((a, b) => serviceTypes.indexOf(a.service) - serviceTypes.indexOf(b.service))
      .map((rate) => {
        const service = this.terms().shortServices[rate.service];
        const nurse = whose === 'nurses' && this.names.full(rate.nurseId, rate.nurseName ?? '');
        const title = nurse ? `${nurse} · ${service}` : service;
        const standing = standingOf(rate, all, this.today());
        return { rate, title, standing, ...describeRate(rate, this.language()) };
      });
  });

  protected async open(rate: NamedRate, heading: string): Promise<void> {
    const t = this.t();
    const choice = await this.choose({
      heading,
      choices: [
        { value: 'change', label: t.change, icon: 'calendar' },
        { value: 'correct', label: t.correct, icon: 'edit' },
        { value: 'remove', label: t.remove, icon: 'trash', danger: true },
      ],
    });
    if (!choice) return;
    const start = choice === 'change' ? { ...rate, from: this.today(), until: null } : rate;
    const nurse = rate.nurseId ? { id: rate.nurseId, name: rate.nurseName ?? '' } : undefined;
    const isChanged =
      choice === 'remove'
        ? (await this.confirm({ heading, text: t.removeText, confirm: t.remove, danger: true })) &&
          (await this.removing.run(rate.id))
        : await this.dialogs.open(RateDialog, {
            rates: this.all(),
            nurse,
            start,
            correcting: choice === 'correct',
          });
    if (isChanged) this.changed.emit();
  }
}
