import type { CustomerEntry } from '#lib/imports/customer-row';
import type { Origin } from '#lib/imports/known-packages';
import { clockOf, DAY, dayOf } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { fromJson } from '../database/columns';

/** A row without a schedule fits many customers, so it is questioned only this long after an erasure. */
const DOUBT_DAYS = 90;

function keyOf(district: string, { service, firstDay, clock = '' }: Origin): string {
  return `${district} ${service} ${firstDay} ${clock}`;
}

/** Erasure keeps no name or phone, but it does keep the district, the service and when she was booked. */
export async function loadErased({ db, now }: Work): Promise<(entry: CustomerEntry) => boolean> {
  const erased = db.selectFrom('customers').where('erasedAt', 'is not', null);
  const imports = await erased
    .innerJoin('history', 'history.subjectId', 'customers.id')
    .select(['district', 'erasedAt', 'details'])
    .where('action', '=', 'imported')
    .execute();
  const starts = await erased
    .innerJoin('sessions', 'sessions.customerId', 'customers.id')
    .select(({ fn }) => ['district', 'sessions.service', fn.min('startAt').as('startAt')])
    .groupBy(['packageId', 'district', 'sessions.service'])
    .execute();

  const keys = new Set([
    ...imports.flatMap(({ district, erasedAt, details }) => {
      const origin = fromJson(details).facts as Origin | undefined;
      const isRecent = (erasedAt ?? 0) > now - DOUBT_DAYS * DAY;
      return origin && (origin.firstDay || isRecent) ? keyOf(district, origin) : [];
    }),
    ...starts.map(({ district, service, startAt }) =>
      keyOf(district, { service, firstDay: dayOf(startAt), clock: clockOf(startAt) }),
    ),
  ]);
  return ({ customer: { district, service }, packages }) =>
    (packages.length > 0 ? packages : [{ service, firstDay: '' }]).some((start) =>
      keys.has(keyOf(district, start)),
    );
}
