import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import type { HazardText } from '@/domain/hazards';
import { isBlank } from '@/domain/text';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { HAZARD_CATEGORY_ICONS } from './categoryIcons';

interface HazardSummaryProps {
  hazard: HazardText;
  action?: ReactNode;
}

/** The hazard's icon, full title and possible harm. */
export function HazardSummary({ hazard, action }: HazardSummaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile icon={HAZARD_CATEGORY_ICONS[hazard.category]} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {hazard.title}
        </AppText>
        {!isBlank(hazard.harm) && (
          <AppText variant="caption" color="textSecondary">
            {hazard.harm}
          </AppText>
        )}
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, alignSelf: 'center', gap: 2 },
  action: { marginVertical: -spacing.xs, marginHorizontal: -spacing.md },
}));
