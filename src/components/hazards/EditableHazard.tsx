import BookOpen from 'lucide-react-native/icons/book-open';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { SectionLabel } from '@/components/common/SectionLabel';
import { CollapsibleCard } from '@/components/wizard/form/CollapsibleCard';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { isResidualAboveInitial } from '@/domain/risk';
import { isBlank } from '@/domain/text';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { AtRiskChips } from './AtRiskChips';
import { CONTROLS_FIELD_TEXT } from './fieldText';
import { HazardDescriptionCard } from './HazardDescriptionCard';
import type { HazardViewProps } from './hazardViewProps';
import { ControlTypesCard, FurtherActionsCard, StepLinksCard } from './optionalCards';
import { EditableRiskCard } from './RiskCard';

const RESIDUAL_WARNING = 'The risk after controls is higher than the risk before them. Check both sets of scores.';

/** Starts collapsed when it names someone, so that both scores fit without scrolling. */
function AtRiskCard({ binding }: { binding: FieldBinding<string[]> }) {
  const { value, commitValue } = useAutosave(binding);
  return (
    <CollapsibleCard
      title="Who is at risk"
      summary={value.join(', ') || 'Nobody chosen'}
      leading={<IconTile icon={Users} tone="neutral" />}
      initiallyOpen={value.length === 0}
    >
      <AtRiskChips values={value} onChange={commitValue} />
    </CollapsibleCard>
  );
}

function SuggestionNotice({ binding }: { binding: FieldBinding<boolean> }) {
  const styles = useStyles();
  const { value: hasSuggestedText, commitValue } = useAutosave(binding);
  if (!hasSuggestedText) return null;
  return (
    <View style={styles.notice}>
      <Icon icon={BookOpen} size={18} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.noticeText}>
        Library suggestion. Check it against this job.
      </AppText>
      <Button
        label="Confirm"
        accessibilityLabel="Confirm controls"
        variant="secondary"
        size="small"
        onPress={() => commitValue(false)}
      />
    </View>
  );
}

/** A Draft's hazard, in the order of the assessment: who, risk, controls, remaining risk. */
export function EditableHazard({ hazard, details, editor }: HazardViewProps) {
  const hasResidualWarning = isResidualAboveInitial(hazard);
  useAnnouncement(hasResidualWarning ? RESIDUAL_WARNING : undefined);
  return (
    <>
      <HazardDescriptionCard hazard={hazard} editor={editor} />
      <AtRiskCard binding={editor.bindHazardField(hazard, 'atRisk')} />
      <EditableRiskCard
        stage="before controls"
        likelihoodBinding={editor.bindHazardField(hazard, 'likelihood')}
        severityBinding={editor.bindHazardField(hazard, 'severity')}
      />
      <SectionLabel>Controls</SectionLabel>
      <AutosaveTextField
        binding={editor.bindHazardField(hazard, 'controls')}
        {...CONTROLS_FIELD_TEXT}
        hideLabel
        hint={isBlank(hazard.controls) ? 'Needed before the document can be approved.' : undefined}
        multiline
      />
      {!isBlank(hazard.controls) && <SuggestionNotice binding={editor.bindHazardField(hazard, 'hasSuggestedText')} />}
      <EditableRiskCard
        stage="after controls"
        likelihoodBinding={editor.bindHazardField(hazard, 'residualLikelihood')}
        severityBinding={editor.bindHazardField(hazard, 'residualSeverity')}
      />
      {hasResidualWarning && <Banner tone="warning" message={RESIDUAL_WARNING} />}
      <SectionLabel>Optional</SectionLabel>
      <FurtherActionsCard hazard={hazard} editor={editor} />
      <ControlTypesCard hazard={hazard} editor={editor} />
      <StepLinksCard hazard={hazard} details={details} editor={editor} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
  },
  noticeText: { flex: 1 },
}));
