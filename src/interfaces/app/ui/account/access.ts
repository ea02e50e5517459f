import { inject, Injectable } from '@angular/core';
import { Router, type CanMatchFn } from '@angular/router';
import { Account } from '#services/device/account/account';
import { homeOf } from '#lib/people/accounts/home';
import type { Me } from '#types/people/account';

/** The address that someone asked for before she had signed in. */
@Injectable({ providedIn: 'root' })
export class WantedAddress {
  url?: string;
}

/** A guard that sends everyone else to her own first screen. The server checks again. */
export function allow(mayEnter: (me: Me | null) => boolean): CanMatchFn {
  return () => {
    const router = inject(Router);
    const me = inject(Account).me();
    if (mayEnter(me)) return true;
    if (!me) inject(WantedAddress).url = router.currentNavigation()?.extractedUrl.toString();
    return router.parseUrl(homeOf(me));
  };
}
