import * as z from 'zod/mini';
import { SignedIn } from '../accounts/account';
import { Company, CompanyChanges, CompanySetup } from '../company/company';
import { operation } from './operation';

export const getHealth = operation({
  summary: 'Answers once the database does, and 503 while it takes no writes',
  method: 'GET',
  path: '/health',
  roles: 'public',
  response: z.object({ status: z.literal('ok') }),
});

export const getCompany = operation({
  summary: 'The company’s name, phone and provinces',
  method: 'GET',
  path: '/company',
  roles: 'public',
  response: Company,
});

export const setUpCompany = operation({
  summary: 'Name the company and create its first coordinator, with the set-up link’s secret',
  method: 'POST',
  path: '/auth/set-up',
  roles: 'public',
  body: CompanySetup,
  status: 201,
  response: SignedIn,
});

export const updateCompany = operation({
  summary: 'Change the company’s settings',
  method: 'PATCH',
  path: '/company',
  roles: ['coordinator'],
  body: CompanyChanges,
  response: Company,
});
