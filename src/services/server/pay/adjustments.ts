import type { SelectQueryBuilder } from 'kysely';
import type { Adjustment, WastedTrip } from '#types/pay/adjustment';
import { statusOf } from '#lib/pay/ledger';
import { monthOf, spanOfMonth } from '#lib/time/month';
import { dayOf, toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { mapPage, paginate } from '../core/paging';
import { found, invalid, Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';
import { markPay } from '../sessions/pay-marks';
import { lockSchedule, sessionIn } from '../sessions/schedule';
import { loadBooks, loadTariff } from './books';
import { selectStanding } from './earnings';
import { refuseIfUnknownNurse } from './rates';

type Row = Tables['payAdjustments'];
type Signed = Row & Pick<Adjustment, 'createdByName' | 'voidedByName'>;

function selectSigned(db: Db): SelectQueryBuilder<Tables, 'payAdjustments', Signed> {
  return db
    .selectFrom('payAdjustments')
    .selectAll()
    .select((row) => [
      row
        .selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'createdBy')
        .as('createdByName'),
      row
        .selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'voidedBy')
        .as('voidedByName'),
    ]);
}

function present({ at, sessionId, createdBy, voidedBy, ...row }: Signed): Adjustment {
  return { ...row, createdAt: toIso(row.createdAt), voidedAt: toIso(row.voidedAt) };
}

async function readAdjustment({ db }: Context, id: string): Promise<Adjustment> {
  return present(found(await selectSigned(db).where('id', '=', id).executeTakeFirst()));
}

async function insert(
  context: Context,
  fields: Pick<Row, 'nurseId' | 'kind' | 'at' | 'amount' | 'sessionId' | 'reason'>,
): Promise<string> {
  const { db, now, actor } = context;
  const id = newId();
  await db
    .insertInto('payAdjustments')
    .values({ id, ...fields, createdAt: now, createdBy: actor.id })
    .execute();
  await markPay(context, fields.nurseId, monthOf(dayOf(fields.at)));
  await record(context, { action: 'pay_adjusted', subjectId: fields.nurseId, facts: { id } });
  return id;
}

export const listPayAdjustments = useCase('listPayAdjustments', async ({ db }, { query }) => {
  const { start, end } = spanOfMonth(query.month);
  const hers = selectSigned(db)
    .where('nurseId', '=', query.nurseId)
    .where('at', '>=', start)
    .where('at', '<', end);
  return mapPage(await paginate(hers, { by: 'at', type: 'number', id: 'id' }, query), present);
});

export const addPayAdjustment = command('addPayAdjustment', {
  async run(context, { body }) {
    const { db, now } = context;
    const { nurseId, kind, reason, month = monthOf(dayOf(now)) } = body;
    if (body.amount < 0 && kind !== 'correction') throw invalid('amount', 'out_of_range');
    await refuseIfUnknownNurse(db, nurseId);
    if (statusOf(month, await loadBooks(db)) !== 'open') throw new Refusal('wrong_status');
    const { start, end } = spanOfMonth(month);
    const at = Math.max(start, Math.min(now, end - 1));
    const amount = kind === 'advance' ? -body.amount : body.amount;
    return insert(context, { nurseId, kind, at, amount, sessionId: null, reason });
  },
  answer: readAdjustment,
});

export const voidPayAdjustment = command('voidPayAdjustment', {
  async run(context, { params: { id }, body }) {
    const { db, now, actor } = context;
    await readAdjustment(context, id);
    const voided = await db
      .updateTable('payAdjustments')
      .set({ voidedAt: now, voidedBy: actor.id, voidReason: body.reason })
      .where('id', '=', id)
      .where('voidedAt', 'is', null)
      .returning(['nurseId', 'at'])
      .executeTakeFirst();
    if (!voided) throw new Refusal('wrong_status');
    await markPay(context, voided.nurseId, monthOf(dayOf(voided.at)));
    await record(context, {
      action: 'pay_adjustment_voided',
      subjectId: voided.nurseId,
      facts: { id },
    });
    return id;
  },
  answer: readAdjustment,
});

async function readWastedTrip({ db }: Context, id: string): Promise<WastedTrip> {
  const { nurseId, service, startAt, status } = found(
    await db
      .selectFrom('sessions')
      .select(['nurseId', 'service', 'startAt', 'status'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (status !== 'missed' || nurseId === null) return { state: 'unavailable' };
  const grants = selectStanding(db, { start: startAt, end: startAt + 1 });
  if (await grants.where('sessionId', '=', id).executeTakeFirst()) return { state: 'granted' };
  const rate = (await loadTariff(db)).rateAt(nurseId, service, startAt);
  return { state: rate?.wastedTrip ? 'grantable' : 'unavailable' };
}

export const getWastedTrip = useCase('getWastedTrip', (context, { params }) =>
  readWastedTrip(context, params.id),
);

export const grantWastedTrip = command('grantWastedTrip', {
  async run(context, { params: { id } }) {
    const { nurseId, startAt } = sessionIn(await lockSchedule(context, { sessionIds: [id] }), id);
    const { state } = await readWastedTrip(context, id);
    if (state === 'unavailable' || nurseId === null) throw new Refusal('wrong_status');
    const trip = { kind: 'wasted_trip', amount: null, reason: null } as const;
    if (state === 'grantable')
      await insert(context, { ...trip, nurseId, at: startAt, sessionId: id });
    return id;
  },
  answer: readWastedTrip,
});
