import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Touchable } from '@/components/common/Touchable';
import { getHazardAccessibilityLabel, HazardBadges } from '@/components/hazards/HazardBadges';
import type { Applicability, HazardEntry } from '@/domain/hazards';
import { getInitialRating } from '@/domain/risk';
import { isBlank } from '@/domain/text';
import { useHazards } from '@/hooks/documents/documentQueries';
import { useAutosave } from '@/hooks/useAutosave';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { StepProps } from '@/screens/wizard/stepProps';
import { createThemedStyles } from '@/theme/createThemedStyles';

const MIN_TITLE_WIDTH = 96;

interface HazardRowProps extends Pick<StepProps, 'editor' | 'goToTarget'> {
  documentId: string;
  hazardId: string;
  isOnlySearchResult: boolean;
}

/** Subscribes to its own hazard, so that an answer re-renders no other row. */
export const HazardRow = memo(function HazardRow({ documentId, hazardId, ...props }: HazardRowProps) {
  const { data: hazard } = useHazards(documentId, (hazards) => hazards.find(({ id }) => id === hazardId));
  return hazard && <HazardAnswer hazard={hazard} {...props} />;
});

type HazardAnswerProps = Omit<HazardRowProps, 'documentId' | 'hazardId'> & { hazard: HazardEntry };

function HazardAnswer({ hazard, isOnlySearchResult, editor, goToTarget }: HazardAnswerProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { haptics } = useDeviceServices();
  const { value: answer, commitValue } = useAutosave(editor.bindHazardField(hazard, 'applicability'));
  const isApplicable = answer === 'Applicable';
  const openEditor = () => goToTarget({ stepKey: 'risk', hazardId: hazard.id });

  function selectAnswer(selectedAnswer: Applicability): void {
    const newAnswer = selectedAnswer === answer ? 'Unanswered' : selectedAnswer;
    haptics.playFeedback('selection');
    commitValue(newAnswer);
    // The editor would interrupt a run of answers, so it opens only when there is no next row to answer, or when
    // missing controls would block approval.
    if (newAnswer === 'Applicable' && (isOnlySearchResult || isBlank(hazard.controls))) openEditor();
  }

  const title = (
    <AppText variant="bodyMedium" color={answer === 'NA' ? 'textSecondary' : 'textPrimary'}>
      {hazard.title}
    </AppText>
  );
  const titleStyle = [styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }];

  return (
    <>
      <View style={[styles.answerRow, isApplicable && styles.applicableAnswerRow]}>
        {isApplicable ? (
          // The ratings row below is the same action for screen readers.
          <Touchable role="none" accessible={false} tabIndex={-1} onPress={openEditor} style={titleStyle}>
            {title}
          </Touchable>
        ) : (
          <View style={titleStyle}>{title}</View>
        )}
        <SegmentedControl
          accessibilityLabel={hazard.title}
          options={[
            { value: 'Applicable', label: 'Applicable', accessibilityLabel: `Applicable: ${hazard.title}` },
            { value: 'NA', label: 'N/A', accessibilityLabel: `N/A: ${hazard.title}`, subtle: true },
          ]}
          value={answer}
          onChange={selectAnswer}
        />
      </View>
      {isApplicable && (
        <Touchable aria-label={getHazardAccessibilityLabel(hazard)} onPress={openEditor} style={styles.ratingsRow}>
          <HazardBadges hazard={hazard} />
          <View style={styles.link}>
            {getInitialRating(hazard) === null && (
              <AppText variant="captionStrong" color="accent">
                Rate
              </AppText>
            )}
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
          </View>
        </Touchable>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  answerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  applicableAnswerRow: { paddingBottom: 0 },
  title: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center' },
  ratingsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
