import { hasUnsentWork } from '#lib/outbox/entries';
import { plannedKinds } from '#lib/requests/rules';
import { markOf, recordsIn, rowsOf } from './records';

/** Compares what she saved with what the database holds, and lists each broken promise. */
export async function audit(history) {
  const { nurse, reports, thoughts, count } = history;
  const rows = (table) => rowsOf(history, table);
  const sessions = await rows('sessions');
  const held = await rows('heldReports');
  const alerts = await rows('alerts');
  const breaches = [];

  // A reopened report's alert stays, unless a restore has taken it too.
  const fevers = { least: 0, most: 0 };
  for (const report of reports) {
    const sent = held.filter((row) => markOf(JSON.parse(row.report)) === report.mark);
    const holdings = sent.filter(({ kind }) => kind !== 'correction');
    const records = sessions.flatMap(recordsIn).filter((row) => markOf(row) === report.mark);
    const problems = [
      ...problemsOf(history, report, holdings, records),
      ...untruthsOf(history, report, sent, records),
    ];
    breaches.push(...problems.map((problem) => `${report.mark} ${problem}`));
    const isUndone = !!thoughts.lastWord(report, 'undone');
    const isThere = holdings.length + records.length > 0;
    if (report.fever && (isThere || isUndone)) fevers.most++;
    if (report.fever && (isThere || (isUndone && !thoughts.restored))) fevers.least++;
    if (!isThere) continue;
    const what = report.isObservation ? 'observations' : 'reports';
    count(`${what} ${holdings.length > 0 ? 'held' : 'applied'}`);
  }
  if (alerts.length < fevers.least || alerts.length > fevers.most)
    breaches.push(`${fevers.least} fevers raised ${alerts.length} alerts`);
  for (const { key, visit: seen, occurredAt } of thoughts.takenBack) {
    const isOpen = ({ id, status, startedAt }) =>
      id === seen.id && status === 'in_progress' && startedAt === Date.parse(occurredAt);
    // Nothing can call back a copy that is already on its way.
    if (sessions.some(isOpen) && !history.lateKeys.has(key))
      breaches.push('a Start that she took back stands');
  }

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

const cameFrom = (row, { id }) => id === row.id || id === row.recordedSessionId;

/** Where the record differs from what was last said of a report. */
function untruthsOf({ thoughts }, report, sent, records) {
  const [undone, declined, corrected] = ['undone', 'declined', 'weight'].map((kind) => {
    const word = thoughts.lastWord(report, kind);
    return word?.unsure || thoughts.mayBeGone(report) ? undefined : word;
  });
  const applied = records.filter((record) => !sent.some((row) => cameFrom(row, record)));
  // After a restore, the office may be asked about a correction again.
  const asked = thoughts.restored ? sent.map((row) => JSON.parse(row.report)) : [];
  const stands = [...records, ...asked].some((row) => row.babyWeightG === corrected?.weight);
  return [
    undone && records.length > 0 && 'was reopened, yet counts',
    declined && applied.length > 0 && 'was declined, yet counts',
    corrected && !stands && !thoughts.lastWord(report, 'undone') && 'lost its correction',
  ].filter(Boolean);
}

function problemsOf(history, report, holdings, records) {
  const { office, nurse, clockWasWrong, thoughts } = history;
  const isUndone = !!thoughts.lastWord(report, 'undone');
  const applied = records.filter((record) => !holdings.some((row) => cameFrom(row, record)));
  const [arrival, ...repeats] = [...applied, ...holdings];
  if (!arrival) return report.saved && !isUndone && !thoughts.mayBeGone(report) ? ['was lost'] : [];

  const lostStarts = history.sentBlind || history.reports.some((one) => thoughts.mayBeGone(one));
  const accepted = holdings.some(({ status }) => status === 'accepted');
  const undisturbed = !clockWasWrong && !office.touched.has(report.sessionId) && !lostStarts;
  return [
    repeats.length > 0 && 'arrived more than once',
    accepted && !isUndone && records.length !== 1 && 'was accepted, but not credited once',
    [arrival, ...records].some((row) => row.nurseId !== nurse.id) && 'is under another name',
    !isUndone &&
      !thoughts.mayBeGone(report) &&
      [arrival, ...records].some((row) => report.photo !== !!row.photoId) &&
      'lost its photo',
    undisturbed && holdings.length > 0 && 'was held for no reason',
    !clockWasWrong && applied.some((row) => row.endedAt !== report.at) && 'has another time',
  ].filter(Boolean);
}

/** Only a deactivation or a restore may have a request or a withdrawal turned away. */
function requestProblemsOf({ office, thoughts }, request, [arrival, ...repeats], shown) {
  if (thoughts.mayBeGone(request)) return [];
  if (!arrival) {
    const wasTold = (office.wasEverInactive || thoughts.restored) && shown?.state === 'refused';
    return request.saved && !wasTold ? ['was lost'] : [];
  }
  const mayBeWithdrawn = request.mayBeWithdrawn || plannedKinds.includes(arrival.kind);
  const wasHeard = !office.wasEverInactive;
  return [
    repeats.length > 0 && 'arrived more than once',
    arrival.status === 'withdrawn' && !mayBeWithdrawn && 'was withdrawn by nobody',
    wasHeard && request.withdrawn && arrival.status === 'open' && 'is open though withdrawn',
    wasHeard &&
      shown?.state !== arrival.status &&
      `is ${arrival.status}, but shows ${shown?.state}`,
  ].filter(Boolean);
}
