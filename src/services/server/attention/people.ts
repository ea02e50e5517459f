import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS } from '#lib/attention/rules';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';

export async function newApplications({ db }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('applications')
    .select(['id as applicationId', 'fullName', 'phone', 'district', 'createdAt'])
    .where('status', '=', 'submitted')
    .orderBy('createdAt')
    .limit(MOST_ROWS)
    .execute();
  return rows.map(({ createdAt, ...application }) => ({
    kind: 'new_application',
    id: `new_application:${application.applicationId}`,
    at: toIso(createdAt),
    sessionId: null,
    ...application,
  }));
}

export async function deletionRequests({ db }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('users')
    .innerJoin('nurses', 'nurses.userId', 'users.id')
    .select(['id', 'fullName', 'nurses.phone', 'deletionRequestedAt'])
    .where('role', '=', 'nurse')
    .where('deletionRequestedAt', 'is not', null)
    .where('removedAt', 'is', null)
    .$narrowType<{ deletionRequestedAt: number }>()
    .execute();
  return rows.map(({ deletionRequestedAt, ...nurse }) => ({
    kind: 'deletion_request',
    id: `deletion_request:${nurse.id}`,
    at: toIso(deletionRequestedAt),
    sessionId: null,
    nurse,
  }));
}
