import { screen } from '@testing-library/react-native';

import { updateHazard } from '@/services/documents/editHazards';
import { addMethodSteps } from '@/services/documents/editMethodSteps';

import { press, typeText } from '../../support/renderApp';
import { OPEN_EDGE_ID } from '../../support/services';
import { expectStoredContent, goToStep, openDraftStep } from '../../support/wizard';

async function openMethodology(descriptions) {
  const draft = await openDraftStep('Method statement', async (context, documentId) => {
    await addMethodSteps(context, documentId, descriptions);
    await updateHazard(context, { documentId, id: OPEN_EDGE_ID }, { applicability: 'Applicable' });
  });
  await press(/^Methodology and sequence,/);
  return draft;
}

function expectStoredSteps(draft, descriptions) {
  return expectStoredContent(draft, { methodSteps: descriptions.map((description) => ({ description })) });
}

describe('Method statement step', () => {
  it('starts with 12 collapsed sections', async () => {
    await openDraftStep('Method statement');

    expect(screen.getAllByRole('button', { name: /, Not started/, expanded: false })).toHaveLength(12);
  });

  it('shares a section’s text with the wizard step of the same name', async () => {
    await openDraftStep('Method statement');
    await press(/^Permits and approvals,/);
    await typeText('Permits and approvals', 'Permit to dig');

    await goToStep('Permits');

    expect(screen.getByLabelText('Permits and approvals')).toHaveDisplayValue('Permit to dig');
  });

  it('adds a step', async () => {
    const draft = await openMethodology(['Fence off']);

    await press('Add step');
    await typeText('Step 2', 'Dig');
    await press('Done');

    await expectStoredSteps(draft, ['Fence off', 'Dig']);
  });

  it('discards a new step that is closed without text', async () => {
    const draft = await openMethodology(['Fence off']);

    await press('Add step');
    await press('Done');

    await expectStoredSteps(draft, ['Fence off']);
  });

  it('offers one step per line of a pasted list', async () => {
    const draft = await openMethodology([]);
    await press('Add step');

    await typeText('Step 1', '1. Fence off\n2. Dig\n3. Backfill');
    await press('Split into 3 steps');

    await expectStoredSteps(draft, ['Fence off', 'Dig', 'Backfill']);
  });

  it.each([
    ['Move up', ['Dig', 'Fence off', 'Backfill']],
    ['Move down', ['Fence off', 'Backfill', 'Dig']],
  ])('reorders with %s', async (buttonLabel, expectedDescriptions) => {
    const draft = await openMethodology(['Fence off', 'Dig', 'Backfill']);
    await press(/^Edit step 2/);

    await press(buttonLabel);

    await expectStoredSteps(draft, expectedDescriptions);
  });

  it('restores a deleted step with its latest text on Undo', async () => {
    const draft = await openMethodology(['Fence off', 'Dig']);
    await press(/^Edit step 1/);
    await typeText('Step 1', 'Fence off the yard');
    await press('Delete step');
    await expectStoredSteps(draft, ['Dig']);

    await press('Undo');

    await expectStoredSteps(draft, ['Fence off the yard', 'Dig']);
  });

  it('links an applicable hazard to a step', async () => {
    const draft = await openMethodology(['Fence off']);
    await press(/^Edit step 1/);

    await press('Link hazards');
    await press(/Fall from an open edge/, 'checkbox');

    await expectStoredContent(draft, { hazardLinks: [{ hazardId: OPEN_EDGE_ID }] });
  });
});
