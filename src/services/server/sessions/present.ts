import { sql } from 'kysely';
import type { Session, SessionCustomer } from '#types/sessions/session';
import { blankOutcome, namedOutcomeOf } from '#lib/care/outcome';
import { MINUTE, toIso } from '#lib/time/vietnam-time';
import { type Flag, fromJson } from '../database/columns';
import type { SessionRow } from '../database/tables/sessions';
import { photoUrlOf } from '../photos/attach';

type NamedSession = Omit<SessionRow, 'extraBabies' | 'forgiven'> & { nurseName: string | null };

export type SessionView = NamedSession & SessionCustomer & { visible: Flag };

export const nurseNameOfSession = sql<
  string | null
>`(select "fullName" from nurses where "userId" = sessions."nurseId")`.as('nurseName');

export function toSession(row: SessionView): Session {
  return presentSession(row, row.visible ? row : null);
}

/** Without the family, to which her access has ended, a nurse sees only time, service and status. */
export function presentSession(row: NamedSession, customer: SessionCustomer | null): Session {
  const { changeKind, changedAt } = row;
  const endedAt = row.endUnknown ? null : toIso(row.endedAt);
  const outcome =
    customer && row.outcome ? namedOutcomeOf(fromJson(row.outcome), row) : blankOutcome;
  return {
    id: row.id,
    customerId: row.customerId,
    customer: customer && {
      motherName: customer.motherName,
      babyName: customer.babyName,
      phone: customer.phone,
      address: customer.address,
      district: customer.district,
      lat: customer.lat,
      lng: customer.lng,
      ...(row.formerPlace && whereaboutsIn(row.formerPlace)),
    },
    nurseId: row.nurseId,
    nurseName: row.nurseName,
    service: row.service,
    startAt: toIso(row.startAt),
    durationMin: (row.endAt - row.startAt) / MINUTE,
    status: row.status,
    number: row.number,
    total: row.total,
    packageId: row.packageId,
    makeUpFor: row.makeUpFor,
    makeUp: row.makeUp,
    change:
      changeKind && changedAt !== null
        ? { kind: changeKind, at: toIso(changedAt), previousStartAt: toIso(row.previousStartAt) }
        : null,
    startedAt: toIso(row.startedAt),
    completedAt: row.status === 'completed' ? endedAt : null,
    missedAt: row.status === 'missed' ? endedAt : null,
    reportedAt: toIso(row.reportedAt),
    recordedByOffice: row.byOffice === 1,
    reopenedAt: toIso(row.reopenedAt),
    doubts: row.doubts && row.status === 'completed' ? fromJson(row.doubts) : [],
    distances: row.distances && fromJson(row.distances),
    babyId: outcome.babyId,
    babyWeightG: outcome.babyWeightG,
    babyTempC: outcome.babyTempC,
    outOfRangeTempC: outcome.outOfRangeTempC,
    babySigns: outcome.babySigns,
    otherBabies: outcome.otherBabies,
    vitals: outcome.vitals,
    motherNotes: outcome.motherNotes,
    issues: outcome.issues,
    dangerSigns: outcome.dangerSigns,
    tempOutOfRange: outcome.tempOutOfRange,
    observations:
      customer && row.observations
        ? fromJson(row.observations).map((one) => ({ ...one, ...namedOutcomeOf(one, row) }))
        : [],
    photoUrl: customer && photoUrlOf(row.photoId),
    missedReason: customer && row.missedReason,
  };
}

function whereaboutsIn(place: NonNullable<SessionRow['formerPlace']>): Partial<SessionCustomer> {
  const { address, district, lat, lng } = fromJson(place);
  return { address, district, lat, lng };
}
