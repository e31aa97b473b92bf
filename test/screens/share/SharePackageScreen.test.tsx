import { screen, waitFor } from '@testing-library/react-native';

import { listSharePresets } from '@/database/sharePresets';
import { resolveStoredPath } from '@/services/files/paths';
import { saveSharePreset } from '@/services/share/editSharePresets';

import { buildPdfBytes } from '../../support/fileSamples';
import { press, renderApp, typeText } from '../../support/renderApp';
import { createDraft, insertAttachment, startTestServices } from '../../support/services';
import { openSharePackage, waitForSharedFiles } from '../../support/shareFlows';
import { insertLinkedEvidence } from '../../support/sharing';
import { chooseFiles } from '../../support/workforceFlows';

const PDF_NAME = 'DOC-0001-v1 Roof repair.pdf';
const PAT_PRESET = { name: 'Tools', includePdf: false, includeEvidence: false, categories: ['PAT'] };

async function arrangeDocument({ evidence = [], attachments = [] } = {}) {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  await insertLinkedEvidence(context, documentId, evidence);
  for (const overrides of attachments) await insertAttachment(context, documentId, overrides);
  return context;
}

async function openBuilder(context) {
  await renderApp(context);
  await openSharePackage();
  await screen.findByText(/^\d+ pages? · /);
  return context;
}

async function waitForSharedNames(context) {
  return (await waitForSharedFiles(context)).map(({ name }) => name);
}

