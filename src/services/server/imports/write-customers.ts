import type { DayRange } from '#types/leave/leave';
import type { Pattern } from '#types/packages/package';
import type { Change } from '#lib/booking/moves';
import { groupBy } from '#lib/core/collections';
import { type CustomerPlan, detailsFrom } from '#lib/imports/customer-plan';
import { amountsOf } from '#lib/imports/new-money';
import type { RowPackage } from '#lib/imports/package-cells';
import { spansOf } from '#lib/imports/remaining-package';
import { book } from '../booking/book';
import type { Context, Work } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { found } from '../core/refusal';
import { insertCustomers } from '../customers/write';
import { lockSchedule } from '../sessions/schedule';
import { holdNotices } from './held-notices';
import { importedEvent } from './known-customers';
import { addTwins } from './twins';
import { openAccounts } from './open-accounts';

interface Booking extends RowPackage {
  customerId: string;
  packageId: string;
  nurseId: string | undefined;
}

function sessionsOf(booking: Booking, closures: readonly DayRange[]): Change[] {
  const { customerId, packageId, nurseId = null, service, durationMin } = booking;
  return spansOf(booking, closures).map(({ start: startAt }) => {
    return { kind: 'add', customerId, packageId, nurseId, service, startAt, durationMin };
  });
}

function patternOf({ packageId, weekdays, clock, durationMin }: Booking): [string, Pattern] {
  return [packageId, { weekdays: [...weekdays], time: clock, durationMin }];
}

async function noteUsed({ db }: Work, bookings: readonly Booking[]): Promise<void> {
  for (const [usedBefore, alike] of groupBy(bookings, (booking) => booking.usedBefore)) {
    const ids = alike.map(({ packageId }) => packageId);
    if (usedBefore > 0)
      await db.updateTable('packages').set({ usedBefore }).where('id', 'in', ids).execute();
  }
}

/** Creates the customers who are new, and books every package, through the forms' own functions. */
export async function writePlans(
  context: Context,
  plans: readonly CustomerPlan[],
  closures: readonly DayRange[],
): Promise<void> {
  const placed = plans.map(({ known, additions }) => ({
    known,
    // A row may bring a known customer nothing but a twin.
    additions: additions.filter(({ packages, money }) => !known || packages.length > 0 || money),
    twins: additions.flatMap(({ twins = [] }) => twins),
    customerId: known?.id ?? newId(),
  }));
  const created = placed.filter(({ known }) => !known);
  await insertCustomers(
    context,
    new Map(created.map(({ customerId, additions }) => [customerId, detailsFrom(additions)])),
  );

  const rows = placed.flatMap(({ known, customerId, additions }) =>
    additions.map(({ customer: { service }, packages, money, nurse }) => {
      const own = { customerId, nurseId: nurse?.userId, amounts: money && amountsOf(money) };
      const booked = packages.map((plan) => ({ packageId: newId(), ...own, ...plan }));
      return { known, service, money, packages: booked, ...own };
    }),
  );
  const bookings = rows.flatMap(({ packages }) => packages);
  // A new customer with no package is given her service and her nurse by her first row.
  const unbooked = [...groupBy(rows, ({ customerId }) => customerId).values()].flatMap((hers) =>
    hers.some(({ known, packages }) => known ?? packages.length > 0) ? [] : hers.slice(0, 1),
  );
  await record(
    context,
    ...bookings.map(({ customerId, service, firstDay, clock, packageId, nurseId, amounts }) =>
      importedEvent(customerId, { service, firstDay, clock, packageId, nurseId, amounts }),
    ),
    ...rows
      .filter((row) => row.packages.length === 0 && (row.money ?? unbooked.includes(row)))
      .map(({ customerId, service, amounts }) =>
        importedEvent(customerId, { service, firstDay: '', amounts }),
      ),
  );

  const schedule = await lockSchedule(context, {
    customerIds: placed.map(({ customerId }) => customerId),
    nurseIds: [...bookings, ...unbooked].map(({ nurseId }) => nurseId),
  });
  const changes = [
    ...bookings.flatMap((booking) => sessionsOf(booking, closures)),
    ...unbooked.flatMap(({ customerId, nurseId }): Change[] =>
      nurseId ? [{ kind: 'main_nurse', customerId, nurseId }] : [],
    ),
  ];
  const patterns = new Map(bookings.map(patternOf));
  const { notices } = await book(context, schedule, changes, { patterns, holdPushes: true });
  await noteUsed(context, bookings);
  await openAccounts(
    context,
    rows.flatMap(({ customerId, packages, money }) => {
      const packageIds = money?.packageIds ?? packages.map(({ packageId }) => packageId);
      return money
        ? { customer: found(schedule.customers.get(customerId)), packageIds, money }
        : [];
    }),
  );
  for (const { customerId, twins } of placed)
    if (twins.length > 0) await addTwins(context, found(schedule.customers.get(customerId)), twins);
  await holdNotices(context, notices);
}
