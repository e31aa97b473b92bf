import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { openDocument, openStep, press, renderApp } from '../support/renderApp';
import { createApprovableDraft, insertEvidence, insertWorker, startTestServices } from '../support/services';

function getText(element) {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

function isAccessibleHost(element) {
  return typeof element.type === 'string' && element.props.accessible === true;
}

/** VoiceOver treats an accessible view as one element, so it cannot reach a control inside it. */
function hasAccessibleAncestor({ parent }) {
  return parent !== null && (isAccessibleHost(parent) || hasAccessibleAncestor(parent));
}

function describeControl(element) {
  const { role, accessibilityLabel, 'aria-label': ariaLabel } = element.props;
  return { role, name: ariaLabel ?? accessibilityLabel ?? getText(element), isNested: hasAccessibleAncestor(element) };
}

function listControls() {
  return screen.UNSAFE_root.findAll(
    (element) => isAccessibleHost(element) && element.props.onClick && !isHiddenFromAccessibility(element),
  ).map(describeControl);
}

async function openFromTab(tabName, buttonName) {
  await press(tabName, 'tab');
  await press(buttonName);
}

it.each([
  ['Home', async () => undefined, /Roof repair/],
  ['New document', () => press('New document'), 'Create'],
  ['the overview', () => openDocument(), 'Share package'],
  ['the Project step', () => openStep('Project'), 'Start date'],
  ['the Risk assessment step', () => openStep('Risk assessment'), 'Add hazard'],
  ['the Review step', () => openStep('Review & approve'), 'Approve'],
  ['a worker', () => openFromTab('Workforce', /record/), 'Add evidence'],
  ['Hazard library', () => press('Hazard library', 'tab'), 'New hazard'],
  ['Settings', () => press('Settings', 'tab'), /^Privacy/],
])('every control on %s has a role and a name, and can be reached', async (_name, openScreen, expectedButtonName) => {
  const context = await startTestServices();
  await createApprovableDraft(context);
  await insertEvidence(context, (await insertWorker(context)).id);
  await renderApp(context);

  await openScreen();
  await screen.findByRole('button', { name: expectedButtonName });

  const controls = listControls();
  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, name, isNested }) => !role || !name || isNested)).toEqual([]);
});
