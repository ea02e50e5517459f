import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { serviceTypes } from '#types/sessions/service';
import { districts } from '#shared/places/districts';
import { wards } from '#shared/places/wards';
import { expandPackage } from '#lib/packages/expand';
import { addDays } from '#lib/time/vietnam-time';
import { writeXlsx } from '#services/server/spreadsheets/write-xlsx';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { csvRecords, xlsxRecords } from '#tests/support/sheets';

const exported = (coordinator, kind, query) =>
  coordinator.call('exportRecords', { params: { kind }, query });

test('Excel gets accents, leading zeros and real dates, and no formula', async () => {
  const { coordinator, addCustomer } = await company();
  const texts = {
    motherName: '=HYPERLINK("x")',
    babyName: '@Bông',
    address: '+12;=1',
    notes: '-gọi trước',
  };
  await addCustomer({ ...texts, phone: '0912345678', babyBirthDate: '2026-12-03' });

  const csv = await exported(coordinator, 'customers', { format: 'csv' });
  expect(csv.toString()).toMatch(/^\uFEFFTên mẹ,.*"'\+12;=1"/s);
  expect(csvRecords(csv)).toMatchObject([
    {
      'Tên mẹ': `'${texts.motherName}`,
      'Tên bé': "'@Bông",
      'Ghi chú': "'-gọi trước",
      'Số điện thoại': '0912 345 678',
      'Ngày sinh bé': '2026-12-03',
    },
  ]);

  const xlsx = await exported(coordinator, 'customers');
  expect(Buffer.from(unzipSync(xlsx)['xl/worksheets/sheet1.xml']).toString()).not.toMatch(/<f[ >]/);
  expect((await xlsxRecords(xlsx))['Khách hàng']).toMatchObject([
    {
      'Tên mẹ': texts.motherName,
      'Số điện thoại': '0912 345 678',
      'Ngày sinh bé': new Date('2026-12-03'),
    },
  ]);
});

test('exports are recorded in the history, and are for coordinators alone', async () => {
  const { coordinator, addNurse } = await company();
  await exported(coordinator, 'sessions', { format: 'csv', month: '2027-01' });
  expect(
    (await (await addNurse()).attempt('exportRecords', { params: { kind: 'customers' } })).status,
  ).toBe(403);

  expect((await coordinator.call('listExports')).items).toMatchObject([
    { actorName: 'Phạm Thu Hương', kind: 'sessions', format: 'csv', month: '2027-01' },
  ]);
});

test('every session is exported once, across pages, with each baby’s readings and the danger signs', async () => {
  const { coordinator, addNurse, addCustomer, doSession } = await company();
  const nurse = await addNurse();
  const { sessions } = await addCustomer({
    nurse,
    otherBabies: [{ babyName: 'Na' }],
    sessions: [newSession('08:00')],
  });
  await doSession(nurse, sessions[0], {
    babyTempC: 36.8,
    otherBabies: [{ babyTempC: 38.2 }],
    dangerSigns: ['mother_fever'],
  });
  for (let customer = 0; customer < 2; customer++)
    await addCustomer({ sessions: Array(300).fill(newSession('2027-02-01 09:00')) });

  const all = csvRecords(await exported(coordinator, 'sessions', { format: 'csv' }));
  expect(new Set(all.map((row) => row['Mã ca'])).size).toBe(601);
  expect(all[0]).toMatchObject({
    'Điều dưỡng': nurse.fullName,
    'Thân nhiệt (°C)': '36.8',
    'Số đo bé sinh cùng': expect.stringContaining('38,2 °C'),
    'Dấu hiệu nguy hiểm': 'Mẹ: sốt',
  });
  expect(
    csvRecords(await exported(coordinator, 'sessions', { format: 'csv', month: '2027-02' })),
  ).toHaveLength(600);
});

test('a sheet that outgrows Excel goes on in another', async () => {
  const sheet = { name: 'Ca', headings: [{ title: 'Số' }], pages: [[[1], [2]], [[3]]] };
  const chunks = [];
  for await (const chunk of writeXlsx([sheet], 3)) chunks.push(chunk);
  expect(await xlsxRecords(Buffer.concat(chunks))).toEqual({
    Ca: [{ Số: 1 }, { Số: 2 }],
    'Ca 2': [{ Số: 3 }],
  });
});

