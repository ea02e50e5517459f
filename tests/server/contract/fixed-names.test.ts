import { expect, test } from 'vitest';
import * as contract from '#types/contract/index';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

// The other tests take their addresses from the contract, so they would follow a renamed route.
// Phones and scripts in the field would not.
const fixedRoutes = [
  'GET /health',
  'POST /auth/register',
  'POST /auth/sign-in',
  'POST /auth/redeem-code',
  'POST /auth/sign-out',
  'GET /me',
  'GET /me/profile',
  'PATCH /me/profile',
  'PUT /me/push-token',
  'POST /photos',
  'POST /applications',
  'GET /applications',
  'GET /applications/mine',
  'PATCH /applications/mine',
  'POST /applications/:id/transitions',
  'POST /nurses',
  'POST /customers',
  'GET /customers',
  'GET /customers/:id',
  'PATCH /customers/:id',
  'POST /customers/:id/sessions',
  'POST /customers/:id/offer',
  'POST /customers/:id/assign',
  'GET /offers',
  'POST /offers/:id/claim',
  'GET /sessions',
  'GET /sessions/:id',
  'PATCH /sessions/:id',
  'POST /sessions/:id/start',
  'POST /sessions/:id/complete',
  'POST /sessions/:id/missed',
  'POST /sessions/:id/held-reports',
  'PUT /sessions/:id/photo',
  'POST /sessions/:id/assign',
  'POST /sessions/:id/cancel',
  'POST /sessions/:id/requests',
  'POST /requests/:id/answer',
  'POST /pay-rates',
  'GET /payslips',
  'GET /me/payslip',
  'POST /payslips/close',
  'GET /customers/:id/log',
  'POST /customers/:id/log',
  'GET /customers/:id/account',
  'POST /customers/:id/payments',
  'POST /payments/:id/void',
  'POST /auth/set-bank-account',
  'PATCH /coordinators/:id',
  'GET /attention',
  'POST /plans',
  'POST /imports/customers',
  'POST /imports/nurses',
  'GET /reports/work',
];

test('the routes that phones and scripts depend on keep their names', () => {
  const routes = Object.values(contract).map(({ method, path }) => `${method} ${path}`);
  expect(fixedRoutes.filter((route) => !routes.includes(route))).toEqual([]);
});

test.each([
  '2027-01-05T09:00+07:00',
  '2027-01-05T02:00Z',
  '2027-01-05T02:00:00+00:00',
  '2027-01-05T09:00:00.000000+07:00',
])('%s is read as nine in the morning', async (startAt) => {
  const { addCustomer } = await company();
  const { sessions } = await addCustomer({ sessions: [newSession('00:00', { startAt })] });
  expect(sessions[0].startAt).toBe(at('09:00'));
});

test('a program may send null for notes and times that it does not have', async () => {
  const { addNurse, addCustomer } = await company();
  const nurse = await addNurse();
  const customer = await addCustomer({
    nurse,
    sessions: [newSession('07:00')],
    notes: null,
    offerNote: null,
  });
  expect(customer).toMatchObject({ notes: '', offerNote: '' });

  const body = { occurredAt: null, startAt: null };
  const started = await nurse.call('startSession', { params: customer.sessions[0], body });
  expect(started.startedAt).toBe(at('07:00'));
});
