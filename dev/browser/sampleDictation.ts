import type { Dictation } from '@/platform/input';

const SAMPLE_WORDS = 'Sample dictation from the preview, which does not use the microphone.'.split(' ');
const WORD_INTERVAL_MS = 200;

/** Plays a fixed phrase, because a browser's speech recognition can send audio to its vendor. Runs until stopped. */
export function createSampleDictation(): Dictation {
  let endSession: (() => void) | undefined;
  return {
    isAvailableOnDevice: async () => true,
    startListening(_options, listener) {
      if (endSession) throw new Error('A dictation session is already running');
      let wordCount = 0;
      const getTranscript = () => SAMPLE_WORDS.slice(0, wordCount).join(' ');
      const timer = setInterval(() => {
        wordCount += 1;
        if (wordCount === SAMPLE_WORDS.length) clearInterval(timer);
        listener.onPartialResult(getTranscript());
      }, WORD_INTERVAL_MS);

      endSession = () => {
        clearInterval(timer);
        // A phone delivers the last events after stopListening has returned.
        queueMicrotask(() => {
          if (wordCount > 0) listener.onFinalResult(getTranscript());
          listener.onEnd();
        });
      };
    },
    stopListening() {
      endSession?.();
      endSession = undefined;
    },
  };
}
