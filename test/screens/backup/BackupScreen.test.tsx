import { screen, waitFor } from '@testing-library/react-native';

import { getAppState } from '@/database/appState';

import { exportArchive } from '../../support/backups';
import { listCacheFiles, queryRows, readTables } from '../../support/deviceState';
import { arrangePopulatedDevice } from '../../support/populatedDevice';
import { press, renderApp } from '../../support/renderApp';
import { createDraft, insertAttachment, startTestServices } from '../../support/services';

async function arrangeOneDocument() {
  const context = await startTestServices();
  const attachment = await insertAttachment(context, await createDraft(context, { title: 'Chimney repointing' }));
  return { context, attachment };
}

async function openBackupScreen(context) {
  await renderApp(context);
  await press(/Settings/, 'tab');
  await press(/Backup and restore/);
  await screen.findByText(/^Last export:/);
}

async function openReview() {
  const { context } = await arrangeOneDocument();
  const bytes = await exportArchive((await arrangePopulatedDevice()).context);
  await openBackupScreen(context);
  context.filePicker.queueFiles([{ name: 'backup.zip', bytes }]);
  await press(/Import a backup/);
  await screen.findByRole('button', { name: 'Replace all data' });
  return context;
}

async function readTitles(context) {
  return (await readTables(context)).documents.map(({ title }) => title);
}

describe('export', () => {
  it('shows the last export date after a confirmed save', async () => {
    await openBackupScreen((await arrangeOneDocument()).context);

    await press('Export backup');
    await press(/Save to files/);

    expect(await screen.findByText('Last export: 10 Jan 2027, 09:00')).toBeOnTheScreen();
  });

  it('shares the file without counting it as an export', async () => {
    const { context } = await arrangeOneDocument();
    await openBackupScreen(context);

    await press('Export backup');
    await press(/^Share/);

    await waitFor(() =>
      expect(context.shareSheet.shares).toMatchObject([[{ name: 'SiteMethod backup 2027-01-10.zip' }]]),
    );
    expect((await getAppState(context.database)).lastExportedAt).toBeNull();
  });

  it('says when the save was cancelled', async () => {
    const { context } = await arrangeOneDocument();
    await openBackupScreen(context);
    context.fileSaver.cancelNextSave();

    await press('Export backup');
    await press(/Save to files/);

    expect(await screen.findByText('The backup was not saved')).toBeOnTheScreen();
  });

  it('names a missing file', async () => {
    const { context, attachment } = await arrangeOneDocument();
    await context.fileStorage.remove(`${context.fileStorage.dataDirectory}/${attachment.filePath}`);
    await openBackupScreen(context);

    await press('Export backup');

    expect(await screen.findByText(/Primer SDS \(DOC-0001-v1\)/)).toBeOnTheScreen();
  });

  it('says how much space to free', async () => {
    const { context } = await arrangeOneDocument();
    await openBackupScreen(context);
    context.fileStorage.setFreeBytes(0);

    await press('Export backup');

    expect(await screen.findByText(/Free up at least [\d.]+ MB/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('shows what the backup holds beside what it replaces', async () => {
    await openReview();

    expect(screen.getByLabelText('Documents: 1 on this phone, 4 in the backup')).toBeOnTheScreen();
  });

  it('shows the restored documents on Home after confirmation', async () => {
    await openReview();

    await press('Replace all data');
    await press('Replace');
    await screen.findByText('Backup restored');
    await press('Go back');
    await press(/^Documents/, 'tab');

    expect(await screen.findByText('Gutter cleaning')).toBeOnTheScreen();
    expect(screen.queryByText('Chimney repointing')).toBeNull();
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const context = await openReview();

    await press('Replace all data');
    await press('Cancel');
    await waitFor(() => expect(screen.queryByText('Replace all data?')).toBeNull());

    expect(await readTitles(context)).toEqual(['Chimney repointing']);
  });

  it('exports current data first, and stays on the review', async () => {
    const context = await openReview();

    await press('Export current data first');
    await press(/Save to files/);
    await screen.findByText('Backup saved');

    expect(context.fileSaver.savedFiles).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Replace all data' })).toBeOnTheScreen();
  });

  it('removes the staged files when the user goes back', async () => {
    const context = await openReview();

    await press('Go back');

    await waitFor(async () => expect(await listCacheFiles(context)).toEqual([]));
  });

  it('explains a rejected file', async () => {
    const { context } = await arrangeOneDocument();
    await openBackupScreen(context);
    context.filePicker.queueFiles([{ name: 'notes.zip', bytes: Buffer.from('Notes') }]);

    await press(/Import a backup/);

    expect(await screen.findByText(/not a ZIP file.*Nothing on this phone has changed/)).toBeOnTheScreen();
  });

  it('reports a restore that fails', async () => {
    const context = await openReview();
    await queryRows(context, "CREATE TRIGGER failure BEFORE INSERT ON workers BEGIN SELECT RAISE(ABORT, 'I/O'); END");

    await press('Replace all data');
    await press('Replace');

    expect(await screen.findByText('Could not restore the backup')).toBeOnTheScreen();
    expect(await readTitles(context)).toEqual(['Chimney repointing']);
  });
});
