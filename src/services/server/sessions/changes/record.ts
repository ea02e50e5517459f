import { proxyRefusal, proxyTimes } from '#lib/desk/changes/proxy-report';
import { outcomeErrors, outcomeOf } from '#lib/sessions/outcome';
import { raiseAlert } from '../../alerts/raise';
import { lockSchedule } from '../booking/schedule';
import { found, invalid, Refusal, refuseIfInvalid } from '../../core/refusal';
import { command } from '../../core/use-case';
import { readSession } from '../read';
import { recordReport } from '../record-report';
import { hasChangedSince, sessionIn } from './request';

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
      const report = { status, nurseId, endedAt, reason, missedReason: reason };
      await recordReport(context, schedule, session, report);
      return id;
    }

    if (!nurseId) throw invalid('nurseId', 'required');
    const outcome = outcomeOf(body);
    refuseIfInvalid(outcomeErrors(outcome));
    const report = { status, nurseId, startedAt, endedAt, reason, outcome };
    await recordReport(context, schedule, session, report);
    await raiseAlert(context, { sessionId: id, nurseId, customer, outcome });
    return id;
  },
  answer: readSession,
});
