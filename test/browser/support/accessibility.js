import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import tailwindConfig from '../../../tailwind.config.cjs';

export async function expectNoAxeViolations(page) {
  // Legacy mode skips the extra page that axe opens for cross-origin frames; the app has none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(descriptions).toEqual([]);
}

/** Imitates a phone's 200% text size. Tab labels and badges limit their own scale on a phone. */
export function doubleTextSize(page) {
  const rules = Object.entries(tailwindConfig.theme.fontSize).map(
    ([name, [fontSize, lineHeight]]) => `.text-${name}:not(.text-10, [role='tab'] *) {
      font-size: calc(2 * ${fontSize});
      line-height: calc(2 * ${lineHeight});
    }`,
  );
  return page.addStyleTag({ content: `${rules.join('')} input { font-size: 32px !important }` });
}

/** Runs in the page. Returns each text that extends past an ancestor which does not scroll there. */
function listOverflowingTexts() {
  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function isOverflowing(element, overflowProperty, startEdge, endEdge) {
    const box = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (isScrollable(style[overflowProperty])) return false;
      const parentBox = parent.getBoundingClientRect();
      const excess = Math.max(
        parentBox[startEdge] - box[startEdge],
        box[endEdge] - parentBox[endEdge],
      );
      if (style.display !== 'contents' && excess > 1) return true;
      if (style.position === 'fixed') return false;
    }
    return false;
  }

  return [...document.querySelectorAll("[dir='auto']:not([role='tab'] *)")]
    .filter((element) => !element.closest("[aria-hidden='true']"))
    .filter(
      (element) =>
        isOverflowing(element, 'overflowX', 'left', 'right') ||
        isOverflowing(element, 'overflowY', 'top', 'bottom'),
    )
    .map((element) => element.textContent);
}

export function expectNoClippedText(page) {
  return expect.poll(() => page.evaluate(listOverflowingTexts)).toEqual([]);
}
