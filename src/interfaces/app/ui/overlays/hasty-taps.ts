const SETTLING_MS = 500;
const OVERLAYS = ['Modal', 'Alert', 'ActionSheet', 'Popover', 'Toast'];

/**
 * The second tap of a double tap would land on whatever the first one opened, and confirm it
 * unread. The theme shields an overlay for as long as it is marked here.
 */
export function ignoreHastyTaps(): void {
  for (const overlay of OVERLAYS) {
    document.addEventListener(`ion${overlay}WillPresent`, ({ target }) => {
      const element = target as HTMLElement;
      element.toggleAttribute('data-settling', true);
      setTimeout(() => element.removeAttribute('data-settling'), SETTLING_MS);
    });
  }
}
