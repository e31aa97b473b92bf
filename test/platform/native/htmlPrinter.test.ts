import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { htmlPrinter } from '@/platform/native/htmlPrinter';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print%20jobs/a.pdf' })),
}));

const REQUEST = { html: '<p>Roof repair</p>', width: 515, height: 720 };

it('names the engine of the platform', () => {
  expect(htmlPrinter.engine).toBe({ ios: 'webkit', android: 'chromium' }[Platform.OS]);
});

it('prints at the requested size with no margins, text zoom or orientation', async () => {
  await htmlPrinter.printToFile(REQUEST);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    ...REQUEST,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

it('returns a plain path', async () => {
  expect(await htmlPrinter.printToFile(REQUEST)).toBe('/cache/Print jobs/a.pdf');
});
