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

/** The sheets, alerts and action sheets that are open. */
export const dialogs = (page) =>
  page.locator(':is(ion-modal, ion-alert, ion-action-sheet):not([data-leaving])').visible();

export const topDialog = (page) => dialogs(page).last();

export const toast = (page) => page.locator('ion-toast').visible().last();

/** The element that a role finds inside these has no text of its own: theirs is slotted. */
export const row = (scope, hasText) => scope.locator('ion-item', { hasText }).visible();
export const card = (scope, hasText) => scope.locator('ion-card', { hasText }).visible();

/** Picks an option of an `app-select-field`. */
export async function choose(scope, label, option) {
  const select = scope.locator('app-select-field', { hasText: label }).locator('ion-select');
  await select.visible().click();
  const list = select.page().locator('ion-popover');
  await radio(list, option).click();
  await list.waitFor({ state: 'detached' });
}
