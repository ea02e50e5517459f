import { inject } from '@angular/core';
import type { AttentionItem } from '#types/attention/attention';
import { decidePin } from '#types/contract/door';
import { todayMessages } from '#shared/messages/attention/today';
import { mapUrlOf } from '#lib/places/directions';
import { Api } from '#services/device/api/api';
import { ExternalLinks } from '#services/device/platform/external-links';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Desk } from '../calendar/desk';
import type { NextAction } from './next-action';

type PinItem = Extract<AttentionItem, { kind: 'proposed_pin' }>;

export function injectPinActions(): (item: PinItem) => NextAction[] {
  const api = inject(Api);
  const desk = inject(Desk);
  const links = inject(ExternalLinks);
  const today = injectMessages(todayMessages);
  const deciding = injectAction<{ id: string; accept: boolean; proposedAt: string }>(
    ({ id, ...body }, options) => api.call(decidePin, { params: { id }, body }, options),
  );
  return ({ customerId: id, at: proposedAt, pin }) => {
    const { seePin, keepPin, movePin } = today().actions;
    const decide = (label: string, accept: boolean): NextAction => ({
      label,
      run: () => desk.refreshAfter(deciding.run({ id, accept, proposedAt })),
    });
    const see = { label: seePin, run: () => links.open(mapUrlOf(pin)) };
    return [see, decide(keepPin, false), decide(movePin, true)];
  };
}
