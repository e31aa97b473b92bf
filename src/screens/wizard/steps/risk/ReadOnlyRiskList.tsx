import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { ScreenList } from '@/components/common/ScreenList';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Touchable } from '@/components/common/Touchable';
import { getHazardAccessibilityLabel, HazardBadges } from '@/components/hazards/HazardBadges';
import { HazardListCell } from '@/components/hazards/HazardListCell';
import { groupHazardsByCategory } from '@/domain/hazardList';
import { filterHazards, HAZARD_CATEGORY_LABELS, type HazardEntry } from '@/domain/hazards';
import { formatCount } from '@/domain/text';
import { useHazards } from '@/hooks/documents/documentQueries';
import type { StepProps } from '@/screens/wizard/stepProps';
import { createThemedStyles } from '@/theme/createThemedStyles';

function ApplicableHazardRow({ hazard, onPress }: { hazard: HazardEntry; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={getHazardAccessibilityLabel(hazard)} onPress={onPress} style={styles.row}>
      <View style={styles.rowBody}>
        <AppText variant="bodyMedium">{hazard.title}</AppText>
        <HazardBadges hazard={hazard} />
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

/** A count that expands to one paragraph of titles per category. */
function HazardTitlesCard({ title, hazards }: { title: string; hazards: HazardEntry[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hazards.length === 0) return null;
  const countLabel = formatCount(hazards.length, 'hazard');
  return (
    <ListCard>
      <ListRow
        title={title}
        value={countLabel}
        accessibilityLabel={`${title}, ${countLabel}`}
        indicator={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        groupHazardsByCategory(hazards).map((group) => (
          <DetailRow
            key={group.category}
            label={HAZARD_CATEGORY_LABELS[group.category]}
            value={group.hazards.map((hazard) => hazard.title).join('; ')}
          />
        ))}
    </ListCard>
  );
}

export function ReadOnlyRiskList({ documentId, goToTarget }: Pick<StepProps, 'goToTarget'> & { documentId: string }) {
  const styles = useStyles();
  const query = useHazards(documentId, (hazards) => ({
    applicable: filterHazards(hazards, 'Applicable'),
    unanswered: filterHazards(hazards, 'Unanswered'),
    notApplicable: filterHazards(hazards, 'NA'),
  }));
  return (
    <QueryView query={query}>
      {({ applicable, unanswered, notApplicable }) => (
        <ScreenList
          data={applicable}
          keyExtractor={(hazard) => hazard.id}
          renderItem={({ item: hazard, index }) => (
            <HazardListCell item={{ isFirst: index === 0, isLast: index === applicable.length - 1 }}>
              <ApplicableHazardRow
                hazard={hazard}
                onPress={() => goToTarget({ stepKey: 'risk', hazardId: hazard.id })}
              />
            </HazardListCell>
          )}
          ListHeaderComponent={
            <SectionLabel style={styles.label}>{formatCount(applicable.length, 'applicable hazard')}</SectionLabel>
          }
          ListFooterComponent={
            <View style={styles.footer}>
              <HazardTitlesCard title="Unanswered" hazards={unanswered} />
              <HazardTitlesCard title="Not applicable" hazards={notApplicable} />
            </View>
          }
        />
      )}
    </QueryView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  label: { marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowBody: { flex: 1, gap: 6 },
  footer: { gap: spacing.md },
}));
