import { expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

test('an overlap is refused on each of the coordinator’s paths, and nothing is half booked', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const nurse = await addNurse();
  const hers = await addCustomer({ nurse, sessions: [newSession('09:00'), newSession('10:00')] });
  const other = await addCustomer({ sessions: [newSession('15:00'), newSession('09:30')] });
  const body = { nurseId: nurse.id };

  const answers = [
    await coordinator.attempt('addSessions', {
      params: other,
      body: { ...body, sessions: [newSession('12:00'), newSession('10:59')] },
    }),
    await coordinator.attempt('addSessions', {
      params: other,
      body: { ...body, sessions: [newSession('12:00'), newSession('12:30')] },
    }),
    await coordinator.attempt('assignCustomer', { params: other, body }),
    await coordinator.attempt('assignSession', { params: other.sessions[0], body }),
    await coordinator.attempt('moveSession', {
      params: hers.sessions[0],
      body: { durationMin: 61 },
    }),
  ];
  expect(answers.map((answer) => answer.body.code)).toEqual(Array(5).fill('overlap'));
  const { items } = await coordinator.call('listSessions', { query: { customerId: other.id } });
  expect(items.map((session) => session.nurseId)).toEqual([null, null]);
});

test('a coordinator may assign outside a nurse’s districts, but never to an inactive nurse', async () => {
  const { coordinator, addNurse, addCustomer, db } = await company();
  const [faraway, gone] = [await addNurse({ districts: ['783'] }), await addNurse()];
  await db.updateTable('nurses').set({ active: 0 }).where('userId', '=', gone.id).execute();
  const customer = await addCustomer({ sessions: [newSession('09:00')] });
  const assign = (nurseId) =>
    coordinator.attempt('assignCustomer', { params: customer, body: { nurseId } });

  expect((await assign(gone.id)).body.errors).toEqual([
    { field: 'nurseId', code: 'inactive_nurse' },
  ]);
  expect((await assign(coordinator.id)).body.errors).toEqual([
    { field: 'nurseId', code: 'unknown_nurse' },
  ]);
  expect((await assign(faraway.id)).body).toMatchObject({ status: 'active', nurseId: faraway.id });
});

test('visits are numbered within their service, again after each change', async () => {
  const { coordinator, addCustomer } = await company();
  const customer = await addCustomer({
    sessions: [
      newSession('09:00'),
      newSession('10:00', { service: 'postpartum_care' }),
      newSession('11:00'),
      newSession('12:00'),
    ],
  });
  await coordinator.call('cancelSession', { params: customer.sessions[0] });
  await coordinator.call('moveSession', {
    params: customer.sessions[3],
    body: { startAt: at('08:00') },
  });

  const { items } = await coordinator.call('listSessions', { query: { customerId: customer.id } });
  expect(items.map(({ number, total }) => `${number}/${total}`)).toEqual([
    '1/2',
    '0/2',
    '1/1',
    '2/2',
  ]);
});

test('a nurse hears once of a whole package, and both nurses hear of a reassignment', async () => {
  const { coordinator, addNurse, addCustomer, notices } = await company();
  const [first, second] = [await addNurse(), await addNurse()];
  const customer = await addCustomer({
    nurse: first,
    sessions: [newSession('09:00'), newSession('2027-01-06 09:00')],
  });
  await coordinator.call('assignSession', {
    params: customer.sessions[1],
    body: { nurseId: second.id },
  });

  const heard = (await notices()).map(
    ({ nurseId, news, count }) => `${nurseId === first.id ? 'first' : 'second'} ${news} ${count}`,
  );
  expect(heard.sort()).toEqual(['first assigned 2', 'first removed 1', 'second assigned 1']);
});

test('a range holds the sessions that overlap it, so a night shift is in both days', async () => {
  const { coordinator, addCustomer } = await company();
  await addCustomer({
    sessions: [
      newSession('19:00', { durationMin: 720 }),
      newSession('23:00'),
      newSession('2027-01-07 00:00'),
    ],
  });
  const list = (from, to) =>
    coordinator.attempt('listSessions', {
      query: { from: at(`${from} 00:00`), to: at(`${to} 00:00`) },
    });

  expect(
    (await list('2027-01-06', '2027-01-07')).body.items.map((session) => session.startAt),
  ).toEqual([at('19:00')]);
  expect((await list('2027-01-01', '2027-04-12')).body.errors).toEqual([
    { field: 'to', code: 'range_too_long' },
  ]);
  expect((await coordinator.attempt('listSessions')).body.errors).toEqual([
    { field: 'from', code: 'required' },
  ]);
});

test('pages join up with nothing lost or repeated, even where times are equal', async () => {
  const { coordinator, addCustomer } = await company();
  const customer = await addCustomer({
    sessions: Array.from({ length: 400 }, (_, index) => newSession(`0${index % 3}:00`)),
  });
  const ids = [];
  let cursor;
  do {
    const page = await coordinator.call('listSessions', {
      query: { customerId: customer.id, limit: 70, cursor },
    });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);

  expect(ids.sort()).toEqual(customer.sessions.map(({ id }) => id).sort());
});

test('an extra visit that is accepted afterwards does not make its nurse the main nurse', async () => {
  const { coordinator, addNurse, addCustomer, db } = await company();
  const customer = await addCustomer({ sessions: [newSession('09:00')] });
  await (
    await addNurse()
  ).call('holdReport', { params: customer.sessions[0], body: { motherNotes: 'Mẹ ổn' } });
  const held = await db.selectFrom('heldReports').select('id').executeTakeFirst();
  await coordinator.call('acceptHeldReport', { params: held, body: { placement: 'extra' } });

  expect(await coordinator.call('getCustomer', { params: customer })).toMatchObject({
    visitsDone: 1,
    nurseId: null,
  });
});
