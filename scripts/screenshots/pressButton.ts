import type { Page } from 'playwright-core';

/** Presses the last match, which belongs to the top screen or overlay. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
