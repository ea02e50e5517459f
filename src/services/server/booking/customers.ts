import { record } from '../core/history';
import { found, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { closeOffer } from '../offers/lifecycle';
import { waive } from '../sessions/make-ups';
import { lockSchedule } from '../sessions/schedule';
import { book } from './book';

export const assignCustomer = command('assignCustomer', {
  async run(context, { params: { id }, body: { nurseId } }) {
    const schedule = await lockSchedule(context, { customerIds: [id], nurseIds: [nurseId] });
    found(schedule.customers.get(id));
    const scheduled = schedule.sessions.filter((session) => session.status === 'scheduled');
    await book(context, schedule, [
      { kind: 'main_nurse', customerId: id, nurseId },
      ...scheduled.map((session) => ({ kind: 'update' as const, sessionId: session.id, nurseId })),
    ]);
    return id;
  },
  answer: readCustomer,
});

export const setMainNurse = command('setMainNurse', {
  async run(context, { params: { id }, body: { nurseId } }) {
    const schedule = await lockSchedule(context, { customerIds: [id], nurseIds: [nurseId] });
    await book(context, schedule, [{ kind: 'main_nurse', customerId: id, nurseId }]);
    return id;
  },
  answer: readCustomer,
});

export const cancelCustomer = command('cancelCustomer', {
  async run(context, { params: { id }, body: { forgive } }) {
    const schedule = await lockSchedule(context, { customerIds: [id] });
    const customer = found(schedule.customers.get(id));
    if (customer.status === 'cancelled' || customer.status === 'finished')
      throw new Refusal('wrong_status');

    await closeOffer(context, customer, 'withdrawn');
    const scheduled = schedule.sessions.filter((session) => session.status === 'scheduled');
    await book(
      context,
      schedule,
      scheduled.map((session) => ({ kind: 'cancel', sessionId: session.id })),
    );
    await context.db
      .updateTable('customers')
      .set({ status: 'cancelled' })
      .where('id', '=', id)
      .execute();
    await waive(
      context,
      schedule.sessions.filter((session) => session.makeUp === 'owed'),
      { forgive },
    );
    await record(context, { action: 'customer_cancelled', subjectId: id });
    return id;
  },
  answer: readCustomer,
});
