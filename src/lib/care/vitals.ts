import type { Finding } from '#types/care/alert';
import type { Vitals } from '#types/care/outcome';

export type Adult = NonNullable<Finding['adult']>;

const FEVER_FROM_C = 38;
const COLD_TO_C = 35;
const SLOW_PULSE_TO = 40;
const LOW_SYSTOLIC_TO = 90;

/** Each limit is itself a finding. docs/care-record.md says what they rest on. */
const limitsOf = {
  patient: { fastPulse: 131, lowOxygen: 91, urgent: [220, Infinity], watch: [Infinity, Infinity] },
  mother: { fastPulse: 121, lowOxygen: 94, urgent: [160, 110], watch: [140, 90] },
} as const;

export function judgeVitals(vitals: Vitals | null, adult: Adult): Finding[] {
  if (!vitals) return [];
  const { tempC, pulse, spo2 } = vitals;
  const { fastPulse, lowOxygen } = limitsOf[adult];
  const findings: Finding[] = [];
  const urgent = (kind: Finding['kind'], value: number): unknown =>
    findings.push({ level: 'urgent', kind, adult, value });

  if (tempC !== null && tempC >= FEVER_FROM_C) urgent('fever', tempC);
  if (tempC !== null && tempC <= COLD_TO_C) urgent('cold', tempC);
  if (pulse !== null && pulse <= SLOW_PULSE_TO) urgent('slow_pulse', pulse);
  if (pulse !== null && pulse >= fastPulse) urgent('fast_pulse', pulse);
  if (spo2 !== null && spo2 <= lowOxygen) urgent('low_oxygen', spo2);
  return [...findings, ...judgePressure(vitals, adult)];
}

function judgePressure({ systolic, diastolic }: Vitals, adult: Adult): Finding[] {
  const reading = {
    adult,
    ...(systolic !== null && { value: systolic }),
    ...(diastolic !== null && { diastolic }),
  };
  if (systolic !== null && systolic <= LOW_SYSTOLIC_TO)
    return [{ level: 'urgent', kind: 'low_pressure', ...reading }];

  const level = (['urgent', 'watch'] as const).find((level) => {
    const [upper, lower] = limitsOf[adult][level];
    return (systolic ?? 0) >= upper || (diastolic ?? 0) >= lower;
  });
  return level ? [{ level, kind: 'high_pressure', ...reading }] : [];
}
