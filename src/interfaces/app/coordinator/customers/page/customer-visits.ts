import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  output,
  signal,
} from '@angular/core';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { visitsToCome } from '#lib/customers/schedule-text';
import { isBought } from '#lib/sessions/numbering';
import { Clock } from '#services/device/clock';
import { customerPageMessages } from '#shared/messages/coordinator/customer-page';
import type { Family } from '../../changes/family';
import { VisitChanges } from '../../changes/visit-changes';
import { ScheduleTextDialog } from './schedule-text-dialog';
import { VisitRow } from './visit-row';

const RECENT_SHOWN = 3;

/** A family's visits, under the changes that concern all that remain. */
@Component({
  selector: 'app-customer-visits',
  imports: [EmptyState, Icon, VisitRow],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './customer-visits.html',
  styles: `
    :host {
      margin-top: 4px;
    }
    .columns .button {
      gap: 6px;
      padding-inline: 6px;
    }
  `,
})
export class CustomerVisits {
  readonly family = input.required<Family>();
  readonly changed = output();

  private readonly clock = inject(Clock);
  private readonly dialogs = inject(Dialogs);
  protected readonly changes = inject(VisitChanges);
  protected readonly t = injectMessages(customerPageMessages);

  protected readonly kept = computed(() =>
    this.family().sessions.filter((session) => session.status !== 'cancelled'),
  );
  protected readonly unfolded = signal(false);
  /** Early visits that went well, so that a long package opens on what is still to do. */
  protected readonly folded = computed(() => {
    const firstOpen = this.kept().findIndex((session) => session.status !== 'completed');
    const count = (firstOpen < 0 ? this.kept().length : firstOpen) - RECENT_SHOWN;
    return this.unfolded() || count < 2 ? 0 : count;
  });
  protected readonly cancelled = computed(() =>
    this.family().sessions.filter((session) => session.status === 'cancelled'),
  );
  protected readonly toCome = computed(() => visitsToCome(this.kept(), this.clock.now()));
  protected readonly next = computed(() =>
    this.toCome().find((session) => session.status === 'scheduled'),
  );
  protected readonly lastBought = computed(() => this.kept().findLast(isBought));

  protected async reloadAfter(change: Promise<boolean>): Promise<void> {
    await change;
    this.changed.emit();
  }

  protected showText(): void {
    const { customer } = this.family();
    void this.dialogs.open(ScheduleTextDialog, { customer, visits: this.toCome() });
  }
}
