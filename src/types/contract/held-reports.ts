import * as z from 'zod/mini';
import { ById, Id, PhotoUrl, text } from '../core/fields';
import { DeclineReason, HeldReport, Placement, RefusedReport } from '../held-reports/held-report';
import { operation } from './operation';

/** Holding is never refused: what cannot be a session's id is kept as the nil UUID. */
const ByAnyId = z.object({ id: z.catch(Id, '00000000-0000-0000-0000-000000000000') });

export const holdReport = operation({
  summary: 'Hand a refused report to the coordinators; the answer says nothing of the session',
  method: 'POST',
  path: '/sessions/:id/held-reports',
  roles: ['nurse'],
  openToInactive: true,
  params: ByAnyId,
  body: RefusedReport,
  status: 202,
});

export const attachHeldPhoto = operation({
  summary: 'Attach a late photo to her report held with `reportKey`, or else to her latest',
  method: 'PUT',
  path: '/sessions/:id/held-reports/photo',
  roles: ['nurse'],
  openToInactive: true,
  params: ByAnyId,
  body: z.object({ photoUrl: PhotoUrl, reportKey: z.optional(text(200)) }),
});

export const getHeldReport = operation({
  summary: 'A held report beside its session’s present state',
  method: 'GET',
  path: '/held-reports/:id',
  roles: ['coordinator'],
  params: ById,
  response: HeldReport,
});

export const acceptHeldReport = operation({
  summary:
    'Credit the nurse: with `placement` if it can go either way, with `sessionId` if its session is unknown',
  method: 'POST',
  path: '/held-reports/:id/accept',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ placement: z.optional(Placement), sessionId: z.optional(Id) }),
  response: HeldReport,
});

export const declineHeldReport = operation({
  summary: 'Decline a held report, with a reason that its nurse sees',
  method: 'POST',
  path: '/held-reports/:id/decline',
  roles: ['coordinator'],
  params: ById,
  body: DeclineReason,
  response: HeldReport,
});
