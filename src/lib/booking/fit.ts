import type { Fit } from '#types/booking/fit';
import { toIso } from '../time/vietnam-time';
import type { Finding } from './assessment';

/** One nurse's findings, as an offer or a refusal reports them. */
export function fitOf(nurseId: string, findings: Iterable<Finding>): Fit {
  const fit: Fit = { clashes: [], tightRides: [], daysOff: [], outsideHours: [], unrested: [] };
  for (const finding of findings) {
    if (!finding.slot) continue;
    const { sessionId, start } = finding.slot;
    const about = { nurseId, sessionId, startAt: toIso(start) };
    switch (finding.code) {
      case 'overlap':
        fit.clashes.push({
          ...about,
          otherSessionId: finding.other.sessionId,
          otherStartAt: toIso(finding.other.start),
          otherEndAt: toIso(finding.other.end),
        });
        break;
      case 'ride':
        fit.tightRides.push({ ...about, gapMin: finding.gapMin, rideMin: finding.rideMin });
        break;
      case 'rest':
        fit.unrested.push({ ...about, reason: finding.reason });
        break;
      case 'hours':
        fit.outsideHours.push(about);
        break;
      default:
        fit.daysOff.push({ nurseId, sessionId, day: finding.day, reason: finding.code });
    }
  }
  return fit;
}
