import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';

export const threeMornings = ['05', '06', '07'].map((day) => newSession(`2027-01-${day} 09:00`));

/** Lan has a family for three mornings, from today. */
export async function threeSessions(server?) {
  server ??= await company();
  const [lan, mai] = [await server.addNurse(), await server.addNurse({ fullName: 'Lê Thị Mai' })];
  const customer = await server.addCustomer({ nurse: lan, sessions: threeMornings });
  return {
    ...server,
    lan,
    mai,
    customer,
    sessions: customer.sessions,
    ask: ({ id }, body) => lan.call('askOffice', { params: { id }, body }),
    office: (name, { id }, body?) => server.coordinator.call(name, { params: { id }, body }),
    statuses: async () => (await lan.call('getAgenda')).requests.map(({ status }) => status),
    async today(kinds) {
      const { items } = await server.coordinator.call('listAttention');
      return items.filter(({ kind }) => kinds.split(' ').includes(kind));
    },
  };
}
