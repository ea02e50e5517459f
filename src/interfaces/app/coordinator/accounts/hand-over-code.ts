import { inject } from '@angular/core';
import { issueSignInCode } from '#types/contract/accounts';
import { Api } from '#services/device/api/api';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { CodeDialog } from './code-dialog';

interface Recipient {
  id: string;
  name: string | null;
  phone: string;
  /** The code that came with a new account. Without one, as after a lost reply, one is issued. */
  signInCode?: string | null;
}

export function injectHandOverCode(): (recipient: Recipient) => Promise<boolean> {
  const api = inject(Api);
  const dialogs = inject(Dialogs);
  // No idempotency key: a repeat must bring a new code, since the last one cannot be shown again.
  const showing = injectAction(async ({ id, name, phone, signInCode }: Recipient) => {
    const code = signInCode ?? (await api.call(issueSignInCode, { params: { id } })).signInCode;
    if (code) await dialogs.open(CodeDialog, { code, name, phone });
  });
  return (recipient) => showing.run(recipient);
}
