import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

// Written out as a program that follows 1.0.0's docs sends them, so that they follow no rename.

function sender({ fetch }, token) {
  return async (line, body) => {
    const [method, path] = line.split(' ');
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const response = await fetch(`/api/v1${path}`, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    expect(response.ok, `${line}: ${text}`).toBe(true);
    return text && JSON.parse(text);
  };
}

test('a program written for 1.0.0 takes a family of twins from booking to erasure', async () => {
  const server = await company();
  const office = sender(server, server.coordinator.token);
  const { userId: nurseId, signInCode } = await office('POST /nurses', {
    fullName: 'Lê Thị Mai',
    phone: '0912345678',
    districts: ['770'],
    skills: ['newborn_bath', 'postpartum_care'],
    availableDays: [0, 1, 2, 3, 4, 5, 6],
    contractDate: '2026-06-01',
    kits: ['bathing'],
  });
  const redemption = { phone: '0912345678', code: signInCode, password: 'mat khau dai' };
  const nurse = sender(server, (await sender(server)('POST /auth/redeem-code', redemption)).token);

  const { id } = await office('POST /customers', {
    motherName: 'Đặng Thị Huệ',
    babyName: 'Cốm',
    otherBabies: [{ babyName: 'Nếp' }],
    phone: '0987654321',
    address: '7 Kỳ Đồng',
    district: '770',
    service: 'newborn_bath',
  });
  const {
    items: [bath, care, later],
  } = await office(`POST /customers/${id}/sessions`, {
    sessions: [
      { startAt: '2027-01-05T07:00:00+07:00', durationMin: 45, service: 'newborn_bath' },
      { startAt: '2027-01-05T07:45:00+07:00', durationMin: 60, service: 'postpartum_care' },
      { startAt: '2027-01-06T07:00:00+07:00', durationMin: 45, service: 'newborn_bath' },
    ],
  });
  expect([later.number, later.total]).toEqual([2, 2]);
  await office(`POST /customers/${id}/offer`);
  await nurse(`POST /offers/${(await nurse('GET /offers')).items[0].id}/claim`);

  const move = {
    visits: [{ kind: 'update', sessionId: later.id, startAt: '2027-01-07T02:00:00Z' }],
  };
  expect((await office(`POST /customers/${id}/changes/preview`, move)).checks).toMatchObject([
    { clash: null, dayOff: null, familyBusy: false },
  ]);
  await office(`POST /customers/${id}/changes`, move);
  const closure = await office('POST /closures', {
    name: 'Nghỉ',
    firstDay: '2027-01-07',
    lastDay: '2027-01-07',
  });
  expect(closure.affectedVisits).toBe(1);
  expect((await office(`GET /closures/${closure.id}/families`)).items).toMatchObject([
    { visits: [{ id: later.id }] },
  ]);
  await office(`POST /closures/${closure.id}/kept-visits`, { sessionIds: [later.id] });
  expect(
    (await office('GET /calendar/visits?firstDay=2027-01-05&lastDay=2027-01-05')).items,
  ).toHaveLength(2);

  await nurse(`POST /sessions/${bath.id}/start`);
  server.clock.set(at('07:40'));
  const readings = {
    babyTempC: 36.8,
    otherBabies: [{ babyTempC: 38.5 }],
    dangerSigns: ['baby_jaundice'],
  };
  expect(await nurse(`POST /sessions/${bath.id}/complete`, readings)).toMatchObject(readings);
  const [urgent] = (await office('GET /attention')).items;
  expect(urgent).toMatchObject({ kind: 'urgent_alert', sessionId: bath.id });
  expect(urgent.alert.findings).toContainEqual(
    expect.objectContaining({ kind: 'fever', baby: 1, value: 38.5 }),
  );
  await office(`POST /alerts/${urgent.alert.id}/acknowledge`, { note: 'Đã gọi' });
  await nurse(`PATCH /sessions/${bath.id}/report`, { babyTempC: 36.9, reason: 'Gõ nhầm' });
  await nurse(`POST /sessions/${care.id}/missed`, { missedReason: 'Mẹ đi khám' });
  await office(`POST /sessions/${care.id}/waive-make-up`);
  await office(`POST /sessions/${later.id}/cancel`);

  expect(await office('GET /customers?q=hue&status=finished')).toMatchObject({
    items: [{ id, nurseId, visitsDone: 1, visitsTotal: 2 }],
    nextCursor: null,
  });
  expect((await office('GET /reports/work?month=2027-01')).totals).toMatchObject({
    completed: 1,
    missed: 1,
    cancelled: 1,
  });
  expect((await office(`POST /customers/${id}/erase`)).phone).toBe('');
});
