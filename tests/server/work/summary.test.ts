import { expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';
import { csvRecords, xlsxRecords } from '#tests/support/sheets';

const january = { month: '2027-01' };

/** Lan's January has one of everything; Yến has one bath, and one visit is nobody's. */
async function workedMonth() {
  const server = await company();
  const { coordinator, addNurse, addCustomer, doSession, clock } = server;
  const [lan, yen] = [await addNurse(), await addNurse({ fullName: 'Võ Hải Yến' })];
  const { sessions } = await addCustomer({
    nurse: lan,
    sessions: [
      newSession('2027-01-06 09:00', { durationMin: 45 }),
      newSession('2027-01-07 09:00'),
      newSession('2027-01-08 09:00'),
      newSession('2027-01-09 09:00'),
      newSession('2027-01-10 09:00'),
      newSession('2027-01-31 19:00', { durationMin: 720, service: 'elderly_care' }),
    ],
  });
  const other = await addCustomer({
    motherName: 'Lê Mai',
    nurse: yen,
    sessions: [newSession('2027-01-06 09:00'), newSession('2027-02-01 00:30')],
  });
  await addCustomer({ sessions: [newSession('2027-01-01 00:00')] });
  const [onTime, offline, missed, cancelled, , night] = sessions.map((session) => ({
    ...session,
    params: { id: session.id },
  }));

  await doSession(lan, onTime);
  await doSession(yen, other.sessions[0]);
  clock.set(at('2027-01-08 09:00'));
  await lan.call('startSession', {
    params: offline.params,
    body: { occurredAt: at('2027-01-07 09:20') },
  });
  await lan.call('completeSession', {
    params: offline.params,
    body: { occurredAt: at('2027-01-07 10:00'), motherNotes: 'Vết mổ khô' },
  });
  await lan.call('missSession', {
    params: missed.params,
    body: { missedReason: 'Không có ai ở nhà' },
  });
  await coordinator.call('cancelSession', { params: cancelled.params });
  await coordinator.call('setHoliday', { params: { day: '2027-01-31' }, body: { counts: true } });
  await doSession(lan, night);
  await doSession(yen, other.sessions[1]);
  return { ...server, lan, yen };
}

const lansTotals = {
  completed: 3,
  minutes: 825,
  missed: 1,
  cancelled: 1,
  open: 1,
  lateSynced: 1,
  holiday: 1,
  timed: 3,
  onTime: 2,
};

test('the month counts work by nurse, service and day, by Vietnam’s calendar', async () => {
  const { coordinator, lan, yen } = await workedMonth();
  const summary = await coordinator.call('getWorkReport', { query: january });

  expect(summary.nurses).toMatchObject([
    {
      nurseId: lan.id,
      ...lansTotals,
      services: [
        { service: 'newborn_bath', completed: 2, minutes: 105 },
        { service: 'elderly_care', completed: 1, minutes: 720, holiday: 1 },
      ],
    },
    { nurseId: yen.id, completed: 1, minutes: 60 },
    { nurseId: null, completed: 0, open: 1 },
  ]);
  expect(summary.totals).toMatchObject({ completed: 4, minutes: 885, open: 2 });
  expect(summary.days.filter((day) => day.completed || day.isHoliday)).toMatchObject([
    { day: '2027-01-01', completed: 0, isHoliday: true },
    { day: '2027-01-06', completed: 2 },
    { day: '2027-01-07', completed: 1 },
    { day: '2027-01-31', completed: 1, isHoliday: true },
  ]);
  const february = await coordinator.call('getWorkReport', { query: { month: '2027-02' } });
  expect([february.days.length, february.totals.minutes]).toEqual([28, 60]);
  expect((await coordinator.attempt('getWorkReport', { query: { month: '2027-13' } })).status).toBe(
    422,
  );
});

test('a nurse sees the same totals as the office, and nobody else’s', async () => {
  const { coordinator, lan } = await workedMonth();
  const hers = await lan.call('getMyMonth', { query: january });
  const offices = await coordinator.call('getNurseMonth', {
    query: { ...january, nurseId: lan.id },
  });

  expect(hers.totals).toEqual(lansTotals);
  expect(offices.totals).toEqual(lansTotals);
  expect(offices.sessions[1]).toMatchObject({
    customerName: 'Trần Thu Hà',
    lateMin: 20,
    lateSynced: true,
  });
  expect(hers.sessions).toEqual(
    offices.sessions.map((session) => ({ ...session, customerName: null })),
  );
  expect((await coordinator.call('getNurseMonth', { query: january })).sessions).toHaveLength(1);
  for (const name of ['getWorkReport', 'getNurseMonth'])
    expect((await lan.attempt(name, { query: january })).status).toBe(403);
});

test('the files go down to each session, without health notes', async () => {
  const { coordinator, lan } = await workedMonth();
  const download = (format) => coordinator.call('getWorkReport', { query: { ...january, format } });

  const csv = await download('csv');
  expect(csv.toString()).not.toMatch(/Vết mổ|Không có ai/);
  const rows = csvRecords(csv);
  expect(rows).toHaveLength(8);
  expect(rows.filter((row) => row['Đồng bộ trễ'])).toMatchObject([
    {
      Ngày: '2027-01-07',
      Giờ: '09:00',
      'Điều dưỡng': lan.fullName,
      'Khách hàng': 'Trần Thu Hà',
      'Bắt đầu lúc': '2027-01-07 09:20',
    },
  ]);

  const sheets = await xlsxRecords(await download('xlsx'));
  expect(
    sheets['Theo điều dưỡng'].map((line) => [
      line['Điều dưỡng'],
      line['Ca hoàn thành'],
      line['Số giờ'],
    ]),
  ).toEqual([
    [lan.fullName, 3, 13.75],
    ['Võ Hải Yến', 1, 1],
    ['Chưa giao', 0, 0],
    ['Tổng cộng', 4, 14.75],
  ]);
  expect(sheets['Theo dịch vụ'][1]).toMatchObject({ 'Dịch vụ': 'Người cao tuổi', 'Số giờ': 12 });
  expect(sheets['Từng ca'].at(-1)).toMatchObject({
    Ngày: new Date('2027-01-31'),
    'Ngày lễ': 'Có',
    'Số phút': 720,
  });
});