test('a running family is exported with what is left, and is not imported a second time', async () => {
  const { coordinator, addNurse, addCustomer, doSession } = await company();
  const nurse = await addNurse();
  const daily = await addCustomer({
    nurse,
    sessions: ['05', '06', '07'].map((day) => newSession(`2027-01-${day} 08:00`)),
  });
  await addCustomer({
    motherName: 'Lê Mai',
    sessions: [newSession('2027-01-06 10:00'), newSession('2027-01-07 15:00')],
  });
  await doSession(nurse, daily.sessions[0]);

  const file = await exported(coordinator, 'customers', { format: 'csv', language: 'en' });
  expect(csvRecords(file)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ 'Start date': '2027-01-06', Sessions: '2', Nurse: nurse.fullName }),
      expect.objectContaining({ 'Start date': '', 'Sessions left with no fixed pattern': '2' }),
    ]),
  );
  expect(await coordinator.call('importCustomers', { file })).toMatchObject({
    created: 0,
    skipped: 2,
  });
});

const awkward = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '|',
  '<',
  '&',
  '_x0041_',
  '\u0007',
  'ệ',
  'Đ',
  '0',
  ' ',
  '🍼',
  'Tổng',
];
const text = fc.string({ unit: fc.constantFrom(...awkward), maxLength: 8 });
const line = text.map((value) => value.replace(/[\n\t]/g, ''));
const day = (from) => fc.nat(60).map((days) => addDays(from, days));
const baby = fc.record({
  babyName: line,
  babyBirthDate: fc.option(day('2026-11-01')),
  babySex: fc.constantFrom('female', 'male', null),
  birthWeightG: fc.option(fc.integer({ min: 300, max: 7000 })),
});
const place = fc
  .constantFrom(
    ...[...wards.values()].filter((ward) => districts.get(ward.districts[0]).province === '79'),
  )
  .chain((ward) =>
    fc.record({
      district: fc.constantFrom(...ward.districts),
      ward: fc.constantFrom(ward.code, null),
    }),
  );
const customer = fc.record({
  details: fc.record({
    motherName: line.map((name) => `${name}Hà`),
    address: line.map((address) => `${address}12`),
    notes: text,
    offerNote: text,
    service: fc.constantFrom(...serviceTypes),
    otherBabies: fc.array(baby, { maxLength: 2 }),
  }),
  baby,
  place,
  point: fc.option(
    fc.record({ lat: fc.nat(9e6).map((n) => n / 1e5), lng: fc.nat(1e7).map((n) => n / 1e5) }),
  ),
  plan: fc.option(
    fc.record({
      firstDay: day('2027-01-06'),
      count: fc.integer({ min: 1, max: 9 }),
      durationMin: fc.integer({ min: 5, max: 60 }),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    }),
  ),
  nurseIndex: fc.nat(2),
});

/** Everything but ids and times of creation, by phone. */
async function contentsOf({ coordinator }) {
  const nurses = (await coordinator.call('listNurses')).items;
  const phoneOf = (id) => nurses.find(({ userId }) => userId === id)?.phone;
  const contents = {};
  for (const { userId, ...nurse } of nurses) contents[nurse.phone] = nurse;
  for (const { id, nurseId, createdBy, createdAt, babyId, ...customer } of (
    await coordinator.call('listCustomers')
  ).items) {
    const { items } = await coordinator.call('listSessions', { query: { customerId: id } });
    const sessions = items.map((session) => [
      session.startAt,
      session.durationMin,
      phoneOf(session.nurseId),
    ]);
    const otherBabies = customer.otherBabies.map(({ babyId, ...baby }) => baby);
    contents[customer.phone] = {
      ...customer,
      otherBabies,
      nurse: phoneOf(nurseId),
      visits: sessions,
    };
  }
  return contents;
}

test.each([
  ['xlsx', 'vi'],
  ['csv', 'en'],
])(
  'any nurses and customers exported as %s are imported again unchanged',
  async (format, language) => {
    const roundTrip = fc.asyncProperty(
      fc.array(customer, { minLength: 24, maxLength: 24 }),
      async (customers) => {
        const [source, target] = [await company(), await company()];
        const namesakes = [
          await source.addNurse(),
          await source.addNurse({
            availableDays: [],
            kits: ['postpartum', 'duct_clearing'],
            skills: [...serviceTypes],
          }),
        ];
        for (const [
          index,
          { details, baby, place, point, plan, nurseIndex },
        ] of customers.entries()) {
          const clock = `${String(index).padStart(2, '0')}:00`;
          const sessions = plan ? expandPackage({ ...plan, clock, service: details.service }) : [];
          await source.addCustomer({
            ...details,
            ...baby,
            ...place,
            ...point,
            sessions,
            nurse: namesakes[nurseIndex],
          });
        }

        for (const [kind, operation] of [
          ['nurses', 'importNurses'],
          ['customers', 'importCustomers'],
        ]) {
          const file = await exported(source.coordinator, kind, { format, language });
          const { problems } = await target.coordinator.call(operation, {
            file,
            query: { commit: true },
          });
          expect(problems).toEqual([]);
        }
        expect(await contentsOf(target)).toEqual(await contentsOf(source));
      },
    );
    await fc.assert(roundTrip, { numRuns: 1, endOnFailure: true });
  },
);
