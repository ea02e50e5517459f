import type { Closure } from '#types/leave/leave';
import { groupBy } from '#lib/core/collections';
import { assessTimes, NurseAssessor, type Request, requestOf } from '#lib/imports/assessor';
import type { CustomerPlan } from '#lib/imports/customer-plan';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { inSlices } from '../core/pacing';
import { found } from '../core/refusal';
import { toProfile } from '../nurses/profiles';
import { loadCalendars, type Staff } from '../sessions/calendars';

const ROWS_AT_ONCE = 100;

async function nameOf({ db }: Work, customerId: string): Promise<string> {
  const customer = db.selectFrom('customers').select('motherName').where('id', '=', customerId);
  return (await customer.executeTakeFirst())?.motherName ?? '';
}

async function assessForNurse(
  work: Work,
  nurse: Staff,
  requests: readonly Request[],
): Promise<void> {
  const calendars = await loadCalendars(
    work.db,
    [nurse],
    requests.flatMap(({ bookings }) => bookings),
  );
  const assessor = new NurseAssessor(found(calendars.get(nurse.userId)));
  for await (const slice of inSlices(requests, ROWS_AT_ONCE)) {
    for (const request of slice) {
      const { row } = request.addition;
      const refusal = assessor.take(request);
      if (refusal?.code === 'overlap') {
        const source = assessor.sourceOf(refusal.other);
        const name = source?.details.motherName ?? (await nameOf(work, refusal.other.customerId));
        const otherRow = source?.addition.row.number;
        row.refuse('nurse', 'overlap', { names: [name], at: toIso(refusal.other.start), otherRow });
      } else if (refusal)
        row.refuse('nurse', refusal.code === 'blocked' ? 'blocked' : 'inactive_nurse');
    }
  }
}

/** Gives each row the booking form's refusals and warnings. One nurse's rows are in memory at a time. */
export async function assessPlans(
  work: Work,
  plans: readonly CustomerPlan[],
  closures: readonly Closure[],
): Promise<void> {
  const rows = plans
    .flatMap((plan, index) =>
      plan.additions.map((addition) => ({
        addition,
        plan,
        customerId: plan.known?.id ?? `new ${index}`,
      })),
    )
    .filter(({ addition }) => addition.packages.length > 0)
    .sort((a, b) => a.addition.row.number - b.addition.row.number);
  const nurses = await work.db.selectFrom('nurses').selectAll().execute();
  const staff = new Map(nurses.map((nurse) => [nurse.userId, toProfile(nurse)]));

  for (const [nurseId = '', hers] of groupBy(rows, ({ addition }) => addition.nurse?.userId)) {
    const nurse = staff.get(nurseId);
    const requests: Request[] = [];
    for await (const slice of inSlices(hers, ROWS_AT_ONCE)) {
      for (const request of slice.map((row) => requestOf(row, closures))) {
        assessTimes(request, closures, work.now);
        if (nurse) requests.push(request);
      }
    }
    if (nurse) await assessForNurse(work, nurse, requests);
  }
}
