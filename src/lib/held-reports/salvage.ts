import type * as z from 'zod/mini';
import {
  BabySign,
  type BabyOutcomeInput,
  DangerSign,
  type Outcome,
  OutcomeInput,
  VitalsInput,
} from '#types/care/outcome';
import { Id, text, Time } from '#types/core/fields';
import type { HeldKind, RefusedReport, SalvagedReport } from '#types/held-reports/held-report';
import { limits } from '#shared/limits';
import { judgeOutcome } from '../care/alerts';
import { allReadings, babyOutcomeOf, outcomeOf, temperatureOf } from '../care/outcome';
import { type OutcomeCustomer, placeOutcome } from '../care/placing';
import { toIso } from '../time/vietnam-time';

const Notes = text(limits.jsonBytes);

const unknownCustomer: OutcomeCustomer = { id: '', babyCount: 0 };

/** Reads what is valid in a refused report, and lists the rest for the coordinator to see. */
export function salvage(report: RefusedReport, customer = unknownCustomer): SalvagedReport {
  const invalidValues: SalvagedReport['invalidValues'] = [];

  function read<Value>(field: string, schema: z.ZodMiniType<Value>, value: unknown): Value | null {
    if (value == null) return null;
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    invalidValues.push({ field, value: JSON.stringify(value) });
    return null;
  }

  function readTime(field: string): string | null {
    const time = read(field, Time, report[field]);
    return time && toIso(Date.parse(time));
  }

  function readSigns<Sign>(field: string, schema: z.ZodMiniType<Sign>, signs: unknown): Sign[] {
    return listOf(signs, limits.pageSize.usual).flatMap((sign) => read(field, schema, sign) ?? []);
  }

  function readBaby(given: unknown): BabyOutcomeInput {
    const baby = fieldsOf(given);
    const { babyWeightG, babyTempC, outOfRangeTempC } = OutcomeInput.shape;
    const inRange = read('babyTempC', babyTempC, baby.babyTempC) ?? null;
    return {
      babyId: read('babyId', Id, baby.babyId),
      babyWeightG: read('babyWeightG', babyWeightG, baby.babyWeightG),
      babyTempC: inRange,
      outOfRangeTempC:
        read('outOfRangeTempC', outOfRangeTempC, baby.outOfRangeTempC) ??
        (inRange === null ? outOfRangeTempC.safeParse(baby.babyTempC).data : null),
      babySigns: readSigns('babySigns', BabySign, baby.babySigns),
    };
  }

  const given: OutcomeInput = {
    ...readBaby(report),
    otherBabies: listOf(report.otherBabies, limits.otherBabies).map(readBaby),
    vitals: Object.fromEntries(
      Object.entries(VitalsInput.shape).map(([name, schema]) => [
        name,
        read(name, schema, fieldsOf(report.vitals)[name]),
      ]),
    ),
    motherNotes: read('motherNotes', Notes, report.motherNotes),
    issues: read('issues', Notes, report.issues),
    dangerSigns: readSigns('dangerSigns', DangerSign, report.dangerSigns),
    // An impossible temperature may be a mistyped fever.
    tempOutOfRange:
      report.tempOutOfRange === true || invalidValues.some(({ field }) => /tempC$/i.test(field)),
  };
  const placed = placeOutcome(given, customer);
  const outcome = placed.errors.length === 0 ? placed.outcome : withNoBaby(given, invalidValues);
  return {
    status: statusOf(report),
    startAt: readTime('startAt'),
    startedAt: readTime('startedAt'),
    occurredAt: readTime('occurredAt'),
    ...outcome,
    missedReason: read('missedReason', Notes, report.missedReason),
    invalidValues,
  };
}

function statusOf(report: RefusedReport): SalvagedReport['status'] {
  if (report.observation === true) return 'in_progress';
  return report.missedReason == null ? 'completed' : 'missed';
}

/** Readings that name a baby whom the family does not have are given to nobody, yet still alert. */
function withNoBaby(given: OutcomeInput, invalidValues: SalvagedReport['invalidValues']): Outcome {
  const outcome = outcomeOf(given);
  const babies = allReadings(outcome);
  for (const baby of babies) {
    const readings = { babyWeightG: baby.babyWeightG, babyTempC: temperatureOf(baby) };
    for (const [field, value] of Object.entries(readings))
      if (value !== null) invalidValues.push({ field, value: String(value) });
  }
  return outcomeOf({
    ...outcome,
    ...babyOutcomeOf({}),
    otherBabies: [],
    dangerSigns: [...outcome.dangerSigns, ...babies.flatMap((baby) => baby.babySigns)],
    tempOutOfRange:
      outcome.tempOutOfRange ||
      judgeOutcome(outcome, []).some(
        ({ kind, adult }) => !adult && ['fever', 'cold'].includes(kind),
      ),
  });
}

function fieldsOf(value: unknown): Record<string, unknown> {
  return (value ?? {}) as Record<string, unknown>;
}

function listOf(value: unknown, longest: number): unknown[] {
  return Array.isArray(value) ? value.slice(0, longest) : [];
}

/** What the nurse's phone calls the family. */
export function customerNameIn({ customerName }: RefusedReport): string | null {
  return text(limits.nameLength).safeParse(customerName).data || null;
}

export function heldKindOf(report: RefusedReport): HeldKind {
  if (report.observation === true) return 'observation';
  return report.correction === true ? 'correction' : 'outcome';
}

/** For a family that is erased or unknown: the readings without the words. */
export function withoutWords(report: RefusedReport): RefusedReport {
  const missedReason = report.missedReason == null ? null : '';
  return { ...report, motherNotes: null, issues: null, customerName: null, missedReason };
}
