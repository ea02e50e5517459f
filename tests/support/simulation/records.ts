export const markOf = ({ motherNotes, missedReason }) => motherNotes ?? missedReason;

/** A session's outcome and its observations, in one shape. */
export function recordsIn(session) {
  const observations = JSON.parse(session.observations) ?? [];
  return [
    { ...session, ...JSON.parse(session.outcome) },
    ...observations.map((one) => ({ ...one, endedAt: Date.parse(one.occurredAt) })),
  ];
}

export function rowsOf({ server, office }, table) {
  return server.db
    .selectFrom(table)
    .selectAll()
    .where('customerId', '=', office.customer.id)
    .execute();
}
