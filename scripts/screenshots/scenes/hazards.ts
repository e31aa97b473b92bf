import {
  createDraft,
  getButton,
  getRadio,
  goToStep,
  openStep,
  pressButton,
  SAMPLE_CARDS,
  scrollToTop,
} from '../pageActions';
import type { Scene } from '../Scene';

const LONG_TITLE =
  'Herring gulls nesting behind the plant room parapet and swooping at anyone who carries materials past';

export const scenes: Scene[] = [
  {
    name: 'blank document',
    data: 'empty',
    async run({ page, capture }) {
      await createDraft(page);
      await goToStep(page, 'Risk assessment');
      await capture('risk-blank');
      await pressButton(page, 'Applicable, 0');
      await capture('risk-none-applicable');
      await pressButton(page, 'All');
      await pressButton(page, /^Work at height, /);
      await getRadio(page, 'Applicable: Fall from an open edge').click();
      await getRadio(page, 'N/A: Falling objects').click();
      await capture('risk-category');
      await pressButton(page, 'Mark the rest N/A in Work at height');
      await getButton(page, 'Undo').waitFor();
      await capture('risk-category-answered');
      await page.getByLabel('Search hazards').fill('ladder');
      await capture('risk-search');
      await page.getByLabel('Search hazards').fill('Gulls');
      await capture('risk-no-results');
      await pressButton(page, 'Add this hazard');
      await page.getByLabel('Hazard title').waitFor();
      await capture('add-hazard');
      await page.getByLabel('Hazard title').fill('');
      await pressButton(page, 'Add and rate');
      await capture('add-hazard-error');
      await page.getByLabel('Hazard title').fill(LONG_TITLE);
      await pressButton(page, 'Add and rate');
      await pressButton(page, 'Edit title, category and harm');
      await capture('hazard-editor-long-title');
    },
  },
  {
    name: 'template document',
    data: 'empty',
    async run({ page, capture, setFaults }) {
      await createDraft(page, { templateName: /^Flat roof repair/ });
      await goToStep(page, 'Risk assessment');
      await capture('risk-template');
      await page
        .getByRole('button', { name: /, Not rated$/ })
        .first()
        .click();
      await getButton(page, 'Next hazard').waitFor();
      await capture('hazard-editor-unrated');
      await getRadio(page, /^Likelihood before controls: 4/).click();
      await getRadio(page, /^Severity before controls: 4/).click();
      await capture('hazard-editor-rated');
      await pressButton(page, /^Who is at risk, /);
      await capture('hazard-editor-at-risk');
      await scrollToTop(page.getByRole('heading', { name: 'Controls', exact: true }));
      await capture('hazard-editor-controls');
      await getRadio(page, /^Likelihood after controls: 5/).click();
      await getRadio(page, /^Severity after controls: 4/).click();
      await scrollToTop(page.getByRole('heading', { name: 'Risk after controls' }));
      await capture('hazard-editor-residual-warning');
      await getRadio(page, /^Likelihood after controls: 1/).click();
      await pressButton(page, /^Method steps, /);
      await pressButton(page, /^Further actions, /);
      await scrollToTop(getButton(page, /^Further actions, /));
      await capture('hazard-editor-optional');
      await pressButton(page, 'Hazard actions');
      await getButton(page, 'Mark N/A').waitFor();
      await capture('hazard-editor-menu');
      await pressButton(page, 'Close');
      await pressButton(page, 'Done');
      await pressButton(page, 'Mark the rest N/A');
      await getButton(page, 'Mark N/A').waitFor();
      await capture('risk-mark-rest');
      await pressButton(page, 'Mark N/A');
      await getButton(page, 'Review & approve').waitFor();
      await capture('risk-answered');
      await page
        .getByRole('button', { name: /, Not rated$/ })
        .first()
        .click();
      await setFaults(['diskFull']);
      await getRadio(page, /^Likelihood before controls: 2/).click();
      await getButton(page, 'Retry').waitFor();
      await capture('hazard-editor-save-failure');
    },
  },
  {
    name: 'approved document',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.approvedRams, 'Risk assessment');
      await getButton(page, /^Not applicable, /).waitFor();
      await capture('risk-read-only');
      await page
        .getByRole('button', { name: /after controls$/ })
        .first()
        .click();
      await getButton(page, 'Next hazard').waitFor();
      await capture('hazard-read-only');
      await scrollToTop(page.getByRole('heading', { name: 'Risk after controls' }));
      await capture('hazard-read-only-end');
      await pressButton(page, 'Done');
      await pressButton(page, /^Not applicable, /);
      await scrollToTop(getButton(page, /^Not applicable, /));
      await capture('risk-read-only-not-applicable');
    },
  },
  {
    name: 'library',
    async run({ page, capture }) {
      await page.getByRole('tab', { name: 'Hazard library' }).click();
      await getButton(page, /^Work at height, /).waitFor();
      await capture('library');
      await pressButton(page, 'Hidden');
      await capture('library-none-hidden');
      await pressButton(page, 'All');
      await pressButton(page, /^Work at height, /);
      await pressButton(page, 'Falling objects');
      await getButton(page, 'Copy to edit').waitFor();
      await capture('library-built-in');
      await pressButton(page, 'Hide');
      await getButton(page, 'Show').waitFor();
      await capture('library-built-in-hidden');
      await pressButton(page, 'Copy to edit');
      await page.getByLabel('Hazard title').waitFor();
      await capture('library-form');
      await pressButton(page, 'Save hazard');
      await getButton(page, 'Delete hazard').waitFor();
      await capture('library-custom');
      await pressButton(page, 'Go back');
      await scrollToTop(getButton(page, /^Work at height, /));
      await capture('library-category');
      await page.getByLabel('Search the library').fill('xylophone');
      await capture('library-no-results');
      await pressButton(page, 'Clear search');
      await page.getByRole('tab', { name: 'Documents' }).click();
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Risk assessment');
      await getButton(page, 'Add to this document').waitFor();
      await capture('risk-new-prompts');
    },
  },
  {
    name: 'library states',
    async run({ page, capture, setFaults }) {
      await getButton(page, SAMPLE_CARDS.draftJsa).waitFor();
      await setFaults(['slowSql', 'readFailure']);
      await page.getByRole('tab', { name: 'Hazard library' }).click();
      await capture('library-loading');
      await setFaults(['readFailure']);
      await getButton(page, 'Try again').waitFor();
      await capture('library-error');
    },
  },
];
