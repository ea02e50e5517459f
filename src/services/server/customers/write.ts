import { applyChanges, type CustomerDetails, detailsOf } from '#lib/customers/details';
import { customerSearchText } from '#lib/customers/search';
import { wards } from '#shared/places/wards';
import type { NewCustomer } from '#types/customer';
import { book } from '../sessions/booking/book';
import { lockSchedule } from '../sessions/booking/schedule';
import { waive } from '../sessions/changes/make-ups';
import { refuseIfNotServed } from '../company/service-area';
import type { Context } from '../core/context';
import { changesBetween, record } from '../core/history';
import { newId } from '../core/ids';
import { found, invalid, Refusal, refuseIfStale } from '../core/refusal';
import { command } from '../core/use-case';
import { fromJson, toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import { closeOffer, reviseOffer } from '../offers/lifecycle';
import { readCustomer } from './read';

export function customerColumns(
  details: CustomerDetails,
): Pick<CustomerRow, keyof CustomerDetails | 'searchText'> {
  return {
    ...details,
    otherBabies: toJson(details.otherBabies),
    searchText: customerSearchText(details),
  };
}

function refuseIfMisplaced({ district, ward, lat, lng }: CustomerDetails): void {
  if (ward !== null && !wards.get(ward)?.districts.includes(district))
    throw invalid('ward', 'ward');
  if ((lat === null) !== (lng === null)) throw invalid(lat === null ? 'lat' : 'lng', 'coordinates');
}

export async function insertCustomer(context: Context, customer: NewCustomer): Promise<string> {
  const { db, actor, now } = context;
  const details = detailsOf(customer);
  await refuseIfNotServed(db, 'district', [details.district]);
  refuseIfMisplaced(details);

  const id = newId();
  const consentAt = customer.consent ? now : null;
  await db
    .insertInto('customers')
    .values({ ...customerColumns(details), id, consentAt, createdBy: actor.id, createdAt: now })
    .execute();
  await record(context, { action: 'customer_created', subjectId: id });
  return id;
}

export const createCustomer = command('createCustomer', {
  run: (context, { body }) => insertCustomer(context, body),
  answer: readCustomer,
});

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
        revision: customer.revision + 1,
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
      .set({ status: 'cancelled', revision: customer.revision + 1 })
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
