import { inject } from '@angular/core';
import type { CustomerAccount } from '#types/billing/account';
import { voidPayment } from '#types/contract/billing';
import { accountMessages } from '#shared/messages/billing/account';
import type { LedgerLine } from '#lib/billing/ledger';
import { type Paper, type Parties, receiptOf, statementOf } from '#lib/billing/papers';
import { isUnfinished } from '#lib/sessions/status';
import { Api } from '#services/device/api/api';
import { CompanyStore } from '#services/device/company/company-store';
import { Clock } from '#services/device/core/clock';
import { injectActionSheet } from '#interfaces/app/ui/overlays/action-sheet';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerSchedule } from '../booking/customer-schedule';
import { AdjustDialog } from './adjust-dialog';
import { CollectDialog } from './collect-dialog';
import { PaperDialog } from './paper-dialog';
import { PaymentDialog } from './payment-dialog';
import { PriceDialog } from './price-dialog';
import { TransferDialog } from './transfer-dialog';
import { VoidDialog, type VoidRequest } from './void-dialog';

export interface AccountSubject extends CustomerSchedule {
  account: CustomerAccount;
}

type Act = (subject: AccountSubject) => Promise<unknown>;

export interface AccountActions extends Record<'pay' | 'refund' | 'transfer' | 'more', Act> {
  line: (subject: AccountSubject, line: LedgerLine) => Promise<unknown>;
}

/** The dialogs and menus of an account. Each resolves when it has closed. */
export function injectAccountActions(): AccountActions {
  const api = inject(Api);
  const dialogs = inject(Dialogs);
  const company = inject(CompanyStore).company;
  const today = inject(Clock).today;
  const sheet = injectActionSheet();
  const t = injectMessages(accountMessages);

  async function menu(
    heading: string,
    options: [label: string, run: (() => Promise<unknown>) | false][],
  ): Promise<void> {
    const possible = options.filter(([, run]) => run);
    const choices = possible.map(([label], value) => ({ label, value }));
    const [, run] = possible[(await sheet({ heading, choices })) ?? -1] ?? [];
    if (run) await run();
  }
  const partiesOf = ({ customer, account }: AccountSubject): Parties => ({
    company: company() ?? { name: '', officePhone: '' },
    motherName: customer.motherName,
    account,
  });
  const record =
    (kind: 'payment' | 'refund'): Act =>
    ({ customer, account }) =>
      dialogs.open(PaymentDialog, { customer, balance: account.balance, kind });
  const show = (paper: Paper): Promise<unknown> => dialogs.open(PaperDialog, { paper });

  return {
    pay: record('payment'),
    refund: record('refund'),
    transfer: ({ customer }) =>
      dialogs.open(TransferDialog, { customerId: customer.id, motherName: customer.motherName }),
    more(subject) {
      const {
        customer,
        sessions,
        account: { balance },
      } = subject;
      const coming = sessions.filter(isUnfinished);
      return menu(t().heading, [
        [
          t().askNurse,
          balance > 0 &&
            coming.length > 0 &&
            (() => dialogs.open(CollectDialog, { customer, sessions: coming, balance })),
        ],
        [t().takePayment, balance < 0 && (() => record('payment')(subject))],
        [t().statement, () => show(statementOf(partiesOf(subject), today()))],
        [t().adjust, () => dialogs.open(AdjustDialog, { customer, balance })],
      ]);
    },
    async line(subject, { title, amount, charge, payment }) {
      if (charge)
        return dialogs.open(PriceDialog, { charge, title, balance: subject.account.balance });
      if (!payment) return;
      const what = `${title} · ${amount}`;
      const send: VoidRequest = (body, options) =>
        api.call(voidPayment, { params: { id: payment.id }, body }, options);
      return menu(what, [
        [
          t().receipt,
          payment.method !== null && (() => show(receiptOf(payment, partiesOf(subject), today()))),
        ],
        [t().void, () => dialogs.open(VoidDialog, { what, send })],
      ]);
    },
  };
}
