import type { DeviceServices } from '@/platform/DeviceServices';

import { createFileStorage } from '../standIns/fileStorage';
import { createHtmlPrinter } from '../standIns/htmlPrinter';
import { createScriptedPermissions } from '../standIns/permissions';
import { createZipArchiver } from '../standIns/zipArchiver';
import { createCanvasImageConverter } from './canvasImageConverter';
import { createDownloader, createFileInputPicker } from './fileDialogs';
import { InlineCalendar } from './InlineCalendar';
import { openOpfsSqlConnection } from './openOpfsSqlConnection';
import { opfsFileBackend } from './opfsFileBackend';
import { printOnServer, servedFontSource } from './printing';
import { createSampleDictation } from './sampleDictation';

export async function createBrowserDeviceServices(fileBackend = opfsFileBackend): Promise<DeviceServices> {
  const fileStorage = createFileStorage(fileBackend, '/sandbox');
  await fileStorage.createDirectory(fileStorage.cacheDirectory);
  const downloader = createDownloader(fileStorage);

  return {
    openSqlConnection: () => openOpfsSqlConnection(fileStorage),
    fileStorage,
    settingsStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    htmlPrinter: createHtmlPrinter(fileStorage, printOnServer),
    fontSource: servedFontSource,
    filePicker: createFileInputPicker(fileStorage),
    fileSaver: downloader,
    fileViewer: downloader,
    imageConverter: createCanvasImageConverter(fileStorage),
    shareSheet: downloader,
    zipArchiver: createZipArchiver(fileStorage),
    permissions: createScriptedPermissions(),
    dictation: createSampleDictation(),
    datePicker: { presentation: 'inline', Component: InlineCalendar },
    haptics: { playFeedback: () => undefined },
    locale: { regionCode: new Intl.Locale(navigator.language).region ?? null },
    getCurrentTime: () => new Date(),
    generateId: () => crypto.randomUUID(),
  };
}
