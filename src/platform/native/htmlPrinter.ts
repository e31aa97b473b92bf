import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { HtmlPrinter } from '../printing';
import { toFilePath } from './fileUri';
import { mapDiskFullError } from './nativeErrors';

const ZERO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

export const htmlPrinter: HtmlPrinter = {
  engine: Platform.OS === 'ios' ? 'webkit' : 'chromium',

  async printToFile(request) {
    // Without `textZoom`, Android applies the phone's font size setting to the document.
    const { uri } = await mapDiskFullError(() =>
      printToFileAsync({ ...request, margins: ZERO_MARGINS, textZoom: 100 }),
    );
    return toFilePath(uri);
  },
};
