import { accountMessages } from '#shared/messages/billing/account';
import { balanceMessages, priceMessages } from '#shared/messages/billing/desk';
import { doorCashMessages } from '#shared/messages/billing/door';
import { stop } from './stops';

export async function billingStops({ coordinator }, language) {
  const { items } = await coordinator.call('listBalances', { query: { list: 'largest' } });
  const { customerId, motherName } = items.find((open) => open.visitsDone < open.visitsTotal);
  const t = accountMessages[language];
  return [
    stop('/coordinator/balances', [balanceMessages[language].remind(motherName)]),
    stop(
      `/coordinator/customers/${customerId}`,
      [t.takePayment],
      [t.more, t.askNurse],
      [t.more, t.adjust],
    ),
    stop('/coordinator/settings/prices', [priceMessages[language].changeBankAccount]),
  ];
}

export async function doorCashStops({ nurse }, language) {
  const [{ sessionId }] = (await nurse.call('getAgenda')).cash.asked;
  const { showQr, record } = doorCashMessages[language];
  return [stop(`/nurse/sessions/${sessionId}`, [showQr], [record])];
}
