import { holidayMessages } from '#shared/messages/holidays/holidays';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { payslipMessages } from '#shared/messages/pay/payslip';
import { rateMessages } from '#shared/messages/pay/rates';
import { stop } from './stops';

export function ownerPayStops({ nurse }, language) {
  const [desk, rates] = [payDeskMessages[language], rateMessages[language]];
  return [
    stop('/coordinator/pay'),
    stop('/coordinator/pay?month=2026-12'),
    stop(`/coordinator/pay/nurses/${nurse.id}`, [desk.adjust], [rates.addOwn]),
    stop(`/coordinator/pay/nurses/${nurse.id}?month=2026-12`, [desk.void]),
    stop('/coordinator/pay/rates'),
    stop('/coordinator/holidays', [holidayMessages[language].add]),
  ];
}

export function nursePayStops(_people, language) {
  return [stop('/nurse/pay', [payslipMessages[language].changeAccount], [/130.000/])];
}
