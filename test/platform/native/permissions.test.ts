import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { permissions } from '@/platform/native/permissions';

import { describePlatform } from './nativeTestSupport';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the library status %s as %s', async (libraryStatus, expectedStatus) => {
  check.mockResolvedValue(libraryStatus);

  expect(await permissions.checkPermission('microphone')).toBe(expectedStatus);
});

it('requests the microphone permission of the platform', async () => {
  await permissions.requestPermission('microphone');

  const expectedPermission = { ios: 'ios.permission.MICROPHONE', android: 'android.permission.RECORD_AUDIO' }[
    Platform.OS
  ];
  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

describePlatform('android', () => {
  it.each(['camera', 'speechRecognition'])('reports %s as granted, because Android does not need it', async (name) => {
    check.mockResolvedValue('denied');

    expect(await permissions.checkPermission(name)).toBe('granted');
  });
});

describePlatform('ios', () => {
  it('requests speech recognition as a separate permission', async () => {
    await permissions.requestPermission('speechRecognition');

    expect(request).toHaveBeenLastCalledWith('ios.permission.SPEECH_RECOGNITION');
  });
});
