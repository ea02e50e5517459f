import { expect, test } from 'vitest';
import { judgeOutcome, levelOf } from '#lib/care/alerts';
import { describeFindings } from '#lib/care/describe';
import { outcomeOf } from '#lib/care/outcome';

const judge = (vitals, babies) => judgeOutcome(outcomeOf({ vitals }), babies);

test.each([
  [{ tempC: 38 }, 'urgent', 'urgent'],
  [{ tempC: 37.9 }, null, null],
  [{ tempC: 35.1 }, null, null],
  [{ tempC: 35 }, 'urgent', 'urgent'],
  [{ pulse: 40 }, 'urgent', 'urgent'],
  [{ pulse: 41 }, null, null],
  [{ pulse: 120 }, null, null],
  [{ pulse: 121 }, 'urgent', null],
  [{ pulse: 130 }, 'urgent', null],
  [{ pulse: 131 }, 'urgent', 'urgent'],
  [{ spo2: 95 }, null, null],
  [{ spo2: 94 }, 'urgent', null],
  [{ spo2: 92 }, 'urgent', null],
  [{ spo2: 91 }, 'urgent', 'urgent'],
  [{ systolic: 90 }, 'urgent', 'urgent'],
  [{ systolic: 91 }, null, null],
  [{ systolic: 139, diastolic: 89 }, null, null],
  [{ systolic: 140 }, 'watch', null],
  [{ diastolic: 90 }, 'watch', null],
  [{ systolic: 159, diastolic: 109 }, 'watch', null],
  [{ systolic: 160 }, 'urgent', null],
  [{ systolic: 150, diastolic: 110 }, 'urgent', null],
  [{ systolic: 219 }, 'urgent', null],
  [{ systolic: 220 }, 'urgent', 'urgent'],
])('%o is %s in a mother and %s in a patient', (vitals, mother, patient) => {
  expect([levelOf(judge(vitals, [{}])), levelOf(judge(vitals, []))]).toEqual([mother, patient]);
});

test('a vital sign’s finding names the adult and the reading', () => {
  expect(describeFindings(judge({ systolic: 165, diastolic: 100 }, [{}]), ['Na'], 'vi')).toBe(
    'Mẹ huyết áp cao 165/100 mmHg',
  );
  expect(describeFindings(judge({ spo2: 88 }, []), [null], 'en')).toBe(
    'Patient has a low SpO₂ of 88%',
  );
});
