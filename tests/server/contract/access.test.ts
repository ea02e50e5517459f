import { expect, test } from 'vitest';
import { roles } from '#types/accounts/account';
import * as contract from '#types/contract/index';
import { CU_CHI } from '#tests/support/company';
import { sampleWorld, validRequest } from './inputs';

// Generated from the contract, so that no later route can be left open.

const operations = Object.entries(contract);
const guarded = operations.filter(([, operation]) => operation.roles !== 'public');

async function addOutsider(world) {
  const body = {
    fullName: 'Người Ngoài',
    phone: '0987654321',
    districts: [CU_CHI],
    skills: ['cancer_care'],
    availableDays: [],
    contractDate: '2027-01-01',
    kits: ['bathing'],
  };
  return (await (await world.signInAs('coordinator')).call('addNurse', { body })).userId;
}

test('only these operations are public', () => {
  const names = operations
    .filter(([, operation]) => operation.roles === 'public')
    .map(([name]) => name);
  expect(names.sort()).toEqual([
    'deleteAccount',
    'getCompany',
    'getHealth',
    'redeemCode',
    'register',
    'setUpCompany',
    'signIn',
  ]);
});

test('every other operation refuses a caller with no token, a made-up token or the wrong role', async () => {
  const world = await sampleWorld();
  const people = Object.fromEntries(
    await Promise.all(roles.map(async (role) => [role, await world.signInAs(role)])),
  );

  for (const [name, operation] of guarded) {
    const request = validRequest(operation, world.ids);
    expect.soft(request, `a valid request for ${name}`).toBeDefined();
    expect.soft((await world.anonymous.attempt(name, request)).status, name).toBe(401);
    expect.soft((await world.withToken('made-up').attempt(name, request)).status, name).toBe(401);
    for (const role of roles.filter((role) => !operation.roles.includes(role))) {
      expect
        .soft((await people[role].attempt(name, request)).body?.code, `${name} as ${role}`)
        .toBe('forbidden');
    }
  }
});

test('a coordinator who is not an owner is refused exactly where the contract says so', async () => {
  const world = await sampleWorld();
  const { id } = await world.signInAs('coordinator');
  await world.db.updateTable('users').set({ owner: 0 }).where('id', '=', id).execute();

  for (const [name, operation] of guarded.filter(([, { roles }]) =>
    roles.includes('coordinator'),
  )) {
    const request = validRequest(operation, ['00000000-0000-4000-8000-000000000000']);
    const { status } = await (await world.as(id)).attempt(name, request);
    expect.soft(status === 403, name).toBe(operation.ownersOnly === true);
  }
});

test('each role that an operation names gets past the door', async () => {
  const world = await sampleWorld();
  for (const [name, operation] of guarded) {
    for (const role of operation.roles) {
      // Ids of nothing, so that no call deactivates or removes the people who make the next ones.
      const caller = await world.signInAs(role);
      const request = validRequest(operation, ['00000000-0000-4000-8000-000000000000']);
      if (role === 'nurse' && request.body?.nurseId) request.body.nurseId = caller.id;
      const { status } = await caller.attempt(name, request);
      expect.soft([401, 403], `${name} as ${role}`).not.toContain(status);
    }
  }
});

test('a deactivated nurse is refused wherever the contract does not say otherwise', async () => {
  const world = await sampleWorld();
  const nurse = await world.signInAs('nurse');
  await world.db.updateTable('nurses').set({ active: 0 }).where('userId', '=', nurse.id).execute();

  for (const [name, operation] of guarded) {
    if (!operation.roles.includes('nurse') || operation.openToInactive) continue;
    expect
      .soft((await nurse.attempt(name, validRequest(operation, world.ids))).body?.code, name)
      .toBe('inactive');
  }
});

test('another nurse finds no record that is not hers, and no answer to her holds a family’s phone', async () => {
  const world = await sampleWorld();
  const outsiderId = await addOutsider(world);
  const phones = (await world.db.selectFrom('customers').select('phone').execute()).map(
    ({ phone }) => phone,
  );
  const anyPhone = new RegExp(phones.join('|'));

  for (const [name, operation] of guarded.filter(([, { roles }]) => roles.includes('nurse'))) {
    const outsider = await world.as(outsiderId);
    for (const id of operation.params || operation.query ? world.ids : world.ids.slice(0, 1)) {
      const request = validRequest(operation, [id]);
      for (const key of Object.keys(operation.query?.shape ?? {}))
        if (key.endsWith('Id')) request.query[key] = id;
      const { status, body } = await outsider.attempt(name, request);
      expect.soft(JSON.stringify(body ?? ''), name).not.toMatch(anyPhone);
      // Holding a report is never refused, and its answer says nothing.
      if (operation.status === 202) expect.soft(body, name).toBeUndefined();
      else if (operation.params) expect.soft(status, `${name} of ${id}`).toBe(404);
    }
  }
});
