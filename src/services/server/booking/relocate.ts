import { bookingsOf } from '#lib/booking/bookings';
import { isUnfinished } from '#lib/sessions/status';
import type { Work } from '../core/context';
import { notify } from '../core/notices';
import { toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import type { Schedule } from '../sessions/schedule';
import { noteMisfits } from './misfits';
import { noticesFor } from './news';
import { Phones } from './telling';

type Whereabouts = Pick<CustomerRow, 'address' | 'district' | 'ward' | 'lat' | 'lng'>;

/** What follows once a locked customer's place has been saved. `customer` is still her former row. */
export async function followRelocation(
  work: Work,
  schedule: Schedule,
  customer: CustomerRow,
  present: Whereabouts,
): Promise<void> {
  const { id: customerId, address, district, ward, lat, lng } = customer;
  const hasMoved = address !== present.address || district !== present.district;
  if (hasMoved || ward !== present.ward || lat !== present.lat || lng !== present.lng) {
    await noteMisfits(work, { customerId }, ({ sessions }) => ({
      bookings: bookingsOf(sessions, () => customer),
    }));
  }
  if (!hasMoved) return;

  // It was a pin for the former door.
  if (customer.proposedPin)
    await work.db
      .updateTable('customers')
      .set({ proposedPin: null })
      .where('id', '=', customerId)
      .execute();
  await work.db
    .updateTable('sessions')
    .set({ formerPlace: toJson({ address, district, ward, lat, lng }) })
    .where('customerId', '=', customerId)
    .where('endedAt', 'is not', null)
    .where('formerPlace', 'is', null)
    .execute();
  const ahead = schedule.sessions.filter((row) => isUnfinished(row) && row.endAt > work.now);
  const phones = await Phones.read(
    work,
    schedule,
    ahead.map(({ id }) => id),
  );
  await phones.tell(ahead, { addressChanged: true });
  await notify(
    work,
    ...noticesFor(
      ahead.map((session) => ['relocated', session]),
      work.now,
    ),
  );
}
