import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export async function expectNoAxeViolations(page) {
  // Legacy mode skips the extra page that axe opens for cross-origin frames; the app has none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(descriptions).toEqual([]);
}
