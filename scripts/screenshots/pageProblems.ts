import type { BrowserContext } from 'playwright-core';

/** Returns a live list of console errors and warnings, uncaught errors, and blocked requests to other origins. */
export async function recordPageProblems(context: BrowserContext, previewUrl: string): Promise<string[]> {
  const { origin } = new URL(previewUrl);
  const problems: string[] = [];
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(`console ${message.type()}: ${message.text()}`);
  });
  context.on('weberror', (webError) => problems.push(`uncaught error: ${webError.error().stack}`));
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      problems.push(`request to another origin: ${route.request().url()}`);
      return route.abort();
    },
  );
  return problems;
}
