import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { FindingTarget } from '@/domain/approval';
import type { WizardStepKey } from '@/domain/wizardSteps';
import type { RootNavigation } from '@/navigation/types';
import { saveCurrentStep } from '@/services/documents/saveCurrentStep';

import { getDetailsQuery, type DocumentState } from '../documents/documentQueries';
import { useSaveQueue } from '../useSaveQueue';
import { useServiceContext } from '../useServiceContext';

/** Saves pending edits and then `stepKey`, whenever `stepKey` changes. */
function useSavedStep(documentId: string, stepKey: WizardStepKey): void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { flush } = useSaveQueue();

  useEffect(() => {
    async function saveStep(): Promise<void> {
      await flush();
      await saveCurrentStep(context, documentId, stepKey);
      queryClient.setQueryData(
        getDetailsQuery(context.database, documentId).queryKey,
        (details) => details && { ...details, document: { ...details.document, currentStepKey: stepKey } },
      );
    }
    // The save queue reports a failed edit. An unsaved stepKey loses none of the author's work.
    saveStep().catch(() => undefined);
  }, [context, documentId, flush, queryClient, stepKey]);
}

/** Tracks the open step. It starts at `routeTarget` or the saved step, and follows each new `routeTarget`. */
export function useWizardPosition({ id: documentId, currentStepKey }: DocumentState, routeTarget?: FindingTarget) {
  const navigation = useNavigation<RootNavigation>();
  const [position, setPosition] = useState<FindingTarget>(routeTarget ?? { stepKey: currentStepKey });
  const [followedTarget, setFollowedTarget] = useState(routeTarget);
  if (routeTarget !== followedTarget) {
    setFollowedTarget(routeTarget);
    if (routeTarget) setPosition(routeTarget);
  }

  useSavedStep(documentId, position.stepKey);

  useEffect(() => {
    if (routeTarget?.hazardId) navigation.navigate('HazardEditor', { documentId, hazardId: routeTarget.hazardId });
  }, [documentId, navigation, routeTarget]);

  const goToTarget = useCallback(
    (target: FindingTarget) => {
      Keyboard.dismiss();
      if (target.hazardId) navigation.navigate('HazardEditor', { documentId, hazardId: target.hazardId });
      else setPosition(target);
    },
    [documentId, navigation],
  );

  return { position, goToTarget };
}
