import { inject } from '@angular/core';
import { confirmSession } from '#types/contract/doubts';
import { doubtMessages } from '#shared/messages/doubts/doubts';
import { Api } from '#services/device/api/api';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { type Action, injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Confirms sessions by their ids. Confirming one twice does no harm. */
export function injectConfirmSessions(): Action<string[]> {
  const api = inject(Api);
  const toasts = inject(Toasts);
  const t = injectMessages(doubtMessages);
  return injectAction(async (ids: string[]) => {
    for (const id of ids) await api.call(confirmSession, { params: { id } });
    toasts.show(t().confirmed(ids.length));
  });
}
