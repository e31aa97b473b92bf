import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { FlatList } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import type { DocumentDetails } from '@/domain/documents';
import { HAZARD_CATEGORY_LABELS } from '@/domain/hazards';
import type { MethodStep } from '@/domain/sections';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useStepLinkBinder } from '@/hooks/hazards/useStepLinkBinder';
import { useApplicableHazards } from '@/hooks/wizard/stepHazardQueries';

import { AutosaveCheckboxRow } from '../form/AutosaveCheckboxRow';

interface StepHazardsSheetProps {
  visible: boolean;
  title: string;
  details: DocumentDetails;
  editor: DocumentEditor;
  step: MethodStep;
  onClose: () => void;
}

export function StepHazardsSheet({ details, editor, step, ...sheetProps }: StepHazardsSheetProps) {
  const query = useApplicableHazards(step.documentId);
  const bindLink = useStepLinkBinder(details, editor);

  return (
    <BottomSheet
      {...sheetProps}
      layout={query.data?.length ? 'list' : 'form'}
      footer={<Button label="Done" fill onPress={sheetProps.onClose} />}
    >
      <QueryView query={query}>
        {(hazards) =>
          hazards.length === 0 ? (
            <EmptyState
              compact
              icon={TriangleAlert}
              title="No applicable hazards yet"
              message="Mark hazards as applicable in Risk assessment. You can link them there or here."
            />
          ) : (
            <FlatList
              data={hazards}
              renderItem={({ item: { id, title, category } }) => (
                <AutosaveCheckboxRow
                  binding={bindLink(id, step.id)}
                  title={title}
                  subtitle={HAZARD_CATEGORY_LABELS[category]}
                />
              )}
            />
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
