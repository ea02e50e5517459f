import { inject, Injectable } from '@angular/core';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Account } from '#services/device/account/account';
import { Outbox } from '#services/device/outbox/outbox';
import { syncMessages } from '#shared/messages/nurse/sync';

/** Makes signing out say what has not reached the office. */
@Injectable({ providedIn: 'root' })
export class SignOutWarning {
  constructor() {
    const unsent = inject(Outbox).unsentVisits;
    const t = injectMessages(syncMessages);
    inject(Account).warnBeforeSignOut(() => (unsent() > 0 ? t().signOutWarning(unsent()) : null));
  }
}
