import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { getRiskBand, RISK_SCORES, type RiskScore } from '@/domain/risk';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

const SEVERITIES_HIGHEST_FIRST = [...RISK_SCORES].reverse();

interface RiskMatrixProps {
  likelihood: RiskScore | null;
  severity: RiskScore | null;
}

/** Likelihood increases to the right and severity upwards. It repeats the rating, so screen readers skip it. */
export function RiskMatrix({ likelihood, severity }: RiskMatrixProps) {
  const styles = useStyles();
  const { tones } = useTheme();

  function renderCell(cellLikelihood: RiskScore, cellSeverity: RiskScore) {
    const rating = cellLikelihood * cellSeverity;
    const { background, text } = tones[getRiskBand(rating)];
    const isSelected = cellLikelihood === likelihood && cellSeverity === severity;
    return (
      <View
        key={cellLikelihood}
        style={[styles.cell, { backgroundColor: background }, isSelected ? styles.selected : styles.unselected]}
      >
        {isSelected && (
          <AppText variant="label" allowFontScaling={false} style={[styles.rating, { color: text }]}>
            {rating}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.matrix}>
      {SEVERITIES_HIGHEST_FIRST.map((rowSeverity) => (
        <View key={rowSeverity} style={styles.row}>
          {RISK_SCORES.map((columnLikelihood) => renderCell(columnLikelihood, rowSeverity))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  matrix: { gap: 2 },
  row: { flexDirection: 'row', gap: 2 },
  cell: { width: 22, height: 18, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  unselected: { opacity: isDark ? 0.4 : 0.28 },
  selected: { zIndex: 1, boxShadow: `0 0 0 2px ${colors.primary}` },
  rating: { fontSize: 11 },
}));
