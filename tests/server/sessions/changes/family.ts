import { seenOf } from '#lib/desk/changes/requests';
import { company } from '#tests/support/fixture';

export function update(session, fields) {
  return { kind: 'update', sessionId: session.id, seen: seenOf(session), ...fields };
}

/** A company with one nurse and her family, and short ways to change that family's visits. */
export async function companyWithFamily(visits) {
  const world = await company();
  const { coordinator } = world;
  const nurse = await world.addNurse();
  const family = await world.addCustomer({ visits, nurse });
  const params = { id: family.id };
  return {
    ...world,
    nurse,
    family,
    sessions: family.sessions,
    apply: (body, request) => coordinator.attempt('applyChange', { params, body, ...request }),
    preview: async (body) => (await coordinator.call('previewChange', { params, body })).checks,
    customerNow: () => coordinator.call('getCustomer', { params }),
    sessionsNow: () =>
      coordinator
        .call('listSessions', { query: { customerId: family.id } })
        .then((page) => page.items),
  };
}
