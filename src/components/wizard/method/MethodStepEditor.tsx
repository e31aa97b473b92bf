import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import type { DocumentDetails } from '@/domain/documents';
import { parseListItems } from '@/domain/listItems';
import type { MethodStep } from '@/domain/sections';
import { formatCount, isBlank } from '@/domain/text';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useLinkedHazardTitles } from '@/hooks/wizard/stepHazardQueries';
import type { MethodStepActions } from '@/hooks/wizard/useMethodStepActions';
import { updateMethodStep } from '@/services/documents/editMethodSteps';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { StepHazardsSheet } from './StepHazardsSheet';

interface MethodStepEditorProps {
  details: DocumentDetails;
  editor: DocumentEditor;
  step: MethodStep;
  stepNumber: number;
  actions: MethodStepActions;
}

export function MethodStepEditor({ details, editor, step, stepNumber, actions }: MethodStepEditorProps) {
  const styles = useStyles();
  const context = useServiceContext();
  const hazardCount = useLinkedHazardTitles(details, step).length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = `Step ${stepNumber}`;
  const binding = editor.bindValue(`methodSteps/${step.id}`, step.description, (description) =>
    updateMethodStep(context, step, description),
  );

  return (
    <View style={styles.container}>
      <View style={styles.toolbar}>
        <AppText variant="bodyStrong" style={styles.title}>
          {label}
        </AppText>
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Move up"
          disabled={stepNumber === 1}
          onPress={() => actions.moveStep(step, -1)}
        />
        <IconButton
          icon={ArrowDown}
          accessibilityLabel="Move down"
          disabled={stepNumber === details.methodSteps.length}
          onPress={() => actions.moveStep(step, 1)}
        />
        <IconButton
          icon={Trash}
          color="danger"
          accessibilityLabel="Delete step"
          onPress={() => actions.deleteStep(step)}
        />
      </View>
      <AutosaveTextField
        multiline
        hideLabel
        label={label}
        placeholder="e.g. Set up barriers and signs below the work area"
        minHeight={88}
        autoFocus={isBlank(step.description)}
        binding={binding}
      />
      <SplitOffer binding={binding} onSplit={() => actions.splitStep(step)} />
      <View style={styles.buttons}>
        <Button
          label={hazardCount > 0 ? formatCount(hazardCount, 'hazard') : 'Link hazards'}
          accessibilityLabel={
            hazardCount > 0 ? `Link hazards, ${formatCount(hazardCount, 'hazard')} linked` : undefined
          }
          icon={Link}
          variant="secondary"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
        <Button label="Done" size="small" onPress={() => actions.closeStep(step)} />
      </View>
      <StepHazardsSheet
        visible={isSheetOpen}
        title={`Hazards in step ${stepNumber}`}
        details={details}
        editor={editor}
        step={step}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

function SplitOffer({ binding, onSplit }: { binding: FieldBinding<string>; onSplit: () => void }) {
  const lineCount = parseListItems(useAutosave(binding).value).length;
  if (lineCount < 2) return null;
  return (
    <Banner
      message="Is each line a step of its own?"
      action={{ label: `Split into ${lineCount} steps`, onPress: onSplit }}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  toolbar: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm, marginBottom: -spacing.xs },
  title: { flex: 1, paddingLeft: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
}));
