import Equal from 'lucide-react-native/icons/equal';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, CardSegment } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import { SectionLabel } from '@/components/common/SectionLabel';
import { ChangeRow } from '@/components/documents/ChangeRow';
import { getKeys } from '@/domain/collections';
import { CHANGE_GROUP_LABELS } from '@/domain/comparison/compareVersions';
import type { SafetyDocument } from '@/domain/documents';
import { isBlank } from '@/domain/text';
import { useVersionComparison, type VersionComparison } from '@/hooks/documents/useVersionComparison';
import type { ScreenProps } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function VersionComparisonScreen({ navigation, route }: ScreenProps<'VersionComparison'>) {
  const query = useVersionComparison(route.params.documentId);
  const subtitle = query.data && `${query.data.current.ref} against v${query.data.previous.version}`;
  return (
    <Screen header={<NavigationHeader title="Compare versions" subtitle={subtitle} onBack={navigation.goBack} />}>
      <QueryView query={query}>{(comparison) => <ChangeList {...comparison} />}</QueryView>
    </Screen>
  );
}

function ChangeList({ previous, current, changes }: VersionComparison) {
  const styles = useStyles();
  const rows = getKeys(CHANGE_GROUP_LABELS).flatMap((groupKey) =>
    changes[groupKey].map((change, index, group) => ({
      change,
      groupKey,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  );
  return (
    <ScreenList
      data={rows}
      keyExtractor={({ groupKey, change }) => `${groupKey}/${change.id}`}
      ListHeaderComponent={<RevisionNote document={current} />}
      ListEmptyComponent={
        <EmptyState
          icon={Equal}
          title="No differences"
          message={`The hazards, method, crew and files are the same as in version ${previous.version}.`}
        />
      }
      renderItem={({ item: { change, groupKey, isFirst, isLast } }) => (
        <View>
          {isFirst && (
            <SectionLabel style={styles.groupLabel}>
              {`${CHANGE_GROUP_LABELS[groupKey]} · ${changes[groupKey].length}`}
            </SectionLabel>
          )}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <ChangeRow change={change} />
          </CardSegment>
        </View>
      )}
    />
  );
}

function RevisionNote({ document: { revisionNote, status } }: { document: SafetyDocument }) {
  const styles = useStyles();
  const emptyText = status === 'Draft' ? 'No note yet. Add one on Review & approve.' : 'The author left no note.';
  return (
    <Card style={styles.note}>
      <AppText role="heading" variant="heading">
        What changed
      </AppText>
      {isBlank(revisionNote) ? <AppText color="textSecondary">{emptyText}</AppText> : <AppText>{revisionNote}</AppText>}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  note: { gap: spacing.xs },
  groupLabel: { marginTop: spacing.xl, marginBottom: spacing.sm },
}));
