import type { HeldCause, SalvagedReport } from '#types/held-reports/held-report';
import { limits } from '#shared/limits';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { fromJson } from '../database/columns';
import type { ScheduledSession } from '../sessions/schedule';

/** Whether the session has ever been taken from the caller. */
async function wasTaken({ db, actor }: Context, session: ScheduledSession): Promise<boolean> {
  if (session.previousNurseId === actor.id) return true;
  // A session remembers one previous nurse, and the customer's history all of them.
  const events = await db
    .selectFrom('history')
    .select('details')
    .where('subjectId', '=', session.customerId)
    .execute();
  return events
    .flatMap(({ details }) => fromJson(details).sessions ?? [])
    .some(
      (was) =>
        was.id === session.id &&
        [was.nurseId, was.previousNurseId].includes(actor.id) &&
        (was.nurseId !== actor.id || session.nurseId !== actor.id),
    );
}

/** Whether the session is the caller's, or was before it changed hands. */
export async function wasHers(
  context: Context,
  session: ScheduledSession | undefined,
): Promise<boolean> {
  return !!session && (session.nurseId === context.actor.id || (await wasTaken(context, session)));
}

/** Why a report on a session that is or was hers did not fit, where the office may undo that later. */
export async function causeOf(
  context: Context,
  session: ScheduledSession,
  { startAt, startedAt }: SalvagedReport,
): Promise<HeldCause | null> {
  const { db, actor } = context;
  if (!actor.active) return 'inactive';
  if (session.nurseId !== actor.id) return 'taken';
  if (startAt && Date.parse(startAt) !== session.startAt) return 'moved';
  if (!startedAt || session.status !== 'scheduled') return null;

  // She started it and it is not in progress, so her Start was refused or undone.
  const since = Date.parse(startedAt);
  const row = db.selectFrom('sessions').select('reopenedAt').where('id', '=', session.id);
  if (((await row.executeTakeFirstOrThrow()).reopenedAt ?? -Infinity) >= since) return 'reopened';
  const reactivation = db
    .selectFrom('history')
    .select('id')
    .where('subjectId', '=', actor.id)
    .where('action', '=', 'nurse_reactivated')
    .where('at', '>=', since);
  if (await reactivation.executeTakeFirst()) return 'inactive';
  if ((session.changedAt ?? -Infinity) < since) return null;
  return (await wasTaken(context, session)) ? 'taken' : 'moved';
}

/** Her phone keeps a report that is refused here, and sends it again later. */
export async function refuseIfBacklogged({ db, actor }: Context): Promise<void> {
  const undecided = await db
    .selectFrom('heldReports')
    .select('id')
    .where('nurseId', '=', actor.id)
    .where('status', '=', 'held')
    .limit(limits.undecidedReports)
    .execute();
  if (undecided.length >= limits.undecidedReports)
    throw new Refusal('too_many_requests', {
      errors: [{ field: 'heldReports', code: 'too_many' }],
    });
}
