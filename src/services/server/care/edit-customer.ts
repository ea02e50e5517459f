import type { CustomerChanges } from '#types/customers/customer';
import { changesBetween } from '#lib/core/changes';
import type { Babies } from '#lib/customers/babies';
import { editBabies } from '#lib/customers/baby-edits';
import { applyChanges, detailsOf } from '#lib/customers/details';
import { dueDateOf } from '#lib/customers/due-date';
import { dayOf } from '#lib/time/vietnam-time';
import { followRelocation } from '../booking/relocate';
import { refuseIfNotServed } from '../company/service-area';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { found, invalid, Refusal, refuseIfStale } from '../core/refusal';
import { command } from '../core/use-case';
import { babiesOf } from '../customers/present';
import { readCustomer } from '../customers/read';
import { customerColumns, refuseIfMisplaced } from '../customers/write';
import { fromJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import { reviseOffer } from '../offers/lifecycle';
import { fulfilRequests } from '../requests/settle';
import { lockSchedule, type Schedule, type ScheduledSession } from '../sessions/schedule';
import { loadRecords } from './records';
import { rejudge } from './rejudge';

function babiesAfter(
  customer: CustomerRow,
  sessions: readonly ScheduledSession[],
  changes: CustomerChanges,
): Babies {
  const nursed = sessions.some((session) => session.nurseId ?? session.previousNurseId);
  const edit = editBabies({ id: customer.id, babies: babiesOf(customer), nursed }, changes);
  if (edit.error) throw invalid(edit.error.field, edit.error.code);
  return edit.babies;
}

/** An edit belongs to the care record, since it can change whose readings are worrying. */
export async function editCustomer(
  context: Context,
  schedule: Schedule,
  id: string,
  body: CustomerChanges,
): Promise<void> {
  const { db, now } = context;
  const { customers, sessions } = schedule;
  const customer = found(customers.get(id));
  if (customer.erasedAt !== null) throw new Refusal('wrong_status');
  refuseIfStale(body.version, customer);
  const before = detailsOf({ ...customer, otherBabies: fromJson(customer.otherBabies) });
  const after = applyChanges(before, { ...body, ...babiesAfter(customer, sessions, body) });
  const consent = body.consent ?? customer.consentAt !== null;
  const changes = changesBetween(
    { ...before, consent: customer.consentAt !== null },
    { ...after, consent },
  );
  if (Object.keys(changes).length === 0) return;
  if (changes.district) await refuseIfNotServed(db, 'district', [after.district]);
  refuseIfMisplaced(after);

  await db
    .updateTable('customers')
    .set({
      ...customerColumns(after),
      dueDate: dueDateOf(after.babyBirthDate, dayOf(now), customer),
      consentAt: consent ? (customer.consentAt ?? now) : null,
      version: customer.version + 1,
    })
    .where('id', '=', id)
    .execute();
  await followRelocation(context, schedule, customer, after);
  if (changes.address || changes.district || changes.ward || changes.lat || changes.lng)
    await fulfilRequests(context, 'wrong_address', { customerId: id });
  if (changes.district || changes.service) await reviseOffer(context, customer, { announce: true });
  if (changes.birthWeightG || changes.babyBirthDate || changes.otherBabies) {
    const records = await loadRecords(context, sessions);
    const edited = { ...customer, ...customerColumns(after) };
    await rejudge(context, { customer, records }, { customer: edited, records });
  }
  await record(context, { action: 'customer_edited', subjectId: id, changes });
}

export const updateCustomer = command('updateCustomer', {
  async run(context, { params: { id }, body }) {
    await editCustomer(context, await lockSchedule(context, { customerIds: [id] }), id, body);
    return id;
  },
  answer: readCustomer,
});
