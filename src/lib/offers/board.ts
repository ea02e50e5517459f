import type { Offer } from '#types/offers/offer';

/** An offer on a nurse's screen. One that is `gone` has been taken or withdrawn since it was shown. */
export interface PostedOffer {
  offer: Offer;
  gone: boolean;
}

/** The open offers, with no card moved: those that have gone stay, and new ones come last. */
export function keepInPlace(shown: readonly PostedOffer[], open: readonly Offer[]): PostedOffer[] {
  const unplaced = new Map(open.map((offer) => [offer.id, offer]));
  const kept = shown.map(({ offer }) => {
    const latest = unplaced.get(offer.id);
    unplaced.delete(offer.id);
    return { offer: latest ?? offer, gone: !latest };
  });
  return [...kept, ...[...unplaced.values()].map((offer) => ({ offer, gone: false }))];
}

/** The board once no finger is near it: without what has gone, and with urgent offers on top. */
export function tidied(shown: readonly PostedOffer[]): PostedOffer[] {
  return shown.filter(({ gone }) => !gone).sort((a, b) => +b.offer.urgent - +a.offer.urgent);
}
