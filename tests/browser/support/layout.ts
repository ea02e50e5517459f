/** For `open`'s `before`: text at 200%, as the browser's own setting gives it. */
export function enlargeText(context) {
  return context.addInitScript(() => {
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%'));
  });
}

/** What runs off the side of the screen, unless it is in a strip that is meant to scroll. */
export function sidewaysOverflow(page) {
  return page.evaluate(() => {
    const { clientWidth } = document.documentElement;
    // A dialog's parts scroll up and down, which makes their `overflow-x` read `auto` as well.
    const isStrip = (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowX) && !element.matches('app-dialog > *');
    const isInStrip = ({ parentElement: parent }) =>
      parent !== null && (isStrip(parent) || isInStrip(parent));
    const sticksOut = (element) => {
      const { left, right } = element.getBoundingClientRect();
      const spills = getComputedStyle(element).overflowX === 'visible';
      const edge = spills ? Math.max(right, left + element.scrollWidth) : right;
      return left < -1 || edge > clientWidth + 1;
    };
    const found = [...document.body.querySelectorAll('*')].filter(
      (element) => element.checkVisibility() && sticksOut(element) && !isInStrip(element),
    );
    return found
      .filter((element) => !found.some((inner) => inner.parentElement === element))
      .map((element) => `${element.localName}: ${element.textContent.trim().slice(0, 60)}`);
  });
}
