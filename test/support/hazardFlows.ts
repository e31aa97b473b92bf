import { waitFor } from '@testing-library/react-native';

import { updateHazard } from '@/services/documents/editHazards';

import { openStep, press, renderApp } from './renderApp';
import { createDraft, OPEN_EDGE_ID, readHazard, startTestServices } from './services';

const OPEN_EDGE_TITLE = 'Fall from an open edge';
export const FALLING_OBJECTS_ID = 'height.falling-objects';

/** Starts services with one Draft. `changesById` maps a hazard ID to the fields to change. */
export async function arrangeDraft(changesById = {}) {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  for (const [id, changes] of Object.entries(changesById)) await updateHazard(context, { documentId, id }, changes);
  return { context, documentId };
}

export async function openRiskStep(context) {
  await renderApp(context);
  await openStep('Risk assessment');
}

export async function openHazardEditor(context, title = OPEN_EDGE_TITLE) {
  await openRiskStep(context);
  await press(new RegExp(`^${title}, `));
}

/** Waits until the stored hazard has `expectedFields`. */
export function expectStoredHazard({ context, documentId }, expectedFields, hazardId = OPEN_EDGE_ID) {
  return waitFor(async () => expect(await readHazard(context, documentId, hazardId)).toMatchObject(expectedFields));
}
