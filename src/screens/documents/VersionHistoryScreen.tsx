import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';

import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import { TIMELINE_MARKER_SIZE, TimelineItem } from '@/components/documents/TimelineItem';
import { VersionCard } from '@/components/documents/VersionCard';
import { getDisplayTitle, type DocumentVersion } from '@/domain/documents';
import { useDocumentDetails } from '@/hooks/documents/documentQueries';
import type { RootNavigation, ScreenProps } from '@/navigation/types';

const STATUS_MARKERS = {
  Draft: { icon: Pencil, tone: 'neutral' },
  InReview: { icon: Pencil, tone: 'info' },
  Approved: { icon: Check, tone: 'success' },
  Superseded: { icon: RotateCcwClock, tone: 'neutral' },
} as const;

export function VersionHistoryScreen({ navigation, route }: ScreenProps<'VersionHistory'>) {
  const query = useDocumentDetails(route.params.documentId);
  const subtitle = query.data && getDisplayTitle(query.data.document);
  return (
    <Screen header={<NavigationHeader title="Version history" subtitle={subtitle} onBack={navigation.goBack} />}>
      <QueryView query={query}>{({ versions }) => <VersionTimeline versions={versions} />}</QueryView>
    </Screen>
  );
}

function VersionTimeline({ versions }: { versions: DocumentVersion[] }) {
  const navigation = useNavigation<RootNavigation>();
  return (
    <ScreenList
      data={versions}
      keyExtractor={(version) => version.id}
      renderItem={({ item: version, index }) => (
        <TimelineItem
          marker={<IconTile {...STATUS_MARKERS[version.status]} size={TIMELINE_MARKER_SIZE} round />}
          isLast={index === versions.length - 1}
        >
          <VersionCard
            version={version}
            previousVersion={versions[index + 1]}
            onOpen={() => navigation.popTo('DocumentOverview', { documentId: version.id })}
            onCompare={() => navigation.navigate('VersionComparison', { documentId: version.id })}
          />
        </TimelineItem>
      )}
      ListFooterComponent={
        versions.length === 1 ? (
          <EmptyState
            icon={GitBranch}
            title="No revisions yet"
            message="When an approved document has to change, start a new revision. Each version is kept here."
          />
        ) : null
      }
    />
  );
}
