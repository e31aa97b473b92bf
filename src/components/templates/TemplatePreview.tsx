import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { CheckboxRow } from '@/components/common/Checkbox';
import { FormScrollView } from '@/components/common/FormScrollView';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StepMarker } from '@/components/wizard/StepMarker';
import { toggleItem } from '@/domain/collections';
import { isBlank } from '@/domain/text';
import type { TemplateChoice } from '@/services/templates/templateCatalogue';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface TemplatePreviewProps {
  choice: TemplateChoice;
  onChange: (choice: TemplateChoice) => void;
}

export function TemplatePreview({ choice, onChange }: TemplatePreviewProps) {
  const styles = useStyles();
  const { template, hazardIds } = choice;
  const { scope, steps, hazards } = template.content;
  return (
    <FormScrollView bottomInset={false} contentStyle={styles.content}>
      {!isBlank(scope) && <AppText color="textSecondary">{scope}</AppText>}
      <View style={styles.heading}>
        <SectionLabel>{`Hazards · ${hazardIds.length} of ${hazards.length} ticked`}</SectionLabel>
        <AppText variant="caption" color="textSecondary">
          {hazards.length > 0
            ? 'Untick any that do not apply. You rate the rest in the risk assessment.'
            : 'This template has no hazards. You choose them in the risk assessment.'}
        </AppText>
      </View>
      {hazards.length > 0 && (
        <ListCard>
          {hazards.map(({ id, title }) => (
            <CheckboxRow
              key={id}
              title={title}
              checked={hazardIds.includes(id)}
              onChange={() => onChange({ template, hazardIds: toggleItem(hazardIds, id) })}
            />
          ))}
        </ListCard>
      )}
      {steps.length > 0 && <SectionLabel>Method steps</SectionLabel>}
      {steps.map((description, index) => (
        <View key={index} style={styles.step}>
          <StepMarker stepNumber={index + 1} />
          <AppText style={styles.stepText}>{description}</AppText>
        </View>
      ))}
    </FormScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  heading: { gap: spacing.xs },
  step: { flexDirection: 'row', gap: spacing.md },
  stepText: { flex: 1, paddingTop: 3 },
}));
