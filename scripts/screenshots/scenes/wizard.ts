import {
  createDraft,
  getButton,
  getField,
  getRadio,
  goToStep,
  openStep,
  pressButton,
  SAMPLE_CARDS,
  scrollToText,
} from '../pageActions';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'project',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Project');
      await capture('wizard-project');
      await pressButton(page, 'Go to step');
      await capture('wizard-step-list');
      await pressButton(page, 'Close');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await getField(page, 'Title').fill('');
      await page.getByText('Enter a title.').waitFor();
      await getRadio(page, /^SWMS/).click();
      await capture('wizard-project-invalid');
      await scrollToText(page, 'More details');
      await capture('wizard-project-swms');
      await pressButton(page, /^High-risk construction work,/);
      await page.getByRole('checkbox', { name: 'Risk of falling more than 2 m' }).click();
      await scrollToText(page, 'For an SWMS');
      await capture('wizard-project-high-risk-work');
    },
  },
  {
    name: 'crew',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Workforce');
      await page.getByRole('checkbox', { name: /Tomasz Kowal/ }).check();
      await page.getByRole('checkbox', { name: /Dana Okafor/ }).check();
      await pressButton(page, 'Supervisor');
      await capture('wizard-supervisor');
      await pressButton(page, /^Dana Okafor/);
      await getButton(page, 'Close').waitFor({ state: 'detached' });
      await capture('wizard-workforce');
      await page.getByRole('searchbox').last().fill('zzz');
      await capture('wizard-workforce-no-results');
      await pressButton(page, 'Next: Competencies');
      await capture('wizard-competencies');
      await page
        .getByRole('checkbox', { name: /Expired/ })
        .first()
        .check();
      await page.getByText(/The PDF will flag it/).scrollIntoViewIfNeeded();
      await capture('wizard-competencies-expired');
    },
  },
  {
    name: 'method',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Method statement');
      await capture('wizard-method');
      await pressButton(page, /^Methodology and sequence,/);
      await scrollToText(page, 'Methodology and sequence');
      await capture('wizard-method-steps');
      await pressButton(page, /^Edit step 2/);
      await capture('wizard-method-step-editor');
      await pressButton(page, /^Link hazards/);
      await capture('wizard-method-link-hazards');
      await pressButton(page, 'Close');
      await getField(page, 'Step 2').fill('1. Fence off the area\n2. Set up the tower\n3. Inspect and tag it');
      await capture('wizard-method-pasted-list');
      await pressButton(page, 'Delete step');
      await page.getByText('Step deleted').waitFor();
      await capture('wizard-method-step-deleted');
    },
  },
  {
    name: 'sections',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Tools & equipment');
      await capture('wizard-tools');
      await scrollToText(page, 'Personal protective equipment');
      await capture('wizard-tools-ppe');
      await goToStep(page, 'Emergency');
      await capture('wizard-emergency');
      await scrollToText(page, 'Nearest hospital');
      await capture('wizard-emergency-procedure');
      await goToStep(page, 'Hazardous substances');
      await pressButton(page, 'Add substance');
      await pressButton(page, 'Save substance');
      await capture('substance-editor-invalid');
      await getField(page, 'Product').fill('Solvent-based gutter and downpipe sealant, extra strong');
      await page.getByRole('checkbox', { name: 'Flammable' }).click();
      await page.getByRole('checkbox', { name: 'Harmful or irritant' }).click();
      await scrollToText(page, 'Exposure routes');
      await capture('substance-editor');
      await pressButton(page, 'Save substance');
      await page.getByText('No SDS').waitFor();
      await capture('wizard-substances');
    },
  },
  {
    name: 'linked field',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Project');
      await getRadio(page, /^SWMS/).click();
      await goToStep(page, 'Review & approve');
      await pressButton(page, /^\d+ warnings/);
      await pressButton(page, /who monitors/);
      await getField(page, 'Who ensures compliance').waitFor();
      await capture('wizard-linked-field');
    },
  },
  {
    name: 'empty',
    data: 'empty',
    async run({ page, capture, setFaults }) {
      await createDraft(page);
      await goToStep(page, 'Workforce');
      await capture('wizard-workforce-empty');
      await pressButton(page, 'Next: Competencies');
      await capture('wizard-competencies-empty');
      await goToStep(page, 'Review & approve');
      await capture('review-first-document');
      await goToStep(page, 'Permits');
      await capture('wizard-text-empty');
      await pressButton(page, /^Add: A hot work permit/);
      await capture('wizard-text');
      await page.getByRole('switch', { name: 'Not applicable' }).click();
      await capture('wizard-text-not-applicable');
      await pressButton(page, 'Next: Access');
      await setFaults(['diskFull']);
      await getField(page, 'Access and security').fill('Deliveries use the east gate after 9:00.');
      await getButton(page, 'Retry').waitFor();
      await capture('wizard-save-failed');
    },
  },
  {
    name: 'loading and error',
    async run({ page, capture, setFaults }) {
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Project');
      await setFaults(['slowSql']);
      await pressButton(page, 'Next: Workforce');
      await capture('wizard-loading');
      await setFaults(['readFailure']);
      await getButton(page, 'Try again').waitFor();
      await capture('wizard-error');
    },
  },
  {
    name: 'approved',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.approvedRams, 'Workforce');
      await capture('wizard-read-only-workforce');
      await pressButton(page, 'Next: Competencies');
      await capture('wizard-read-only-competencies');
      await pressButton(page, 'Next: Method statement');
      await scrollToText(page, 'Pre-start');
      await capture('wizard-read-only-method');
      await goToStep(page, 'Tools & equipment');
      await capture('wizard-read-only-tools');
      await goToStep(page, 'Hazardous substances');
      await capture('wizard-read-only-substances');
      await goToStep(page, 'Emergency');
      await capture('wizard-read-only-emergency');
    },
  },
  {
    name: 'approved SWMS',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.overdueSwms, 'Project');
      await capture('wizard-read-only-project');
    },
  },
  {
    name: 'in review',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.jhaInReview, 'Permits');
      await capture('wizard-read-only-text');
    },
  },
];
