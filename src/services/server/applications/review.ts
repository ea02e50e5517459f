import {
  type ApplicationCounts,
  type ApplicationStatus,
  applicationStatuses,
} from '#types/applications/application';
import { mapPage, paginate } from '../core/paging';
import { useCase } from '../core/use-case';
import { searchIn } from '../database/columns';
import { readApplication, selectApplications, toApplication } from './records';

const longestWaitingFirst = { by: 'createdAt', type: 'number', id: 'id' } as const;
const newestFirst = { ...longestWaitingFirst, descending: true };
const nextInterviewFirst = { ...longestWaitingFirst, by: 'interviewAt' };

function orderOf(status: ApplicationStatus | undefined): Parameters<typeof paginate>[1] {
  if (!status || status === 'contracted' || status === 'rejected') return newestFirst;
  return status === 'interview_scheduled' ? nextInterviewFirst : longestWaitingFirst;
}

export const listApplications = useCase('listApplications', async ({ db }, { query }) => {
  let applications = selectApplications(db);
  if (query.status) applications = applications.where('status', '=', query.status);
  if (query.q) applications = applications.where(searchIn('searchText', query.q));
  return mapPage(await paginate(applications, orderOf(query.status), query), toApplication);
});

export const countApplications = useCase('countApplications', async ({ db }) => {
  const rows = await db
    .selectFrom('applications')
    .select(['status', db.fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  const counts = new Map(rows.map(({ status, count }) => [status, count]));
  return Object.fromEntries(
    applicationStatuses.map((status) => [status, counts.get(status) ?? 0]),
  ) as ApplicationCounts;
});

export const getApplication = useCase('getApplication', async (context, { params }) => {
  const application = await readApplication(context, params.id);
  const rows = await selectApplications(context.db)
    .where('userId', '=', application.userId)
    .where('id', '!=', application.id)
    .orderBy('createdAt', 'desc')
    .execute();
  const others = rows
    .map(toApplication)
    .map(({ id, status, rejectReason, createdAt }) => ({ id, status, rejectReason, createdAt }));
  return { ...application, others };
});
