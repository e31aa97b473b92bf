import type { Page } from 'playwright-core';

import { pressButton } from '../pageActions';
import type { Scene } from '../Scene';

const PDF_DESCRIPTION = /^\d+ pages · /;
const PRINT_WAIT_OPTIONS = { timeout: 60_000 };

async function openSharePackage(page: Page, title: RegExp): Promise<void> {
  await pressButton(page, title);
  await pressButton(page, 'Share package');
}

export const scenes: Scene[] = [
  {
    name: 'package',
    async run({ page, capture }) {
      await openSharePackage(page, /^Flat roof repair.*Approved/);
      await page.getByText(PDF_DESCRIPTION).waitFor(PRINT_WAIT_OPTIONS);
      await capture('share-package');
      await pressButton(page, 'Chemical only');
      await page.getByRole('radio', { name: 'One PDF' }).click();
      await capture('share-package-chemical');
      await page.getByRole('checkbox', { name: /^PAT records/ }).click();
      await pressButton(page, 'Save as a preset');
      await page.getByLabel('Preset name').fill('Plant and chemicals');
      await capture('share-preset-name');
      await pressButton(page, 'Save');
      await page.getByRole('button', { name: 'Delete this preset' }).scrollIntoViewIfNeeded();
      await capture('share-preset-saved');
      await pressButton(page, 'Delete this preset');
      await capture('share-preset-delete');
    },
  },
  {
    name: 'empty package',
    async run({ page, capture, setFaults }) {
      await setFaults(['slowPrinting']);
      await openSharePackage(page, /Gutter clearance/);
      await page.getByText('Counting pages…').waitFor();
      await capture('share-package-measuring');
      await setFaults([]);
      await page.getByText(PDF_DESCRIPTION).waitFor(PRINT_WAIT_OPTIONS);
      await pressButton(page, 'Chemical only');
      await capture('share-package-empty');
    },
  },
  {
    name: 'unappended file',
    async run({ page, capture }) {
      await pressButton(page, /Gutter clearance/);
      await pressButton(page, 'Attachments');
      await pressButton(page, 'Add to Other');
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(page, /Choose from files/);
      const buffer = Buffer.from('%PDF-1.4 truncated');
      await (await fileChooser).setFiles({ name: 'Roof plan.pdf', mimeType: 'application/pdf', buffer });
      await page.getByText('Roof plan', { exact: true }).waitFor();
      await pressButton(page, 'Go back');
      await pressButton(page, 'Share package');
      await page.getByRole('radio', { name: 'One PDF' }).click();
      await pressButton(page, 'Share');
      await page.getByText(/will be sent separately/).waitFor(PRINT_WAIT_OPTIONS);
      await capture('share-package-unappended');
    },
  },
  {
    name: 'missing files',
    faults: ['missingPdfs'],
    async run({ page, capture }) {
      await openSharePackage(page, /^Switchboard replacement/);
      await pressButton(page, 'Share');
      await page.getByText(/files are missing/).waitFor();
      await capture('share-package-missing-files');
    },
  },
  {
    name: 'read failure',
    async run({ page, capture, setFaults }) {
      await pressButton(page, /^Flat roof repair.*Approved/);
      await page.getByRole('button', { name: 'Share package' }).waitFor();
      await setFaults(['readFailure']);
      await pressButton(page, 'Share package');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await capture('share-package-error');
    },
  },
  {
    name: 'PDF',
    async run({ page, capture, setFaults }) {
      await pressButton(page, /^Flat roof repair.*Approved/);
      await setFaults(['slowPrinting', 'printFailure']);
      await pressButton(page, 'Generate PDF');
      await page.getByText('Laying out the pages').waitFor();
      await capture('pdf-progress');
      await setFaults(['printFailure']);
      await page.getByText('Could not make the PDF').waitFor();
      await capture('pdf-failed');
      await setFaults(['noViewer']);
      await pressButton(page, 'Try again');
      await page.getByText('PDF ready').waitFor(PRINT_WAIT_OPTIONS);
      await capture('pdf-ready');
      await pressButton(page, 'View');
      await page.getByText('No PDF viewer').waitFor();
      await capture('pdf-no-viewer');
    },
  },
];
