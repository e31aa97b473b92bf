import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';

import type { SelectOption } from '@/components/overlay/types';
import { useOverlay } from '@/components/overlay/useOverlay';
import { findHazardTemplate } from '@/database/hazardTemplates';
import type { HazardEntry } from '@/domain/hazards';
import type { RiskScores } from '@/domain/risk';
import { copyHazard, deleteHazard, updateHazard, type HazardFields } from '@/services/documents/editHazards';
import { findCustomTemplateId, saveHazardToLibrary } from '@/services/hazards/editLibrary';

import { useDocumentEditor } from '../documents/useDocumentEditor';
import { useAction, type Action } from '../useAction';
import { useServiceContext } from '../useServiceContext';

type Command = 'copy' | 'saveToLibrary' | 'clearScores' | 'markNotApplicable' | 'delete';

const NO_SCORES: RiskScores = { likelihood: null, severity: null, residualLikelihood: null, residualSeverity: null };

interface HazardMenuCallbacks {
  onOpenHazard: (hazardId: string) => void;
  /** Called when `hazard` is no longer part of the assessment. */
  onLeave: () => void;
}

/** The hazard editor's menu, for a Draft. */
export function useHazardMenu(hazard: HazardEntry, { onOpenHazard, onLeave }: HazardMenuCallbacks): Action<[]> {
  const { database } = useServiceContext();
  const editor = useDocumentEditor(hazard.documentId);
  const { confirm, selectOption, showToast } = useOverlay();
  const { likelihood, severity, residualLikelihood, residualSeverity } = hazard;
  const scores = { likelihood, severity, residualLikelihood, residualSeverity };

  function offerUndo(message: string, previousFields: Partial<HazardFields>): void {
    showToast({
      message,
      action: { label: 'Undo', onPress: () => editor.startEdit(updateHazard, hazard, previousFields) },
    });
  }

  const commands: Record<Command, () => Promise<void>> = {
    async copy() {
      onOpenHazard(await editor.runEdit(copyHazard, hazard));
      showToast({ message: 'This is the copy. Choose its method steps.' });
    },
    async saveToLibrary() {
      await editor.runEdit(saveHazardToLibrary, hazard);
      showToast({ message: 'Saved to your hazard library' });
    },
    async clearScores() {
      await editor.runEdit(updateHazard, hazard, NO_SCORES);
      offerUndo('Scores cleared', scores);
    },
    async markNotApplicable() {
      await editor.runEdit(updateHazard, hazard, { applicability: 'NA' });
      onLeave();
      offerUndo(`“${hazard.title}” marked N/A`, { applicability: 'Applicable' });
    },
    async delete() {
      const isConfirmed = await confirm({
        title: 'Delete this hazard?',
        message: `“${hazard.title}” will be removed from this document, with its scores and controls.`,
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (!isConfirmed) return;
      // Leaving first keeps the editor from showing a hazard that no longer exists.
      onLeave();
      await editor.runEdit(deleteHazard, hazard);
      showToast({ message: 'Hazard deleted' });
    },
  };

  async function getOptions(): Promise<SelectOption<Command>[]> {
    const isInLibrary = (await findCustomTemplateId(database, hazard)) !== null;
    const isBuiltInPrompt = (await findHazardTemplate(database, hazard.id))?.builtIn;
    const options: SelectOption<Command>[] = [
      { value: 'copy', label: 'Copy for another step', description: 'When the controls differ by step', icon: Copy },
      {
        value: 'saveToLibrary',
        label: isInLibrary ? 'Update in library' : 'Save to library',
        description: isInLibrary ? 'Replaces the text that you saved before' : 'Offers this text in new documents',
        icon: BookmarkPlus,
      },
    ];
    if (Object.values(scores).some((score) => score !== null)) {
      options.push({ value: 'clearScores', label: 'Clear scores', icon: Eraser });
    }
    options.push({ value: 'markNotApplicable', label: 'Mark N/A', icon: CircleSlash });
    if (!isBuiltInPrompt) options.push({ value: 'delete', label: 'Delete hazard', icon: Trash, destructive: true });
    return options;
  }

  return useAction('Could not change the hazard', async () => {
    const command = await selectOption({ title: hazard.title, options: await getOptions() });
    if (command) await commands[command]();
  });
}
