import fc from 'fast-check';
import * as z from 'zod/mini';
import * as contract from '#types/contract/index';
import { dayOf, DAY, HOUR, MINUTE, toIso } from '#lib/time/vietnam-time';
import { tableNames } from '#services/server/database/snapshot';
import { requestsFor } from '../contract/inputs';

const ANY_ID = '00000000-0000-4000-8000-000000000000';

/** They only end a sign-in, which would stop the run rather than test a rule. */
const ENDS_SIGN_IN = /^\/(?:auth|accounts|coordinators)\b/;

const writes = Object.keys(contract).filter((name) => {
  const { method, path, roles, uploadBytes } = contract[name];
  return method !== 'GET' && roles !== 'public' && !uploadBytes && !ENDS_SIGN_IN.test(path);
});

/** The day's ordinary work comes more often, so that the rarer writes meet records in every state. */
const usual = [
  'addSessions',
  'applyChange',
  'startSession',
  'completeSession',
  'missSession',
  'holdReport',
  'reopenSession',
];
const deck = [...writes, ...Array.from({ length: 6 }, () => usual).flat()];

/** The status of the record that a write is usually aimed at. */
const wantedStatus = {
  startSession: 'scheduled',
  completeSession: 'in_progress',
  reopenSession: 'completed',
  confirmSession: 'completed',
  correctReport: 'completed',
  grantWastedTrip: 'missed',
  waiveMakeUp: 'missed',
  acceptHeldReport: 'held',
  claimOffer: 'open',
};

/** A made-up value for one of these would only ever be refused as stale. */
const guards = [
  'version',
  'seen',
  'stamp',
  'occurredAt',
  'photoUrl',
  'babyId',
  'ward',
  'lat',
  'lng',
];

/** The table that a field or a part of a path names: `makeUpFor` and `sessionIds` name sessions. */
function tableFor(name, tables) {
  if (/^makeUpFor$/.test(name)) return 'sessions';
  if (/^handOverFrom$/.test(name)) return 'nurses';
  const noun = name
    .replace(/-/g, '')
    .replace(/(?:Ids?|s)$/, '')
    .toLowerCase();
  const singular = (table) => table.toLowerCase().replace(/s$/, '');
  return (
    tables.find((table) => singular(table) === noun) ??
    tables.find((table) => noun.endsWith(singular(table)) || singular(table).endsWith(noun)) ??
    'customers'
  );
}

/** Draws the next write, and fills it with the company's own ids and with times near the present. */
export async function drawStep({ db, clock, coordinator, nurses }, random) {
  const name = random.pick(deck);
  const { path, roles } = contract[name];
  const tables = await tableNames(db);
  const rowsOf = (table) => db.selectFrom(table).selectAll().execute();
  const now = clock.now();

  async function pickRow(field, isLikely) {
    const rows = await rowsOf(tableFor(field, tables));
    const likely = rows.filter(isLikely);
    return random.pick(likely.length > 0 && random.chance(0.9) ? likely : rows) ?? { id: ANY_ID };
  }
  const status = wantedStatus[name];
  const subject = await pickRow(
    /([\w-]+)\/:id/.exec(path)?.[1] ?? 'customers',
    (row) => row.status === status && (name !== 'startSession' || row.startAt < now + HOUR),
  );
  const isOfSubject = ({ customerId }) => customerId === (subject.customerId ?? subject.id);
  const idOf = (row) => row.id ?? row.userId;

  async function fill(value, field) {
    if (value === ANY_ID) return idOf(await pickRow(field, isOfSubject));
    if (z.iso.datetime().safeParse(value).success)
      return toIso(now - (now % HOUR) + random.between(-4, 96) * 30 * MINUTE);
    if (z.iso.date().safeParse(value).success) return dayOf(now + random.between(-1, 3) * DAY);
    if (field === 'durationMin') return random.pick([45, 90, 720]);
    if (value === null || typeof value !== 'object') return value;
    const filled = Array.isArray(value) ? [] : {};
    for (const [key, part] of Object.entries(value)) {
      const isTapsGuard = key === 'startAt' && roles.length === 1 && roles[0] === 'nurse';
      const isLink = key === 'packageId' || key === 'makeUpFor';
      if (!guards.includes(key) && !isTapsGuard && !(isLink && random.chance(0.6)))
        filled[key] = await fill(part, Array.isArray(value) ? field : key);
    }
    return filled;
  }

  const seed = random.between(0, 2 ** 30);
  const [drawn] = fc.sample(requestsFor(contract[name], [ANY_ID]), { seed, numRuns: 1 });
  const request = {
    params: { ...(await fill(drawn.params ?? {})), id: idOf(subject) },
    body: await fill(drawn.body),
  };
  if (name === 'completeSession') request.body.motherNotes = 'Mẹ ổn';

  const asNurse = roles.includes('nurse') && (!roles.includes('coordinator') || random.chance(0.5));
  const nurse = nurses.find(({ id }) => id === subject.nurseId) ?? random.pick(nurses);
  return { name, request, caller: asNurse ? nurse : coordinator };
}
