import * as z from 'zod/mini';
import { Acknowledgement, Alert } from '../../sessions/alert';
import { Correction } from '../../sessions/correction';
import { ById } from '../../fields';
import { pageFields, pageOf } from '../../paging';
import { Session } from '../../sessions/session';
import { operation } from '../operation';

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
