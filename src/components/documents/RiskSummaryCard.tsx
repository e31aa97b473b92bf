import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RiskBadge } from '@/components/common/RiskBadge';
import type { HazardEntry } from '@/domain/hazards';
import { RISK_BANDS, type RiskBand } from '@/domain/risk';
import { BANDS_HIGHEST_FIRST, getRiskSummary, type BandCount } from '@/domain/riskSummary';
import { formatCount } from '@/domain/text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

const BAR_LABEL_WIDTH = 46;

function getBandLabel(band: RiskBand | null): string {
  return band ? RISK_BANDS[band].label : 'Not rated';
}

function describeBandCounts(bandCounts: BandCount[]): string {
  return bandCounts.map(({ band, count }) => `${count} ${getBandLabel(band)}`).join(', ');
}

interface RiskSummaryCardProps {
  hazards: HazardEntry[];
  onPress: () => void;
}

export function RiskSummaryCard({ hazards, onPress }: RiskSummaryCardProps) {
  const styles = useStyles();
  const { hazardCount, initial, residual } = getRiskSummary(hazards);
  const title = hazardCount === 0 ? 'No hazards yet' : formatCount(hazardCount, 'hazard');

  if (initial.highestRating === null && residual.highestRating === null) {
    const message = hazardCount === 0 ? 'Mark the ones that apply.' : 'No risk ratings have been set.';
    return (
      <ListCard>
        <ListRow
          title={title}
          titleVariant="heading"
          subtitle={message}
          accessibilityLabel={`${title}. ${message}`}
          leading={<IconTile icon={TriangleAlert} tone="neutral" />}
          chevron
          onPress={onPress}
        />
      </ListCard>
    );
  }

  const accessibilityLabel = `${title}. Before controls: ${describeBandCounts(initial.bandCounts)}. After controls: ${describeBandCounts(residual.bandCounts)}.`;
  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        {residual.highestRating !== null && (
          <View style={styles.row}>
            <AppText variant="caption" color="textSecondary">
              Highest residual
            </AppText>
            <RiskBadge rating={residual.highestRating} />
          </View>
        )}
      </View>
      <RiskBar label="Before" bandCounts={initial.bandCounts} />
      <RiskBar label="After" bandCounts={residual.bandCounts} />
      <RiskLegend bandCounts={[...initial.bandCounts, ...residual.bandCounts]} />
    </Card>
  );
}

/** Names the bands that the bars show, because colour alone must not convey a risk. */
function RiskLegend({ bandCounts }: { bandCounts: BandCount[] }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const bands = BANDS_HIGHEST_FIRST.filter((band) => bandCounts.some((bandCount) => bandCount.band === band));
  return (
    <View style={styles.legend}>
      {bands.map((band) => (
        <View key={band} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: tones[band ?? 'neutral'].background }]} />
          <AppText variant="caption" color="textSecondary">
            {getBandLabel(band)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function RiskBar({ label, bandCounts }: { label: string; bandCounts: BandCount[] }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={{ width: BAR_LABEL_WIDTH * fontScale }}>
        {label}
      </AppText>
      <View style={styles.bar}>
        {bandCounts.map(({ band, count }) => {
          const tone = tones[band ?? 'neutral'];
          return (
            <View key={band} style={[styles.segment, { flexGrow: count, backgroundColor: tone.background }]}>
              <AppText variant="label" align="center" style={{ color: tone.text }}>
                {count}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  card: { gap: spacing.sm + 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1, flexDirection: 'row', gap: 2 },
  segment: { flexBasis: 0, minWidth: 22, paddingVertical: 3, borderRadius: radius.badge },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: radius.full },
}));
