import { movesAnyBaby } from '#lib/care/reposition';
import { changesBetween } from '#lib/core/changes';
import { type CustomerDetails, detailsOf } from '#lib/customers/details';
import { mergeDetails } from '#lib/customers/merge';
import { canBeOffered } from '#lib/offers/matching';
import { isUnfinished } from '#lib/sessions/status';
import { loadRecords } from '../care/records';
import { rejudge } from '../care/rejudge';
import type { Context, Work } from '../core/context';
import { record } from '../core/history';
import { found, invalid, Refusal, refuseIfStale } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { customerColumns } from '../customers/write';
import { fromJson, toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import { closeOffer, followWithOffer, openOffer } from '../offers/lifecycle';
import { lockSchedule } from '../sessions/schedule';
import { saveSessions, settleCustomer } from '../sessions/settle';
import { carryRecords } from './carry-records';

function detailsIn(customer: CustomerRow): CustomerDetails {
  return detailsOf({ ...customer, otherBabies: fromJson(customer.otherBabies) });
}

/** A held report names its babies as the record that it was written for does. */
async function refuseIfReportHeld({ db }: Work, customerId: string): Promise<void> {
  const undecided = await db
    .selectFrom('heldReports')
    .select('id')
    .where('customerId', '=', customerId)
    .where('status', '=', 'held')
    .executeTakeFirst();
  if (undecided) throw new Refusal('wrong_status');
}

/** The main nurse of a record that still has work comes first. */
function mainNurseOf(kept: CustomerRow, other: CustomerRow): string | null {
  const prefersOther = kept.status !== 'active' && other.status === 'active';
  return prefersOther ? (other.nurseId ?? kept.nurseId) : (kept.nurseId ?? other.nurseId);
}

/** The older debt keeps its age, and a request to collect stays. `settle` then works out the balance. */
function accountColumnsOf(
  kept: CustomerRow,
  other: CustomerRow,
): Pick<CustomerRow, 'balance' | 'balanceSince' | 'collectAt' | 'collectAmount'> {
  const [first = kept] = [kept, other]
    .filter(({ balance }) => balance !== null)
    .sort(
      (a, b) =>
        Math.sign(b.balance ?? 0) - Math.sign(a.balance ?? 0) ||
        (a.balanceSince ?? 0) - (b.balanceSince ?? 0),
    );
  const { collectAt, collectAmount } = kept.collectAt ? kept : other;
  return { balance: first.balance, balanceSince: first.balanceSince, collectAt, collectAmount };
}

/** What the office had still to say to either record, it has to say to the merged one. */
function outreachOf(
  kept: CustomerRow,
  other: CustomerRow,
  { babyBirthDate }: CustomerDetails,
): Pick<CustomerRow, 'dueDate' | 'untold' | 'untoldAt' | 'notRenewing'> {
  const both = [kept, other];
  const believed = both.flatMap(({ untold }) => (untold ? fromJson(untold) : []));
  const untoldAt = Math.max(kept.untoldAt ?? 0, other.untoldAt ?? 0);
  return {
    dueDate: both.some(({ dueDate }) => dueDate === babyBirthDate) ? babyBirthDate : null,
    untold: untoldAt > 0 ? toJson(believed) : null,
    untoldAt: untoldAt || null,
    notRenewing: toJson(both.flatMap(({ notRenewing }) => fromJson(notRenewing ?? '[]'))),
  };
}

/** Brings the merged record's status, progress, offer and alerts into line with all its sessions. */
async function settle(
  context: Context,
  kept: CustomerRow,
  other: CustomerRow,
  wasOnOffer: boolean,
): Promise<void> {
  const schedule = await lockSchedule(context, { customerIds: [kept.id] });
  const customer = found(schedule.customers.get(kept.id));
  await saveSessions(context, schedule, []);
  const { sessions } = schedule;
  const nurseId = mainNurseOf(kept, other);
  const blocks = await context.db
    .selectFrom('blocks')
    .select('nurseId')
    .where('customerId', '=', kept.id)
    .execute();
  await settleCustomer(context, customer, sessions, {
    nurseId: blocks.some((block) => block.nurseId === nurseId) ? null : nurseId,
    reopen: other.status !== 'cancelled',
  });
  await followWithOffer(context, customer, sessions, true);
  if (wasOnOffer && canBeOffered(sessions, context.now))
    await openOffer(context, schedule, kept.id);

  const records = await loadRecords(context, sessions);
  const before = { ...customer, ...customerColumns(detailsIn(kept)) };
  await rejudge(context, { customer: before, records }, { customer, records });
}

export const mergeCustomers = command('mergeCustomers', {
  async run(context, { params: { id }, body: { otherId, version } }) {
    const { db } = context;
    if (otherId === id) throw invalid('otherId', 'invalid');
    const { customers, sessions } = await lockSchedule(context, { customerIds: [id, otherId] });
    const [kept, other] = [found(customers.get(id)), found(customers.get(otherId))];
    if (kept.erasedAt !== null || other.erasedAt !== null) throw new Refusal('wrong_status');
    refuseIfStale(version, kept);
    await refuseIfReportHeld(context, otherId);
    const { details, positions, isTooLarge } = mergeDetails(detailsIn(kept), detailsIn(other));
    if (isTooLarge) throw invalid('otherId', 'too_many');
    // A phone reports by the babies' positions that it knows, and would give one twin the other's readings.
    const isOnPhone = sessions.some(
      (session) => session.customerId === otherId && session.nurseId && isUnfinished(session),
    );
    if (isOnPhone && movesAnyBaby(positions)) throw invalid('otherId', 'baby_moved');

    const wasOnOffer = other.openOfferId !== null;
    await closeOffer(context, other, 'withdrawn');
    await carryRecords(context, { from: otherId, to: id, positions });
    await db.deleteFrom('customers').where('id', '=', otherId).execute();
    await db
      .updateTable('customers')
      .set({
        ...customerColumns(details),
        ...outreachOf(kept, other, details),
        consentAt: kept.consentAt ?? other.consentAt,
        ...accountColumnsOf(kept, other),
        version: kept.version + 1,
      })
      .where('id', '=', id)
      .execute();
    await settle(context, kept, other, wasOnOffer);
    // What only the other record said, such as an older address, lives on in the history.
    const changes = changesBetween(detailsIn(other), details);
    await record(context, { action: 'customers_merged', subjectId: id, changes });
    return id;
  },
  answer: readCustomer,
});
