import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { approveDocument } from '@/services/documents/changeStatus';
import { addHazard, updateHazard } from '@/services/documents/editHazards';
import { addMethodSteps } from '@/services/documents/editMethodSteps';

import { arrangeDocument } from '../../support/documentStates';
import { arrangeDraft, expectStoredHazard, FALLING_OBJECTS_ID, openHazardEditor } from '../../support/hazardFlows';
import { press, typeText } from '../../support/renderApp';
import { buildHazardText, OPEN_EDGE_ID, readContent, readHazard } from '../../support/services';

const SUGGESTION_NOTICE = 'Library suggestion. Check it against this job.';

/** Opens the first of two Applicable hazards. */
async function openEditor(changes = {}) {
  const draft = await arrangeDraft({
    [OPEN_EDGE_ID]: { applicability: 'Applicable', ...changes },
    [FALLING_OBJECTS_ID]: { applicability: 'Applicable' },
  });
  await addMethodSteps(draft.context, draft.documentId, ['Set up access.']);
  await openHazardEditor(draft.context);
  await screen.findByText('Risk before controls');
  return draft;
}

async function runCommand(name) {
  await press('Hazard actions');
  await press(name);
}

describe('scores', () => {
  test('each of the four takes one tap, 1 included', async () => {
    const draft = await openEditor();

    await press(/^Likelihood before controls: 3/, 'radio');
    await press(/^Severity before controls: 5/, 'radio');
    await press(/^Likelihood after controls: 1/, 'radio');
    await press(/^Severity after controls: 4/, 'radio');

    await expectStoredHazard(draft, { likelihood: 3, severity: 5, residualLikelihood: 1, residualSeverity: 4 });
  });

  test('a drag is stored before the thumb is released', async () => {
    const draft = await openEditor();

    fireEvent(screen.getByLabelText('Severity before controls'), 'change', { nativeEvent: { value: 2.9999 } });

    await expectStoredHazard(draft, { severity: 3 });
  });

  test('releasing an unset thumb at 1 stores 1', async () => {
    const draft = await openEditor();

    fireEvent(screen.getByLabelText('Severity before controls'), 'RNCSliderSlidingComplete', {
      nativeEvent: { value: 1 },
    });

    await expectStoredHazard(draft, { severity: 1 });
  });

  test('the back swipe starts only at the edge, away from the sliders', async () => {
    await openEditor();

    let nativeScreen = screen.getByLabelText('Severity before controls');
    while (nativeScreen.props.fullScreenSwipeEnabled === undefined) nativeScreen = nativeScreen.parent;
    expect(nativeScreen.props.fullScreenSwipeEnabled).toBe('false');
  });

  test('a residual rating above the initial rating shows a warning', async () => {
    await openEditor({ likelihood: 2, severity: 2, residualLikelihood: 2, residualSeverity: 2 });

    await press(/^Severity after controls: 3/, 'radio');

    expect(await screen.findByText(/after controls is higher/)).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('editing the controls removes the suggestion notice', async () => {
    await openEditor();
    const notice = screen.getByText(SUGGESTION_NOTICE);

    await typeText('Controls', 'Fit guardrails.');

    await waitFor(() => expect(notice).not.toBeOnTheScreen());
  });

  test('one tap confirms the suggested controls', async () => {
    const draft = await openEditor();

    await press('Confirm controls');

    await expectStoredHazard(draft, { hasSuggestedText: false });
  });

  test('adds the author’s own group to those at risk', async () => {
    const draft = await openEditor({ atRisk: ['Operatives'] });

    await press('Who is at risk, Operatives');
    await press('Add others at risk');
    await typeText('People at risk', 'Pupils');
    await press('Add');

    await expectStoredHazard(draft, { atRisk: ['Operatives', 'Pupils'] });
  });

  test('renames the hazard', async () => {
    const draft = await openEditor();

    await press('Edit title, category and harm');
    await press('Hazard title');
    await typeText('New title', 'Fall from the parapet');
    await press('Rename');

    await expectStoredHazard(draft, { title: 'Fall from the parapet' });
  });

  test('links a method step', async () => {
    const { context, documentId } = await openEditor();

    await press('Method steps, Not linked');
    await press('1. Set up access.', 'checkbox');

    await screen.findByText('Linked to 1 step');
    expect((await readContent(context, documentId)).hazardLinks).toMatchObject([{ hazardId: OPEN_EDGE_ID }]);
  });
});

describe('Next hazard', () => {
  test('opens the next Applicable hazard', async () => {
    await openEditor();

    await press('Next hazard');

    expect(await screen.findByText(/^Hazard 2 of 2/)).toBeOnTheScreen();
  });

  test('is absent from the last hazard', async () => {
    await openEditor();

    await press('Next hazard');
    await screen.findByText(/^Hazard 2 of 2/);

    expect(screen.queryByRole('button', { name: 'Next hazard' })).toBeNull();
  });

  test('stores pending text in the hazard that it was typed in', async () => {
    const draft = await openEditor();
    await typeText('Controls', 'Fit guardrails.');

    await press('Next hazard');

    await expectStoredHazard(draft, { controls: 'Fit guardrails.' });
    expect(screen.getByLabelText('Controls')).not.toHaveDisplayValue('Fit guardrails.');
  });
});

describe('menu', () => {
  test('Copy for another step opens the copy', async () => {
    await openEditor();

    await runCommand(/^Copy for another step/);

    expect(await screen.findByText(/^Hazard 2 of 3/)).toBeOnTheScreen();
  });

  test('Clear scores can be undone', async () => {
    const draft = await openEditor({ likelihood: 4, severity: 3 });
    await runCommand('Clear scores');
    await expectStoredHazard(draft, { likelihood: null, severity: null });

    await press('Undo');

    await screen.findByText('12 High');
    await expectStoredHazard(draft, { likelihood: 4, severity: 3 });
  });

  test('Mark N/A keeps the scores', async () => {
    const draft = await openEditor({ likelihood: 4 });

    await runCommand('Mark N/A');

    await screen.findByText(/^Hazard 1 of 1/);
    await expectStoredHazard(draft, { applicability: 'NA', likelihood: 4 });
  });

  test('a built-in prompt cannot be deleted', async () => {
    await openEditor();

    await press('Hazard actions');

    await screen.findByRole('button', { name: 'Mark N/A' });
    expect(screen.queryByRole('button', { name: 'Delete hazard' })).toBeNull();
  });

  test('deletes a custom hazard after a confirmation', async () => {
    const { context, documentId } = await arrangeDraft();
    const hazardId = await addHazard(context, documentId, buildHazardText(), { saveToLibrary: false });
    await openHazardEditor(context, 'Nesting gulls');

    await runCommand('Delete hazard');
    await press('Delete');

    await screen.findByText('Hazard deleted');
    expect(await readHazard(context, documentId, hazardId)).toBeUndefined();
  });
});

describe('after Draft', () => {
  test('a document in review has no inputs', async () => {
    await openHazardEditor((await arrangeDocument('InReview')).context);

    await screen.findByText('Hazard 1 of 1 · Read-only');

    expect(screen.queryByRole(/radio|checkbox/)).toBeNull();
    expect(screen.queryByLabelText('Controls')).toBeNull();
  });

  test('an Approved document’s action can be marked done', async () => {
    const approved = await arrangeDocument('Draft');
    const { context, documentId } = approved;
    await updateHazard(context, { documentId, id: OPEN_EDGE_ID }, { furtherActions: 'Book the inspection.' });
    await approveDocument(context, documentId);
    await openHazardEditor(context);

    await press('Action done', 'checkbox');

    await expectStoredHazard(approved, { actionDone: true });
  });
});
