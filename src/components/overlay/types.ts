import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
}

interface MessageOptions {
  title: string;
  message: string;
}

interface ConfirmOptions extends MessageOptions {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface PromptOptions {
  title: string;
  label: string;
  initialValue: string;
  confirmLabel: string;
  placeholder?: string;
}

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  destructive?: boolean;
}

export interface SelectOptions<Value> {
  title: string;
  /** Content between the title and the options. */
  header?: ReactNode;
  options: readonly SelectOption<Value>[];
  selectedValue?: Value | null;
}

export interface ProgressDialogOptions {
  title: string;
  cancellable?: boolean;
}

export type ProgressTask<Result> = (controls: {
  reportProgress: (label: string, fraction?: number) => void;
  /** Aborted when the user cancels. The dialog stays open until the task settles. */
  signal: AbortSignal;
}) => Promise<Result>;

/** Modals are shown one at a time, and each promise settles only after its modal has been dismissed. */
export interface Overlay {
  showToast: (options: ToastOptions) => void;
  showMessage: (options: MessageOptions) => Promise<void>;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves with trimmed, non-empty text, or null when cancelled. */
  promptText: (options: PromptOptions) => Promise<string | null>;
  selectOption: <Value extends string>(options: SelectOptions<Value>) => Promise<Value | null>;
  runWithProgress: <Result>(options: ProgressDialogOptions, task: ProgressTask<Result>) => Promise<Result>;
}

/** The props that the queue passes to the modal at its head. */
export interface QueuedModalProps<Result> {
  visible: boolean;
  onResult: (result: Result) => void;
  onClosed: () => void;
}
