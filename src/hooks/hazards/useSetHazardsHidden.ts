import { useOverlay } from '@/components/overlay/useOverlay';
import type { HazardTemplate } from '@/domain/hazards';
import { formatCount } from '@/domain/text';
import { setHazardsHidden } from '@/services/hazards/editLibrary';

import { useAction, type Action } from '../useAction';
import { useRunService } from '../useRunService';
import { useShowError } from '../useShowError';

/** Hides or shows library hazards. Undo restores only those that changed. */
export function useSetHazardsHidden(): Action<[templates: readonly HazardTemplate[], hidden: boolean]> {
  const runService = useRunService();
  const showError = useShowError();
  const { showToast } = useOverlay();

  return useAction('Could not update the library', async (templates, hidden) => {
    const templateIds = templates.filter((template) => template.hidden !== hidden).map((template) => template.id);
    await runService(setHazardsHidden, templateIds, hidden);

    function undoChange(): void {
      runService(setHazardsHidden, templateIds, !hidden).catch((error: unknown) => showError('Could not undo', error));
    }

    showToast({
      message: `${formatCount(templateIds.length, 'hazard')} ${hidden ? 'hidden from' : 'shown in'} new documents`,
      action: { label: 'Undo', onPress: undoChange },
    });
  });
}
