import { useOverlay } from '@/components/overlay/useOverlay';
import { filterHazards, type HazardCategory } from '@/domain/hazards';
import { formatCount } from '@/domain/text';
import { markRestNotApplicable, undoMarkRestNotApplicable } from '@/services/documents/editHazards';

import { useDocumentEditor } from '../documents/useDocumentEditor';
import { useAction, type Action } from '../useAction';
import { useDeviceServices } from '../useDeviceServices';
import { useSaveQueue } from '../useSaveQueue';
import { useHazardReader } from './hazardQueries';

/** Marks the unanswered hazards of `category` N/A. Without `category` it covers the whole list, and asks first. */
export function useMarkRest(documentId: string, category?: HazardCategory): Action<[]> {
  const editor = useDocumentEditor(documentId);
  const readHazards = useHazardReader(documentId);
  const saveQueue = useSaveQueue();
  const { haptics } = useDeviceServices();
  const { confirm, showToast } = useOverlay();

  return useAction('Could not mark the hazards', async () => {
    // A pending answer must not be counted here, or Undo would clear it.
    await saveQueue.flush();
    const hazardIds = filterHazards(readHazards(), 'Unanswered')
      .filter((hazard) => category === undefined || hazard.category === category)
      .map((hazard) => hazard.id);
    const countLabel = formatCount(hazardIds.length, 'hazard');
    const isConfirmed =
      category !== undefined ||
      (await confirm({
        title: `Mark ${countLabel} N/A?`,
        message: 'You confirm that none of them applies to this job. You can change any answer later.',
        confirmLabel: 'Mark N/A',
      }));
    if (!isConfirmed) return;

    await editor.runEdit(markRestNotApplicable, documentId, hazardIds);
    haptics.playFeedback('success');
    showToast({
      message: `${countLabel} marked N/A`,
      action: { label: 'Undo', onPress: () => editor.startEdit(undoMarkRestNotApplicable, documentId, hazardIds) },
    });
  });
}
