import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { getClosure, listClosureFamilies, removeClosure } from '#types/contract/leave';
import type { Closure } from '#types/leave/leave';
import { closureMessages } from '#shared/messages/leave/closures';
import { Api } from '#services/device/api/api';
import { DaysPipe } from '#interfaces/app/ui/leave/days-pipe';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Desk } from '../calendar/desk';
import { ClosureCustomer } from './closure-customer';
import { ClosureMoves, type Progress } from './closure-moves';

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
          class="tone-red"
          [title]="t().remove"
          [attr.aria-label]="t().remove"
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
        <ion-button
          footer
          class="main"
          [attr.aria-busy]="movingAll.busy()"
          (click)="moveAll(shown)"
        >
          @if (progress(); as progress) {
            {{ t().moved(progress.moved, progress.customers) }}
          } @else {
            {{ t().moveAll }}
          }
        </ion-button>
      }
    </app-page>
  `,
  styles: '.card-grid { --min: 23rem; }',
})
export class ClosurePage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  private readonly moves = inject(ClosureMoves);
  private readonly toasts = inject(Toasts);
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
  private readonly removing = injectAction<string>(async (id, options) => {
    await this.api.call(removeClosure, { params: { id } }, options);
    await this.navigation.back('/coordinator/closures');
  });

  protected readonly progress = signal<Progress | null>(null);
  protected readonly movingAll = injectAction<Closure>(async (closure) => {
    const { moved, customers } = await this.moves.moveAll(closure, (step) =>
      this.progress.set(step),
    );
    this.toasts.show(this.t().moved(moved, customers));
  });

  protected async moveAll(closure: Closure): Promise<void> {
    const t = this.t();
    const question = { heading: t.moveAllQuestion, text: t.moveAllText, confirm: t.moveAll };
    if (this.movingAll.busy() || !(await this.confirm(question))) return;
    await this.movingAll.run(closure);
    this.progress.set(null);
    await this.desk.reload();
  }

  protected async remove({ id, name }: Closure): Promise<void> {
    const t = this.t();
    const question = { heading: t.removeQuestion(name), text: t.removeText, confirm: t.remove };
    if (await this.confirm({ ...question, danger: true })) await this.removing.run(id);
  }
}
