import {
  movesAnyBaby,
  type Positions,
  repositioned,
  repositionedFinding,
} from '#lib/care/reposition';
import { keepPaymentCode } from '../billing/payment-codes';
import type { Work } from '../core/context';
import { fromJson, toJson } from '../database/columns';

/** Tables whose rows need only a new `customerId`. every-table.test.ts fails for one that is missing. */
const carried = [
  'alerts',
  'formerPaymentCodes',
  'heldReports',
  'logEntries',
  'offers',
  'packages',
  'payments',
  'requests',
  'sessions',
] as const;

/** Readings are stored by a baby's position, so they follow a twin who takes another. */
async function moveReadings({ db }: Work, customerId: string, positions: Positions): Promise<void> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'outcome', 'observations'])
    .where('customerId', '=', customerId)
    .execute();
  for (const { id, outcome, observations } of sessions) {
    const moved = {
      outcome: outcome && toJson(repositioned(fromJson(outcome), positions)),
      observations:
        observations && toJson(fromJson(observations).map((seen) => repositioned(seen, positions))),
    };
    await db.updateTable('sessions').set(moved).where('id', '=', id).execute();
  }
  const alerts = await db
    .selectFrom('alerts')
    .select(['id', 'findings'])
    .where('customerId', '=', customerId)
    .execute();
  for (const { id, findings } of alerts) {
    const moved = fromJson(findings).map((finding) => repositionedFinding(finding, positions));
    await db
      .updateTable('alerts')
      .set({ findings: toJson(moved) })
      .where('id', '=', id)
      .execute();
  }
}

/** Gives all that refers to one customer to another. */
export async function carryRecords(
  work: Work,
  { from, to, positions }: { from: string; to: string; positions: Positions },
): Promise<void> {
  const { db } = work;
  if (movesAnyBaby(positions)) await moveReadings(work, from, positions);
  for (const table of carried)
    await db.updateTable(table).set({ customerId: to }).where('customerId', '=', from).execute();
  await keepPaymentCode(work, from, to);
  await db.updateTable('history').set({ subjectId: to }).where('subjectId', '=', from).execute();

  const blockedAlready = db.selectFrom('blocks').select('nurseId').where('customerId', '=', to);
  await db
    .deleteFrom('blocks')
    .where('customerId', '=', from)
    .where('nurseId', 'in', blockedAlready)
    .execute();
  await db.updateTable('blocks').set({ customerId: to }).where('customerId', '=', from).execute();
}
