import { readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import { pressButton } from '../pageActions';
import type { Scene } from '../Scene';

async function openAttachments(page: Page, documentTitle: string): Promise<void> {
  await page.getByText(documentTitle).first().click();
  await pressButton(page, /^Attachments/);
}

function buildUpload(name: string, buffer: Buffer) {
  return { name, buffer, mimeType: 'application/octet-stream' };
}

export const scenes: Scene[] = [
  {
    name: 'draft',
    async run({ page, capture, setFaults }) {
      await openAttachments(page, 'Gutter clearance');
      await page.getByRole('button', { name: 'Add files' }).waitFor();
      await capture('attachments-empty');
      await pressButton(page, 'Add files');
      await capture('attachments-category-sheet');
      await pressButton(page, /^PAT records/);
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(page, /Choose from files/);
      await setFaults(['slowFiles']);
      await (
        await fileChooser
      ).setFiles([
        buildUpload(
          'Certificat n°3 – José #2 (100%) portable appliance register.pdf',
          readFileSync('dev/sampleData/files/record.pdf'),
        ),
        buildUpload('Site survey.pdf', Buffer.alloc(0)),
        buildUpload('Permit.doc', Buffer.from('d0cf11e0a1b11ae1', 'hex')),
      ]);
      await page.getByText('File 1 of 3').waitFor();
      await capture('attachments-progress');
      await setFaults([]);
      await page.getByText('2 of 3 files not added').waitFor();
      await capture('attachments-rejected');
      await pressButton(page, 'OK');
      await capture('attachments-list');
      await pressButton(page, /More actions for Certificat/);
      await capture('attachments-menu');
      await pressButton(page, 'Rename');
      await page.getByText('Rename file').waitFor();
      await capture('attachments-rename');
      await pressButton(page, 'Cancel');
      await setFaults(['noViewer']);
      await pressButton(page, /^Certificat/);
      await page.getByText('No PDF viewer').waitFor();
      await capture('attachments-no-viewer');
    },
  },
  {
    name: 'read-only',
    async run({ page, capture }) {
      await openAttachments(page, 'Flat roof repair');
      await page.getByText('Start a new revision to change its attachments').waitFor();
      await capture('attachments-read-only');
    },
  },
];
