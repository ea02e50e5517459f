import { outcomeErrors } from '#lib/care/outcome';
import { proxyRefusal, proxyTimeErrors, proxyTimes } from '#lib/care/proxy-outcome';
import { refuseIfNotCreditable } from '../booking/assess';
import { hasChangedSince } from '../booking/request';
import { found, invalid, Refusal, refuseIfInvalid } from '../core/refusal';
import { command } from '../core/use-case';
import { readSession } from '../sessions/read';
import { lockSchedule, sessionIn } from '../sessions/schedule';
import { historyAround, judgeArrival } from './arrival';
import { endSession } from './end-session';
import { outcomeFrom } from './records';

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
    if (nurseId && nurseId !== session.nurseId)
      await refuseIfNotCreditable(context, schedule, { ...session, nurseId, status });
    refuseIfInvalid(proxyTimeErrors(session, body, context.now));
    const told = { ...proxyTimes(session, body, context.now), reason, byOffice: true };
    if (status === 'missed') {
      const ending = { ...told, status, nurseId, missedReason: reason };
      await endSession(context, schedule, session, ending);
      return id;
    }

    if (!nurseId) throw invalid('nurseId', 'required');
    const outcome = outcomeFrom(body, customer);
    refuseIfInvalid(outcomeErrors(outcome));
    const ending = { ...told, status, nurseId, outcome };
    const { service } = session;
    const completed = {
      sessionId: id,
      observationId: null,
      nurseId,
      service,
      time: told.endedAt,
      outcome,
    };
    const history = await historyAround(context, completed, customer, schedule.sessions);
    await endSession(context, schedule, session, ending);
    await judgeArrival(context, { ...completed, recordedBy: context.actor.id }, history);
    return id;
  },
  answer: readSession,
});
