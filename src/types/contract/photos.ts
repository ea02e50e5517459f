import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { roles } from '../accounts/account';
import { ById, Id } from '../core/fields';
import { operation } from './operation';

export const uploadPhoto = operation({
  summary:
    'Upload a photo, to attach to an application, profile or report; `sessionId` names a report’s visit',
  method: 'POST',
  path: '/photos',
  roles,
  openToInactive: true,
  query: z.object({ sessionId: z.optional(Id) }),
  uploadBytes: limits.photoBytes,
  status: 201,
  response: z.object({ url: z.string() }),
});

export const getPhoto = operation({
  summary: 'A photo as JPEG, for those who may see its record',
  method: 'GET',
  path: '/photos/:id',
  roles,
  openToInactive: true,
  params: ById,
  download: true,
});
