import Share from 'react-native-share';

import type { ShareSheet } from '../media';
import { fileStorage } from './fileStorage';
import { toFileUri } from './fileUri';

/** Android keeps one pending promise, so a second call would leave the first one unsettled. */
let isSheetOpen = false;

export const shareSheet: ShareSheet = {
  async shareFiles(files) {
    const [firstFile] = files;
    if (!firstFile) throw new Error('shareFiles requires at least one file');
    // Android silently omits a file that its FileProvider does not expose.
    const unexposedFile = files.find((file) => !file.path.startsWith(`${fileStorage.cacheDirectory}/`));
    if (unexposedFile) throw new Error(`path=${unexposedFile.path} is outside cacheDirectory`);
    if (isSheetOpen) throw new Error('shareFiles was called while the share sheet is open');

    // `urls` always sends ACTION_SEND_MULTIPLE, which fewer Android apps accept than ACTION_SEND.
    const content =
      files.length === 1
        ? { url: toFileUri(firstFile.path), type: firstFile.mime }
        : { urls: files.map((file) => toFileUri(file.path)) };
    isSheetOpen = true;
    try {
      // Android can report a completed share as cancelled.
      await Share.open({ ...content, failOnCancel: false });
    } finally {
      isSheetOpen = false;
    }
  },
};
