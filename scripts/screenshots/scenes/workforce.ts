import type { Page } from 'playwright-core';

import { pressButton } from '../pageActions';
import type { Scene } from '../Scene';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wojciechowska';

function openWorkforce(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Workforce' }).click();
}

async function openWorker(page: Page, name: string): Promise<void> {
  await openWorkforce(page);
  await pressButton(page, new RegExp(name));
  await page.getByRole('button', { name: 'Edit worker' }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'register',
    async run({ page, capture }) {
      await openWorkforce(page);
      await page.getByText('Needs attention').waitFor();
      await capture('workforce-list');
      await pressButton(page, 'Archived, 1');
      await page.getByText('Owen Price').waitFor();
      await capture('workforce-archived');
      await pressButton(page, /Owen Price/);
      await page.getByRole('button', { name: 'Restore worker' }).waitFor();
      await capture('worker-archived');
      await pressButton(page, 'Go back');
      await page.getByLabel('Search name, trade or employer').fill('plumber');
      await page.getByText('No matching workers').waitFor();
      await capture('workforce-no-results');
    },
  },
  {
    name: 'loading-and-error',
    async run({ page, capture, setFaults }) {
      await page.getByText('Flat roof repair').first().waitFor();
      await setFaults(['slowSql']);
      await openWorkforce(page);
      await capture('workforce-loading');
      await setFaults([]);
      await page.getByText('Needs attention').waitFor();
      await setFaults(['readFailure']);
      await pressButton(page, /Tomasz Kowal/);
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await capture('worker-error');
      await pressButton(page, 'Go back');
      await pressButton(page, 'Archived, 1');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await capture('workforce-error');
    },
  },
  {
    name: 'first-worker',
    data: 'empty',
    async run({ page, capture }) {
      await openWorkforce(page);
      await page.getByText('No workers yet').waitFor();
      await capture('workforce-empty');
      await pressButton(page, 'Add worker');
      await pressButton(page, 'Save worker');
      await capture('worker-form-invalid');
      await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
      await page.getByLabel('Trade', { exact: true }).fill('Temporary works coordinator and lifting supervisor');
      await page.getByLabel('Employer', { exact: true }).fill('North Western Heritage Roofing and Restoration Ltd');
      await page.getByLabel('Phone', { exact: true }).fill('+44 7700 900123');
      await page.getByLabel('Notes', { exact: true }).fill('First aider. Works Monday to Thursday.');
      await capture('worker-form-filled');
      await pressButton(page, 'Save worker');
      await page.getByRole('button', { name: 'Edit worker' }).waitFor();
      await capture('worker-long-text');
      await pressButton(page, 'More actions');
      await capture('worker-menu');
      await pressButton(page, 'Delete worker');
      await page.getByText('This cannot be undone').waitFor();
      await capture('worker-delete');
    },
  },
  {
    name: 'worker',
    async run({ page, capture }) {
      await openWorker(page, 'Tomasz Kowal');
      await capture('worker-detail');
      await pressButton(page, 'More actions');
      await capture('worker-menu-linked');
      await pressButton(page, 'Close');
      await pressButton(page, 'Share evidence');
      await page.getByText('1 record has expired').waitFor();
      await capture('worker-share-expired');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Edit Work at height training');
      await page.getByText('View file').waitFor();
      await capture('evidence-form-pdf');
      await pressButton(page, 'Go back');
      await pressButton(page, 'Edit Roofer skills card');
      await page.getByRole('button', { name: 'Enlarge photo' }).waitFor();
      await capture('evidence-form-photo');
      await pressButton(page, 'Enlarge photo');
      const image = page.getByRole('img', { name: 'Roofer skills card' });
      await image.waitFor();
      await capture('image-preview');
      await image.dblclick();
      await page.getByRole('button', { name: 'Fit to screen' }).waitFor();
      await capture('image-preview-zoomed');
    },
  },
  {
    name: 'new-evidence',
    faults: ['cameraDenied'],
    async run({ page, capture }) {
      await openWorker(page, 'José Ortega');
      await pressButton(page, 'Add evidence');
      await page.getByLabel('Title', { exact: true }).waitFor();
      await capture('evidence-form-empty');
      await pressButton(page, 'Save evidence');
      await capture('evidence-form-invalid');
      await page.getByLabel('Title', { exact: true }).fill('Confined space entry');
      await pressButton(page, 'Add a photo or file');
      await capture('file-source-sheet');
      await pressButton(page, 'Take a photo');
      await page.getByText('Camera access is off').waitFor();
      await capture('camera-denied');
      await page.reload();
      await page.getByText('Your details are still here').waitFor();
      await capture('evidence-form-restored');
    },
  },
];
