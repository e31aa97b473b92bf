import { screen, waitFor } from '@testing-library/react-native';

import { openDocument, press } from './renderApp';

/** Covers launching Chromium on a busy machine. */
const PRINT_WAIT_OPTIONS = { timeout: 90_000 };

/** From Home, opens the package builder. */
export async function openSharePackage(title) {
  await openDocument(title);
  await press('Share package');
}

/** Resolves with the files of the first share. */
export async function waitForSharedFiles({ shareSheet }) {
  await waitFor(() => expect(shareSheet.shares).toHaveLength(1), PRINT_WAIT_OPTIONS);
  return shareSheet.shares[0];
}

/** Resolves with the first file that the viewer opens. */
export async function waitForViewedFile({ fileViewer }) {
  await waitFor(() => expect(fileViewer.openedFiles).toHaveLength(1), PRINT_WAIT_OPTIONS);
  return fileViewer.openedFiles[0];
}

/** From a document's overview, generates the PDF and resolves with the file that "View" opens. */
export async function generateAndViewPdf(context) {
  await press('Generate PDF');
  await screen.findByText('PDF ready', {}, PRINT_WAIT_OPTIONS);
  await press('View');
  return waitForViewedFile(context);
}
