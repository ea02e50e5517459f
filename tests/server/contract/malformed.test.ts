import { expect, test } from 'vitest';
import * as contract from '#types/contract/index';
import { limits } from '#shared/limits';
import { company } from '#tests/support/fixture';
import { sampleWorld, spoiledRequests } from './inputs';

const ROUNDS = Number(process.env.MALFORMED_ROUNDS ?? 25);

test('malformed input to any operation never causes a server error', async () => {
  const world = await sampleWorld();
  const people = {
    applicant: await world.signInAs('applicant'),
    nurse: await world.signInAs('nurse'),
    coordinator: await world.signInAs('coordinator'),
  };
  const ids = world.ids.filter((id) => !Object.values(people).some((person) => person.id === id));

  for (const [name, operation] of Object.entries(contract)) {
    const takesInput =
      operation.params || operation.query || operation.body || operation.uploadBytes;
    for (const role of operation.roles === 'public' ? [null] : operation.roles) {
      const caller = role ? await world.as(people[role].id) : world.anonymous;
      // A minute for each, to stay under the limit on requests.
      world.clock.advance(60_000);
      for (const request of spoiledRequests(operation, ids, takesInput ? ROUNDS : 1)) {
        const { status } = await caller.attempt(name, request);
        expect.soft(status, `${name} ${JSON.stringify(request).slice(0, 600)}`).toBeLessThan(500);
      }
    }
  }
});

test.each([
  ['broken JSON', 'application/json', '{"motherName":', 400, 'malformed'],
  ['a poisoned prototype', 'application/json', '{"__proto__":{"role":1}}', 400, 'malformed'],
  ['a list in place of an object', 'application/json', '[]', 422, 'invalid'],
  ['an empty body', 'application/json', '', 422, 'invalid'],
  ['a form', 'application/x-www-form-urlencoded', 'a=1', 415, 'unsupported_type'],
  [
    'a body over the limit',
    'application/json',
    `"${'x'.repeat(limits.jsonBytes)}"`,
    413,
    'too_large',
  ],
])('%s gets a problem document', async (_, type, body, status, code) => {
  const { fetch, coordinator } = await company();
  const headers = { authorization: `Bearer ${coordinator.token}`, 'content-type': type };
  const response = await fetch('/api/v1/customers', { method: 'POST', headers, body });

  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({ status, code });
});

test('an unknown address, a bad id and a bad cursor get problem documents', async () => {
  const { fetch, coordinator } = await company();
  expect(await (await fetch('/api/v1/nothing')).json()).toMatchObject({
    status: 404,
    code: 'not_found',
  });
  expect(await (await fetch('/api/v1/customers/%E0%A4%A')).json()).toMatchObject({
    status: 400,
    code: 'malformed',
  });
  expect((await coordinator.attempt('getCustomer', { params: { id: '7' } })).status).toBe(404);
  expect(
    (await coordinator.attempt('listCustomers', { query: { cursor: 'nonsense' } })).body.errors,
  ).toEqual([{ field: 'cursor', code: 'invalid' }]);
});

test('a blank filter is no filter, and an empty body may be of any type', async () => {
  const { fetch, coordinator, addCustomer } = await company();
  const { id } = await addCustomer();
  expect(
    (await coordinator.call('listCustomers', { query: { q: '', status: '' } })).items,
  ).toHaveLength(1);

  const headers = {
    authorization: `Bearer ${coordinator.token}`,
    'content-type': 'application/x-www-form-urlencoded',
  };
  expect(
    (await fetch(`/api/v1/customers/${id}/cancel`, { method: 'POST', headers, body: '' })).status,
  ).toBe(200);
});
