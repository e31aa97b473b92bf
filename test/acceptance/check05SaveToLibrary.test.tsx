import { screen } from '@testing-library/react-native';

import { arrangeDraft, openRiskStep } from '../support/hazardFlows';
import { press, restartApp, typeText } from '../support/renderApp';

test('check 5: a custom hazard saved to the library is a prompt in the next new document', async () => {
  const { context } = await arrangeDraft();
  await openRiskStep(context);
  await press('Add hazard');
  await typeText('Hazard title', 'Nesting gulls');
  await press('Save to library', 'switch');
  await press('Add and rate');
  await screen.findByText('Risk before controls');

  await restartApp(context);
  await press('New document');
  await typeText('Title', 'Gutter clearance');
  await typeText('Project name', 'Harbour Point');
  await press('Create');
  await press('Go to step');
  await press(/^Risk assessment, /);
  await typeText('Search hazards', 'nesting gulls');

  expect(await screen.findByRole('button', { name: 'Other, 1 unanswered' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Applicable: Nesting gulls' })).not.toBeChecked();
});
