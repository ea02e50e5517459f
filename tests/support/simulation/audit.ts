import { hasUnsentWork } from '#lib/outbox/entries';
import { plannedKinds } from '#lib/requests/rules';

const markOf = ({ motherNotes, missedReason }) => motherNotes ?? missedReason;

/** A session's outcome and its observations, in one shape. */
function recordsIn(session) {
  const observations = JSON.parse(session.observations) ?? [];
  return [
    { ...session, ...JSON.parse(session.outcome) },
    ...observations.map((one) => ({ ...one, endedAt: Date.parse(one.occurredAt) })),
  ];
}

/** Compares what she saved with what the database holds, and lists each broken promise. */
export async function audit(history) {
  const { server, office, nurse, reports, count } = history;
  const rows = (table) =>
    server.db.selectFrom(table).selectAll().where('customerId', '=', office.customer.id).execute();
  const sessions = await rows('sessions');
  const held = await rows('heldReports');
  const alerts = await rows('alerts');
  const breaches = [];

  let fevers = 0;
  for (const report of reports) {
    const holdings = held.filter((row) => markOf(JSON.parse(row.report)) === report.mark);
    const records = sessions.flatMap(recordsIn).filter((row) => markOf(row) === report.mark);
    const problems = problemsOf(history, report, holdings, records);
    breaches.push(...problems.map((problem) => `${report.mark} ${problem}`));
    if (holdings.length + records.length === 0) continue;
    const what = report.isObservation ? 'observations' : 'reports';
    count(`${what} ${holdings.length > 0 ? 'held' : 'applied'}`);
    if (report.fever) fevers++;
  }
  if (alerts.length !== fevers) breaches.push(`${fevers} fevers raised ${alerts.length} alerts`);

  const app = await history.phone.open(nurse);
  const requests = await rows('requests');
  for (const request of history.requests) {
    const arrivals = requests.filter(({ note }) => note === request.mark);
    const shown = app.requests().find(({ note }) => note === request.mark);
    const problems = requestProblemsOf(history, request, arrivals, shown);
    breaches.push(...problems.map((problem) => `${request.mark} ${problem}`));
    if (arrivals[0]) count(`requests ${arrivals[0].status}`);
  }

  const { entries } = app.replica.state;
  if (entries.some(hasUnsentWork)) breaches.push('the outbox is not empty');
  return breaches.map((breach) => `seed ${history.seed}: ${breach}`);
}

function problemsOf({ office, nurse, clockWasWrong }, report, holdings, records) {
  const cameFrom = (row, { id }) => id === (report.isObservation ? row.id : row.recordedSessionId);
  const applied = records.filter((record) => !holdings.some((row) => cameFrom(row, record)));
  const [arrival, ...repeats] = [...applied, ...holdings];
  if (!arrival) return report.saved ? ['was lost'] : [];

  const accepted = holdings.some(({ status }) => status === 'accepted');
  const undisturbed = !clockWasWrong && !office.touched.has(report.sessionId);
  return [
    repeats.length > 0 && 'arrived more than once',
    accepted && records.length !== 1 && 'was accepted, but not credited once',
    [arrival, ...records].some((row) => row.nurseId !== nurse.id) && 'is under another name',
    [arrival, ...records].some((row) => report.photo !== !!row.photoId) && 'lost its photo',
    undisturbed && holdings.length > 0 && 'was held for no reason',
    !clockWasWrong && applied.some((row) => row.endedAt !== report.at) && 'has another time',
  ].filter(Boolean);
}

/** Only a nurse who was deactivated may have a request or a withdrawal turned away. */
function requestProblemsOf({ office }, request, [arrival, ...repeats], shown) {
  if (!arrival) {
    const wasTold = office.wasEverInactive && shown?.state === 'refused';
    return request.saved && !wasTold ? ['was lost'] : [];
  }
  const mayBeWithdrawn = request.mayBeWithdrawn || plannedKinds.includes(arrival.kind);
  const wasHeard = !office.wasEverInactive;
  return [
    repeats.length > 0 && 'arrived more than once',
    arrival.status === 'withdrawn' && !mayBeWithdrawn && 'was withdrawn by nobody',
    wasHeard && request.withdrawn && arrival.status === 'open' && 'is open though withdrawn',
    wasHeard && shown?.state !== arrival.status && `is ${arrival.status}, but shows ${shown?.state}`,
  ].filter(Boolean);
}
