import RNFS from 'react-native-fs';

import { fontSource } from '@/platform/native/fontSource';

import { describePlatform } from './nativeTestSupport';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());

describePlatform('android', () => {
  it('reads the font from the assets of the APK', async () => {
    await fontSource.readBase64('bold');

    expect(RNFS.readFileAssets).toHaveBeenCalledWith('fonts/Inter-Print-Bold.woff2', 'base64');
  });
});

describePlatform('ios', () => {
  it('reads the font from the root of the app bundle', async () => {
    await fontSource.readBase64('bold');

    expect(RNFS.readFile).toHaveBeenCalledWith('/SiteMethod.app/Inter-Print-Bold.woff2', 'base64');
  });
});
