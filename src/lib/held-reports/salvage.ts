import type * as z from 'zod/mini';
import { DangerSign, OutcomeInput, type Readings } from '#types/care/outcome';
import { text, Time } from '#types/core/fields';
import type { RefusedReport, SalvagedReport } from '#types/held-reports/held-report';
import { limits } from '#shared/limits';
import { outcomeOf } from '../care/outcome';
import { toIso } from '../time/vietnam-time';

const Notes = text(limits.jsonBytes);

/** Reads what is valid in a refused report, and lists the rest for the coordinator to see. */
export function salvage(report: RefusedReport): SalvagedReport {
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

  function readBaby(baby: unknown): Readings {
    const { babyWeightG, babyTempC } = (baby ?? {}) as Record<string, unknown>;
    return {
      babyWeightG: read('babyWeightG', OutcomeInput.shape.babyWeightG, babyWeightG) ?? null,
      babyTempC: read('babyTempC', OutcomeInput.shape.babyTempC, babyTempC) ?? null,
    };
  }

  const outcome = outcomeOf({
    ...readBaby(report),
    otherBabies: listOf(report.otherBabies, limits.otherBabies).map(readBaby),
    motherNotes: read('motherNotes', Notes, report.motherNotes),
    issues: read('issues', Notes, report.issues),
    dangerSigns: listOf(report.dangerSigns, limits.pageSize.usual).flatMap(
      (sign) => read('dangerSigns', DangerSign, sign) ?? [],
    ),
    // An impossible temperature may be a mistyped fever.
    tempOutOfRange:
      report.tempOutOfRange === true || invalidValues.some(({ field }) => field === 'babyTempC'),
  });
  return {
    status: report.missedReason == null ? 'completed' : 'missed',
    startAt: readTime('startAt'),
    startedAt: readTime('startedAt'),
    occurredAt: readTime('occurredAt'),
    ...outcome,
    missedReason: read('missedReason', Notes, report.missedReason),
    invalidValues,
  };
}

function listOf(value: unknown, longest: number): unknown[] {
  return Array.isArray(value) ? value.slice(0, longest) : [];
}

/** For a family that is erased or unknown: the readings without the words. */
export function withoutWords(report: RefusedReport): RefusedReport {
  const missedReason = report.missedReason == null ? null : '';
  return { ...report, motherNotes: null, issues: null, missedReason };
}
