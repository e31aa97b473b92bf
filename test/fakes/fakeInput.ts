import { useEffect } from 'react';

import type { CalendarDate } from '@/domain/dates';
import type { DatePicker, DatePickerProps, DictationErrorCode, DictationListener, Haptics } from '@/platform/input';

/** Wrap each `emit` call in `act` when a component is listening. */
export function createScriptedDictation() {
  const sessions: { allowNetwork: boolean }[] = [];
  let listener: DictationListener | undefined;
  let isAvailable = true;

  function getListener(): DictationListener {
    if (!listener) throw new Error('No dictation session is running');
    return listener;
  }

  function emitEnd(): void {
    const endedListener = getListener();
    listener = undefined;
    endedListener.onEnd();
  }

  return {
    sessions,
    isListening: () => listener !== undefined,
    setAvailableOnDevice(value: boolean): void {
      isAvailable = value;
    },
    emitPartial: (text: string) => getListener().onPartialResult(text),
    emitFinal: (text: string) => getListener().onFinalResult(text),
    /** Also ends the session. */
    emitError(code: DictationErrorCode): void {
      const failedListener = getListener();
      failedListener.onError(code);
      if (listener === failedListener) emitEnd();
    },
    emitEnd,

    isAvailableOnDevice: async () => isAvailable,
    startListening(options: { allowNetwork: boolean }, sessionListener: DictationListener): void {
      if (listener) throw new Error('A dictation session is already running');
      sessions.push(options);
      listener = sessionListener;
    },
    /** The end event is asynchronous, as on a phone, so a test can emit a last result before it. */
    stopListening(): void {
      const stoppedListener = listener;
      void Promise.resolve().then(() => {
        if (listener && listener === stoppedListener) emitEnd();
      });
    },
  };
}

/** Renders nothing. Wrap `selectDate` and `dismiss` in `act`. */
export function createScriptedDatePicker(presentation: DatePicker['presentation'] = 'inline') {
  let mountedProps: DatePickerProps | undefined;

  function getProps(): DatePickerProps {
    if (!mountedProps) throw new Error('No date picker is mounted');
    return mountedProps;
  }

  function Component(props: DatePickerProps): null {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = undefined;
      };
    }, [props]);
    return null;
  }

  return {
    presentation,
    Component,
    isOpen: () => mountedProps !== undefined,
    getValue: () => getProps().value,
    /** iOS's inline calendar reports nothing when the selected date is chosen again. */
    selectDate(date: CalendarDate): void {
      if (presentation === 'dialog' || date !== getProps().value) getProps().onChange(date);
    },
    dismiss: () => getProps().onDismiss(),
  };
}

export function createRecordingHaptics(): Haptics & { playedKinds: string[] } {
  const playedKinds: string[] = [];
  return { playedKinds, playFeedback: (kind) => void playedKinds.push(kind) };
}
