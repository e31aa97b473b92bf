import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RiskBadge } from '@/components/common/RiskBadge';
import { calculateRiskRating, LIKELIHOOD_LABELS, SEVERITY_LABELS, type RiskScore } from '@/domain/risk';
import { joinText } from '@/domain/text';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { RiskMatrix } from './RiskMatrix';
import { ScoreSlider } from './ScoreSlider';

const MIN_SUMMARY_WIDTH = 112;

type RiskStage = 'before controls' | 'after controls';

interface RiskCardProps {
  stage: RiskStage;
  likelihood: RiskScore | null;
  severity: RiskScore | null;
  /** The inputs. Without them, the card states the scores in words. */
  children?: ReactNode;
}

export function RiskCard({ stage, likelihood, severity, children }: RiskCardProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const scoreText = joinText(
    [
      likelihood !== null && `Likelihood: ${likelihood} ${LIKELIHOOD_LABELS[likelihood]}`,
      severity !== null && `Severity: ${severity} ${SEVERITY_LABELS[severity]}`,
    ],
    '\n',
  );
  return (
    <Card style={children ? styles.editableCard : undefined}>
      <View style={styles.readout}>
        <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
          <AppText role="heading" variant="heading">
            Risk {stage}
          </AppText>
          <View aria-live="polite">
            <RiskBadge rating={calculateRiskRating(likelihood, severity)} />
          </View>
          {!children && (
            <AppText variant="caption" color="textSecondary">
              {scoreText}
            </AppText>
          )}
        </View>
        <RiskMatrix likelihood={likelihood} severity={severity} />
      </View>
      {children}
    </Card>
  );
}

interface EditableRiskCardProps {
  stage: RiskStage;
  likelihoodBinding: FieldBinding<RiskScore | null>;
  severityBinding: FieldBinding<RiskScore | null>;
}

export function EditableRiskCard({ stage, likelihoodBinding, severityBinding }: EditableRiskCardProps) {
  const likelihood = useAutosave(likelihoodBinding);
  const severity = useAutosave(severityBinding);
  return (
    <RiskCard stage={stage} likelihood={likelihood.value} severity={severity.value}>
      <ScoreSlider
        label="Likelihood"
        accessibilityLabel={`Likelihood ${stage}`}
        scoreLabels={LIKELIHOOD_LABELS}
        score={likelihood.value}
        onChange={likelihood.commitValue}
      />
      <ScoreSlider
        label="Severity"
        accessibilityLabel={`Severity ${stage}`}
        scoreLabels={SEVERITY_LABELS}
        score={severity.value}
        onChange={severity.commitValue}
      />
    </RiskCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  editableCard: { gap: spacing.sm, paddingBottom: spacing.sm },
  readout: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  summary: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm },
}));
