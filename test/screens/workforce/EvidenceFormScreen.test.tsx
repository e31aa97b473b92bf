import { screen, waitFor } from '@testing-library/react-native';

import { listEvidence } from '@/database/evidence';
import { DeviceError } from '@/domain/errors';

import { SqlJsConnection } from '../../../dev/standIns/SqlJsConnection';
import { buildImage, buildPdfBytes, buildZipBytes, listDeviceFiles } from '../../support/fileSamples';
import { press, renderApp, restartApp, typeText } from '../../support/renderApp';
import { hasStoredFile, insertEvidence, insertWorker, startTestServices } from '../../support/services';
import { chooseDate, chooseFiles, openWorker } from '../../support/workforceFlows';

let context;
let worker;

beforeEach(async () => {
  context = await startTestServices();
  worker = await insertWorker(context);
});

const readEvidence = () => listEvidence(context.database, [worker.id]);

async function renderForm(buttonName = 'Add evidence') {
  await renderApp(context);
  await openWorker();
  await press(buttonName);
}

async function addPdf() {
  await chooseFiles(context, 'Add a photo or file');
  await screen.findByText('PDF · 2 KB');
}

async function saveForm() {
  await press('Save evidence');
  await screen.findByText('Evidence saved');
}

test('saves every field and a photo from the camera', async () => {
  await renderForm();
  context.filePicker.queueFiles([{ name: null, bytes: await buildImage().jpeg().toBuffer() }]);
  await press('Add a photo or file');
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Enlarge photo' });
  await press('Licence', 'radio');
  await typeText('Title', 'Forklift licence');
  await typeText('Number', 'FL-204');
  await chooseDate(context, 'Issue date', '2026-05-01');
  await chooseDate(context, 'Expiry date', '2029-05-01');
  await saveForm();

  expect(await readEvidence()).toMatchObject([
    {
      kind: 'Licence',
      title: 'Forklift licence',
      number: 'FL-204',
      issuedOn: '2026-05-01',
      expiresOn: '2029-05-01',
      mime: 'image/jpeg',
    },
  ]);
});

test('the saved file opens from the worker’s screen', async () => {
  await renderForm();
  await addPdf();
  await typeText('Title', 'First aid');
  await saveForm();
  await press(/^First aid/);
  await waitFor(() => expect(context.fileViewer.openedFiles).toMatchObject([{ title: 'First aid' }]));
});

test('requires a file', async () => {
  await renderForm();
  await typeText('Title', 'First aid');
  await press('Save evidence');
  expect(await screen.findByText('Add a photo or a file of this record.')).toBeOnTheScreen();
});

test('an expiry before the issue date gets a message and leaves no row or file', async () => {
  await renderForm();
  await addPdf();
  await typeText('Title', 'First aid');
  await chooseDate(context, 'Expiry date', '2026-04-30');
  await chooseDate(context, 'Issue date', '2026-05-01');
  await press('Save evidence');
  await screen.findByText('The expiry date cannot be before the issue date.');
  await press('Go back');
  await press('Discard');

  await waitFor(async () => expect(await listDeviceFiles(context)).toEqual([]));
  expect(await readEvidence()).toEqual([]);
});

test('a Word file gets a message and keeps the typed text', async () => {
  await renderForm();
  await typeText('Title', 'First aid');
  await chooseFiles(context, 'Add a photo or file', [{ name: 'a.docx', bytes: buildZipBytes('[Content_Types].xml') }]);
  await screen.findByText(/Save it as a PDF/);
  await press('OK');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('First aid');
});

test('a failed save keeps the form, so that saving again succeeds', async () => {
  await renderForm();
  await addPdf();
  await typeText('Title', 'First aid');
  jest.spyOn(SqlJsConnection.prototype, 'execute').mockRejectedValueOnce(new DeviceError('DiskFull', 'SQLITE_FULL'));
  await press('Save evidence');
  await screen.findByText(/out of storage/);
  await press('OK');
  await saveForm();

  const [{ filePath }] = await readEvidence();
  expect(await hasStoredFile(context, filePath)).toBe(true);
});

test('replacing the file leaves only the new one', async () => {
  await insertEvidence(context, worker.id, { title: 'First aid' });
  await renderForm('Edit First aid');
  await chooseFiles(context, 'Replace file', [{ name: 'renewed.pdf', bytes: buildPdfBytes(4096) }]);
  await screen.findByText('PDF · 4 KB');
  await saveForm();

  expect(await readEvidence()).toMatchObject([{ sizeBytes: 4096 }]);
  expect(await listDeviceFiles(context)).toHaveLength(1);
});

test('deletes evidence after a confirmation', async () => {
  await insertEvidence(context, worker.id, { title: 'First aid' });
  await renderForm('Edit First aid');
  await press('Delete evidence');
  await press('Delete');
  await screen.findByText('Evidence deleted');
  expect(await readEvidence()).toEqual([]);
});

test.each([
  [
    'camera permission is denied',
    'Take a photo',
    'Camera access is off',
    ({ permissions }) => permissions.setAnswer('camera', 'blocked'),
  ],
  [
    'photo permission is denied',
    'Choose from photos',
    'Photo access is off',
    ({ filePicker }) => filePicker.queueError(new DeviceError('PermissionDenied', 'Denied')),
  ],
  [
    'there is no camera',
    'Take a photo',
    'No camera available',
    ({ filePicker }) => filePicker.queueError(new DeviceError('CameraUnavailable', 'Absent')),
  ],
])('falls back to the file picker when %s', async (_description, sourceName, expectedNotice, arrangeFailure) => {
  arrangeFailure(context);
  context.filePicker.queueFiles([{ name: 'scan.pdf', bytes: buildPdfBytes() }]);
  await renderForm();
  await press('Add a photo or file');
  await press(sourceName);
  await screen.findByText(expectedNotice);
  await press('Choose a file');
  await screen.findByText('PDF · 2 KB');
  expect(context.filePicker.calls.at(-1).method).toBe('pickFiles');
});

describe('when the process ends while the camera is open', () => {
  async function restartDuringCamera() {
    const takePhoto = jest.spyOn(context.filePicker, 'takePhoto').mockReturnValueOnce(new Promise(() => undefined));
    await renderForm();
    await press('Licence', 'radio');
    await typeText('Title', 'Forklift licence');
    await chooseDate(context, 'Expiry date', '2029-05-01');
    await press('Add a photo or file');
    await press('Take a photo');
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
    await restartApp(context);
    await screen.findByText(/Your details are still here/);
  }

  test('the half-filled form comes back and can be saved', async () => {
    await restartDuringCamera();
    await addPdf();
    await saveForm();
    expect(await readEvidence()).toMatchObject([
      { kind: 'Licence', title: 'Forklift licence', expiresOn: '2029-05-01' },
    ]);
  });

  test('a discarded form does not come back again', async () => {
    await restartDuringCamera();
    await press('Go back');
    await press('Discard');
    await screen.findByRole('button', { name: 'Edit worker' });
    await restartApp(context);
    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});

test('the form does not come back once its picker has returned', async () => {
  await renderForm();
  await addPdf();
  await restartApp(context);
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
