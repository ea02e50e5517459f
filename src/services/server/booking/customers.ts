import { changesBetween } from '#lib/core/changes';
import { applyChanges, detailsOf } from '#lib/customers/details';
import { refuseIfNotServed } from '../company/service-area';
import { record } from '../core/history';
import { found, Refusal, refuseIfStale } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { customerColumns, refuseIfMisplaced } from '../customers/write';
import { fromJson } from '../database/columns';
import { closeOffer, reviseOffer } from '../offers/lifecycle';
import { waive } from '../sessions/make-ups';
import { lockSchedule } from '../sessions/schedule';
import { book } from './book';

export const updateCustomer = command('updateCustomer', {
  async run(context, { params: { id }, body }) {
    const { db, now } = context;
    const customer = found((await lockSchedule(context, { customerIds: [id] })).customers.get(id));
    if (customer.erasedAt !== null) throw new Refusal('wrong_status');
    refuseIfStale(body.version, customer);
    const before = detailsOf({ ...customer, otherBabies: fromJson(customer.otherBabies) });
    const after = applyChanges(before, body);
    const consent = body.consent ?? customer.consentAt !== null;
    const changes = changesBetween(
      { ...before, consent: customer.consentAt !== null },
      { ...after, consent },
    );
    if (Object.keys(changes).length === 0) return id;
    if (changes.district) await refuseIfNotServed(db, 'district', [after.district]);
    refuseIfMisplaced(after);

    await db
      .updateTable('customers')
      .set({
        ...customerColumns(after),
        consentAt: consent ? (customer.consentAt ?? now) : null,
        version: customer.version + 1,
      })
      .where('id', '=', id)
      .execute();
    if (changes.district || changes.service)
      await reviseOffer(context, customer, { announce: true });
    await record(context, { action: 'customer_edited', subjectId: id, changes });
    return id;
  },
  answer: readCustomer,
});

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

export const cancelCustomer = command('cancelCustomer', {
  async run(context, { params: { id } }) {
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
    );
    await record(context, { action: 'customer_cancelled', subjectId: id });
    return id;
  },
  answer: readCustomer,
});
