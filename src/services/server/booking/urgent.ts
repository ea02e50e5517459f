import type { UrgentCall } from '#types/booking/urgent';
import type { Context } from '../core/context';
import { found, invalid } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { insertCustomer } from '../customers/write';
import { openOffer, reviseOffer } from '../offers/lifecycle';
import { lockSchedule } from '../sessions/schedule';
import { changeSchedule } from './apply';
import { scopeOf } from './request';

async function callerOf(context: Context, { customerId, customer }: UrgentCall): Promise<string> {
  if (customerId && customer) throw invalid('customer', 'invalid');
  if (customer) return insertCustomer(context, customer);
  if (!customerId) throw invalid('customerId', 'required');
  return customerId;
}

export const bookUrgentCall = command('bookUrgentCall', {
  async run(context, { body }) {
    const { session, nurseId } = body;
    const id = await callerOf(context, body);
    const change = { visits: [{ kind: 'add' as const, ...session, nurseId }] };
    const schedule = await lockSchedule(context, scopeOf(id, change));
    await changeSchedule(context, schedule, id, change);
    if (nurseId) return id;

    // An offer that is open already takes the session in, and its nurses are told again.
    await reviseOffer(context, found(schedule.customers.get(id)), { announce: true });
    const offerId = await openOffer(context, schedule, id);
    await context.db.updateTable('offers').set({ urgent: 1 }).where('id', '=', offerId).execute();
    return id;
  },
  answer: readCustomer,
});
