import { outcomeOf } from '#lib/sessions/outcome';
import { MINUTE, toIso } from '#lib/time/vietnam-time';
import type { Session, SessionCustomer } from '#types/sessions/session';
import { type Flag, fromJson } from '../database/columns';
import type { SessionRow } from '../database/tables/sessions';
import { photoUrlOf } from '../photos/attach';

export type SessionView = SessionRow &
  SessionCustomer & { nurseName: string | null; visible: Flag };

const blankOutcome = outcomeOf({});

/** Once her access to the family has ended, a nurse sees only the time, service and status. */
export function toSession(row: SessionView): Session {
  const {
    visible,
    motherName,
    babyName,
    phone,
    address,
    district,
    lat,
    lng,
    changeKind,
    changedAt,
  } = row;
  const outcome = visible && row.outcome ? fromJson(row.outcome) : blankOutcome;
  return {
    id: row.id,
    customerId: row.customerId,
    customer: visible ? { motherName, babyName, phone, address, district, lat, lng } : null,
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
    completedAt: row.status === 'completed' ? toIso(row.endedAt) : null,
    missedAt: row.status === 'missed' ? toIso(row.endedAt) : null,
    reportedAt: toIso(row.reportedAt),
    babyWeightG: outcome.babyWeightG,
    babyTempC: outcome.babyTempC,
    otherBabies: outcome.otherBabies,
    motherNotes: outcome.motherNotes,
    issues: outcome.issues,
    dangerSigns: outcome.dangerSigns,
    tempOutOfRange: outcome.tempOutOfRange,
    photoUrl: visible ? photoUrlOf(row.photoId) : null,
    missedReason: visible ? row.missedReason : null,
  };
}
