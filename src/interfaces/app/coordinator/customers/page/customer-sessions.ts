import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  output,
  signal,
} from '@angular/core';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { customerPageMessages } from '#shared/messages/customers/page';
import { sessionsToCome } from '#lib/customers/schedule-text';
import { isBought } from '#lib/sessions/numbering';
import { Clock } from '#services/device/core/clock';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerSchedule } from '../../booking/customer-schedule';
import { SessionChanges } from '../../booking/session-changes';
import { injectCustomerTexts } from '../../outreach/customer-texts';
import { SessionRow } from './session-row';

const RECENT_SHOWN = 3;

/** A family's visits, under the changes that concern all that remain. */
@Component({
  selector: 'app-customer-sessions',
  imports: [
    EmptyState,
    Icon,
    IonAccordion,
    IonAccordionGroup,
    IonButton,
    IonCard,
    IonItem,
    IonLabel,
    SessionRow,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './customer-sessions.html',
  styles: `
    :host {
      margin-top: 4px;
    }
    .columns ion-button {
      --padding-start: 6px;
      --padding-end: 6px;
    }
  `,
})
export class CustomerSessions {
  readonly schedule = input.required<CustomerSchedule>();
  readonly changed = output();

  private readonly clock = inject(Clock);
  private readonly texts = injectCustomerTexts();
  protected readonly changes = inject(SessionChanges);
  protected readonly t = injectMessages(customerPageMessages);

  protected readonly kept = computed(() =>
    this.schedule().sessions.filter((session) => session.status !== 'cancelled'),
  );
  protected readonly unfolded = signal(false);
  /** Early visits that went well, so that a long package opens on what is still to do. */
  protected readonly folded = computed(() => {
    const firstOpen = this.kept().findIndex((session) => session.status !== 'completed');
    const count = (firstOpen < 0 ? this.kept().length : firstOpen) - RECENT_SHOWN;
    return this.unfolded() || count < 2 ? 0 : count;
  });
  protected readonly cancelled = computed(() =>
    this.schedule().sessions.filter((session) => session.status === 'cancelled'),
  );
  protected readonly toCome = computed(() => sessionsToCome(this.kept(), this.clock.now()));
  protected readonly next = computed(() =>
    this.toCome().find((session) => session.status === 'scheduled'),
  );
  protected readonly lastBought = computed(() => this.kept().findLast(isBought));

  protected async reloadAfter(change: Promise<boolean>): Promise<void> {
    await change;
    this.changed.emit();
  }

  protected showText(): void {
    void this.texts.schedule(this.schedule());
  }
}
