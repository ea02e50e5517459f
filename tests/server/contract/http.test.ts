import { expect, test } from 'vitest';
import * as contract from '#types/contract/index';
import { limits } from '#shared/limits';
import { MINUTE } from '#lib/time/vietnam-time';
import { RequestMeter } from '#services/server/accounts/request-meter';
import { company } from '#tests/support/fixture';

test('the OpenAPI document describes every operation', async () => {
  const { fetch } = await company();
  const { paths } = await (await fetch('/api/v1/openapi.json')).json();

  const described = Object.values(paths).flatMap((path) =>
    Object.values(path).map(({ operationId }) => operationId),
  );
  expect(described.sort()).toEqual(Object.keys(contract).sort());
  expect(
    paths['/customers'].post.requestBody.content['application/json'].schema.required,
  ).toContain('motherName');
  expect(paths['/sessions/{id}'].get.parameters).toMatchObject([
    { name: 'id', in: 'path', required: true },
  ]);
});

test('an unchanged answer costs a 304, and nothing may be cached', async () => {
  const { coordinator } = await company();
  const { headers } = await coordinator.attempt('listCustomers');

  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(
    (
      await coordinator.attempt('listCustomers', {
        headers: { 'if-none-match': headers.get('etag') },
      })
    ).status,
  ).toBe(304);
});

test('only the phone apps may call from another origin', async () => {
  const { fetch } = await company();
  const preflight = (origin) =>
    fetch('/api/v1/me/profile', {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': 'PATCH' },
    });

  const { headers } = await preflight('capacitor://localhost');
  expect(headers.get('access-control-allow-origin')).toBe('capacitor://localhost');
  expect(headers.get('access-control-allow-methods')).toContain('PATCH');
  expect(
    (await preflight('https://elsewhere.example')).headers.has('access-control-allow-origin'),
  ).toBe(false);
});

test('the log has a line for each request, with its id and nothing personal', async () => {
  const { coordinator, addCustomer, logLines } = await company();
  await addCustomer({ motherName: 'Đặng Thị Huệ', phone: '0912345678' });
  const { headers } = await coordinator.attempt('listCustomers', { query: { q: '0912345678' } });

  expect(JSON.parse(logLines.at(-1))).toMatchObject({
    reqId: headers.get('x-request-id'),
    operation: 'listCustomers',
    status: 200,
  });
  expect(logLines.join()).not.toMatch(new RegExp(`Huệ|0912345678|${coordinator.token}`));
});

test('the limit on requests is shared between processes, and lifts after a minute', async () => {
  const { work, clock } = await company();
  const meters = [new RequestMeter(), new RequestMeter()];
  let allowed = 0;
  for (let request = 0; request < 2 * limits.requestsPerMinute; request++) {
    await meters[request % 2].count(work(), 'someone').then(
      () => allowed++,
      () => undefined,
    );
  }

  expect(allowed).toBeGreaterThanOrEqual(limits.requestsPerMinute);
  expect(allowed).toBeLessThanOrEqual(limits.requestsPerMinute + 100);
  await expect(meters[0].count(work(), 'someone')).rejects.toMatchObject({
    code: 'too_many_requests',
  });
  clock.advance(MINUTE);
  await expect(meters[0].count(work(), 'someone')).resolves.toBeUndefined();
});
