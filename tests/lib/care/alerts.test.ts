import { expect, test } from 'vitest';
import { DangerSign } from '#types/care/outcome';
import { judgeOutcome, levelOf } from '#lib/care/alerts';
import { outcomeOf } from '#lib/care/outcome';
import { weightJump } from '#lib/care/weights';
import { DAY } from '#lib/time/vietnam-time';

const judge = (report, babies = []) => judgeOutcome(outcomeOf(report), babies);

test.each([
  [34, 'urgent', 'cold'],
  [35.4, 'urgent', 'cold'],
  [35.5, null, undefined],
  [37.5, null, undefined],
  [37.6, 'watch', 'warm'],
  [37.9, 'watch', 'warm'],
  [38, 'urgent', 'fever'],
  [42, 'urgent', 'fever'],
])('%f °C is judged %s', (babyTempC, level, kind) => {
  const findings = judge({ babyTempC });
  expect(levelOf(findings)).toBe(level);
  expect(findings[0]?.kind).toBe(kind);
});

test('exactly 10% under birth weight is fine, and one gram less is watched', () => {
  const babies = [{ birthWeightG: 3300 }];
  expect(judge({ babyWeightG: 2970 }, babies)).toEqual([]);
  expect(judge({ babyWeightG: 2969 }, babies)).toMatchObject([
    { level: 'watch', kind: 'weight_loss' },
  ]);
});

test('no birth weight is invented for a baby who has none', () => {
  expect(judge({ babyWeightG: 1500 }, [{ birthWeightG: null }])).toEqual([]);
});

test('each twin is judged by her own readings and birth weight', () => {
  const report = {
    babyTempC: 36.8,
    babyWeightG: 2200,
    otherBabies: [{ babyTempC: 38.2, babyWeightG: 2200 }],
  };
  expect(judge(report, [{ birthWeightG: 2300 }, { birthWeightG: 2500 }])).toEqual([
    { level: 'urgent', kind: 'fever', baby: 1, value: 38.2 },
    { level: 'watch', kind: 'weight_loss', baby: 1, value: 12 },
  ]);
});

test.each(DangerSign.options)('the sign %s is urgent, unless it is one to watch', (sign) => {
  const watched = ['baby_eye_pus', 'mother_wound', 'mother_urine'].includes(sign);
  expect(levelOf(judge({ dangerSigns: [sign] }))).toBe(watched ? 'watch' : 'urgent');
});

test('a temperature moved into the issues is urgent', () => {
  expect(levelOf(judge({ tempOutOfRange: true }))).toBe('urgent');
});

test.each([
  [3600, 1, null],
  [3599, 7, { fromG: 4000, percent: -10 }],
  [3000, 7.1, null],
  [4400, 1, null],
  [4500, 1, { fromG: 4000, percent: 12.5 }],
])('%i g, %f days after 4,000 g, is a jump of %o', (weightG, days, jump) => {
  const records = [{ time: 0, outcome: outcomeOf({ babyWeightG: 4000 }) }];
  expect(weightJump(weightG, 0, { time: days * DAY, records })).toEqual(jump);
  expect(weightJump(weightG, 1, { time: days * DAY, records })).toBeNull();
});
