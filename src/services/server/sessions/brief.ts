import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { BriefSession } from '#types/calendar/calendar';
import { stateOf } from '#lib/attention/rules';
import { MINUTE, toIso } from '#lib/time/vietnam-time';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables/index';
import type { SessionRow } from '../database/tables/sessions';

export type BriefSessionRow = Pick<
  SessionRow,
  'id' | 'customerId' | 'nurseId' | 'service' | 'startAt' | 'endAt' | 'status' | 'formerPlace'
> & { motherName: string; district: string; nurseName: string | null; nursePhone: string | null };

/** Rows for `toBriefSession`. */
export function selectBriefSessions(
  db: Db,
): SelectQueryBuilder<Tables, 'sessions' | 'customers', BriefSessionRow> {
  return db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['sessions.id', 'customerId', 'sessions.nurseId', 'sessions.service'])
    .select(['startAt', 'endAt', 'sessions.status', 'motherName', 'district', 'formerPlace'])
    .select([ofNurse('fullName').as('nurseName'), ofNurse('phone').as('nursePhone')]);
}

function ofNurse(column: 'fullName' | 'phone'): RawBuilder<string | null> {
  return sql`(select ${sql.ref(`nurses.${column}`)} from nurses where "userId" = sessions."nurseId")`;
}

export function toBriefSession(row: BriefSessionRow, now: number): BriefSession {
  const { id, customerId, service, nurseId, nurseName, nursePhone } = row;
  const { district } = row.formerPlace ? fromJson(row.formerPlace) : row;
  return {
    id,
    customerId,
    customerName: row.motherName,
    district,
    nurse: nurseId ? { id: nurseId, fullName: nurseName ?? '', phone: nursePhone ?? '' } : null,
    service,
    startAt: toIso(row.startAt),
    durationMin: (row.endAt - row.startAt) / MINUTE,
    state: stateOf(row, now),
  };
}
