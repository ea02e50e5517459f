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

function brokenBySession(nurse, { need, visit: session }) {
  const day = dayOf(session.start);
  return [
    !nurse.active && 'inactive',
    !nurse.districts.includes(need.district) && 'district',
    need.skills.some((skill) => !nurse.skills.includes(skill)) && 'skill',
    !nurse.availableDays.includes(inVietnam(session.start).getUTCDay()) && 'weekday',
    nurse.leave.some((leave) => leave.firstDay <= day && day <= leave.lastDay) && 'leave',
  ];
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
  return [overlapping && 'overlap', rushed && 'ride'];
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
