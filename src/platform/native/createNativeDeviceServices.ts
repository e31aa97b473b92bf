import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { DeviceServices } from '../DeviceServices';
import { datePicker } from './datePicker';
import { createDictation } from './dictation';
import { fileSaver, pickFiles } from './documentPicker';
import { fileStorage } from './fileStorage';
import { fileViewer } from './fileViewer';
import { fontSource } from './fontSource';
import { haptics } from './haptics';
import { htmlPrinter } from './htmlPrinter';
import { imageConverter } from './imageConverter';
import { permissions } from './permissions';
import { pickPhotos, takePhoto } from './photoPicker';
import { shareSheet } from './shareSheet';
import { openSqlConnection } from './sqlConnection';
import { zipArchiver } from './zipArchiver';

export function createNativeDeviceServices(): DeviceServices {
  return {
    openSqlConnection,
    fileStorage,
    settingsStorage: AsyncStorage,
    htmlPrinter,
    fontSource,
    filePicker: { pickFiles, pickPhotos, takePhoto },
    fileSaver,
    fileViewer,
    imageConverter,
    shareSheet,
    zipArchiver,
    permissions,
    dictation: createDictation(),
    datePicker,
    haptics,
    locale: { regionCode: getLocales()[0].regionCode },
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
  };
}
