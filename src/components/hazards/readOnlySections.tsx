import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { CONTROL_TYPE_LABELS, type HazardText } from '@/domain/hazards';
import { splitLines } from '@/domain/text';
import { createThemedStyles } from '@/theme/createThemedStyles';

function BadgeList({ labels }: { labels: readonly string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.badges}>
      {labels.map((label) => (
        <Badge key={label} label={label} />
      ))}
    </View>
  );
}

/** Renders nothing when `labels` is empty. */
export function BadgeSection({ title, labels }: { title: string; labels: readonly string[] }) {
  if (labels.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <BadgeList labels={labels} />
    </>
  );
}

export function ControlsSection({ hazard }: { hazard: HazardText }) {
  const styles = useStyles();
  const controls = splitLines(hazard.controls);
  return (
    <>
      <SectionLabel>Controls</SectionLabel>
      <Card style={styles.card}>
        {controls.length === 0 && <AppText color="textSecondary">No controls recorded.</AppText>}
        {controls.map((control, index) => (
          <View key={index} style={styles.control}>
            <AppText aria-hidden variant="bodyStrong" color="accent">
              •
            </AppText>
            <AppText style={styles.controlText}>{control}</AppText>
          </View>
        ))}
        {hazard.controlTypes.length > 0 && (
          <BadgeList labels={hazard.controlTypes.map((type) => CONTROL_TYPE_LABELS[type])} />
        )}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { gap: spacing.md },
  control: { flexDirection: 'row', gap: spacing.sm },
  controlText: { flex: 1 },
}));
