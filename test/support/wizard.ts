import { screen, waitFor } from '@testing-library/react-native';

import { openStep, press, renderApp } from './renderApp';
import { createDraft, readContent, startTestServices } from './services';

/** Opens a new Draft at the step with `stepLabel`. `arrange(context, documentId)` runs before the app starts. */
export async function openDraftStep(stepLabel, arrange = async () => undefined) {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  await arrange(context, documentId);
  await renderApp(context);
  await openStep(stepLabel);
  return { context, documentId };
}

/** Within the wizard, opens the step with `stepLabel` from the step list. */
export async function goToStep(stepLabel) {
  await press('Go to step');
  await press(new RegExp(`^${stepLabel},`));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).toBeNull());
}

/** Waits until the stored content of the document matches `expectedContent`. */
export function expectStoredContent({ context, documentId }, expectedContent) {
  return waitFor(async () => expect(await readContent(context, documentId)).toMatchObject(expectedContent));
}
