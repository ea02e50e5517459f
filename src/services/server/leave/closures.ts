import type { Closure, ClosureWithSessions, DayRange } from '#types/leave/leave';
import { changesBetween } from '#lib/core/changes';
import { groupBy } from '#lib/core/collections';
import { closureEditErrors, closureErrors, daysTaken } from '#lib/leave/days';
import { dayOf } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { mapPage, paginate } from '../core/paging';
import { found, Refusal, refuseIfInvalid } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import type { Db } from '../database/database';
import { selectBriefSessions, toBriefSession } from '../sessions/brief';
import { affectedByClosure } from './affected';

/** The closures that last until `fromDay` or later, earliest first. */
export function loadClosures(db: Db, fromDay: string): Promise<Closure[]> {
  return db
    .selectFrom('closures')
    .selectAll()
    .where('lastDay', '>=', fromDay)
    .orderBy('firstDay')
    .execute();
}

async function findClosure({ db }: Work, id: string): Promise<Closure> {
  return found(await db.selectFrom('closures').selectAll().where('id', '=', id).executeTakeFirst());
}

async function withSessions(work: Work, closure: Closure): Promise<ClosureWithSessions> {
  const count = await work.db
    .selectFrom('sessions')
    .select(work.db.fn.countAll<number>().as('affectedVisits'))
    .where(affectedByClosure(work, closure))
    .executeTakeFirstOrThrow();
  return { ...closure, ...count };
}

async function readClosure(work: Work, id: string): Promise<ClosureWithSessions> {
  return withSessions(work, await findClosure(work, id));
}

export const getClosure = useCase('getClosure', (context, { params }) =>
  readClosure(context, params.id),
);

export const listClosures = useCase('listClosures', async (context, { query }) => {
  const closures = context.db
    .selectFrom('closures')
    .selectAll()
    .where('lastDay', '>=', dayOf(context.now));
  const page = await paginate(closures, { by: 'firstDay', type: 'text', id: 'id' }, query);
  return { ...page, items: await Promise.all(page.items.map((row) => withSessions(context, row))) };
});

/** The company's one row makes two coordinators who add Tết together take turns. */
async function lockClosures(db: Db): Promise<void> {
  await db.selectFrom('company').select('id').forNoKeyUpdate().execute();
}

async function refuseIfOverlapping(db: Db, closure: DayRange & { id?: string }): Promise<void> {
  const others = await loadClosures(db, closure.firstDay);
  if (others.some((other) => other.id !== closure.id && other.firstDay <= closure.lastDay))
    throw new Refusal('duplicate');
}

async function lockUnended(work: Work, id: string): Promise<Closure> {
  await lockClosures(work.db);
  const closure = await findClosure(work, id);
  if (closure.lastDay < dayOf(work.now)) throw new Refusal('wrong_status');
  return closure;
}

export const addClosure = command('addClosure', {
  async run(context, { body }) {
    const { db, now } = context;
    refuseIfInvalid(closureErrors(body, dayOf(now)));
    await lockClosures(db);
    await refuseIfOverlapping(db, body);

    const id = newId();
    await db
      .insertInto('closures')
      .values({ id, ...body })
      .execute();
    await record(context, { action: 'closure_added', subjectId: 'company', facts: body });
    return id;
  },
  answer: readClosure,
});

export const updateClosure = command('updateClosure', {
  async run(context, { params: { id }, body }) {
    const { db, now } = context;
    const before = await lockUnended(context, id);
    const after = { ...before, ...body };
    refuseIfInvalid(closureEditErrors(before, after, dayOf(now)));
    await refuseIfOverlapping(db, after);
    await db.updateTable('closures').set(after).where('id', '=', id).execute();
    const changes = changesBetween(before, after);
    await record(context, { action: 'closure_edited', subjectId: 'company', changes });
    return id;
  },
  answer: readClosure,
});

export const removeClosure = command('removeClosure', {
  async run(context, { params }) {
    const { db, now } = context;
    const { id, ...facts } = await lockUnended(context, params.id);
    const passed = daysTaken(facts, dayOf(now));
    if (passed) await db.updateTable('closures').set(passed).where('id', '=', id).execute();
    else await db.deleteFrom('closures').where('id', '=', id).execute();
    await record(context, { action: 'closure_removed', subjectId: 'company', facts });
    return id;
  },
});

export const listClosureFamilies = useCase(
  'listClosureFamilies',
  async (context, { params, query }) => {
    const { db, now } = context;
    const affected = affectedByClosure(context, await findClosure(context, params.id));
    const customers = db
      .selectFrom('sessions')
      .select(['customerId', db.fn.min('startAt').as('firstAt')])
      .where(affected)
      .groupBy('customerId');
    const page = await paginate(
      db.selectFrom(customers.as('families')).selectAll(),
      { by: 'firstAt', type: 'number', id: 'customerId' },
      query,
    );
    const rows = await selectBriefSessions(db)
      .where(
        'customerId',
        'in',
        page.items.map((customer) => customer.customerId),
      )
      .where(affected)
      .orderBy('startAt')
      .execute();
    const sessions = groupBy(
      rows.map((row) => toBriefSession(row, now)),
      (session) => session.customerId,
    );
    return mapPage(page, ({ customerId }) => ({
      customerId,
      visits: sessions.get(customerId) ?? [],
    }));
  },
);

export const keepClosureVisits = command('keepClosureVisits', {
  async run(context, { params, body }) {
    const { db } = context;
    const closure = await findClosure(context, params.id);
    const sessions = await db
      .selectFrom('sessions')
      .select('id')
      .where('id', 'in', body.sessionIds)
      .where(affectedByClosure(context, closure))
      .execute();
    if (sessions.length === 0) return closure.id;
    await db
      .insertInto('keptVisits')
      .values(sessions.map((session) => ({ closureId: closure.id, sessionId: session.id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return closure.id;
  },
  answer: readClosure,
});
