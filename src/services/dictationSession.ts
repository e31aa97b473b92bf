import type { Dictation, DictationErrorCode } from '@/platform/input';

interface SessionHandlers {
  onPartialText: (text: string) => void;
  /** Receives each segment once. A partial result that never becomes final arrives here too. */
  onText: (text: string) => void;
  onEnd: (errorCode: DictationErrorCode | null) => void;
}

export interface DictationSession {
  /** Stops the microphone and lets the recognizer deliver its final result. */
  stop: () => void;
  /** Stops the microphone and ends at once with the current partial result. Later events are ignored. */
  interrupt: () => void;
}

/** The running session of each recognizer, and a promise of its end. */
const activeSessions = new WeakMap<Dictation, { session: DictationSession; ended: Promise<void> }>();

/** Ends any running session first, because the recognizer serves one at a time. */
export async function waitForRecognizer(dictation: Dictation): Promise<void> {
  const active = activeSessions.get(dictation);
  active?.session.stop();
  await active?.ended;
}

export function startDictationSession(
  dictation: Dictation,
  options: { allowNetwork: boolean },
  handlers: SessionHandlers,
): DictationSession {
  let partialText = '';
  let errorCode: DictationErrorCode | null = null;
  let isFinished = false;

  function setPartialText(text: string): void {
    partialText = text;
    handlers.onPartialText(text);
  }

  function deliverText(text: string): void {
    if (text !== '') handlers.onText(text);
    setPartialText('');
  }

  function finishSession(): void {
    if (isFinished) return;
    isFinished = true;
    deliverText(partialText);
    handlers.onEnd(errorCode);
  }

  function stop(): void {
    if (!isFinished) dictation.stopListening();
  }

  function interrupt(): void {
    stop();
    finishSession();
  }

  const ended = new Promise<void>((resolve) => {
    dictation.startListening(options, {
      onPartialResult: (text) => !isFinished && setPartialText(text),
      onFinalResult: (text) => !isFinished && deliverText(text || partialText),
      onError: (code) => (errorCode = code),
      onEnd: () => {
        finishSession();
        resolve();
      },
    });
  });

  const session = { stop, interrupt };
  activeSessions.set(dictation, { session, ended });
  return session;
}
