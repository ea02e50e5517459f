import { DOCUMENT, inject, linkedSignal, type Signal } from '@angular/core';
import { takeUntilDestroyed, toObservable } from '@angular/core/rxjs-interop';
import { fromEvent, map, merge, NEVER, scan, startWith, switchMap, timer } from 'rxjs';
import type { Offer } from '#types/offers/offer';
import { keepInPlace, type PostedOffer, tidied } from '#lib/offers/board';
import { injectPageEvent } from '#interfaces/app/ui/page/page-shown';

const FINGER_AWAY_MS = 8_000;
const signsOfUse = ['pointerdown', 'pointerup', 'pointercancel', 'wheel', 'keydown'];

/** The offers on screen. One that has gone stays until the nurse's finger has been away a while. */
export function injectOfferBoard(open: Signal<Offer[] | undefined>): Signal<PostedOffer[]> {
  const document = inject(DOCUMENT);
  let inUse = false;
  const board = linkedSignal<Offer[] | undefined, PostedOffer[]>({
    source: open,
    computation: (offers = [], previous) => {
      const posted = keepInPlace(previous?.value ?? [], offers);
      const hasNewUrgent = posted.slice(previous?.value.length).some(({ offer }) => offer.urgent);
      return hasNewUrgent && !inUse ? tidied(posted) : posted;
    },
  });
  const uses = signsOfUse.map((type) =>
    fromEvent(document, type, { capture: true, passive: true }),
  );
  merge(
    merge(...uses).pipe(
      switchMap(() =>
        timer(FINGER_AWAY_MS).pipe(
          map(() => false),
          startWith(true),
        ),
      ),
    ),
    injectPageEvent('ionViewWillEnter').pipe(map(() => false)),
  )
    .pipe(takeUntilDestroyed())
    .subscribe((isNear) => (inUse = isNear));
  const fingerAway = merge(...uses, toObservable(open)).pipe(
    scan((down, sign) => (sign instanceof Event ? sign.type === 'pointerdown' : down), false),
    switchMap((down) => (down ? NEVER : timer(FINGER_AWAY_MS))),
  );
  merge(fingerAway, injectPageEvent('ionViewDidLeave'))
    .pipe(takeUntilDestroyed())
    .subscribe(() => board.update(tidied));
  return board.asReadonly();
}
