import { screen } from '@testing-library/react-native';

import { updateSection } from '@/services/documents/editFields';

import { arrangeDocument } from '../../support/documentStates';
import { openDocument, openStep, press, renderApp, restartApp } from '../../support/renderApp';
import { expectStoredContent, goToStep, openDraftStep } from '../../support/wizard';

describe('wizard navigation', () => {
  it('moves to the next step', async () => {
    await openDraftStep('Permits');

    await press('Next: Access');

    expect(await screen.findByText('Step 7 of 16 · Saved')).toBeOnTheScreen();
  });

  it('moves to the previous step', async () => {
    await openDraftStep('Access');

    await press('Back');

    expect(await screen.findByLabelText('Permits and approvals')).toBeOnTheScreen();
  });

  it('shows each step’s summary and state in the step list', async () => {
    await openDraftStep('Access', (context, documentId) =>
      updateSection(context, documentId, 'permits', { notApplicable: true }),
    );

    await press('Go to step');

    expect(await screen.findByRole('button', { name: 'Permits, Not applicable, done' })).toBeOnTheScreen();
  });

  it('finishes on the overview', async () => {
    await openDraftStep('Communication record');

    await press('Finish');

    expect(await screen.findByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
  });

  it('reopens at the last step after a restart', async () => {
    const draft = await openDraftStep('Permits');
    await goToStep('Materials');
    await expectStoredContent(draft, { document: { currentStepKey: 'materials' } });

    await restartApp(draft.context);
    await openDocument();
    await press('Edit');

    expect(await screen.findByText(/Step 9 of 16/)).toBeOnTheScreen();
  });

  it('reopens at the last step from an overview that stayed open', async () => {
    const draft = await openDraftStep('Materials');
    await expectStoredContent(draft, { document: { currentStepKey: 'materials' } });

    await press('Go back');
    await press('Edit');

    expect(await screen.findByText(/Step 9 of 16/)).toBeOnTheScreen();
  });
});

describe('read-only wizard', () => {
  it.each([
    ['Project', 'Mill Lane, Leeds'],
    ['Workforce', 'Dana Okafor'],
    ['Competencies', 'Work at height training'],
    ['Method statement', 'Set up access.'],
    ['Tools & equipment', 'PAT records'],
    ['Hazardous substances', 'Primer SDS'],
    ['Emergency', 'First aider'],
    ['Permits', 'No text'],
  ])('shows %s of an Approved document without inputs', async (stepLabel, expectedText) => {
    await renderApp((await arrangeDocument('Approved')).context);

    await openStep(stepLabel);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryAllByPlaceholderText(/./)).toEqual([]);
    expect(screen.queryAllByRole(/checkbox|switch|radio/)).toEqual([]);
  });

  it('says why a document in review is locked', async () => {
    await renderApp((await arrangeDocument('InReview')).context);

    await openStep('Permits');

    expect(screen.getByText('Locked while in review')).toBeOnTheScreen();
  });

  it('becomes editable on the same step when the document is returned', async () => {
    await renderApp((await arrangeDocument('InReview')).context);
    await openStep('Permits');

    await press('Edit');
    await press('Return');

    expect(await screen.findByLabelText('Permits and approvals')).toBeOnTheScreen();
  });
});
