import { type ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { Dictation, DictationErrorCode, DictationListener } from '../input';
import { findNetworkLanguage, findOnDeviceLanguage, isLegacyAndroid } from './dictationLanguage';

/** Every other code is reported as `'Interrupted'`. */
const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationErrorCode>> = {
  'not-allowed': 'PermissionDenied',
  'service-not-allowed': 'Unavailable',
  'language-not-supported': 'Unavailable',
  network: 'Network',
  'no-speech': 'NoSpeech',
  'speech-timeout': 'NoSpeech',
};

interface Session {
  listener: DictationListener;
  /** Empty until the recogniser starts. */
  subscriptions: { remove(): void }[];
}

export function createDictation(): Dictation {
  let activeSession: Session | null = null;

  function endSession(session: Session, errorCode?: DictationErrorCode): void {
    activeSession = null;
    for (const subscription of session.subscriptions) subscription.remove();
    if (errorCode) session.listener.onError(errorCode);
    session.listener.onEnd();
  }

  function subscribeToEvents(session: Session): void {
    session.subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
        // iOS 18 prefixes every segment after the first with a space.
        const text = results[0]?.transcript.trim();
        if (!text) return;
        if (isFinal) session.listener.onFinalResult(text);
        else session.listener.onPartialResult(text);
      }),
      // iOS sends no `end` event after it fails to create a recogniser, so an error ends the session itself.
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) =>
        endSession(session, ERROR_CODES[error] ?? 'Interrupted'),
      ),
      ExpoSpeechRecognitionModule.addListener('end', () => endSession(session)),
    ];
  }

  async function startRecogniser(session: Session, allowNetwork: boolean): Promise<void> {
    const language = await (allowNetwork ? findNetworkLanguage() : findOnDeviceLanguage());
    if (session !== activeSession) return;
    if (!language) return endSession(session, 'Unavailable');
    subscribeToEvents(session);
    ExpoSpeechRecognitionModule.start({
      lang: language,
      requiresOnDeviceRecognition: !allowNetwork,
      continuous: !isLegacyAndroid(),
      interimResults: true,
      addsPunctuation: true,
      iosTaskHint: 'dictation',
    });
  }

  return {
    isAvailableOnDevice: async () => (await findOnDeviceLanguage()) !== undefined,

    startListening({ allowNetwork }, listener) {
      // The library's events do not identify their session, so a second one has to wait for the first to end.
      if (activeSession) {
        listener.onError('Interrupted');
        listener.onEnd();
        return;
      }
      activeSession = { listener, subscriptions: [] };
      void startRecogniser(activeSession, allowNetwork);
    },

    stopListening() {
      if (!activeSession) return;
      if (activeSession.subscriptions.length === 0) endSession(activeSession);
      // The recogniser delivers its last result and then `end`.
      else ExpoSpeechRecognitionModule.stop();
    },
  };
}
