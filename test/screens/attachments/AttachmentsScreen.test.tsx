import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { insertRows } from '@/database/insertRows';
import { DeviceError } from '@/domain/errors';
import { addAttachments } from '@/services/attachments/addAttachments';
import { approveDocument } from '@/services/documents/changeStatus';
import { resolveStoredPath } from '@/services/files/paths';
import { startServices } from '@/services/startServices';

import { buildSubstance } from '../../support/builders';
import { buildImage, buildPdfBytes, buildZipBytes } from '../../support/fileSamples';
import { press, renderApp, typeText } from '../../support/renderApp';
import { createApprovableDraft, insertAttachment, readContent, startTestServices } from '../../support/services';
import { chooseFiles, openAttachments } from '../../support/workforceFlows';

let context;
let documentId;

beforeEach(async () => {
  context = await startTestServices();
  documentId = await createApprovableDraft(context);
});

const readAttachments = async () => (await readContent(context, documentId)).attachments;

async function renderAttachments() {
  await renderApp(context);
  await openAttachments();
}

async function chooseMenuAction(actionName) {
  await renderAttachments();
  await press('More actions for Primer SDS');
  await press(actionName);
}

describe('editing', () => {
  test('adds several files to the chosen category', async () => {
    await renderAttachments();
    await press('Add files');
    await chooseFiles(context, /^PAT records/, [
      { name: 'Drill.pdf', bytes: buildPdfBytes() },
      { name: 'Leads.zip', bytes: buildZipBytes() },
    ]);
    await screen.findByText('Leads');
    expect(await readAttachments()).toMatchObject([
      { title: 'Drill', category: 'PAT' },
      { title: 'Leads', category: 'PAT' },
    ]);
  });

  test('names the bad file among several', async () => {
    await renderAttachments();
    await chooseFiles(context, 'Add to Other', [
      { name: 'Permit.pdf', bytes: new Uint8Array() },
      { name: 'Plan.pdf', bytes: buildPdfBytes() },
    ]);
    await screen.findByText('1 of 2 files not added');
    expect(screen.getByText(/Permit\.pdf\sThis file is empty/)).toBeOnTheScreen();
  });

  test('renames a file', async () => {
    await insertAttachment(context, documentId);
    await chooseMenuAction('Rename');
    await typeText('Name', 'Bitumen primer');
    await press('Save');
    expect(await screen.findByRole('button', { name: 'More actions for Bitumen primer' })).toBeOnTheScreen();
  });

  test('changes the category of a file', async () => {
    await insertAttachment(context, documentId);
    await chooseMenuAction('Change category');
    await press(/^COSHH/);
    await screen.findByText('Moved to COSHH / chemical');
    expect(await readAttachments()).toMatchObject([{ category: 'COSHH' }]);
  });

  test('removes a file after a confirmation', async () => {
    await insertAttachment(context, documentId);
    await chooseMenuAction('Remove');
    await screen.findByText('Remove “Primer SDS”?');
    await press('Remove');
    await waitFor(async () => expect(await readAttachments()).toEqual([]));
  });

  test('names the substance that would lose its Safety Data Sheet', async () => {
    const { id } = await insertAttachment(context, documentId);
    await insertRows(context.database, 'substances', [buildSubstance({ documentId, sdsAttachmentId: id })]);
    await chooseMenuAction('Remove');
    expect(await screen.findByText(/no longer be the Safety Data Sheet for Bitumen primer/)).toBeOnTheScreen();
  });

  test('is not offered on an Approved document', async () => {
    await insertAttachment(context, documentId);
    await approveDocument(context, documentId);
    await renderAttachments();
    await screen.findByText('Primer SDS');
    expect(screen.queryAllByRole('button', { name: /^(Add|More actions for)/ })).toEqual([]);
  });
});

describe('opening', () => {
  async function openAttachment() {
    await renderAttachments();
    await press(/^Primer SDS/);
  }

  async function expectViewedBytes(bytes) {
    await waitFor(() => expect(context.fileViewer.openedFiles).toHaveLength(1));
    expect(bytes.equals(context.fileViewer.openedFiles[0].bytes)).toBe(true);
  }

  test('a PDF opens after its original has been deleted', async () => {
    const { fileStorage } = context;
    const originalPath = await fileStorage.createTemporaryFile('pdf', buildPdfBytes());
    const copyTo = (targetPath) => fileStorage.copyFile(originalPath, targetPath);
    await addAttachments(context, documentId, 'SDS', [{ name: 'Primer SDS.pdf', sizeBytes: null, copyTo }]);
    await fileStorage.remove(originalPath);
    await openAttachment();
    await expectViewedBytes(buildPdfBytes());
  });

  test('a PDF opens after the sandbox has moved', async () => {
    await renderAttachments();
    await chooseFiles(context, 'Add to Other', [{ name: 'Primer SDS.pdf', bytes: buildPdfBytes() }]);
    await screen.findByRole('button', { name: /^Primer SDS/ });
    screen.unmount();
    await context.killProcess();
    context = await startServices(context.clone({ sandboxDirectory: '/moved' }));
    await openAttachment();
    await expectViewedBytes(buildPdfBytes());
  });

  test('a missing file is explained', async () => {
    const { filePath } = await insertAttachment(context, documentId);
    await context.fileStorage.remove(resolveStoredPath(context.fileStorage, filePath));
    await openAttachment();
    expect(await screen.findByText(/“Primer SDS” is no longer on this phone/)).toBeOnTheScreen();
  });

  test('a PDF is offered for sharing when no app can open it', async () => {
    await insertAttachment(context, documentId);
    jest.spyOn(context.fileViewer, 'openFile').mockRejectedValueOnce(new DeviceError('NoViewer', 'No handler'));
    await openAttachment();
    await screen.findByText(/No app on this phone can open this file/);
    await press('Share');
    await waitFor(() => expect(context.shareSheet.shares).toMatchObject([[{ name: 'Primer SDS.pdf' }]]));
  });

  test('a ZIP file is offered for sharing', async () => {
    await insertAttachment(context, documentId, { mime: 'application/zip', bytes: buildZipBytes() });
    await openAttachment();
    await press('Share');
    await waitFor(() => expect(context.shareSheet.shares).toMatchObject([[{ name: 'Primer SDS.zip' }]]));
  });

  test('an image opens in the app, where a double tap zooms in', async () => {
    jest.spyOn(Image, 'getSize').mockImplementationOnce((_uri, onSuccess) => onSuccess(80, 40));
    await insertAttachment(context, documentId, { mime: 'image/jpeg', bytes: await buildImage().jpeg().toBuffer() });
    await openAttachment();
    const image = await screen.findByRole('img', { name: 'Primer SDS' });

    const touch = { pageX: 100, pageY: 200, locationX: 100, locationY: 100 };
    for (const timestamp of [1000, 1200]) {
      fireEvent(image, 'responderGrant', { nativeEvent: { ...touch, touches: [touch], timestamp } });
      fireEvent(image, 'responderRelease', { nativeEvent: { ...touch, touches: [], timestamp } });
    }

    expect(await screen.findByRole('button', { name: 'Fit to screen' })).toBeOnTheScreen();
  });
});
