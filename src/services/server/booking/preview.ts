import { checkSessions } from '#lib/booking/checks';
import { quoteBooking } from '../billing/pricing';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import { loadClosures } from '../leave/closures';
import { packageIdsIn, readSchedule } from '../sessions/schedule';
import { previewBooking } from './assess';
import { bookingOf, scopeOf } from './request';

export const previewChange = useCase('previewChange', async (context, { params: { id }, body }) => {
  const { db, now } = context;
  const schedule = await readSchedule(context, scopeOf(id, body));
  const trial = await previewBooking(context, schedule, bookingOf(schedule, id, body).changes);
  const findings = [...trial.findings.values()].flat();
  const clashingIds = findings.flatMap((finding) =>
    finding.code === 'overlap' ? finding.other.customerId : [],
  );
  const clashing = await db
    .selectFrom('customers')
    .select(['id', 'motherName'])
    .where('id', 'in', clashingIds)
    .execute();
  const names = new Map(clashing.map((customer) => [customer.id, customer.motherName]));
  const booking = {
    moves: trial.moves,
    existingIds: packageIdsIn(schedule),
    pricing: body.pricing,
  };
  return {
    quote: await quoteBooking(context, id, booking),
    checks: checkSessions(body.visits, {
      moves: trial.moves,
      findings,
      now,
      babyBirthDate: body.babyBirthDate ?? found(schedule.customers.get(id)).babyBirthDate,
      sessions: schedule.sessions,
      closures: await loadClosures(db, ''),
      customerNameOf: (customerId) => found(names.get(customerId)),
    }),
  };
});
