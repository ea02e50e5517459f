import type { Change } from '#lib/booking/moves';
import { distinct } from '#lib/core/collections';
import { priceBooking } from '../billing/pricing';
import type { Context } from '../core/context';
import { found, invalid } from '../core/refusal';
import { command } from '../core/use-case';
import { toSession } from '../sessions/present';
import { readSession, selectSessions } from '../sessions/read';
import { lockSchedule } from '../sessions/schedule';
import { book } from './book';

export const addSessions = command('addSessions', {
  async run(context, { params: { id: customerId }, body: { sessions, nurseId = null, price } }) {
    const services = distinct(sessions.map(({ service }) => service));
    if (price !== undefined && services.length > 1) throw invalid('price', 'invalid');
    const schedule = await lockSchedule(context, {
      customerIds: [customerId],
      nurseIds: [nurseId],
    });
    const { moves } = await book(
      context,
      schedule,
      sessions.map((session) => ({
        kind: 'add',
        ...session,
        startAt: Date.parse(session.startAt),
        customerId,
        nurseId,
      })),
    );
    const prices = price === undefined ? [] : services.map((service) => ({ service, price }));
    const customer = found(schedule.customers.get(customerId));
    await priceBooking(context, customer, { moves, existingIds: new Set(), pricing: { prices } });
    // A booking of several services makes a package of each.
    return distinct(moves.map((move) => move.after.packageId)).join();
  },
  async answer(context, packageIds, { params }) {
    const rows = await selectSessions(context)
      .where('customerId', '=', params.id)
      .where('packageId', 'in', packageIds.split(','))
      .orderBy('startAt')
      .execute();
    return { items: rows.map(toSession), nextCursor: null };
  },
});

async function changeSession(
  context: Context,
  change: Extract<Change, { sessionId: string }>,
): Promise<string> {
  const nurseIds = change.kind === 'update' ? [change.nurseId] : [];
  await book(context, await lockSchedule(context, { sessionIds: [change.sessionId], nurseIds }), [
    change,
  ]);
  return change.sessionId;
}

export const assignSession = command('assignSession', {
  run: (context, { params, body }) =>
    changeSession(context, { kind: 'update', sessionId: params.id, ...body }),
  answer: readSession,
});

export const moveSession = command('moveSession', {
  run: (context, { params, body: { startAt, durationMin } }) =>
    changeSession(context, {
      kind: 'update',
      sessionId: params.id,
      startAt: startAt === undefined ? undefined : Date.parse(startAt),
      durationMin,
    }),
  answer: readSession,
});

export const cancelSession = command('cancelSession', {
  run: (context, { params }) => changeSession(context, { kind: 'cancel', sessionId: params.id }),
  answer: readSession,
});
