import AxeBuilder from '@axe-core/playwright';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const TAB_STOPS = 8;

export async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG)
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Words and controls that stick out of their button, or out of the window where nothing scrolls. */
export const overflows = page =>
  page.evaluate(() => {
    const scrolls = (one, axis) =>
      one &&
      (/auto|scroll/.test(getComputedStyle(one)[axis]) ||
        scrolls(one.parentElement, axis));
    const pastSides = (box, frame) =>
      box.left < frame.left - 1 || box.right > frame.right + 1;
    const sticksOut = one => {
      const box = one.getBoundingClientRect();
      const view = document.body.getBoundingClientRect();
      const control = one.closest('button, a') ?? one;
      return (
        pastSides(box, control.getBoundingClientRect()) ||
        (pastSides(box, view) && !scrolls(one, 'overflowX')) ||
        (box.bottom > view.bottom + 1 && !scrolls(one, 'overflowY'))
      );
    };
    return [...document.querySelectorAll('[dir=auto], button, input, select')]
      .filter(
        one =>
          !one.ariaHidden && one.checkVisibility({ visibilityProperty: true }),
      )
      .filter(sticksOut)
      .map(one => `sticks out: ${one.ariaLabel ?? one.textContent}`);
  });

/** Presses Tab, and names each stop that shows no ring or lies behind the open sheet. */
export async function tabFaults(page) {
  const faults = [];
  for (let stop = 0; stop < TAB_STOPS; stop++) {
    await page.keyboard.press('Tab');
    faults.push(
      await page.evaluate(() => {
        const one = document.activeElement;
        const name = one.ariaLabel ?? one.outerHTML.slice(0, 160);
        const layer = [...document.querySelectorAll('[aria-modal]')].pop();
        if (one.matches('body, iframe')) {
          return undefined;
        }
        if (layer && !layer.contains(one)) {
          return `left the sheet: ${name}`;
        }
        const { outlineStyle } = getComputedStyle(one);
        return outlineStyle === 'none' && `no focus ring: ${name}`;
      }),
    );
  }
  return [...new Set(faults.filter(Boolean))];
}
