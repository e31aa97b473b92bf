import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { filterHazards } from '@/domain/hazards';
import { saveCustomHazard } from '@/services/hazards/editLibrary';

import { arrangeDocument } from '../../support/documentStates';
import { arrangeDraft, expectStoredHazard, FALLING_OBJECTS_ID, openRiskStep } from '../../support/hazardFlows';
import { press, typeText } from '../../support/renderApp';
import { buildHazardText, OPEN_EDGE_ID, readContent } from '../../support/services';

const APPLICABLE_OPEN_EDGE = { [OPEN_EDGE_ID]: { applicability: 'Applicable' } };

async function listUnanswered({ context, documentId }) {
  return filterHazards((await readContent(context, documentId)).hazards, 'Unanswered');
}

async function openHeightCategory() {
  const draft = await arrangeDraft();
  await openRiskStep(draft.context);
  await press(/^Work at height, /);
  return draft;
}

describe('opening', () => {
  test('a blank document shows collapsed categories', async () => {
    await openRiskStep((await arrangeDraft()).context);

    expect(await screen.findByRole('button', { name: /^Work at height, / })).toBeCollapsed();
  });

  test('a document with Applicable hazards shows only those', async () => {
    await openRiskStep((await arrangeDraft(APPLICABLE_OPEN_EDGE)).context);

    expect(await screen.findAllByRole('radio', { name: /^Applicable: / })).toHaveLength(1);
  });

  test('an Approved document lists its hazards without answer controls', async () => {
    await openRiskStep((await arrangeDocument('Approved')).context);

    expect(await screen.findByRole('button', { name: 'Fall from an open edge, Not rated' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('answering', () => {
  test('stores several answers given in a row, without opening the editor', async () => {
    const draft = await openHeightCategory();

    await press('Applicable: Fall from an open edge', 'radio');
    await press('N/A: Falling objects', 'radio');

    await expectStoredHazard(draft, { applicability: 'Applicable', likelihood: null });
    await expectStoredHazard(draft, { applicability: 'NA' }, FALLING_OBJECTS_ID);
  });

  test('pressing the selected answer returns the hazard to Unanswered', async () => {
    const draft = await arrangeDraft(APPLICABLE_OPEN_EDGE);
    await openRiskStep(draft.context);

    await press('Applicable: Fall from an open edge', 'radio');

    await expectStoredHazard(draft, { applicability: 'Unanswered' });
  });

  test('plays selection feedback', async () => {
    const draft = await openHeightCategory();

    await press('N/A: Fall from an open edge', 'radio');

    await expectStoredHazard(draft, { applicability: 'NA' });
    expect(draft.context.haptics.playedKinds).toEqual(['selection']);
  });

  test('a row stays listed after it stops matching the filter', async () => {
    await openRiskStep((await arrangeDraft(APPLICABLE_OPEN_EDGE)).context);

    await press('N/A: Fall from an open edge', 'radio');

    await screen.findByRole('button', { name: 'Applicable, 0' });
    expect(screen.getByRole('radio', { name: 'N/A: Fall from an open edge' })).toBeChecked();
  });

  test('marking the only search result Applicable opens the editor', async () => {
    await openRiskStep((await arrangeDraft({ [OPEN_EDGE_ID]: { synonyms: 'precipice' } })).context);
    await typeText('Search hazards', 'precipice');

    await press('Applicable: Fall from an open edge', 'radio');

    expect(await screen.findByText('Risk before controls')).toBeOnTheScreen();
  });

  test('re-renders the answered row and its category counts, and no other part of the list', async () => {
    const draft = await openHeightCategory();
    await screen.findByRole('radio', { name: 'N/A: Falling objects' });
    // An element gets a new props object whenever the component that creates it renders.
    const getRenderedProps = () => ({
      list: screen.UNSAFE_getAllByType(FlatList).at(-1).props,
      answeredRow: screen.getByText('Fall from an open edge').props,
      answeredCategory: screen.getByText('Work at height').props,
      otherRow: screen.getByText('Falling objects').props,
      otherCategory: screen.getByText('Roof work').props,
    });
    const before = getRenderedProps();
    // A later updatedAt makes the wizard re-render around the step, as it does on a phone.
    draft.context.advanceTime(1000);

    await press('Applicable: Fall from an open edge', 'radio');
    await screen.findByRole('button', { name: 'Applicable, 1' });
    await expectStoredHazard(draft, { applicability: 'Applicable' });

    const after = getRenderedProps();
    expect(Object.keys(before).filter((part) => after[part] !== before[part])).toEqual([
      'answeredRow',
      'answeredCategory',
    ]);
  });
});

describe('Mark the rest N/A', () => {
  test('in a category, answers only that category', async () => {
    const draft = await openHeightCategory();
    const expected = (await listUnanswered(draft)).filter((hazard) => hazard.category !== 'height');

    await press('Mark the rest N/A in Work at height');

    await screen.findByRole('button', { name: 'Work at height, Not applicable' });
    expect(await listUnanswered(draft)).toEqual(expected);
  });

  test('Undo keeps an answer that was given by hand just before', async () => {
    const draft = await openHeightCategory();
    await press('N/A: Fall from an open edge', 'radio');
    await press('Mark the rest N/A in Work at height');

    await press('Undo');

    await screen.findByRole('button', { name: /^Work at height, \d+ unanswered/ });
    await expectStoredHazard(draft, { applicability: 'NA' });
  });

  test('for the whole list, states the count and changes nothing when cancelled', async () => {
    const draft = await arrangeDraft(APPLICABLE_OPEN_EDGE);
    await openRiskStep(draft.context);
    const unanswered = await listUnanswered(draft);

    await press('Mark the rest N/A');
    await screen.findByText(`Mark ${unanswered.length} hazards N/A?`);
    await press('Cancel');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull());
    expect(await listUnanswered(draft)).toEqual(unanswered);
  });

  test('for the whole list, leads to Review & approve in one more tap', async () => {
    await openRiskStep((await arrangeDraft(APPLICABLE_OPEN_EDGE)).context);
    await press('Mark the rest N/A');
    await press('Mark N/A');

    await press('Review & approve');

    expect(await screen.findByText(/Step 15 of 16/)).toBeOnTheScreen();
  });
});

test('a Draft offers a hazard that was added to the library later, as Unanswered', async () => {
  const draft = await arrangeDraft();
  const templateId = await saveCustomHazard(draft.context, null, buildHazardText());
  await openRiskStep(draft.context);

  await press('Add to this document');

  await waitFor(() => expect(screen.queryByText('Add to this document')).toBeNull());
  await expectStoredHazard(draft, { applicability: 'Unanswered' }, templateId);
});

describe('Add hazard', () => {
  test('starts from the text of a search with no results', async () => {
    await openRiskStep((await arrangeDraft()).context);
    await typeText('Search hazards', 'Xylophone ');

    await press('Add this hazard');

    expect(await screen.findByLabelText('Hazard title')).toHaveDisplayValue('Xylophone');
  });

  test('requires a title', async () => {
    await openRiskStep((await arrangeDraft()).context);
    await press('Add hazard');

    await press('Add and rate');

    expect(await screen.findByText('Enter a title for the hazard.')).toBeOnTheScreen();
  });

  test('flags a hazard that was added without controls', async () => {
    await openRiskStep((await arrangeDraft(APPLICABLE_OPEN_EDGE)).context);
    await press('Add hazard');
    await typeText('Hazard title', 'Nesting gulls');

    await press('Add and rate');
    await press('Done');

    expect(await screen.findByRole('button', { name: 'Nesting gulls, Not rated, Add controls' })).toBeOnTheScreen();
  });
});
