import { inject } from '@angular/core';
import { changeFollowUp } from '#types/contract/office-log';
import { logMessages } from '#shared/messages/office-log/log';
import { addDays } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { injectPickDay } from '#interfaces/app/ui/fields/pick-day';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Desk } from '../calendar/desk';

export interface FollowUps {
  finish(entryId: string): Promise<void>;
  postpone(entryId: string): Promise<void>;
}

export function injectFollowUps(): FollowUps {
  const api = inject(Api);
  const desk = inject(Desk);
  const toasts = inject(Toasts);
  const today = inject(Clock).today;
  const pickDay = injectPickDay();
  const t = injectMessages(logMessages);
  const changing = injectAction<{ id: string; followUpOn?: string; done?: boolean }>(
    async ({ id, ...body }, options) => {
      await api.call(changeFollowUp, { params: { id }, body }, options);
      await desk.reload();
    },
  );

  return {
    async finish(id) {
      if (!(await changing.run({ id, done: true }))) return;
      const action = { label: t().undo, run: (): unknown => changing.run({ id, done: false }) };
      toasts.show(t().followedUp, { action });
    },
    async postpone(id) {
      const question = { heading: t().followUpOn, value: addDays(today(), 1), min: today() };
      const followUpOn = await pickDay(question);
      if (followUpOn) await changing.run({ id, followUpOn });
    },
  };
}
