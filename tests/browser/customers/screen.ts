export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const dialogOf = (page) => page.getByRole('dialog').last();

export async function sessionsOf({ coordinator }, { id }) {
  return (await coordinator.call('listSessions', { query: { customerId: id } })).items;
}
