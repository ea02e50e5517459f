import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { getClosure, listClosureFamilies, removeClosure } from '#types/contract/leave';
import type { Closure } from '#types/leave/leave';
import { closureMessages } from '#shared/messages/leave/closures';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { DaysPipe } from '#interfaces/app/ui/leave/days-pipe';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Desk } from '../calendar/desk';
import { ClosureCustomer } from './closure-customer';
import { ClosureDialog } from './closure-dialog';
import { MoveAllDialog } from './move-all-dialog';

/** The visits that were booked in a closure, for a decision family by family. */
@Component({
  selector: 'app-closure-page',
  imports: [ClosureCustomer, DaysPipe, EmptyState, Icon, IonButton, LoadMore, LoadState, Page],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let shown = closure.value();
    <app-page
      width="wide"
      back="/coordinator/closures"
      [heading]="shown?.name ?? t().closures"
      [subheading]="shown | days"
      [refresh]="desk"
    >
      @if (shown) {
        <ion-button
          actions
          fill="clear"
          [title]="t().edit"
          [attr.aria-label]="t().edit"
          (click)="edit(shown)"
        >
          <ion-icon slot="icon-only" name="edit" />
        </ion-button>
      }
      @if (shown) {
        <ion-button
          actions
          fill="clear"
          class="tone-red"
          [title]="hasBegun() ? t().end : t().remove"
          [attr.aria-label]="hasBegun() ? t().end : t().remove"
          (click)="remove(shown)"
        >
          <ion-icon slot="icon-only" name="trash" />
        </ion-button>
      }
      <app-load-state [loader]="shown ? customers : closure" />
      @if (shown) {
        @if (customers.empty()) {
          <app-empty
            icon="check"
            tone="green"
            [heading]="t().allDecided"
            [text]="t().allDecidedHint"
          />
        } @else {
          <h2>{{ t().undecided(shown.affectedVisits) }}</h2>
        }
        <div class="card-grid">
          @for (customer of customers.items(); track customer.customerId) {
            <app-closure-customer [closure]="shown" [sessions]="customer.visits" />
          }
        </div>
        <app-load-more [list]="customers" />
      }
      @if (shown && customers.items().length > 1) {
        <ion-button footer class="main" (click)="moveAll(shown)">{{ t().moveAll }}</ion-button>
      }
    </app-page>
  `,
  styles: '.card-grid { --min: 23rem; }',
})
export class ClosurePage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  private readonly dialogs = inject(Dialogs);
  private readonly today = inject(Clock).today;
  private readonly navigation = inject(Navigation);
  protected readonly t = injectMessages(closureMessages);
  protected readonly desk = inject(Desk);
  protected readonly closure = injectLoader(() => {
    this.desk.follow();
    return this.api.call(getClosure, { params: { id: this.id() } });
  });
  protected readonly customers = injectPagedList((query) => {
    this.desk.follow();
    return this.api.call(listClosureFamilies, { params: { id: this.id() }, query });
  });
  protected readonly hasBegun = computed(
    () => (this.closure.value()?.firstDay ?? '') < this.today(),
  );
  private readonly removing = injectAction<string>(async (id, options) => {
    await this.api.call(removeClosure, { params: { id } }, options);
    await this.navigation.back('/coordinator/closures');
  });

  protected async moveAll(closure: Closure): Promise<void> {
    await this.dialogs.open(MoveAllDialog, { closure });
    await this.desk.reload();
  }

  protected async edit(closure: Closure): Promise<void> {
    if (await this.dialogs.open(ClosureDialog, { closure })) await this.desk.reload();
  }

  protected async remove(closure: Closure): Promise<void> {
    const [t, { id, name }] = [this.t(), closure];
    const question = this.hasBegun()
      ? { heading: t.endQuestion(name), text: t.endText, confirm: t.end }
      : { heading: t.removeQuestion(name), text: t.removeText, confirm: t.remove };
    if (await this.confirm({ ...question, danger: true })) await this.removing.run(id);
  }
}
