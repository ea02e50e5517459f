import { ChangeDetectionStrategy, Component, inject, linkedSignal, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { claimOffer } from '#types/contract/booking';
import { listOffers } from '#types/contract/offers';
import type { Offer } from '#types/offers/offer';
import { navigationMessages } from '#shared/messages/core/navigation';
import { offerMessages } from '#shared/messages/offers/offers';
import { formatClock, formatDayTime } from '#lib/text/format/dates';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Api } from '#services/device/api/api';
import { ApiFailure } from '#services/device/api/api-failure';
import { Connectivity } from '#services/device/core/connectivity';
import { USUAL_POLL_MS } from '#services/device/core/polling';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ConfirmProfileNotice } from '../nurses/confirm-profile-notice';
import { OfferCard } from './offer-card';

interface Refused {
  heading: string;
  detail?: string;
}

@Component({
  selector: 'app-offers-page',
  imports: [ConfirmProfileNotice, EmptyState, LoadState, Notice, OfferCard, Page, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="names().offers" [refresh]="offers">
      @if (refused(); as refused) {
        <app-notice toolbar tone="red" [heading]="refused.heading">{{ refused.detail }}</app-notice>
      }
      <app-confirm-profile />
      <app-load-state [loader]="offers" [skeletons]="3" />
      @if (offers.value(); as items) {
        @for (offer of items; track offer.id) {
          <app-offer-card
            [offer]="offer"
            [busy]="claim.busy() && claiming() === offer.id"
            (accepted)="accept(offer)"
          />
        } @empty {
          <app-empty icon="sparkles" [heading]="t().empty" [text]="t().emptyHint">
            <a class="button" routerLink="/nurse/profile/edit">{{ t().widen }}</a>
          </app-empty>
        }
      }
    </app-page>
  `,
})
export class OffersPage {
  private readonly api = inject(Api);
  private readonly agenda = inject(AgendaStore);
  private readonly online = inject(Connectivity).online;
  private readonly navigation = inject(Navigation);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  /** The place that each offer was first shown in: a new one must not slide under the nurse's thumb. */
  private readonly places = new Map<string, number>();

  protected readonly t = injectMessages(offerMessages);
  protected readonly names = injectMessages(navigationMessages);
  protected readonly offers = injectLoader(
    async () => this.inPlace(await this.api.all(listOffers)),
    {
      everyMs: USUAL_POLL_MS,
    },
  );
  protected readonly claiming = signal<string | null>(null);
  /** An offline refusal ends with the outage. */
  protected readonly refused = linkedSignal<boolean, Refused | null>({
    source: this.online,
    computation: (online, previous) => (online ? null : (previous?.value ?? null)),
  });
  protected readonly claim = injectAction<Offer>(
    async ({ id, version, customerId }, options) => {
      await this.api.call(claimOffer, { params: { id }, body: { version } }, options);
      await this.agenda.refresh();
      this.toasts.show(this.t().accepted);
      await this.navigation.forward(`/nurse/customers/${customerId}`);
    },
    async (error) => {
      this.refused.set(this.explain(error));
      await this.offers.reload();
    },
  );

  protected accept(offer: Offer): void {
    if (this.claim.busy()) return;
    this.refused.set(this.online() ? null : { heading: this.t().offline });
    this.claiming.set(offer.id);
    if (this.online()) void this.claim.run(offer);
  }

  private inPlace(offers: Offer[]): Offer[] {
    for (const { id } of offers) if (!this.places.has(id)) this.places.set(id, this.places.size);
    return offers.sort((a, b) => (this.places.get(a.id) ?? 0) - (this.places.get(b.id) ?? 0));
  }

  private explain(error: unknown): Refused {
    const [t, language] = [this.t(), this.language()];
    const problem = error instanceof ApiFailure ? error.problem : undefined;
    if (problem?.code === 'stale') return { heading: t.stale };
    if (problem?.code === 'not_found') return { heading: t.withdrawn };
    if (problem?.code !== 'overlap') return { heading: failureText(error, language) };

    const [clash] = problem.clashes ?? [];
    const detail =
      clash &&
      t.overlapDetail(
        formatDayTime(clash.startAt, language),
        `${formatClock(clash.otherStartAt)}–${formatClock(clash.otherEndAt)}`,
      );
    return { heading: t.overlap, detail };
  }
}
