import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import type { Block } from '#types/booking/block';
import { listBlocks, removeBlock, setMainNurse } from '#types/contract/booking';
import type { Suggestion } from '#types/planner/plan';
import { blockMessages } from '#shared/messages/booking/blocks';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import { injectPickNurse } from '../../planner/pick-nurse';
import type { CustomerSchedule } from '../customer-schedule';
import { SessionChanges } from '../session-changes';

/** Who leads a family's care, and who is never to be sent there. */
@Component({
  selector: 'app-customer-nurses',
  imports: [DayPipe, IonButton, IonCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-card class="stack" role="region" [attr.aria-label]="t().heading">
      <h2>{{ t().heading }}</h2>
      @for (block of blocks.value(); track block.nurseId) {
        <div class="spread">
          <div class="grow">
            <p class="strong toned tone-red">
              {{ t().blocked(names.full(block.nurseId, block.nurseName)) }}
            </p>
            <p class="small muted typed">{{ block.reason }} · {{ block.createdAt | day }}</p>
          </div>
          <ion-button fill="clear" (click)="lift(block)">{{ t().lift }}</ion-button>
        </div>
      }
      <div class="columns">
        <ion-button fill="outline" [attr.aria-busy]="changingMain.busy()" (click)="changeMain()">
          {{ t().changeMain }}
        </ion-button>
        <ion-button fill="outline" class="tone-red" (click)="block()">{{ t().block }}</ion-button>
      </div>
    </ion-card>
  `,
  styles: '.columns { --min: 10rem; }',
})
export class CustomerNurses {
  readonly schedule = input.required<CustomerSchedule>();
  readonly changed = output();

  private readonly api = inject(Api);
  private readonly changes = inject(SessionChanges);
  private readonly dialogs = inject(Dialogs);
  private readonly toasts = inject(Toasts);
  private readonly confirm = injectConfirm();
  private readonly pickNurse = injectPickNurse();
  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(blockMessages);

  protected readonly blocks = injectLoader(() =>
    this.api.all(listBlocks, { params: { id: this.schedule().customer.id } }),
  );
  protected readonly changingMain = injectAction<Suggestion>(
    async ({ nurseId, nurseName }, options) => {
      const params = { id: this.schedule().customer.id };
      await this.api.call(setMainNurse, { params, body: { nurseId } }, options);
      this.toasts.show(this.t().mainChanged(this.names.short(nurseId, nurseName)));
    },
  );
  private readonly lifting = injectAction<string>((nurseId, options) =>
    this.api.call(removeBlock, { params: { id: this.schedule().customer.id, nurseId } }, options),
  );

  protected async changeMain(): Promise<void> {
    const { id: customerId, nurseId: chosenId, motherName: subheading } = this.schedule().customer;
    const nurse = await this.pickNurse(
      { customerId, sessions: [] },
      { chosenId, subheading, amend: (one) => ({ ...one, addedKm: null, visitsADay: null }) },
    );
    if (!nurse) return;
    await this.changingMain.run(nurse);
    this.changed.emit();
  }

  protected async block(): Promise<void> {
    const { BlockDialog } = await import('./block-dialog');
    const remaining = await this.dialogs.open(BlockDialog, { schedule: this.schedule() });
    if (!remaining) return;
    this.changed.emit();
    if (remaining[0] && (await this.changes.reassign(remaining[0].id, 'nurse')))
      this.changed.emit();
  }

  protected async lift({ nurseId, nurseName }: Block): Promise<void> {
    const heading = this.t().liftQuestion(this.names.short(nurseId, nurseName));
    if (!(await this.confirm({ heading, confirm: this.t().lift }))) return;
    await this.lifting.run(nurseId);
    this.changed.emit();
  }
}
