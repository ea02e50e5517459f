import { inject, Injectable } from '@angular/core';
import { type CanMatchFn, Router } from '@angular/router';
import type { Me } from '#types/accounts/account';
import { homeOf } from '#lib/accounts/home';
import { Account } from '#services/device/accounts/account';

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
