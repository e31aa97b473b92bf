import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { RiskBadge } from '@/components/common/RiskBadge';
import type { Change, Rating, RatingChange, TextChange } from '@/domain/comparison/compareItems';
import { calculateRiskRating, formatRiskRating } from '@/domain/risk';
import { splitLines } from '@/domain/text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

const CHANGE_KINDS = {
  added: { label: 'Added', tone: 'success', icon: Plus },
  removed: { label: 'Removed', tone: 'error', icon: Minus },
  changed: { label: 'Changed', tone: 'info', icon: Pencil },
} as const;

export function ChangeRow({ change }: { change: Change }) {
  const styles = useStyles();
  const { kind, title, summary, ratingChanges, textChanges } = change;
  const { label, tone, icon } = CHANGE_KINDS[kind];
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
        </View>
        <Badge label={ratingChanges.length > 0 ? 'Re-rated' : label} tone={tone} icon={icon} />
      </View>
      {splitLines(summary).map((line, index, lines) => (
        <View key={index} style={styles.summaryLine}>
          {lines.length > 1 && (
            <AppText variant="caption" color="textSecondary">
              •
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {line}
          </AppText>
        </View>
      ))}
      {ratingChanges.map((ratingChange) => (
        <RatingDifference key={ratingChange.label} {...ratingChange} />
      ))}
      {textChanges.map((textChange) => (
        <TextDifference key={textChange.label} {...textChange} />
      ))}
    </View>
  );
}

function formatScores({ likelihood, severity }: Rating): string {
  return `${likelihood ?? '–'} × ${severity ?? '–'}`;
}

function RatingDifference({ label, previous, current }: RatingChange) {
  const styles = useStyles();
  const previousRating = calculateRiskRating(previous.likelihood, previous.severity);
  const currentRating = calculateRiskRating(current.likelihood, current.severity);
  return (
    <View
      accessible
      aria-label={`${label}: was ${formatRiskRating(previousRating)}, now ${formatRiskRating(currentRating)}`}
      style={styles.difference}
    >
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.ratings}>
        <RiskBadge rating={previousRating} />
        <Icon icon={ArrowRight} size={16} color="textSecondary" />
        <RiskBadge rating={currentRating} />
        <AppText variant="caption" color="textSecondary">
          {formatScores(previous)} to {formatScores(current)}
        </AppText>
      </View>
    </View>
  );
}

function TextDifference({ label, removedLines, addedLines }: TextChange) {
  const styles = useStyles();
  return (
    <View style={styles.difference}>
      {label !== '' && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      {removedLines.map((line, index) => (
        <ChangedLine key={index} kind="removed" line={line} />
      ))}
      {addedLines.map((line, index) => (
        <ChangedLine key={index} kind="added" line={line} />
      ))}
    </View>
  );
}

function ChangedLine({ kind, line }: { kind: 'added' | 'removed'; line: string }) {
  const styles = useStyles();
  const { label, tone, icon: Glyph } = CHANGE_KINDS[kind];
  const { background, text: color } = useTheme().tones[tone];
  return (
    <View accessible aria-label={`${label}: ${line}`} style={[styles.line, { backgroundColor: background }]}>
      <View style={styles.lineIcon}>
        <Glyph size={14} color={color} strokeWidth={2.5} />
      </View>
      <AppText variant="callout" style={[styles.text, { color }]}>
        {line}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  summaryLine: { flexDirection: 'row', gap: spacing.sm },
  difference: { gap: spacing.xs, marginTop: spacing.xs },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  line: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.badge,
  },
  lineIcon: { paddingTop: 3 },
}));
