import { ChangeDetectionStrategy, Component, inject, input, model } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonChip } from '@ionic/angular/ion-chip';
import { previewMessages } from '#shared/messages/booking/preview';
import { type ChangeRow, type ChosenNurse, questionAbout, turnOf } from '#lib/booking/rows';
import { Chip } from '#interfaces/app/ui/parts/chip';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../nurses/desk-names';
import { injectPickNurse } from '../planner/pick-nurse';

/** The nurses who take turns with the chosen one, such as over fourteen nights. */
@Component({
  selector: 'app-alternates',
  imports: [Chip, Icon, IonButton, IonChip],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'cluster tight' },
  template: `
    @for (nurse of nurses(); track $index) {
      @let name = names.short(nurse.nurseId, nurse.nurseName ?? '');
      <ion-chip appChip [attr.aria-label]="t().dropAlternate(name)" (click)="remove(nurse)">
        {{ t().alternatesWith(name) }} <ion-icon name="close" />
      </ion-chip>
    }
    @if (nurses().length + 1 < rows().length) {
      <ion-button fill="clear" (click)="add()">
        <ion-icon slot="start" name="swap" />
        {{ nurses().length > 0 ? t().anotherAlternate : t().alternate }}
      </ion-button>
    }
  `,
})
export class Alternates {
  readonly nurses = model.required<readonly ChosenNurse[]>();
  readonly first = input.required<ChosenNurse>();
  readonly rows = input.required<readonly ChangeRow[]>();
  readonly customerId = input.required<string>();

  private readonly pickNurse = injectPickNurse();
  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(previewMessages);

  protected async add(): Promise<void> {
    const turn = this.nurses().length + 1;
    const question = questionAbout(this.customerId(), turnOf(this.rows(), turn, turn + 1));
    const options = { exceptId: this.first().nurseId, allowClash: true };
    const { nurseId, nurseName = null } = (await this.pickNurse(question, options)) ?? {};
    if (nurseId) this.nurses.update((nurses) => [...nurses, { nurseId, nurseName }]);
  }

  protected remove(nurse: ChosenNurse): void {
    this.nurses.update((nurses) => nurses.filter((other) => other !== nurse));
  }
}
