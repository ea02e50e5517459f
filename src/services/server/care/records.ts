import type { Outcome, OutcomeInput } from '#types/care/outcome';
import type { ServiceType } from '#types/sessions/service';
import { outcomeOf } from '#lib/care/outcome';
import { namesBabies, type OutcomeCustomer, placeOutcome } from '#lib/care/placing';
import type { CareRecord } from '#lib/care/records';
import type { Work } from '../core/context';
import { refuseIfInvalid } from '../core/refusal';
import { fromJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';

/** A record with what is needed to raise its alert. */
export interface StoredRecord extends CareRecord {
  nurseId: string;
  /** Absent when a held report names no known session. */
  service: ServiceType | undefined;
}

export function outcomeCustomerOf({ id, otherBabies }: CustomerRow): OutcomeCustomer {
  return { id, babyCount: fromJson(otherBabies).length + 1 };
}

/** A request's outcome with each baby's readings at her position; with `before`, as a correction. */
export function outcomeFrom(given: OutcomeInput, customer: CustomerRow, before?: Outcome): Outcome {
  if (!before && !namesBabies(given)) return outcomeOf(given);
  const { outcome, errors } = placeOutcome(given, outcomeCustomerOf(customer), before);
  refuseIfInvalid(errors);
  return outcome;
}

/** The outcomes and observations of some sessions, earliest first. */
export async function loadRecords(
  { db }: Work,
  sessions: readonly { id: string }[],
): Promise<StoredRecord[]> {
  if (sessions.length === 0) return [];
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'nurseId', 'service', 'endedAt', 'outcome', 'observations'])
    .where(
      'id',
      'in',
      sessions.map(({ id }) => id),
    )
    .execute();
  const records: StoredRecord[] = [];
  for (const { id: sessionId, nurseId, service, endedAt, outcome, observations } of rows) {
    for (const one of observations ? fromJson(observations) : []) {
      const time = Date.parse(one.occurredAt);
      records.push({
        sessionId,
        service,
        nurseId: one.nurseId,
        observationId: one.id,
        time,
        outcome: one,
      });
    }
    if (outcome && nurseId && endedAt !== null)
      records.push({
        sessionId,
        service,
        nurseId,
        observationId: null,
        time: endedAt,
        outcome: outcomeOf(fromJson(outcome)),
      });
  }
  return records.sort((a, b) => a.time - b.time);
}
