import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { ProxyOutcome } from '../booking/change';
import { Acknowledgement, Alert } from '../care/alert';
import { Correction } from '../care/correction';
import { NewObservation } from '../care/observation';
import { CompletedOutcome, MissedOutcome, Tap } from '../care/outcome';
import { ById, PhotoUrl, requiredText } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Session, SessionStatus } from '../sessions/session';
import { operation } from './operation';

export const listAlerts = operation({
  summary: 'A customer’s alerts, newest first',
  method: 'GET',
  path: '/customers/:id/alerts',
  roles: ['nurse', 'coordinator'],
  params: ById,
  query: z.object(pageFields),
  response: pageOf(Alert),
});

export const acknowledgeAlert = operation({
  summary: 'Acknowledge an alert with a note, which its nurse sees',
  method: 'POST',
  path: '/alerts/:id/acknowledge',
  roles: ['coordinator'],
  params: ById,
  body: Acknowledgement,
  response: Alert,
});

export const correctReport = operation({
  summary: 'Correct a report, with a reason: its nurse for 24 hours, a coordinator at any time',
  method: 'PATCH',
  path: '/sessions/:id/report',
  roles: ['nurse', 'coordinator'],
  params: ById,
  body: Correction,
  response: Session,
});

export const recordSession = operation({
  summary: 'Record an unfinished session as completed or missed on its nurse’s behalf',
  method: 'POST',
  path: '/sessions/:id/record',
  roles: ['coordinator'],
  params: ById,
  body: ProxyOutcome,
  response: Session,
});

export const reopenSession = operation({
  summary: 'Undo a session’s start or result, with a reason: it is scheduled again',
  method: 'POST',
  path: '/sessions/:id/reopen',
  roles: ['coordinator'],
  params: ById,
  body: z.object({
    reason: requiredText(limits.lineLength),
    /** Its status as the sender saw it. If that has changed since, the answer is `stale`. */
    seenStatus: z.optional(SessionStatus),
  }),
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

export const addObservation = operation({
  summary: 'Record an observation of a session in progress, which goes on',
  method: 'POST',
  path: '/sessions/:id/observations',
  roles: ['nurse'],
  params: ById,
  body: NewObservation,
  status: 201,
  response: Session,
});

export const completeSession = operation({
  summary: 'Complete a session in progress, with notes or a measurement',
  method: 'POST',
  path: '/sessions/:id/complete',
  roles: ['nurse'],
  params: ById,
  body: CompletedOutcome,
  response: Session,
});

export const missSession = operation({
  summary: 'Report that a session could not be done',
  method: 'POST',
  path: '/sessions/:id/missed',
  roles: ['nurse'],
  params: ById,
  body: MissedOutcome,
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
