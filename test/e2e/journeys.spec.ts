import { drawSignature } from '../../scripts/screenshots/drawSignature';
import { SAMPLE_CARDS } from '../../scripts/screenshots/pageActions';
import { readPdf } from '../pdf/support/readPdf';
import { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';
import {
  acceptDisclaimer,
  FIRST_SITE,
  goToStep,
  issueDuplicate,
  issueFromTemplate,
  rateHazard,
  returnToHome,
  SECOND_SITE,
  TEMPLATE_HAZARD_COUNT,
} from './journeys';

async function launchApp(page, url = '/') {
  const app = new AppDriver(page);
  await page.goto(url);
  await acceptDisclaimer(app);
  return app;
}

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

async function writeBlankJsa(app) {
  await app.tapControl('New document');
  await app.tapControl(/^JSA/, 'radio');
  await app.typeInField('Title', 'Gutter clearance');
  await app.tapControl('Create');
  await goToStep(app, 'Risk assessment');
  await app.tapControl(/^Work at height, /);
  await app.tapControl('Applicable: Falling objects', 'radio');
  await app.tapControl('Falling objects, Not rated');
  await rateHazard(app);
  await app.tapControl('Done');
  await expect(app.getControl(/^Falling objects, .*16.*4/)).toBeVisible();
}

async function reviseSampleRams(app) {
  await app.tapControl(SAMPLE_CARDS.approvedRams);
  await app.tapControl('New revision');
  await app.tapControl('Create revision');
  await returnToHome(app);
}

async function openBackup(app) {
  await app.tapControl('Settings', 'tab');
  await app.tapControl(/Backup and restore/);
}

async function returnFromBackup(app) {
  await app.tapControl('Go back');
  await app.tapControl('Documents', 'tab');
}

test('a first launch leads to the PDF of a blank JSA with a rated hazard', async ({ page }) => {
  const app = await launchApp(page);
  await writeBlankJsa(app);

  const { text } = readPdf((await app.tapToDownload('Preview PDF')).bytes);

  expect(text).toContain('Gutter clearance');
  expect(text).toMatch(/Job Safety Analysis/i);
  expect(text).toMatch(/Falling objects.*L4 × S4.*L1 × S4/s);
});

test('a rated hazard survives a reload', async ({ page }) => {
  const app = await launchApp(page);
  await writeBlankJsa(app);

  await page.reload();
  await app.tapControl(/^Gutter clearance,/);
  await app.tapControl(/^Risk assessment,/);

  await expect(app.getControl(/^Falling objects, .*16.*4/)).toBeVisible();
});

test('a job template leads to a shared, Approved PDF with every hazard rated', async ({ page }) => {
  const { text } = readPdf((await issueFromTemplate(await launchApp(page))).bytes);

  for (const value of Object.values(FIRST_SITE)) expect(text).toContain(value);
  expect(text).toMatch(/Approved/i);
  expect(text).not.toMatch(/Draft/i);
  expect(countMatches(text, /L4 × S4/g)).toBe(TEMPLATE_HAZARD_COUNT);
  expect(countMatches(text, /L1 × S4/g)).toBe(TEMPLATE_HAZARD_COUNT);
});

test('Duplicate issues the same job with nothing left of the previous site', async ({ page }) => {
  const app = await launchApp(page);
  await issueFromTemplate(app);
  await returnToHome(app);

  const { text } = readPdf((await issueDuplicate(app)).bytes);

  for (const value of Object.values(SECOND_SITE)) expect(text).toContain(value);
  for (const value of Object.values(FIRST_SITE)) expect(text).not.toContain(value);
  expect(countMatches(text, /L4 × S4/g)).toBe(TEMPLATE_HAZARD_COUNT);
});

test('a drawn signature completes the crew briefing', async ({ page }) => {
  const app = await launchApp(page, '/?sample');
  await app.tapControl(SAMPLE_CARDS.approvedRams);
  await app.tapControl(/^Brief the crew\. Still to be briefed/);
  for (const topic of ['job', 'steps', 'hazards', 'PPE']) await test.step(topic, () => app.tapControl('Next'));
  await app.tapControl('Collect signatures');

  await app.tapControl(/Tap to sign/);
  await drawSignature(page);
  await app.tapControl('Save signature');

  await expect(page.getByText('The whole crew has been briefed.')).toBeVisible();
});

test('a revision supersedes the Approved version on Home', async ({ page }) => {
  const app = await launchApp(page, '/?sample');

  await reviseSampleRams(app);

  await expect(app.getControl(/ACME-0002-v3, Draft/)).toBeVisible();
  await expect(app.getControl(/ACME-0002-v2, Superseded/)).toBeVisible();
});

test('restoring an exported backup undoes a later revision', async ({ page }) => {
  const app = await launchApp(page, '/?sample');
  await openBackup(app);
  await app.tapControl('Export backup');
  const backup = await app.tapToDownload(/Save to files/);
  await returnFromBackup(app);
  await reviseSampleRams(app);

  await openBackup(app);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tapControl(/Import a backup/)]);
  await chooser.setFiles({ name: backup.name, mimeType: 'application/zip', buffer: backup.bytes });
  await app.tapControl('Replace all data');
  await app.tapControl('Replace');
  await page.getByText('Backup restored').waitFor();
  await returnFromBackup(app);

  await expect(app.getControl(/ACME-0002-v2, Approved/)).toBeVisible();
  await expect(app.getControl(/ACME-0002-v3/)).toBeHidden();
});
