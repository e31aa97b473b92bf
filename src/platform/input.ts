import type { ComponentType } from 'react';

import type { CalendarDate } from '@/domain/dates';

export type PermissionName = 'camera' | 'microphone' | 'speechRecognition';

/** On Android, `checkPermission` reports a permanent refusal as `'requestable'`; only a request reveals it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

/** A permission that the platform does not need is reported as `'granted'`. */
export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type DictationErrorCode = 'PermissionDenied' | 'Unavailable' | 'Network' | 'NoSpeech' | 'Interrupted';

export interface DictationListener {
  /** Replaces the previous partial result. */
  onPartialResult(text: string): void;
  /** Completes one segment. A session can deliver several. */
  onFinalResult(text: string): void;
  onError(code: DictationErrorCode): void;
  /** The last event of every session, also after an error. */
  onEnd(): void;
}

export interface Dictation {
  isAvailableOnDevice(): Promise<boolean>;
  /** Audio can leave the device only when `allowNetwork` is true. One session runs at a time. */
  startListening(options: { allowNetwork: boolean }, listener: DictationListener): void;
  stopListening(): void;
}

export interface DatePickerProps {
  value: CalendarDate;
  /** Inline: the selection changed. Dialog: the user confirmed. */
  onChange: (value: CalendarDate) => void;
  /** Dialog only: the user cancelled. */
  onDismiss: () => void;
}

export interface DatePicker {
  /** `'inline'` renders a calendar that needs a container and a Done button. `'dialog'` opens when mounted. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'warning'): void;
}

export interface Locale {
  /** ISO 3166-1 alpha-2 code of the device's region setting. */
  regionCode: string | null;
}
