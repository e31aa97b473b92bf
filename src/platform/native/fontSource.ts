import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { type FontSource, PRINT_FONT_FILE_NAMES } from '../printing';

/** Gradle packages `assets/fonts/` as the APK's `fonts/` assets. Xcode copies each font to the root of the bundle. */
export const fontSource: FontSource = {
  readBase64(weight) {
    const fileName = PRINT_FONT_FILE_NAMES[weight];
    return Platform.OS === 'android'
      ? RNFS.readFileAssets(`fonts/${fileName}`, 'base64')
      : RNFS.readFile(`${RNFS.MainBundlePath}/${fileName}`, 'base64');
  },
};
