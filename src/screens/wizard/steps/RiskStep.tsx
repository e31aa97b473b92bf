import { QueryView } from '@/components/common/QueryView';
import { useHazards } from '@/hooks/documents/documentQueries';

import type { SelfLoadingStepProps } from '../stepProps';
import { ReadOnlyRiskList } from './risk/ReadOnlyRiskList';
import { RiskList } from './risk/RiskList';

export function RiskStep({ documentId, status, editor, targetFieldKey, goToTarget }: SelfLoadingStepProps) {
  // The constant selection subscribes to the loading state only. Each row subscribes to its own hazard.
  const query = useHazards(documentId, () => true);
  if (status !== 'Draft') return <ReadOnlyRiskList documentId={documentId} goToTarget={goToTarget} />;
  return (
    <QueryView query={query}>
      {() => (
        <RiskList
          key={targetFieldKey}
          documentId={documentId}
          editor={editor}
          targetFieldKey={targetFieldKey}
          goToTarget={goToTarget}
        />
      )}
    </QueryView>
  );
}
