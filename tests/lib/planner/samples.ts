import fc from 'fast-check';
import { toNurse } from '#lib/planner/staff';
import { addDays, MINUTE, timeAt } from '#lib/time/vietnam-time';

export const MONDAY = '2027-03-01';
export const district3 = { lat: 10.78, lng: 106.685 };
/** About 1.5 km of road for each step. */
export const north = (steps) => ({ ...district3, lat: district3.lat + steps * 0.01 });
export const unhurried = { seed: 1, spent: () => 0 };

export function session(customerId, day, clock, { minutes = 60, point = district3 } = {}) {
  const start = timeAt(addDays(MONDAY, day), clock);
  const sessionId = `${customerId} ${day} ${clock}`;
  return { sessionId, customerId, point, start, end: start + minutes * MINUTE };
}

export function nurse(name, { slots = [], ...changes } = {}) {
  return toNurse(
    {
      nurseId: name,
      fullName: name,
      active: true,
      districts: ['770'],
      skills: ['newborn_bath'],
      availableDays: [0, 1, 2, 3, 4, 5, 6],
      availableHours: null,
      leave: [],
      blockedAt: [],
      ...changes,
    },
    slots,
  );
}

export function demand(customerId, days, clock, { point = district3, ...changes } = {}) {
  return {
    customerId,
    need: { district: '770', skills: ['newborn_bath'] },
    slots: days.map((day) => session(customerId, day, clock, { point })),
    mainNurseId: null,
    knownBy: [],
    ...changes,
  };
}

export const daysOff = (first, last = first) => [
  { firstDay: addDays(MONDAY, first), lastDay: addDays(MONDAY, last) },
];

const districts = ['770', '760'];
const skills = ['newborn_bath', 'elderly_care'];
const someOf = (items) => fc.subarray(items, { minLength: 1 });
const mostly = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, other);
const anySessions = fc.record({
  days: someOf([0, 1, 2, 3]),
  clock: fc.constantFrom('06:30', '07:05', '08:00', '08:45', '09:10', '10:00', '19:00', '23:30'),
  minutes: fc.constantFrom(30, 45, 60, 720),
  point: fc.nat(5).map(north),
});
const slotsOf = (customerId, { days, clock, ...rest }) =>
  days.map((day) => session(customerId, day, clock, rest));

/** Small companies in which every rule has its turn to bite. */
export const anyCompany = fc
  .record({
    nurses: fc.array(
      fc.record({
        active: mostly(true, fc.boolean()),
        districts: someOf(districts),
        skills: someOf(skills),
        availableDays: mostly([1, 2, 3, 4], someOf([1, 2, 3, 4])),
        leave: mostly([], fc.nat(3).map(daysOff)),
        availableHours: mostly(
          null,
          fc.constantFrom({ from: '07:00', until: '17:00' }, { from: '18:00', until: '09:00' }),
        ),
        blockedAt: mostly([], someOf(['family 0', 'family 1'])),
        booked: fc.array(anySessions, { maxLength: 2 }),
      }),
      { minLength: 1, maxLength: 5 },
    ),
    demands: fc.array(
      fc.record({
        need: fc.record({ district: fc.constantFrom(...districts), skills: someOf(skills) }),
        sessions: anySessions,
        mainNurseId: fc.option(fc.nat(4).map((index) => `nurse ${index}`)),
      }),
      { minLength: 3, maxLength: 10 },
    ),
  })
  .map(({ nurses, demands }) => ({
    nurses: nurses.map(({ booked, ...rest }, index) =>
      nurse(`nurse ${index}`, {
        ...rest,
        slots: booked.flatMap((sessions, order) => slotsOf(`booked ${index} ${order}`, sessions)),
      }),
    ),
    demands: demands.map(({ sessions, ...rest }, index) => ({
      ...rest,
      customerId: `family ${index}`,
      knownBy: [],
      slots: slotsOf(`family ${index}`, sessions),
    })),
  }));

/** From session id to nurse id. */
export function nurseOfSession({ placed }) {
  return new Map(
    placed.flatMap(({ job, nurseId }) => job.slots.map((slot) => [slot.sessionId, nurseId])),
  );
}

export function summary({ placed, unplaced }) {
  return [...placed, ...unplaced].map(
    ({ job, nurseId, reason }) => `${job.customerId} ×${job.slots.length}: ${nurseId ?? reason}`,
  );
}
