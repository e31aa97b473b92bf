import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createDictation } from '@/platform/native/dictation';

import { describePlatform } from './nativeTestSupport';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

let nativeEvents;

function mockPlatformVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  nativeEvents = new EventEmitter();
  mockPlatformVersion(Platform.select({ android: 33, ios: '18.0' }));
  getLocales.mockReturnValue([{ languageCode: 'en', languageRegionCode: 'AU' }]);
  Object.assign(recogniser, {
    start: jest.fn(),
    stop: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSupportedLocales: jest.fn(async () => ({
      locales: ['en-AU', 'pl-PL'],
      installedLocales: ['en-GB', 'en-AU', 'pl-PL'],
    })),
    addListener(name, listener) {
      nativeEvents.on(name, listener);
      return { remove: () => nativeEvents.off(name, listener) };
    },
  });
});

/** Returns a listener and the list in which it records each call. */
function createListener() {
  const events = [];
  const listener = {
    onPartialResult: (text) => events.push(`partial:${text}`),
    onFinalResult: (text) => events.push(`final:${text}`),
    onError: (code) => events.push(`error:${code}`),
    onEnd: () => events.push('end'),
  };
  return { events, listener };
}

async function startSession({ allowNetwork = false, dictation = createDictation() } = {}) {
  const { events, listener } = createListener();
  dictation.startListening({ allowNetwork }, listener);
  await setImmediate();
  return { dictation, events };
}

function emitResult(transcript, isFinal) {
  nativeEvents.emit('result', { isFinal, results: [{ transcript }] });
}

describe('starting', () => {
  it.each([false, true])(
    'requires on-device recognition unless allowNetwork=%s permits otherwise',
    async (allowNetwork) => {
      await startSession({ allowNetwork });

      expect(recogniser.start).toHaveBeenCalledWith(
        expect.objectContaining({ lang: 'en-AU', requiresOnDeviceRecognition: !allowNetwork }),
      );
    },
  );

  it('uses another region of the language when the exact tag is not listed', async () => {
    getLocales.mockReturnValue([{ languageCode: 'pl', languageRegionCode: 'GB' }]);

    await startSession();

    expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'pl-PL' }));
  });

  it('does not start without on-device support or permission to use the network', async () => {
    recogniser.supportsOnDeviceRecognition.mockReturnValue(false);

    const { events } = await startSession();

    expect(events).toEqual(['error:Unavailable', 'end']);
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  it('refuses a second session while one is active', async () => {
    const { dictation } = await startSession();

    const { events } = await startSession({ dictation });

    expect(events).toEqual(['error:Interrupted', 'end']);
  });
});

describe('availability', () => {
  it('is true when the language is installed', async () => {
    expect(await createDictation().isAvailableOnDevice()).toBe(true);
  });

  it('is false when the language is supported but not installed', async () => {
    recogniser.getSupportedLocales.mockResolvedValue({ locales: ['en-AU'], installedLocales: [] });

    expect(await createDictation().isAvailableOnDevice()).toBe(false);
  });

  it('is false when the language query fails', async () => {
    recogniser.getSupportedLocales.mockRejectedValue(new Error('Failed to retrieve supported locales'));

    expect(await createDictation().isAvailableOnDevice()).toBe(false);
  });
});

describe('events', () => {
  it('forwards partial and final results without the leading space of a later segment', async () => {
    const { events } = await startSession();

    emitResult('Isolate the', false);
    emitResult('Isolate the supply.', true);
    emitResult(' Lock it off.', true);

    expect(events).toEqual(['partial:Isolate the', 'final:Isolate the supply.', 'final:Lock it off.']);
  });

  it.each([
    ['not-allowed', 'PermissionDenied'],
    ['service-not-allowed', 'Unavailable'],
    ['language-not-supported', 'Unavailable'],
    ['network', 'Network'],
    ['no-speech', 'NoSpeech'],
    ['speech-timeout', 'NoSpeech'],
    ['audio-capture', 'Interrupted'],
  ])('reports %s as %s and ends the session', async (error, expectedCode) => {
    const { events } = await startSession();

    nativeEvents.emit('error', { error });

    expect(events).toEqual([`error:${expectedCode}`, 'end']);
  });

  it('ends once when an end event follows an error', async () => {
    const { events } = await startSession();

    nativeEvents.emit('error', { error: 'network' });
    nativeEvents.emit('end');

    expect(events).toEqual(['error:Network', 'end']);
  });
});

describe('stopping', () => {
  it('delivers the last result before the end', async () => {
    const { dictation, events } = await startSession();

    dictation.stopListening();
    emitResult('Test for dead.', true);
    nativeEvents.emit('end');

    expect(recogniser.stop).toHaveBeenCalledTimes(1);
    expect(events).toEqual(['final:Test for dead.', 'end']);
  });

  it('never opens the microphone when stopped during the language query', async () => {
    const dictation = createDictation();
    const { events, listener } = createListener();

    dictation.startListening({ allowNetwork: false }, listener);
    dictation.stopListening();
    await setImmediate();

    expect(events).toEqual(['end']);
    expect(recogniser.start).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  it('is unavailable on the device on Android 12, although the library reports support', async () => {
    mockPlatformVersion(32);

    expect(await createDictation().isAvailableOnDevice()).toBe(false);
  });

  it('turns off continuous recognition on Android 12', async () => {
    mockPlatformVersion(32);

    await startSession({ allowNetwork: true });

    expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ continuous: false }));
  });
});
