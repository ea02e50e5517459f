import { sql, type SqlBool } from 'kysely';
import { toIso } from '#lib/time/vietnam-time';
import { record } from '../core/history';
import { mapPage, paginate } from '../core/paging';
import { Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { toSession } from '../sessions/present';
import { readSession, selectSessions } from '../sessions/read';
import { lockSchedule, sessionIn } from '../sessions/schedule';

/** The status is hidden from its index, which would lead through every completed session. */
export const isDoubtful = sql<SqlBool>`(sessions.doubts is not null and sessions.status || '' = 'completed')`;

export const listDoubtful = useCase('listDoubtful', async (context, { query }) => {
  const doubtful = selectSessions(context).where(isDoubtful);
  const earliestFirst = { by: 'startAt', type: 'number', id: 'sessions.id' } as const;
  return mapPage(await paginate(doubtful, earliestFirst, query), toSession);
});

export const confirmSession = command('confirmSession', {
  async run(context, { params: { id } }) {
    const session = sessionIn(await lockSchedule(context, { sessionIds: [id] }), id);
    if (session.status !== 'completed') throw new Refusal('wrong_status');
    const confirmed = await context.db
      .updateTable('sessions')
      .set({ doubts: null })
      .where('id', '=', id)
      .where('doubts', 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (!confirmed) return id;

    await record(context, {
      action: 'session_confirmed',
      subjectId: session.customerId,
      sessions: [{ id, startAt: toIso(session.startAt), nurseId: session.nurseId }],
    });
    return id;
  },
  answer: readSession,
});
