import { describeItem } from '#lib/attention/describe';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';

/** A family of two visits whose first has been completed with `report`. */
export async function reportedSession(report, fields = {}) {
  const world = await company();
  const nurse = await world.addNurse();
  const sessions = [newSession('09:00'), newSession('2027-01-08 09:00')];
  const customer = await world.addCustomer({ nurse, sessions, birthWeightG: 3300, ...fields });
  const session = await world.doSession(nurse, customer.sessions[0], report);
  return {
    ...world,
    nurse,
    customer,
    session,
    alerts: async (reader = world.coordinator) =>
      (await reader.call('listAlerts', { params: { id: customer.id } })).items,
    urgentPushes: async () =>
      (await world.notices()).filter((notice) => notice.kind === 'urgent_alert').length,
    correct: (by, body) =>
      by.attempt('correctReport', {
        params: { id: session.id },
        body: { reason: 'Gõ nhầm', ...body },
      }),
  };
}

export const twins = {
  babyName: 'Cốm',
  birthWeightG: 2100,
  otherBabies: [{ babyName: 'Nếp', birthWeightG: 3100 }],
};

/** What Today says of each open alert. */
export async function alertsOnToday({ coordinator, clock }, language = 'vi') {
  const { items } = await coordinator.call('listAttention');
  return items
    .filter(({ alert }) => alert)
    .map((item) => ({ kind: item.kind, ...describeItem(item, clock.now(), language) }));
}
