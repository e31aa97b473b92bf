import { screen } from '@testing-library/react-native';

import { LIGHT_TONES } from '@/theme/colors';

import { arrangeDraft, expectStoredHazard, openRiskStep } from '../support/hazardFlows';
import { press } from '../support/renderApp';

test('check 3: likelihood 4 and severity 4 show the rating 16 High in orange', async () => {
  const draft = await arrangeDraft();
  await openRiskStep(draft.context);
  await press(/^Work at height, /);
  await press('Applicable: Fall from an open edge', 'radio');
  await press('Fall from an open edge, Not rated');

  await press(/^Likelihood before controls: 4/, 'radio');
  await press(/^Severity before controls: 4/, 'radio');

  let badge = await screen.findByText('16 High');
  while (badge.type !== 'View') badge = badge.parent;
  expect(badge).toHaveStyle({ backgroundColor: LIGHT_TONES.high.background });
  await expectStoredHazard(draft, { likelihood: 4, severity: 4 });
});