describe('selection', () => {
  test('shares everything by default', async () => {
    const context = await openBuilder(await arrangeDocument({ evidence: [{ title: 'Card' }], attachments: [{}] }));

    await press('Share');

    expect(await waitForSharedNames(context)).toEqual([PDF_NAME, 'Dana Okafor - Card.pdf', 'SDS - Primer SDS.pdf']);
  });

  test('leaves out unticked evidence', async () => {
    const context = await openBuilder(await arrangeDocument({ evidence: [{ title: 'Card' }, { title: 'Licence' }] }));

    await press(/^Card/, 'checkbox');
    await press('Share');

    expect(await waitForSharedNames(context)).toEqual([PDF_NAME, 'Dana Okafor - Licence.pdf']);
  });

  test('unticks all evidence at once', async () => {
    const context = await openBuilder(await arrangeDocument({ evidence: [{}, {}, {}] }));

    await press('Clear all evidence');
    await press('Share');

    expect(await waitForSharedNames(context)).toEqual([PDF_NAME]);
  });

  test('totals the selected files', async () => {
    const attachments = [{ bytes: Buffer.alloc(100 * 1024) }, { bytes: Buffer.alloc(200 * 1024) }];
    await openBuilder(await arrangeDocument({ attachments }));

    await press('Chemical only');

    expect(await screen.findByText('300 KB in total')).toBeOnTheScreen();
  });

  test('disables Share when a preset matches no file', async () => {
    await openBuilder(await arrangeDocument());

    await press('Evidence only');

    await screen.findByText('This document has no files for “Evidence only”.');
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});

describe('warnings', () => {
  test('counts expired evidence', async () => {
    await openBuilder(await arrangeDocument({ evidence: [{ expiresOn: '2027-01-09' }] }));
    expect(screen.getByText('This package includes 1 expired record.')).toBeOnTheScreen();
  });

  test('reports a package over 100 MB', async () => {
    const context = await arrangeDocument({ attachments: [{}, {}, {}, {}, {}] });
    const sizeBytes = 21 * 1024 * 1024;
    await context.database.updateTable('attachments').set({ sizeBytes }).execute();

    await openBuilder(context);

    expect(screen.getByText(/This package is over 100 MB/)).toBeOnTheScreen();
  });

  test('names a missing file before sharing the rest', async () => {
    const context = await arrangeDocument({ attachments: [{ title: 'Lost', filePath: 'files/lost.pdf' }] });
    await context.fileStorage.remove(resolveStoredPath(context.fileStorage, 'files/lost.pdf'));
    await openBuilder(context);

    await press('Share');
    await screen.findByText(/• SDS - Lost/);
    await press('Share the rest');

    expect(await waitForSharedNames(context)).toEqual([PDF_NAME]);
  });
});

describe('formats', () => {
  test('shares one ZIP', async () => {
    const context = await openBuilder(await arrangeDocument({ attachments: [{}] }));

    await press('One ZIP', 'radio');
    await press('Share');

    expect(await waitForSharedNames(context)).toEqual(['DOC-0001-v1 Roof repair.zip']);
  });

  test('names a file that one PDF cannot hold, and sends it alongside', async () => {
    const attachments = [{ title: 'Drawings', category: 'Other', mime: 'application/zip' }];
    const context = await openBuilder(await arrangeDocument({ attachments }));

    await press('One PDF', 'radio');
    await press('Share');
    await screen.findByText(/• Drawings/);
    await press('Share all');

    expect(await waitForSharedNames(context)).toEqual(['DOC-0001-v1 Package - Roof repair.pdf', 'Drawings.zip']);
  });
});

describe('document PDF', () => {
  test('is printed once for both its size and the share', async () => {
    const context = await openBuilder(await arrangeDocument());

    await press('Share');
    await waitForSharedFiles(context);

    expect(context.htmlPrinter.requests).toHaveLength(1);
  });

  test('is generated again after a file is attached while the builder is open', async () => {
    const context = await openBuilder(await arrangeDocument());
    await press(/^No attachments/);
    await chooseFiles(context, 'Add to Other', [{ name: 'Site plan.pdf', bytes: buildPdfBytes() }]);
    await screen.findByText('Site plan');
    await press('Go back');

    await press('Share');
    await waitForSharedFiles(context);

    expect(context.htmlPrinter.requests.at(-1).html).toContain('Site plan');
  });

  test('is generated again after the OS clears the cache', async () => {
    const context = await openBuilder(await arrangeDocument());
    await context.fileStorage.remove(`${context.fileStorage.cacheDirectory}/temporary`);

    await press('Share');

    expect(await waitForSharedNames(context)).toEqual([PDF_NAME]);
  });

  test('is generated by Share after the first attempt failed', async () => {
    const context = await arrangeDocument();
    const printToFile = jest.spyOn(context.htmlPrinter, 'printToFile').mockRejectedValue(new Error('Print failed'));
    await renderApp(context);
    await openSharePackage();
    await screen.findByText(/Not made yet/);
    printToFile.mockRestore();

    await press('Share');

    expect(await waitForSharedNames(context)).toEqual([PDF_NAME]);
  });
});

describe('saved presets', () => {
  async function savePreset(name) {
    await press('Save as a preset');
    await typeText('Preset name', name);
    await press('Save');
    await screen.findByText(/^Preset saved/);
  }

  test('saves the current selection', async () => {
    const context = await openBuilder(await arrangeDocument({ attachments: [{ category: 'PAT' }] }));

    await press(/^Document PDF/, 'checkbox');
    await savePreset('Tools');

    expect(await listSharePresets(context.database)).toMatchObject([PAT_PRESET]);
  });

  test('saving does not tick evidence that the user left out', async () => {
    await openBuilder(await arrangeDocument({ evidence: [{ title: 'Card' }, { title: 'Licence' }] }));

    await press(/^Card/, 'checkbox');
    await savePreset('Client');

    expect(screen.getByRole('checkbox', { name: /^Card/ })).not.toBeChecked();
  });

  test('applies a saved preset', async () => {
    const context = await arrangeDocument({ attachments: [{ category: 'PAT', title: 'Drill' }, {}] });
    await saveSharePreset(context, PAT_PRESET);
    await openBuilder(context);

    await press('Tools');
    await press('Share');

    expect(await waitForSharedNames(context)).toEqual(['PAT - Drill.pdf']);
  });

  test('deletes a saved preset', async () => {
    const context = await arrangeDocument();
    await saveSharePreset(context, PAT_PRESET);
    await openBuilder(context);

    await press('Tools');
    await press('Delete this preset');
    await press('Delete');

    await waitFor(async () => expect(await listSharePresets(context.database)).toEqual([]));
  });
});
