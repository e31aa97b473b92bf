import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { RiskBadge } from '@/components/common/RiskBadge';
import { PPE_ICONS } from '@/components/hazards/ppeIcons';
import type { BriefingCard } from '@/domain/briefingTopics';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** Sets one card in type that can be read aloud at arm's length. */
export function TopicCard({ card: { label, heading, rating, ppeKey, note, points = [] } }: { card: BriefingCard }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {!!label && (
        <AppText variant="bodyStrong" color="accent">
          {label}
        </AppText>
      )}
      {!!heading && (
        <View style={styles.headingRow}>
          {ppeKey && <IconTile icon={PPE_ICONS[ppeKey]} size={52} />}
          <AppText style={styles.heading}>{heading}</AppText>
          {!!rating && <RiskBadge rating={rating} />}
        </View>
      )}
      {!!note && (
        <AppText color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
      {points.map((point, index) => (
        <View key={index} style={styles.point}>
          <AppText aria-hidden color="accent" style={styles.bullet}>
            •
          </AppText>
          <AppText style={styles.pointText}>{point}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ fonts, spacing }) => ({
  card: { gap: spacing.sm },
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 170, fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 29 },
  note: { fontSize: 17, lineHeight: 24 },
  point: { flexDirection: 'row', gap: spacing.sm },
  bullet: { fontSize: 20, lineHeight: 28 },
  pointText: { flex: 1, fontSize: 20, lineHeight: 28 },
}));
