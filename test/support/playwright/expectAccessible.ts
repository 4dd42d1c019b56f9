import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Reports each WCAG A or AA violation on the page, and lets the test continue. */
export async function expectAccessible(page: Page, stateName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // This rule is about scrolling with a keyboard in a browser.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility violations in ${stateName}`).toEqual([]);
}
