import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { pressButton } from '../pageActions';
import type { Scene } from '../Scene';

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Document defaults').waitFor();
}

async function openCompanySettings(page: Page): Promise<void> {
  await openSettings(page);
  await pressButton(page, /Company details/);
  await page.getByLabel('Company name').waitFor();
}

async function pickLogo(page: Page, name: string, buffer: Buffer): Promise<void> {
  await pressButton(page, /^(Add|Replace) logo/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose from files/);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

function createWideLogo(): Promise<Buffer> {
  const shapes = '<circle cx="60" cy="60" r="56"/><rect x="140" y="30" width="260" height="60" rx="12"/>';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="120" fill="teal">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export const scenes: Scene[] = [
  {
    name: 'overview',
    async run({ page, capture }) {
      await openSettings(page);
      await capture('settings');
      await page.getByText('Version', { exact: true }).scrollIntoViewIfNeeded();
      await capture('settings-about');
    },
  },
  {
    name: 'defaults',
    data: 'empty',
    async run({ page, capture }) {
      await openSettings(page);
      await capture('settings-empty');
      for (const [rowName, captureName] of [
        ['Default terminology', 'settings-terminology'],
        ['Date format', 'settings-date-format'],
        ['Paper size', 'settings-paper-size'],
      ] as const) {
        await pressButton(page, new RegExp(`^${rowName}`));
        await capture(captureName);
        await pressButton(page, 'Close');
      }
      await pressButton(page, /^Reference prefix/);
      await page.getByLabel('Prefix', { exact: true }).fill('ACME');
      await capture('settings-prefix');
      await page.getByLabel('Prefix', { exact: true }).fill('ACME/UK');
      await capture('settings-prefix-invalid');
      await pressButton(page, 'Close');
      await pressButton(page, 'Discard');
      await pressButton(page, /^Region/);
      await capture('settings-region');
      await pressButton(page, /^Australia/);
      await page.getByText('Region defaults applied').waitFor();
      await capture('settings-region-changed');
    },
  },
  {
    name: 'company',
    async run({ page, capture }) {
      await openCompanySettings(page);
      await capture('company');
      await page.getByRole('radio', { name: 'Orange' }).click();
      await capture('company-accent');
    },
  },
  {
    name: 'company states',
    data: 'empty',
    async run({ page, capture, setFaults }) {
      await openCompanySettings(page);
      await capture('company-empty');
      await pickLogo(page, 'logo.pdf', Buffer.from('%PDF-1.4'));
      await page.getByText('Could not add the logo').waitFor();
      await capture('company-logo-rejected');
      await pressButton(page, 'OK');
      await pickLogo(page, 'logo.png', await createWideLogo());
      await page.getByRole('button', { name: 'Remove logo' }).waitFor();
      await page.getByLabel('Company name').fill('Consolidated Northern Roofing and Cladding Contractors Limited');
      await page.getByLabel('Address', { exact: true }).fill('Unit 14, Riverside Industrial Estate\nLeeds LS1 4AB');
      await page.getByLabel('Phone', { exact: true }).fill('ask Dana');
      await page.getByLabel('Email', { exact: true }).fill('office@example');
      await page.getByLabel('Email', { exact: true }).blur();
      await capture('company-long-text');
      await setFaults(['diskFull']);
      await page.getByLabel('Company name').fill('Acme Roofing Ltd');
      await page.getByText('Your latest changes are not saved').waitFor();
      await capture('company-save-failed');
    },
  },
  {
    name: 'online dictation',
    data: 'empty',
    faults: ['dictationUnavailable'],
    async run({ page, capture }) {
      await openCompanySettings(page);
      await pressButton(page, /^Dictate/);
      await pressButton(page, /online/i);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Allow/ })
        .click();
      await pressButton(page, 'Go back');
      await pressButton(page, /^Online dictation/);
      await capture('settings-withdraw-dictation');
    },
  },
  {
    name: 'privacy and licences',
    data: 'empty',
    async run({ page, capture }) {
      await openSettings(page);
      await pressButton(page, /^Privacy/);
      await capture('privacy');
      await pressButton(page, 'Go back');
      await pressButton(page, 'Open-source licences');
      await capture('licences');
      await page.getByRole('button', { name: /MIT$/ }).first().click();
      await capture('licences-expanded');
    },
  },
];
