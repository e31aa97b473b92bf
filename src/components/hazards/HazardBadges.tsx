import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { RiskBadge } from '@/components/common/RiskBadge';
import type { HazardEntry } from '@/domain/hazards';
import { formatRiskRating, getInitialRating, getResidualRating, isResidualAboveInitial } from '@/domain/risk';
import { isBlank, joinText } from '@/domain/text';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** Returns the hazard's title and what `HazardBadges` shows, for a screen reader. */
export function getHazardAccessibilityLabel(hazard: HazardEntry): string {
  const residualRating = getResidualRating(hazard);
  return joinText(
    [
      hazard.title,
      formatRiskRating(getInitialRating(hazard)),
      residualRating !== null && `${formatRiskRating(residualRating)} after controls`,
      isBlank(hazard.controls) && 'Add controls',
    ],
    ', ',
  );
}

export function HazardBadges({ hazard }: { hazard: HazardEntry }) {
  const styles = useStyles();
  const residualRating = getResidualRating(hazard);
  return (
    <View style={styles.badges}>
      <RiskBadge rating={getInitialRating(hazard)} />
      {residualRating !== null && (
        <>
          <Icon icon={ArrowRight} size={14} />
          <RiskBadge rating={residualRating} />
        </>
      )}
      {isResidualAboveInitial(hazard) && <Badge label="Check scores" tone="warning" icon={TriangleAlert} />}
      {isBlank(hazard.controls) && <Badge label="Add controls" tone="warning" icon={CircleAlert} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
