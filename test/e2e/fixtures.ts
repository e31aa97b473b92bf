import { test as baseTest, expect } from '@playwright/test';

import { recordPageProblems } from '../../scripts/screenshots/pageProblems';

/** Fails a test that logs an error or a warning, or that requests anything outside the preview's origin. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, use) => {
    const problems = await recordPageProblems(context, baseURL);
    await use(context);
    expect(problems).toEqual([]);
  },
});

export { expect };
