import { BankAccounts, NewBankAccount } from '../pay/bank-account';
import { Payslip, PayslipQuery } from '../pay/payslip';
import { OwnPayTerms } from '../pay/rate';
import { operation } from './operation';

export const getMyPayslip = operation({
  summary: 'The nurse’s own payslip, running or closed, on screen or as a file',
  method: 'GET',
  path: '/me/payslip',
  roles: ['nurse'],
  query: PayslipQuery,
  response: Payslip,
  download: true,
});

export const getMyPayTerms = operation({
  summary: 'The rates and holidays by which the nurse is paid',
  method: 'GET',
  path: '/me/pay-terms',
  roles: ['nurse'],
  response: OwnPayTerms,
});

export const getMyBankAccount = operation({
  summary: 'The nurse’s bank account, and any change that waits',
  method: 'GET',
  path: '/me/bank-account',
  roles: ['nurse'],
  response: BankAccounts,
});

export const setMyBankAccount = operation({
  summary: 'Give another bank account, which counts once an owner confirms it',
  method: 'PUT',
  path: '/me/bank-account',
  roles: ['nurse'],
  body: NewBankAccount,
  response: BankAccounts,
});
