import { ListCard } from '@/components/common/Card';
import type { DocumentDetails } from '@/domain/documents';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useMethodStepActions } from '@/hooks/wizard/useMethodStepActions';

import { AddRow } from '../form/AddRow';
import { FieldAnchor, useTargetFieldKey } from '../form/StepForm';
import { MethodStepEditor } from './MethodStepEditor';
import { MethodStepRow } from './MethodStepRow';

interface MethodStepListProps {
  details: DocumentDetails;
  editor: DocumentEditor;
}

/** The numbered steps. One at a time opens in place for editing. */
export function MethodStepList({ details, editor }: MethodStepListProps) {
  const { document, methodSteps } = details;
  const actions = useMethodStepActions(document.id, editor, useTargetFieldKey());
  return (
    <ListCard>
      {methodSteps.map((step, index) => {
        const stepProps = { details, step, stepNumber: index + 1 };
        return (
          <FieldAnchor key={step.id} fieldKey={step.id}>
            {step.id === actions.openStepId ? (
              <MethodStepEditor {...stepProps} editor={editor} actions={actions} />
            ) : (
              <MethodStepRow {...stepProps} onEdit={() => actions.openStep(step.id)} />
            )}
          </FieldAnchor>
        );
      })}
      <AddRow
        label="Add step"
        hint={methodSteps.length === 0 ? 'Type it, dictate it or paste a whole list' : undefined}
        onPress={actions.addStep}
      />
    </ListCard>
  );
}
