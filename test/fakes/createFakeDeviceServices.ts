import type { DeviceServices } from '@/platform/DeviceServices';

import { createScriptedPermissions } from '../../dev/standIns/permissions';
import { createZipArchiver } from '../../dev/standIns/zipArchiver';
import {
  createRecordingFileSaver,
  createRecordingFileViewer,
  createRecordingShareSheet,
  createScriptedFilePicker,
} from './fakeFileDialogs';
import { createFakeImageConverter } from './fakeImageConverter';
import { createRecordingHaptics, createScriptedDatePicker, createScriptedDictation } from './fakeInput';
import { assetFontSource, createRecordingHtmlPrinter } from './fakePrinting';
import { createFakeSettingsStorage, createFakeStorage } from './fakeStorage';
import type { FileTree } from './memoryFileBackend';

/** What a clone inherits. Scripts, recordings and free space start afresh. */
interface DeviceState {
  sandboxDirectory: string;
  tree: FileTree;
  settings: Map<string, string>;
  currentTime: number;
  idCount: number;
}

function createFakes(state: DeviceState, getCurrentTime: () => Date) {
  const storage = createFakeStorage(state.tree, state.sandboxDirectory, getCurrentTime);
  const { fileStorage } = storage;
  return {
    ...storage,
    settingsStorage: createFakeSettingsStorage(state.settings),
    htmlPrinter: createRecordingHtmlPrinter(fileStorage),
    fontSource: assetFontSource,
    filePicker: createScriptedFilePicker(fileStorage),
    fileSaver: createRecordingFileSaver(fileStorage),
    fileViewer: createRecordingFileViewer(fileStorage),
    imageConverter: createFakeImageConverter(fileStorage),
    shareSheet: createRecordingShareSheet(fileStorage),
    zipArchiver: createZipArchiver(fileStorage),
    permissions: createScriptedPermissions(),
    dictation: createScriptedDictation(),
    datePicker: createScriptedDatePicker(),
    haptics: createRecordingHaptics(),
    locale: { regionCode: 'GB' },
    getCurrentTime,
    generateId: () => `00000000-0000-4000-8000-${String(++state.idCount).padStart(12, '0')}`,
    setCurrentTime(time: Date): void {
      state.currentTime = time.getTime();
    },
    advanceTime(milliseconds: number): void {
      state.currentTime += milliseconds;
    },
  };
}

type FakeDeviceServices = ReturnType<typeof createFakes> & {
  /** Returns an independent device with the same files, committed rows, settings, time and ID sequence. */
  clone(options?: { sandboxDirectory?: string }): FakeDeviceServices;
};

function createDevice(state: DeviceState, overrides: Partial<DeviceServices>): FakeDeviceServices {
  const fakes = createFakes(
    state,
    overrides.getCurrentTime ?? (() => new Date(state.currentTime)),
  ) satisfies DeviceServices;
  const clone: FakeDeviceServices['clone'] = ({ sandboxDirectory = state.sandboxDirectory } = {}) =>
    createDevice(
      { ...state, sandboxDirectory, tree: fakes.copyTree(sandboxDirectory), settings: new Map(state.settings) },
      overrides,
    );
  return Object.assign(fakes, overrides, { clone });
}

/** A fresh install. Imports neither Jest nor React Native, so scripts and benchmarks can use it too. */
export function createFakeDeviceServices(overrides: Partial<DeviceServices> = {}): FakeDeviceServices {
  const currentTime = new Date(2027, 0, 10, 9).getTime();
  return createDevice(
    { sandboxDirectory: '/sandbox', tree: new Map(), settings: new Map(), currentTime, idCount: 0 },
    overrides,
  );
}
