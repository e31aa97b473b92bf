import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { appendDictatedText } from '@/domain/dictation';
import type { DictationErrorCode } from '@/platform/input';
import { startDictationSession, waitForRecognizer, type DictationSession } from '@/services/dictationSession';

import { useDeviceServices } from '../useDeviceServices';
import { useSaveQueue } from '../useSaveQueue';

export interface DictationTarget {
  value: string;
  onChangeText: (text: string) => void;
}

/** Appends speech to a field. The session ends when the field's screen loses focus or the app leaves the foreground. */
export function useDictationSession({ value, onChangeText }: DictationTarget) {
  const { dictation } = useDeviceServices();
  const { requestFlush } = useSaveQueue();
  const [isListening, setIsListening] = useState(false);
  const [partialText, setPartialText] = useState('');
  const sessionRef = useRef<DictationSession>(null);
  const isActiveRef = useRef(false);
  const targetRef = useRef({ value, onChangeText });
  useEffect(() => {
    targetRef.current = { value, onChangeText };
  });

  useFocusEffect(
    useCallback(() => {
      isActiveRef.current = true;
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') sessionRef.current?.interrupt();
      });
      return () => {
        isActiveRef.current = false;
        subscription.remove();
        sessionRef.current?.interrupt();
      };
    }, []),
  );

  function appendText(spokenText: string): void {
    const target = targetRef.current;
    // Two segments can arrive before the next render.
    target.value = appendDictatedText(target.value, spokenText);
    target.onChangeText(target.value);
    requestFlush();
  }

  async function startListening(allowNetwork: boolean, onError: (code: DictationErrorCode) => void): Promise<void> {
    await waitForRecognizer(dictation);
    // The user can leave while a permission dialog is open.
    if (!isActiveRef.current) return;
    setIsListening(true);
    sessionRef.current = startDictationSession(
      dictation,
      { allowNetwork },
      {
        onPartialText: setPartialText,
        onText: appendText,
        onEnd: (errorCode) => {
          setIsListening(false);
          if (errorCode) onError(errorCode);
        },
      },
    );
  }

  return { isListening, partialText, startListening, stopListening: () => sessionRef.current?.stop() };
}
