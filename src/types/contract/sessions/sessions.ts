import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { ById, Id, PhotoUrl, Time } from '../../fields';
import { pageFields, pageOf } from '../../paging';
import { CompletionReport, MissedReport, Tap } from '../../sessions/report';
import { Duration, NewSession, Session, SessionStatus } from '../../sessions/session';
import { operation } from '../operation';

export const addSessions = operation({
  summary: 'Book sessions for a customer, all or none; unassigned without `nurseId`',
  method: 'POST',
  path: '/customers/:id/sessions',
  roles: ['coordinator'],
  params: ById,
  body: z.object({
    sessions: z.array(NewSession).check(z.minLength(1), z.maxLength(limits.sessionsPerRequest)),
    nurseId: z.optional(z.nullable(Id)),
  }),
  status: 201,
  response: pageOf(Session),
});

export const listSessions = operation({
  summary: 'Sessions that overlap a half-open range, or all of one customer’s, earliest first',
  method: 'GET',
  path: '/sessions',
  roles: ['nurse', 'coordinator'],
  query: z.object({
    from: z.optional(Time),
    to: z.optional(Time),
    nurseId: z.optional(Id),
    customerId: z.optional(Id),
    status: z.optional(SessionStatus),
    ...pageFields,
  }),
  response: pageOf(Session),
});

export const getSession = operation({
  summary: 'One session',
  method: 'GET',
  path: '/sessions/:id',
  roles: ['nurse', 'coordinator'],
  params: ById,
  response: Session,
});

export const startSession = operation({
  summary: 'Start a session, from 30 minutes before its time',
  method: 'POST',
  path: '/sessions/:id/start',
  roles: ['nurse'],
  params: ById,
  body: Tap,
  response: Session,
});

export const completeSession = operation({
  summary: 'Complete a session in progress, with notes or a measurement',
  method: 'POST',
  path: '/sessions/:id/complete',
  roles: ['nurse'],
  params: ById,
  body: CompletionReport,
  response: Session,
});

export const missSession = operation({
  summary: 'Report that a session could not be done',
  method: 'POST',
  path: '/sessions/:id/missed',
  roles: ['nurse'],
  params: ById,
  body: MissedReport,
  response: Session,
});

export const attachSessionPhoto = operation({
  summary: 'Attach a photo that arrived after its report',
  method: 'PUT',
  path: '/sessions/:id/photo',
  roles: ['nurse'],
  openToInactive: true,
  params: ById,
  body: z.object({ photoUrl: PhotoUrl }),
  response: Session,
});

export const assignSession = operation({
  summary: 'Give one scheduled session to a nurse',
  method: 'POST',
  path: '/sessions/:id/assign',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ nurseId: Id }),
  response: Session,
});

export const moveSession = operation({
  summary: 'Change a scheduled session’s time or length',
  method: 'PATCH',
  path: '/sessions/:id',
  roles: ['coordinator'],
  params: ById,
  body: z.partial(z.object({ startAt: Time, durationMin: Duration })),
  response: Session,
});

export const cancelSession = operation({
  summary: 'Cancel a scheduled session',
  method: 'POST',
  path: '/sessions/:id/cancel',
  roles: ['coordinator'],
  params: ById,
  response: Session,
});
