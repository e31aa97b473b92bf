import { screen } from '@testing-library/react-native';

import { updateContentFields } from '@/services/documents/editFields';
import { addMethodSteps } from '@/services/documents/editMethodSteps';

import { press } from '../../support/renderApp';
import { openDraftStep } from '../../support/wizard';

async function followWarning(message, arrange) {
  await openDraftStep('Review & approve', arrange);
  await press(/^\d+ warnings/);
  await press(message);
}

describe('a link to a field', () => {
  it('opens the collapsed card that holds a document field', async () => {
    await followWarning(/who monitors/, (context, documentId) =>
      updateContentFields(context, documentId, { type: 'SWMS' }),
    );

    expect(await screen.findByLabelText('Who ensures compliance')).toBeOnTheScreen();
  });

  it('opens a method step for editing', async () => {
    await followWarning(/TBC/, (context, documentId) =>
      addMethodSteps(context, documentId, ['Fence off', 'Depth TBC']),
    );

    expect(await screen.findByLabelText('Step 2')).toHaveDisplayValue('Depth TBC');
  });
});
