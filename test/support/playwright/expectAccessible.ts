import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export const ruleSets = {
  wcag: { type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] },
  contrast: { type: 'rule', values: ['color-contrast', 'link-in-text-block'] },
} satisfies Record<string, axe.RunOnly>;

/** Reports each violation of `ruleSet` on the page, and lets the test continue. */
export async function expectAccessible(
  page: Page,
  stateName: string,
  ruleSet: axe.RunOnly,
): Promise<void> {
  if (await page.evaluate(() => !('axe' in window))) {
    await page.evaluate(axe.source);
  }
  const descriptions = await page.evaluate(async (runOnly) => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      runOnly,
      // This rule is about scrolling with a keyboard in a browser.
      rules: { 'scrollable-region-focusable': { enabled: false } },
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  }, ruleSet);
  expect.soft(descriptions, `accessibility violations in ${stateName}`).toEqual([]);
}
