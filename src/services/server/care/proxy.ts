import { outcomeErrors, outcomeOf } from '#lib/care/outcome';
import { proxyRefusal, proxyTimes } from '#lib/care/proxy-outcome';
import { hasChangedSince } from '../booking/request';
import { found, invalid, Refusal, refuseIfInvalid } from '../core/refusal';
import { command } from '../core/use-case';
import { readSession } from '../sessions/read';
import { lockSchedule, sessionIn } from '../sessions/schedule';
import { endSession } from './end-session';
import { raiseAlert } from './raise';

export const recordSession = command('recordSession', {
  async run(context, { params: { id }, body }) {
    const { status, reason } = body;
    const schedule = await lockSchedule(context, { sessionIds: [id], nurseIds: [body.nurseId] });
    const session = sessionIn(schedule, id);
    const customer = found(schedule.customers.get(session.customerId));
    if (hasChangedSince(body.seen, session)) throw new Refusal('stale', { staleIds: [id] });
    const refusal = proxyRefusal(session, status, context.now);
    if (refusal) throw new Refusal(refusal);
    if (customer.erasedAt !== null) throw new Refusal('wrong_status');

    const nurseId = body.nurseId ?? session.nurseId;
    if (nurseId && !schedule.nurses.has(nurseId)) throw invalid('nurseId', 'unknown_nurse');
    const { startedAt, endedAt } = proxyTimes(session, context.now);
    if (status === 'missed') {
      const ending = { status, nurseId, endedAt, reason, missedReason: reason };
      await endSession(context, schedule, session, ending);
      return id;
    }

    if (!nurseId) throw invalid('nurseId', 'required');
    const outcome = outcomeOf(body);
    refuseIfInvalid(outcomeErrors(outcome));
    const ending = { status, nurseId, startedAt, endedAt, reason, outcome };
    await endSession(context, schedule, session, ending);
    await raiseAlert(context, { sessionId: id, nurseId, customer, outcome });
    return id;
  },
  answer: readSession,
});
