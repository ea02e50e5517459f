import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listOffers } from '#types/contract/offers';
import { navigationMessages } from '#shared/messages/core/navigation';
import { offerMessages } from '#shared/messages/offers/offers';
import { Api } from '#services/device/api/api';
import { quietly, USUAL_POLL_MS } from '#services/device/core/polling';
import { OwnPay } from '#services/device/pay/own-pay';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { inParts } from '#interfaces/app/ui/loading/in-parts';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Page } from '#interfaces/app/ui/page/page';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ConfirmProfileNotice } from '../nurses/confirm-profile-notice';
import { injectClaim } from './claim';
import { injectOfferBoard } from './offer-board';
import { OfferCard } from './offer-card';

const CARDS_AT_A_TIME = 6;

@Component({
  selector: 'app-offers-page',
  imports: [
    ConfirmProfileNotice,
    EmptyState,
    IonButton,
    IonRouterLink,
    LoadMore,
    LoadState,
    Notice,
    OfferCard,
    Page,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="names().offers" [refresh]="offers">
      <app-confirm-profile />
      @if (offers.value()) {
        @for (posted of board.items(); track posted.offer.id) {
          <app-offer-card
            [offer]="posted.offer"
            [gone]="posted.gone"
            [busy]="claim.sendingId() === posted.offer.id"
            (accepted)="claim.accept(posted.offer)"
          />
        } @empty {
          <app-empty icon="sparkles" [heading]="t().empty" [text]="t().emptyHint">
            <ion-button routerLink="/nurse/profile/edit">{{ t().widen }}</ion-button>
          </app-empty>
        }
        <app-load-more [list]="board" />
      }
      <!-- Messages stand below the cards, which they must not push under the nurse's thumb. -->
      <app-load-state [loader]="offers" [skeletons]="3" />
      @if (claim.setback(); as setback) {
        <app-notice footer [tone]="setback.tone" [heading]="setback.heading">
          {{ setback.detail }}
        </app-notice>
      }
    </app-page>
  `,
})
export class OffersPage {
  private readonly api = inject(Api);
  private readonly pay = inject(OwnPay);

  protected readonly t = injectMessages(offerMessages);
  protected readonly names = injectMessages(navigationMessages);
  protected readonly offers = injectLoader(
    () => {
      // An offer is priced on the phone, so her rates must be as fresh as it is.
      void quietly(this.pay.refreshTerms());
      return this.api.all(listOffers);
    },
    { everyMs: USUAL_POLL_MS },
  );
  protected readonly board = inParts(injectOfferBoard(this.offers.value), CARDS_AT_A_TIME);
  protected readonly claim = injectClaim(this.offers);
}
