import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { listOffers, publishOffer, withdrawOffer } from '#types/contract/offers';
import { previewMessages } from '#shared/messages/booking/preview';
import { customerPageMessages } from '#shared/messages/customers/page';
import { leavesOverlapToOffer } from '#lib/booking/rows';
import { sessionsToCome } from '#lib/customers/schedule-text';
import { Api } from '#services/device/api/api';
import { problemCodeOf } from '#services/device/api/api-failure';
import { Clock } from '#services/device/core/clock';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerSchedule } from '../../booking/customer-schedule';
import { SessionChanges } from '../../booking/session-changes';

/** Shows while visits to come have no nurse: publish them, withdraw the offer, or assign them. */
@Component({
  selector: 'app-offer-notice',
  imports: [IonButton, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': 'unassigned().length === 0' },
  template: `
    @let offerId = schedule().customer.openOfferId;
    @if (unassigned()[0]; as first) {
      <app-notice
        [tone]="offerId && audience.value() !== 0 ? 'blue' : 'amber'"
        [icon]="offerId ? 'megaphone' : 'help'"
        [heading]="(offerId ? t().onOffer : t().unassigned)(unassigned().length)"
      >
        {{ hint() }}
        <ion-button
          action
          [class.primary]="!offerId"
          [disabled]="!offerId && overlapping()"
          [attr.aria-busy]="toggling.busy()"
          (click)="toggling.run(offerId)"
        >
          {{ offerId ? t().withdraw : t().publish }}
        </ion-button>
        <ion-button action (click)="assign(first.id)">
          {{ t().assign }}
        </ion-button>
      </app-notice>
    }
  `,
})
export class OfferNotice {
  readonly schedule = input.required<CustomerSchedule>();
  readonly changed = output();

  private readonly api = inject(Api);
  private readonly changes = inject(SessionChanges);
  private readonly clock = inject(Clock);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(customerPageMessages);
  protected readonly words = injectMessages(previewMessages);
  protected readonly unassigned = computed(() =>
    sessionsToCome(this.schedule().sessions, this.clock.now()).filter(
      (session) => !session.nurseId,
    ),
  );

  protected readonly overlapping = computed(() =>
    leavesOverlapToOffer([], this.schedule().sessions, this.clock.now()),
  );

  protected readonly audience = injectLoader(async () => {
    const { id: customerId, openOfferId } = this.schedule().customer;
    if (!openOfferId) return null;
    return (await this.api.call(listOffers, { query: { customerId } })).items[0]?.audience ?? null;
  });
  protected readonly hint = computed(() => {
    const [t, audience] = [this.t(), this.audience.value()];
    if (!this.schedule().customer.openOfferId)
      return this.overlapping() ? this.words().overlapsItself : t.unassignedHint;
    return audience === 0 ? t.seenByNobody : audience && t.seenBy(audience);
  });

  protected readonly toggling = injectAction(
    async (offerId: string | null, options) => {
      const params = { id: offerId ?? this.schedule().customer.id };
      if (offerId) await this.api.call(withdrawOffer, { params }, options);
      else await this.api.call(publishOffer, { params }, options);
      this.toasts.show(offerId ? this.t().withdrawn : this.t().published);
      this.changed.emit();
    },
    (error) => {
      const reasons = { taken: this.t().justTaken, overlap: this.words().overlapsItself };
      const code = problemCodeOf(error);
      const text =
        code === 'taken' || code === 'overlap'
          ? reasons[code]
          : failureText(error, this.language());
      this.toasts.show(text, { failed: true });
      this.changed.emit();
    },
  );

  protected async assign(sessionId: string): Promise<void> {
    await this.changes.reassign(sessionId, 'unassigned');
    this.changed.emit();
  }
}
