/** Controls by their exact names, on the page in front or in the dialog on top of it. */
export function controlsOf(scope) {
  const byRole = (role) => (name) =>
    scope.getByRole(role, { name, exact: typeof name === 'string' });
  return {
    button: byRole('button'),
    link: byRole('link'),
    box: byRole('textbox'),
    checkbox: byRole('checkbox'),
    heading: byRole('heading'),
  };
}

export function topDialog(page) {
  return page.getByRole('dialog').last();
}
