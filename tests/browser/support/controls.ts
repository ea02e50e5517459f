/** Finds a control in a page or a part of one. A string is its whole name; a pattern may be a part. */
function byRole(role) {
  return (scope, name) => scope.getByRole(role, { name, exact: true });
}

export const button = byRole('button');
export const link = byRole('link');
export const box = byRole('textbox');
export const checkbox = byRole('checkbox');
export const radio = byRole('radio');
export const tab = byRole('tab');
export const heading = byRole('heading');

/** Text on the page in front, since Ionic keeps the pages behind it. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export const topDialog = (page) => page.getByRole('dialog').last();
