// Judges a plan from the written rules alone. It imports nothing, so that a fault in the planner
// or in the rules that it builds on cannot hide itself.

const HOUR = 3_600_000;
const inVietnam = (time) => new Date(time + 7 * HOUR);
const dayOf = (time) => inVietnam(time).toISOString().slice(0, 10);
const radians = (degrees) => (degrees * Math.PI) / 180;

/** The great circle, times 1.35. */
function roadKm(a, b) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * 6371 * Math.asin(Math.sqrt(haversine)) * 1.35;
}

const clockOf = (time) => inVietnam(time).toISOString().slice(11, 16);

/** Checked at every five minutes of the session. */
function leavesHours({ from, until }, { start, end }) {
  for (let time = start; time < end; time += HOUR / 12) {
    const [opened, open] = [clockOf(time) >= from, clockOf(time) < until];
    if (from < until ? !(opened && open) : !(opened || open)) return true;
  }
  return false;
}

function brokenBySession(nurse, { need, visit: session }) {
  const ends = [session.start, session.end - 1];
  const isOff = (leave) =>
    ends.map(dayOf).some((day) => leave.firstDay <= day && day <= leave.lastDay);
  return [
    !nurse.active && 'inactive',
    nurse.blockedAt?.includes(session.customerId) && 'blocked',
    !nurse.districts.includes(need.district) && 'district',
    need.skills.some((skill) => !nurse.skills.includes(skill)) && 'skill',
    ends.some((time) => !nurse.availableDays.includes(inVietnam(time).getUTCDay())) && 'weekday',
    nurse.leave.some(isOff) && 'leave',
    nurse.availableHours && leavesHours(nurse.availableHours, session) && 'hours',
  ];
}

function brokenByShifts(all, added) {
  const shifts = all.filter(({ start, end }) => end - start >= 8 * HOUR);
  const tired = shifts.some((shift) =>
    all.some(
      (next) =>
        (added.includes(shift) || added.includes(next)) &&
        next.start >= shift.end &&
        next.start < shift.end + 12 * HOUR,
    ),
  );
  const overworked = shifts.some((first) => {
    const week = [0, 1, 2, 3, 4, 5, 6].map((days) =>
      shifts.filter(({ start }) => dayOf(start) === dayOf(first.start + days * 24 * HOUR)),
    );
    return week.every((day) => day.length > 0) && week.flat().some((one) => added.includes(one));
  });
  return [tired && 'rest', overworked && 'seventh shift'];
}

function brokenByCalendar(nurse, added) {
  const all = [...nurse.slots, ...added].sort((a, b) => a.start - b.start);
  const overlapping = added.some((a) =>
    all.some((b) => a !== b && a.start < b.end && b.start < a.end),
  );
  const rushed = all.slice(1).some((to, index) => {
    const from = all[index];
    if (from.customerId === to.customerId || !(added.includes(from) || added.includes(to)))
      return false;
    const minutes = (roadKm(from.point, to.point) / 20) * 60 + 5;
    return (to.start - from.end) / 60_000 < minutes - 0.001;
  });
  return [overlapping && 'overlap', rushed && 'ride', ...brokenByShifts(all, added)];
}

/** Each nurse with the visits that `nurseOf`, a map from session id to nurse id, gives her. */
function given({ nurses, demands }, nurseOf) {
  const sessions = new Map(nurses.map((nurse) => [nurse.nurseId, []]));
  for (const { need, slots } of demands) {
    for (const session of slots) {
      if (nurseOf.has(session.sessionId))
        sessions.get(nurseOf.get(session.sessionId)).push({ need, visit: session });
    }
  }
  return nurses.map((nurse) => [nurse, sessions.get(nurse.nurseId)]);
}

export function brokenRules(company, nurseOf) {
  return given(company, nurseOf).flatMap(([nurse, sessions]) =>
    [
      ...sessions.flatMap((session) => brokenBySession(nurse, session)),
      ...brokenByCalendar(
        nurse,
        sessions.map(({ visit: session }) => session),
      ),
    ]
      .filter(Boolean)
      .map((rule) => `${nurse.nurseId}: ${rule}`),
  );
}

function riddenKm(sessions, ends) {
  const days = new Map();
  for (const session of sessions.toSorted((a, b) => a.start - b.start)) {
    days.set(dayOf(session.start), [...(days.get(dayOf(session.start)) ?? []), session.point]);
  }
  const legs = [...days.values()].flatMap((points) => {
    const route = [...ends, ...points, ...ends];
    return route.slice(1).map((point, index) => roadKm(route[index], point));
  });
  return legs.reduce((sum, km) => sum + km, 0);
}

/** How much further everyone rides: each day from her base and back, or only between visits. */
export function addedKm(company, nurseOf, { fromBase = true } = {}) {
  return given(company, nurseOf).reduce((sum, [{ base, slots }, sessions]) => {
    const ends = fromBase ? [base] : [];
    const after = [...slots, ...sessions.map(({ visit: session }) => session)];
    return sum + riddenKm(after, ends) - riddenKm(slots, ends);
  }, 0);
}
