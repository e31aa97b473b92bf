import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { RISK_SCORES, type RiskScore } from '@/domain/risk';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

const MIN_SCORE = 1;
const MAX_SCORE = 5;
/** The approximate distance from each end of the slider to the centre of its thumb. */
const THUMB_INSET = 12;

interface ScoreSliderProps {
  label: string;
  accessibilityLabel: string;
  scoreLabels: Record<RiskScore, string>;
  score: RiskScore | null;
  onChange: (score: RiskScore) => void;
}

/** The slider has no unset state, so an unset score shows a grey thumb at 1. Each number sets its score in one tap. */
export function ScoreSlider({ label, accessibilityLabel, scoreLabels, score, onChange }: ScoreSliderProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useDeviceServices();
  const formatScore = (value: RiskScore) => `${value} ${scoreLabels[value]}`;

  function selectScore(value: number): void {
    const selectedScore = RISK_SCORES.find((candidate) => candidate === Math.round(value));
    if (selectedScore === undefined || selectedScore === score) return;
    haptics.playFeedback('selection');
    onChange(selectedScore);
  }

  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="callout" color="textSecondary">
          {label}
        </AppText>
        <AppText
          variant={score === null ? 'caption' : 'bodyStrong'}
          color={score === null ? 'textSecondary' : 'textPrimary'}
        >
          {score === null ? `${formatScore(MIN_SCORE)} to ${formatScore(MAX_SCORE)}` : formatScore(score)}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={accessibilityLabel}
        minimumValue={MIN_SCORE}
        maximumValue={MAX_SCORE}
        step={1}
        tapToSeek
        value={score ?? MIN_SCORE}
        // Saving during the drag keeps the score when the gesture is cancelled.
        onValueChange={selectScore}
        // Releasing the thumb at 1 changes no value, and this is the only event for it.
        onSlidingComplete={selectScore}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.handle}
        thumbTintColor={score === null ? colors.handle : colors.primary}
        style={styles.slider}
      />
      <View role="radiogroup" style={styles.scores}>
        {RISK_SCORES.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${accessibilityLabel}: ${formatScore(option)}`}
            aria-checked={option === score}
            onPress={() => selectScore(option)}
            style={styles.target}
          >
            <View style={[styles.number, option === score && styles.selectedNumber]}>
              <AppText
                variant="bodyStrong"
                color={option === score ? 'onPrimary' : 'textPrimary'}
                maxFontSizeMultiplier={1.5}
              >
                {option}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const NUMBER_WIDTH = 40;

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing, typography }) => ({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: typography.bodyStrong.lineHeight,
  },
  slider: { height: 36, marginHorizontal: NUMBER_WIDTH / 2 - THUMB_INSET },
  scores: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginHorizontal: (NUMBER_WIDTH - sizes.touchTarget) / 2,
  },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', paddingTop: spacing.xs },
  number: {
    width: NUMBER_WIDTH,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field - 2,
    backgroundColor: colors.surfaceSunken,
  },
  selectedNumber: { backgroundColor: colors.primary },
}));
