import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPdfBytes } from './fileSamples';
import { openDocument, press } from './renderApp';

export async function openWorkforce() {
  await press(/^Workforce/, 'tab');
}

export async function openWorker(name = 'Dana Okafor') {
  await openWorkforce();
  await press(new RegExp(name));
  await screen.findByRole('button', { name: 'Edit worker' });
}

export async function openAttachments() {
  await openDocument();
  await press(/^Attachments/);
}

/** Presses the button named `buttonName`, then picks `files` with the file picker. */
export async function chooseFiles(context, buttonName, files = [{ name: 'scan.pdf', bytes: buildPdfBytes() }]) {
  context.filePicker.queueFiles(files);
  await press(buttonName);
  await press(/Choose from files/);
}

export async function chooseDate({ datePicker }, label, date) {
  await press(label);
  await waitFor(() => expect(datePicker.isOpen()).toBe(true));
  act(() => datePicker.selectDate(date));
  await press('Done');
  await waitFor(() => expect(datePicker.isOpen()).toBe(false));
}
