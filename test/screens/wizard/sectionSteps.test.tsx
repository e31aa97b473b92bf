import { fireEvent, screen } from '@testing-library/react-native';

import { SECTION_GUIDANCE } from '@/content/sectionGuidance';

import { press, typeText } from '../../support/renderApp';
import { expectStoredContent, openDraftStep } from '../../support/wizard';

const PERMITS_LABEL = 'Permits and approvals';

describe('a text step', () => {
  it('appends a suggested line to text that is not saved yet', async () => {
    const [line] = SECTION_GUIDANCE.permits.suggestions;
    await openDraftStep('Permits');
    const suggestion = screen.getByRole('button', { name: `Add: ${line}` });

    fireEvent.changeText(screen.getByLabelText(PERMITS_LABEL), 'Roof permit');
    fireEvent.press(suggestion);

    expect(await screen.findByDisplayValue(`Roof permit\n${line}`)).toBeOnTheScreen();
  });

  it('hides the field when not applicable', async () => {
    await openDraftStep('Permits');

    await press('Not applicable', 'switch');

    expect(screen.queryByLabelText(PERMITS_LABEL)).toBeNull();
  });

  it('keeps the text while not applicable', async () => {
    const draft = await openDraftStep('Permits');
    await typeText(PERMITS_LABEL, 'Roof permit');
    await press('Not applicable', 'switch');
    await expectStoredContent(draft, { sections: { permits: { notApplicable: true } } });

    await press('Not applicable', 'switch');

    expect(await screen.findByLabelText(PERMITS_LABEL)).toHaveDisplayValue('Roof permit');
  });
});

describe('Tools & equipment step', () => {
  it('saves ticked PPE while the section is not applicable', async () => {
    const draft = await openDraftStep('Tools & equipment');
    await press('Not applicable', 'switch');

    await press('Gloves', 'checkbox');
    await press('Hard hat', 'checkbox');

    await expectStoredContent(draft, { document: { ppe: ['gloves', 'hardHat'] } });
  });

  it('adds a custom PPE item', async () => {
    const draft = await openDraftStep('Tools & equipment');

    await press('Add other PPE');
    await typeText('Item', 'Chainsaw trousers');
    await press('Add');

    await expectStoredContent(draft, { document: { customPpe: ['Chainsaw trousers'] } });
  });
});

describe('Emergency step', () => {
  it('shows the region’s number for the author to check', async () => {
    await openDraftStep('Emergency');

    expect(screen.getByLabelText('Emergency number')).toHaveDisplayValue('999');
  });

  it('saves the rescue plan', async () => {
    const draft = await openDraftStep('Emergency');

    await press(/^Rescue,/);
    await typeText('Rescue plan', 'Lower by rope');

    await expectStoredContent(draft, { document: { rescuePlan: 'Lower by rope' } });
  });
});
