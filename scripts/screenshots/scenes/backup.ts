import type { Page } from 'playwright-core';

import { pressButton } from '../pageActions';
import type { Scene } from '../Scene';

/** The browser's file system is slow for a backup's many small files. */
const BACKUP_TIMEOUT_MS = 120_000;
const BACKUP_PATH = 'test/fixtures/version1/backup.zip';
const REMINDER_DELAY_MS = 45 * 24 * 60 * 60 * 1000;

async function openBackupScreen(page: Page): Promise<void> {
  page.setDefaultTimeout(BACKUP_TIMEOUT_MS);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Backup and restore/);
  await page.getByRole('button', { name: 'Export backup' }).waitFor();
}

async function chooseBackup(page: Page, file: string | { name: string; mimeType: string; buffer: Buffer }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, /Import a backup/)]);
  await chooser.setFiles(file);
}

export const scenes: Scene[] = [
  {
    name: 'export',
    async run({ page, capture }) {
      await openBackupScreen(page);
      await page.getByText('Not backed up yet').waitFor();
      await capture('backup-never-exported');
      await pressButton(page, 'Export backup');
      await page.getByText('Backup ready').waitFor();
      await capture('backup-ready');
      await pressButton(page, /Save to files/);
      await page.getByText('Backup saved').waitFor();
      await capture('backup-saved');
    },
  },
  {
    name: 'import',
    async run({ page, capture }) {
      await openBackupScreen(page);
      await chooseBackup(page, BACKUP_PATH);
      await page.getByRole('button', { name: 'Replace all data' }).waitFor();
      await capture('backup-review');
      await pressButton(page, 'Replace all data');
      await page.getByText('Replace all data?').waitFor();
      await capture('backup-confirmation');
      await pressButton(page, 'Replace');
      await page.getByText('Backup restored').waitFor();
      await capture('backup-restored');
    },
  },
  {
    name: 'empty',
    data: 'empty',
    async run({ page, capture, setFaults }) {
      await openBackupScreen(page);
      await page.getByText('No changes to back up').waitFor();
      await capture('backup-empty');
      await chooseBackup(page, { name: 'notes.zip', mimeType: 'application/zip', buffer: Buffer.from('Notes') });
      await page.getByText('This file is not a ZIP file').waitFor();
      await capture('backup-rejected');
      await pressButton(page, 'OK');
      await setFaults(['slowFiles']);
      await pressButton(page, 'Export backup');
      await page.getByText('Making the backup').waitFor();
      await capture('backup-progress');
    },
  },
  {
    name: 'missing files',
    faults: ['missingPdfs'],
    async run({ page, capture }) {
      await openBackupScreen(page);
      await pressButton(page, 'Export backup');
      await page.getByText('Backup ready').waitFor();
      await capture('backup-missing-files');
    },
  },
  {
    name: 'crash',
    expectedProblems: /fault=renderFailure/,
    async run({ page, capture, setFaults }) {
      await page.getByText('Gutter clearance').waitFor();
      await setFaults(['renderFailure']);
      await page.getByRole('tab', { name: 'Workforce' }).click();
      await page.getByText('Something went wrong').waitFor();
      await capture('crash');
    },
  },
  {
    name: 'reminder',
    async run({ page, capture }) {
      await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + REMINDER_DELAY_MS);
      await page.reload();
      await page.getByText('Time to back up').waitFor();
      await capture('backup-reminder');
    },
  },
  {
    name: 'recovery-copy',
    faults: ['startupFailure'],
    async run({ page, capture }) {
      page.setDefaultTimeout(BACKUP_TIMEOUT_MS);
      await pressButton(page, /Save a copy of my data/);
      await page.getByText('Copy saved').waitFor();
      await capture('backup-recovery-copy-saved');
    },
  },
];
