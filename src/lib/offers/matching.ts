import type { NurseProfile } from '#types/nurses/nurse';
import type { ServiceType } from '#types/sessions/service';
import type { SessionStatus } from '#types/sessions/session';
import { overlapEachOther, spanOfRow } from '../sessions/overlap';

interface Offerable {
  status: SessionStatus;
  nurseId: string | null;
  endAt: number;
}

/** An offer covers the unassigned scheduled sessions that have not ended. */
export function isOnOffer(session: Offerable, now: number): boolean {
  return session.status === 'scheduled' && session.nurseId === null && session.endAt > now;
}

/** One nurse takes a whole offer, so it needs a visit, and no two of its visits may overlap. */
export function canBeOffered(
  sessions: readonly (Offerable & { startAt: number })[],
  now: number,
): boolean {
  const offered = sessions.filter((session) => isOnOffer(session, now));
  return offered.length > 0 && !overlapEachOther(offered.map(spanOfRow));
}

export interface Need {
  district: string;
  skills: readonly ServiceType[];
}

/** The customer's district, her own service and that of each session. */
export function needOf(
  customer: { district: string; service: ServiceType },
  sessions: readonly { service: ServiceType }[],
): Need {
  const skills = new Set([customer.service, ...sessions.map((session) => session.service)]);
  return { district: customer.district, skills: [...skills] };
}

export type Mismatch = 'inactive' | 'district' | 'skill';

/** Why a nurse does not match; empty if she does. */
export function mismatches(
  nurse: Pick<NurseProfile, 'active' | 'districts' | 'skills'>,
  need: Need,
): Mismatch[] {
  const reasons: Mismatch[] = [];
  if (!nurse.active) reasons.push('inactive');
  if (!nurse.districts.includes(need.district)) reasons.push('district');
  if (!need.skills.every((skill) => nurse.skills.includes(skill))) reasons.push('skill');
  return reasons;
}
