import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens underneath, and sheets that are closing or covered. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([role="dialog"][aria-hidden="true"] *)'))
    .filter({ visible: true });
}
