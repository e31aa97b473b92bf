import type { Locator, Page } from 'playwright-core';

/** The accessible names of the sample documents' cards on Home. */
export const SAMPLE_CARDS = {
  draftJsa: /^Gutter clearance,/,
  jhaInReview: /^Drainage trench/,
  approvedRams: /^Flat roof repair, ACME-0002-v2/,
  supersededRams: /^Flat roof repair, ACME-0002-v1/,
  overdueSwms: /^Switchboard replacement,/,
};

/** Returns the last match, which belongs to the top screen or overlay. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true }).last();
}

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return scrollToTop(page.getByText(text, { exact: true }).last());
}

/** From Home to a document's overview. */
export async function openDocument(page: Page, cardName: RegExp): Promise<void> {
  await pressButton(page, cardName);
  await page.getByRole('heading', { name: 'Sign-off' }).waitFor();
}

/** From Home to a step of a document's wizard. */
export async function openStep(page: Page, cardName: RegExp, stepLabel: string): Promise<void> {
  await openDocument(page, cardName);
  await pressButton(page, new RegExp(`^${stepLabel},`));
  await getButton(page, 'Go to step').waitFor();
}

/** From one step of the wizard to another. */
export async function goToStep(page: Page, stepLabel: string): Promise<void> {
  await pressButton(page, 'Go to step');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: new RegExp(`^${stepLabel},`) }).click();
  await sheet.waitFor({ state: 'detached' });
}

interface DraftOptions {
  title?: string;
  projectName?: string;
  type?: RegExp;
  templateName?: RegExp;
}

/** From Home to the first step of a new Draft. */
export async function createDraft(page: Page, options: DraftOptions = {}): Promise<void> {
  const { title = 'Roof repair', projectName = 'Mill Lane Primary', type, templateName } = options;
  await pressButton(page, 'New document');
  if (templateName) {
    await pressButton(page, /^Choose a template/);
    await page.getByRole('dialog').getByRole('button', { name: templateName }).click();
    await pressButton(page, 'Use template');
    await getField(page, 'Project name').and(page.locator(':focus')).waitFor();
  }
  if (type) await getRadio(page, type).click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Project name').fill(projectName);
  await pressButton(page, 'Create');
  await getButton(page, 'Go to step').waitFor();
}
