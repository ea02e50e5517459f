import { endingsOf } from '#lib/outreach/endings';
import { dayOf } from '#lib/time/vietnam-time';
import { changeSchedule } from '../booking/apply';
import { scopeOf } from '../booking/request';
import { editCustomer } from '../care/edit-customer';
import { record } from '../core/history';
import { found, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { fromJson, toJson } from '../database/columns';
import { lockSchedule } from '../sessions/schedule';
import { settleCustomer } from '../sessions/settle';
import { readOutreach } from './read';

export const markTold = command('markTold', {
  async run(context, { params: { id }, body }) {
    const { customers } = await lockSchedule(context, { customerIds: [id] });
    const { untoldAt } = found(customers.get(id));
    if (untoldAt === null) return id;
    if (untoldAt > Date.parse(body.changedAt)) throw new Refusal('stale');
    await context.db
      .updateTable('customers')
      .set({ untold: null, untoldAt: null })
      .where('id', '=', id)
      .execute();
    await record(context, { action: 'customer_told', subjectId: id });
    return id;
  },
  answer: readOutreach,
});

export const declineRenewal = command('declineRenewal', {
  async run(context, { params: { id }, body: { packageId, reason } }) {
    const { customers, sessions } = await lockSchedule(context, { customerIds: [id] });
    const customer = found(customers.get(id));
    const declinedIds = fromJson<string[]>(customer.notRenewing ?? '[]');
    const ending = endingsOf(sessions, declinedIds).find((one) => one.packageId === packageId);
    if (!ending || customer.erasedAt !== null) throw new Refusal('wrong_status');

    const notRenewing = toJson([...declinedIds, ending.lastSessionId]);
    await context.db.updateTable('customers').set({ notRenewing }).where('id', '=', id).execute();
    await settleCustomer(context, { ...customer, notRenewing }, sessions);
    await record(context, {
      action: 'renewal_declined',
      subjectId: id,
      reason: reason ?? undefined,
      facts: { service: ending.service },
    });
    return id;
  },
  answer: readOutreach,
});

export const recordBirth = command('recordBirth', {
  async run(context, { params: { id }, body: { change, ...details } }) {
    const schedule = await lockSchedule(context, scopeOf(id, change ?? { visits: [] }));
    if (found(schedule.customers.get(id)).dueDate === null) throw new Refusal('wrong_status');
    await editCustomer(context, schedule, id, details);
    if (details.babyBirthDate <= dayOf(context.now)) {
      await context.db
        .updateTable('customers')
        .set({ dueDate: null })
        .where('id', '=', id)
        .execute();
      await record(context, { action: 'baby_born', subjectId: id });
    }
    if (change) await changeSchedule(context, schedule, id, change);
    return id;
  },
  answer: readCustomer,
});
