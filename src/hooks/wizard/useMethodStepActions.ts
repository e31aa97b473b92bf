import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';
import type { MethodStep } from '@/domain/sections';
import { isBlank } from '@/domain/text';
import {
  addMethodSteps,
  deleteMethodStep,
  moveMethodStep,
  restoreMethodStep,
  splitMethodStep,
} from '@/services/documents/editMethodSteps';

import { getDetailsQuery } from '../documents/documentQueries';
import type { DocumentEditor } from '../documents/useDocumentEditor';
import { useAction } from '../useAction';
import { useDeviceServices } from '../useDeviceServices';
import { useSaveQueue } from '../useSaveQueue';
import { useServiceContext } from '../useServiceContext';

/** Adds, moves, splits and deletes method steps, and tracks the one that is open for editing. */
export function useMethodStepActions(documentId: string, editor: DocumentEditor, initialStepId?: string) {
  const { database } = useServiceContext();
  const { haptics } = useDeviceServices();
  const queryClient = useQueryClient();
  const { flush } = useSaveQueue();
  const { showToast } = useOverlay();
  const [openStepId, setOpenStepId] = useState(initialStepId);
  const getStoredSteps = () =>
    queryClient.getQueryData(getDetailsQuery(database, documentId).queryKey)?.methodSteps ?? [];

  const add = useAction('Could not add a step', async () => {
    await flush();
    // An empty last step is reopened, so that repeated taps leave no more of them.
    if (getStoredSteps().at(-1)?.description !== '') await editor.runEdit(addMethodSteps, documentId, ['']);
    setOpenStepId(getStoredSteps().at(-1)?.id);
  });

  const split = useAction('Could not split the step', async (step: MethodStep) => {
    await editor.runEdit(splitMethodStep, step);
    setOpenStepId(undefined);
  });

  const remove = useAction('Could not delete the step', async (step: MethodStep) => {
    const deleted = await editor.runEdit(deleteMethodStep, step);
    if (isBlank(deleted.step.description) && deleted.links.length === 0) return;
    const undo = () => editor.startEdit(restoreMethodStep, deleted);
    showToast({ message: 'Step deleted', tone: 'info', action: { label: 'Undo', onPress: undo } });
  });

  // Closing a step that has no text discards it.
  const close = useAction('Could not save the step', async (step: MethodStep) => {
    await flush();
    if (getStoredSteps().some(({ id, description }) => id === step.id && isBlank(description))) remove.run(step);
    else setOpenStepId(undefined);
  });

  function moveStep(step: MethodStep, offset: -1 | 1): void {
    haptics.playFeedback('selection');
    editor.startEdit(moveMethodStep, step, offset);
  }

  return {
    openStepId,
    openStep: setOpenStepId,
    closeStep: close.run,
    addStep: add.run,
    splitStep: split.run,
    deleteStep: remove.run,
    moveStep,
  };
}

export type MethodStepActions = ReturnType<typeof useMethodStepActions>;
