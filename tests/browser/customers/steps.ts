export async function sessionsOf({ coordinator }, { id }) {
  return (await coordinator.call('listSessions', { query: { customerId: id } })).items;
}
