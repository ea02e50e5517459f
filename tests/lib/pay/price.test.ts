import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeWorking } from '#lib/pay/describe';
import { estimatePay } from '#lib/pay/own';
import { Tariff } from '#lib/pay/price';
import { rateOf, standingOf } from '#lib/pay/rates';
import { MINUTE, timeAt, toIso } from '#lib/time/vietnam-time';

const service = 'newborn_bath';
const rate = (fields) => rateOf({ service, from: '2027-01-01', ...fields });
const session = (day, clock, minutes, extraBabies = 0) => {
  const startAt = timeAt(day, clock);
  return { service, startAt, endAt: startAt + minutes * MINUTE, extraBabies };
};
const tariff = (...rates) => new Tariff(rates.map(rate), (day) => day === '2027-04-30');
const shift = { perHour: 50_000, nightPercent: 30, holidayPercent: 200 };

test('a bath of twins', () => {
  const baths = tariff({ perVisit: 120_000, perExtraBaby: 60_000 });
  expect(baths.price('lan', session('2027-01-05', '09:00', 60, 1)).amount).toBe(180_000);
});

test('a night shift pays more for its hours from 22:00 to 06:00', () => {
  expect(tariff(shift).price('lan', session('2027-01-05', '19:00', 720))).toMatchObject({
    amount: 720_000,
    working: { base: 600_000, night: { minutes: 480, amount: 120_000 } },
  });
});

test('night and holiday add without compounding, and the line says how', () => {
  const { amount, working } = tariff(shift).price('lan', session('2027-04-29', '19:00', 720));

  expect(amount).toBe(1_420_000);
  expect(describeWorking(working, 'vi').map((step) => step.replaceAll('\u00a0', ' '))).toEqual([
    '12 giờ × 50.000 ₫ = 600.000 ₫',
    '+ 120.000 ₫ ban đêm 8 giờ, 30%',
    '+ 700.000 ₫ ngày lễ 7 giờ, 200%',
  ]);
});

test('her own rate overrides even a later one of the company’s, until its last day', () => {
  const rates = tariff(
    { perVisit: 100 },
    { perVisit: 200, from: '2027-02-01' },
    { perVisit: 150, from: '2027-01-10', until: '2027-02-10', nurseId: 'lan' },
  );
  const days = ['2026-12-31', '2027-01-09', '2027-01-10', '2027-02-10', '2027-02-11'];
  const payOf = (nurse) => days.map((day) => rates.price(nurse, session(day, '23:30', 60))?.amount);

  expect(payOf('lan')).toEqual([undefined, 100, 150, 150, 200]);
  expect(payOf('yen')).toEqual([undefined, 100, 100, 200, 200]);
});

test('a line is rounded once, half up, and its parts add up to it', () => {
  const [amounts, percents] = [fc.nat(100_000_000), fc.nat(1_000)];
  const when = fc.tuple(fc.nat(3 * 1_440), fc.integer({ min: 5, max: 1_440 }));
  fc.assert(
    fc.property(amounts, percents, percents, when, (perHour, night, holiday, [from, minutes]) => {
      let sum = 0n;
      for (let minute = from; minute < from + minutes; minute++) {
        const isNight = minute % 1_440 < 360 || minute % 1_440 >= 1_320;
        const isHoliday = Math.floor(minute / 1_440) === 1;
        sum += BigInt(perHour * (100 + (isNight ? night : 0) + (isHoliday ? holiday : 0)));
      }
      const startAt = timeAt('2027-04-29') + from * MINUTE;
      const rates = tariff({ perHour, nightPercent: night, holidayPercent: holiday });
      const { amount, working } = rates.price('lan', {
        service,
        startAt,
        endAt: startAt + minutes * MINUTE,
      });

      expect(amount).toBe(Number((sum + 3_000n) / 6_000n));
      expect(working.base + (working.night?.amount ?? 0) + (working.holiday?.amount ?? 0)).toBe(
        amount,
      );
    }),
  );
});

test('an estimate counts the sessions with no rate apart, and is none if that is all', () => {
  const terms = { rates: [rate({ perVisit: 100, holidayPercent: 100 })], holidays: ['2027-01-01'] };
  const on = (day) => ({
    service,
    startAt: toIso(timeAt(day, '09:00')),
    durationMin: 60,
    extraBabies: 0,
  });
  const sessions = ['2026-12-31', '2027-01-01', '2027-01-02'].map(on);

  expect(estimatePay(terms, 'lan', sessions)).toEqual({ total: 300, unpriced: 1 });
  expect(estimatePay(terms, 'lan', sessions.slice(0, 1))).toBeNull();
});

test('a rate is past once a later one has begun', () => {
  const rates = ['2027-01-01', '2027-02-01', '2027-03-01'].map((from) => rate({ from }));
  const standings = rates.map((one) => standingOf(one, rates, '2027-02-01'));
  expect(standings).toEqual(['past', 'current', 'coming']);
});
