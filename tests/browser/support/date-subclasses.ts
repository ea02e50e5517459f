/**
 * A script for the page, as text because tsx would add helpers that the page lacks. Playwright's fake
 * `Date` gives a plain date even to a class that extends it, so @date-fns/tz would show the device's
 * zone. This mends whatever is put in the place of `Date`.
 */
export const keepDateSubclasses = `{
  let current = Date;
  const construct = (fake, values, subclass) =>
    Object.setPrototypeOf(new fake(...values), subclass.prototype);
  Object.defineProperty(globalThis, 'Date', {
    configurable: true,
    get: () => current,
    set: (fake) => (current = new Proxy(fake, { construct })),
  });
}`;
