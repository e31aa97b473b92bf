import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { DocumentDetails } from '@/domain/documents';
import type { MethodStep } from '@/domain/sections';
import { isBlank, joinText } from '@/domain/text';
import { useLinkedHazardTitles } from '@/hooks/wizard/stepHazardQueries';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { StepMarker } from '../StepMarker';

interface MethodStepRowProps {
  details: DocumentDetails;
  step: MethodStep;
  stepNumber: number;
  /** Without it, the row is read-only. */
  onEdit?: () => void;
}

export function MethodStepRow({ details, step, stepNumber, onEdit }: MethodStepRowProps) {
  const styles = useStyles();
  const hazardText = joinText(useLinkedHazardTitles(details, step));
  const description = step.description.trim() || 'Empty step';
  const content = (
    <View style={styles.row}>
      <StepMarker stepNumber={stepNumber} />
      <View style={styles.body}>
        <AppText color={isBlank(step.description) ? 'textSecondary' : 'textPrimary'}>{description}</AppText>
        {!!hazardText && (
          <View style={styles.hazards}>
            <View style={styles.inlineIcon}>
              <Icon icon={TriangleAlert} size={13} color="textSecondary" />
            </View>
            <AppText variant="caption" color="textSecondary" style={styles.hazardText}>
              {hazardText}
            </AppText>
          </View>
        )}
      </View>
      {onEdit && (
        <View style={styles.inlineIcon}>
          <Icon icon={Pencil} size={16} color="textSecondary" />
        </View>
      )}
    </View>
  );
  if (!onEdit) return content;
  return (
    <Touchable aria-label={`Edit step ${stepNumber}: ${description}`} accessibilityHint={hazardText} onPress={onEdit}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.xs, paddingTop: 3 },
  hazards: { flexDirection: 'row', gap: spacing.xs },
  hazardText: { flex: 1 },
  inlineIcon: { paddingTop: 3 },
}));
