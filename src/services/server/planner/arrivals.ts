import type { Arrival } from '#types/booking/urgent';
import { reachOf, type Slot } from '#lib/booking/route';
import { mismatches } from '#lib/offers/matching';
import { urgentSpan } from '#lib/offers/urgent';
import { pointOf } from '#lib/places/point';
import { earliestReach } from '#lib/planner/arrival';
import { MINUTE, toIso } from '#lib/time/vietnam-time';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { listNurses, withCalendars } from './nurses';
import { toPlacedCustomer } from './suggest';

const LISTED = { inDistrict: 5, outside: 2 };

/** Those who work in the district come first, each group by its time of arrival. */
export const listArrivals = useCase('listArrivals', async (context, { body }) => {
  const { db, now } = context;
  const { customerId, place, service, durationMin } = body;
  const customer = customerId
    ? await readCustomer(context, customerId)
    : toPlacedCustomer(place && { ...place, service });
  const need = { district: customer.district, skills: [service] };
  const call = { customerId: customer.id, need, point: pointOf(customer), durationMin };
  const startingAt = (start: number): Slot => {
    return { ...call, sessionId: 'urgent', start, end: start + durationMin * MINUTE };
  };
  const [earliest, latest] = [startingAt(now), startingAt(urgentSpan(now).end)];
  const around = { start: reachOf(earliest).start, end: reachOf(latest).end };

  const roster = await listNurses(db, [{ ...call, slots: [earliest, latest] }]);
  const skilled = roster.filter((nurse) =>
    mismatches(nurse, need).every((code) => code === 'district'),
  );
  const soonestFirst = (await withCalendars(db, skilled, [around]))
    .flatMap((nurse) => {
      const reach = earliestReach(nurse, call, now);
      const outsideDistricts = !nurse.districts.includes(need.district);
      return reach ? { ...reach, nurse, outsideDistricts } : [];
    })
    .sort((a, b) => a.arriveAt - b.arriveAt);
  const arrivals = [
    ...soonestFirst.filter((one) => !one.outsideDistricts).slice(0, LISTED.inDistrict),
    ...soonestFirst.filter((one) => one.outsideDistricts).slice(0, LISTED.outside),
  ];

  const contacts = await db
    .selectFrom('nurses')
    .select(['userId', 'phone'])
    .where(
      'userId',
      'in',
      arrivals.map(({ nurse }) => nurse.nurseId),
    )
    .execute();
  const items = arrivals.map(({ nurse, arriveAt, busyUntil, ...rest }): Arrival => ({
    ...rest,
    nurseId: nurse.nurseId,
    nurseName: nurse.fullName,
    phone: found(contacts.find(({ userId }) => userId === nurse.nurseId)).phone,
    arriveAt: toIso(arriveAt),
    busyUntil: toIso(busyUntil),
  }));
  return { items, nextCursor: null };
});
