import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'failure',
    data: 'firstLaunch',
    faults: ['startupFailure'],
    async run({ page, capture }) {
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await capture('startup-failure');
    },
  },
  {
    name: 'newer-database',
    data: 'firstLaunch',
    faults: ['newerDatabase'],
    async run({ page, capture }) {
      await page.getByText('newer version of SiteMethod').waitFor();
      await capture('startup-newer-database');
    },
  },
];
