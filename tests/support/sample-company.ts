import { createDemo } from '#services/server/demo/demo';
import { at } from './server';

/** A Tuesday morning, with visits done, under way and still to come. */
export const SAMPLE_TIME = at('2027-01-05 10:12');

/**
 * Fills the server with the sample company, and gives a signed-in `coordinator`, `nurse`,
 * `applicant` (who waits for her interview) and `newcomer` (whose application is still unread).
 */
export async function setUpSampleCompany(server) {
  const people = {};
  for (const { role, phone } of await createDemo(server.services)) {
    const { id } = await server.db
      .selectFrom('users')
      .select('id')
      .where('phone', '=', phone)
      .executeTakeFirstOrThrow();
    people[role] = await server.as(id);
  }
  const params = {
    id: (await needingAttention(people.coordinator, 'new_application')).applicationId,
  };
  const { userId } = await people.coordinator.call('getApplication', { params });
  return { ...people, newcomer: await server.as(userId) };
}

/** The worst thing of one kind on the coordinator's Today. */
export async function needingAttention(coordinator, kind) {
  const { items } = await coordinator.call('listAttention');
  return items.find((item) => item.kind === kind);
}
