import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

import { Button } from '@/components/common/Button';

import { Dialog } from './Dialog';
import { OptionSheet } from './OptionSheet';
import type { OverlayStore } from './overlayStore';
import { ProgressDialog, type Progress } from './ProgressDialog';
import { PromptDialog } from './PromptDialog';
import type { Overlay, QueuedModalProps } from './types';

export function createOverlay(store: OverlayStore): Overlay {
  let nextId = 0;

  function enqueueModal<Result>(renderModal: (props: QueuedModalProps<Result>) => ReactNode): Promise<Result> {
    // KeyboardAvoidingView does not avoid a keyboard that opened before it mounted.
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const id = nextId++;
      let outcome: { result: Result } | undefined;

      function onResult(result: Result) {
        outcome ??= { result };
        store.setState(({ queue }) => ({
          queue: queue.map((request) => (request.id === id ? { ...request, visible: false } : request)),
        }));
      }

      function onClosed() {
        store.setState(({ queue }) => ({ queue: queue.filter((request) => request.id !== id) }));
        if (outcome) resolve(outcome.result);
      }

      store.setState(({ queue }) => ({
        queue: [
          ...queue,
          { id, visible: true, renderModal: (visible) => renderModal({ visible, onResult, onClosed }) },
        ],
      }));
    });
  }

  return {
    showToast: (options) => store.setState({ toast: { ...options, id: nextId++ } }),

    showMessage: (options) =>
      enqueueModal<undefined>(({ onResult, ...modalProps }) => (
        <Dialog
          {...options}
          {...modalProps}
          onClose={() => onResult(undefined)}
          actions={<Button label="OK" fill onPress={() => onResult(undefined)} />}
        />
      )),

    confirm: ({ confirmLabel, cancelLabel = 'Cancel', destructive, ...options }) =>
      enqueueModal<boolean>(({ onResult, ...modalProps }) => (
        <Dialog
          {...options}
          {...modalProps}
          onClose={() => onResult(false)}
          actions={
            <>
              <Button label={cancelLabel} variant="secondary" fill onPress={() => onResult(false)} />
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                fill
                onPress={() => onResult(true)}
              />
            </>
          }
        />
      )),

    promptText: (options) => enqueueModal((modalProps) => <PromptDialog {...options} {...modalProps} />),

    selectOption: (options) => enqueueModal((modalProps) => <OptionSheet {...options} {...modalProps} />),

    async runWithProgress(options, task) {
      const abortController = new AbortController();
      const progressStore = createStore<Progress>(() => ({ label: '' }));
      const result = task({
        reportProgress: (label, fraction) => progressStore.setState({ label, fraction }),
        signal: abortController.signal,
      });
      const completion = Promise.allSettled([result]);
      await enqueueModal<unknown>((modalProps) => (
        <ProgressDialog
          {...options}
          {...modalProps}
          progressStore={progressStore}
          completion={completion}
          onCancel={() => abortController.abort()}
        />
      ));
      return result;
    },
  };
}
