import { useNavigation } from '@react-navigation/native';
import GitCompare from 'lucide-react-native/icons/git-compare';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';

import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { getPreviousVersion, type DocumentDetails } from '@/domain/documents';
import { formatCount } from '@/domain/text';
import type { RootNavigation } from '@/navigation/types';

/** Renders nothing while the document has only one version. */
export function VersionLinks({ details }: { details: DocumentDetails }) {
  const navigation = useNavigation<RootNavigation>();
  const { id: documentId, revisionNote } = details.document;
  const previousVersion = getPreviousVersion(details);
  if (details.versions.length === 1) return null;
  return (
    <ListCard>
      {previousVersion && (
        <ListRow
          title={`Changes since version ${previousVersion.version}`}
          subtitle={revisionNote}
          leading={<IconTile icon={GitCompare} tone="neutral" size={36} />}
          chevron
          onPress={() => navigation.navigate('VersionComparison', { documentId })}
        />
      )}
      <ListRow
        title="All versions"
        value={formatCount(details.versions.length, 'version')}
        leading={<IconTile icon={RotateCcwClock} tone="neutral" size={36} />}
        chevron
        onPress={() => navigation.navigate('VersionHistory', { documentId })}
      />
    </ListCard>
  );
}
