import { newSession } from '#tests/support/company';

/** A nurse who has started the first of a family's two visits, at the tests' first moment. */
export async function sessionUnderWay(company, fields = {}) {
  const nurse = await company.addNurse();
  const service = fields.service ?? 'newborn_bath';
  const sessions = [newSession('07:00', { service }), newSession('2027-01-06 07:00', { service })];
  const customer = await company.addCustomer({ nurse, sessions, babyName: 'Bông', ...fields });
  const params = { id: customer.sessions[0].id };
  await nurse.call('startSession', { params });
  return {
    nurse,
    customer,
    address: `/nurse/sessions/${params.id}`,
    stored: () => company.coordinator.call('getSession', { params }),
    alerts: async () =>
      (await company.coordinator.call('listAlerts', { params: { id: customer.id } })).items,
  };
}
