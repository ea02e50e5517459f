import { company } from '#tests/support/fixture';
import { csvOf } from '#tests/support/sheets';
import { statementRows } from '#tests/support/statements';

/** A company in which Hà owes 2,000,000. */
export async function office() {
  const server = await company();
  const { coordinator } = server;
  const accountOf = (customer) => coordinator.call('getCustomerAccount', { params: customer });
  async function debtor(details, amount) {
    const customer = await server.addCustomer(details);
    await coordinator.call('adjustCharge', { params: customer, body: { amount, reason: 'Gói' } });
    return { ...customer, code: (await accountOf(customer)).paymentCode };
  }
  const send = (file, query) => coordinator.call('importStatement', { file, query });
  return {
    ...server,
    ha: await debtor({ motherName: 'Trần Thu Hà', phone: '0912345678' }, 2_000_000),
    debtor,
    accountOf,
    send,
    paidBy: async (customer) => (await accountOf(customer)).paid,
    preview: (transfers) => send(csvOf(statementRows(transfers))),
    importAll: (transfers) => send(csvOf(statementRows(transfers)), { commit: true }),
    decide: (transfer, answer) =>
      coordinator.attempt('decideTransfer', { body: { transfer, ...answer } }),
    enterByHand: (customer, body) =>
      coordinator.call('addPayment', {
        params: customer,
        body: { amount: 500_000, method: 'transfer', ...body },
      }),
  };
}
