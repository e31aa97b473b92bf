import { errorCodes, viewDocument } from '@react-native-documents/viewer';

import { DeviceError } from '@/domain/errors';

import type { FileViewer } from '../media';
import { toFileUri } from './fileUri';
import { hasErrorCode } from './nativeErrors';

export const fileViewer: FileViewer = {
  async openFile({ path, mime, title }) {
    try {
      await viewDocument({ uri: toFileUri(path), mimeType: mime, headerTitle: title });
    } catch (error) {
      if (!hasErrorCode(error, errorCodes.UNABLE_TO_OPEN_FILE_TYPE)) throw error;
      throw new DeviceError('NoViewer', `No installed app opens mime=${mime}`, { cause: error });
    }
  },
};
