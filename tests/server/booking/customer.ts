import { seenOf } from '#lib/booking/requests';
import { company } from '#tests/support/fixture';

export function update(session, fields) {
  return { kind: 'update', sessionId: session.id, seen: seenOf(session), ...fields };
}

/** A company with one nurse and her family, and short ways to change that family's visits. */
export async function companyWithCustomer(sessions) {
  const world = await company();
  const { coordinator } = world;
  const nurse = await world.addNurse();
  const customer = await world.addCustomer({ sessions, nurse });
  const params = { id: customer.id };
  const packagesNow = async () => (await coordinator.call('listPackages', { params })).items;
  return {
    ...world,
    nurse,
    customer,
    sessions: customer.sessions,
    apply: (body, request) => coordinator.attempt('applyChange', { params, body, ...request }),
    preview: async (body) => (await coordinator.call('previewChange', { params, body })).checks,
    customerNow: () => coordinator.call('getCustomer', { params }),
    packagesNow,
    rhythms: async () => ({
      packages: await packagesNow(),
      closures: (await coordinator.call('listClosures')).items,
    }),
    sessionsNow: () =>
      coordinator
        .call('listSessions', { query: { customerId: customer.id } })
        .then((page) => page.items),
  };
}
