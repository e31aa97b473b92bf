import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { GradientHeader } from '@/components/common/GradientHeader';
import { GradientScreen } from '@/components/common/GradientScreen';
import { IconButton } from '@/components/common/IconButton';
import { LoadingState } from '@/components/common/LoadingState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { EvidenceRow } from '@/components/workforce/EvidenceRow';
import { WorkerDetailsCard } from '@/components/workforce/WorkerDetailsCard';
import { joinText } from '@/domain/text';
import { getExpiryStatus, type ExpiryStatus } from '@/domain/workforce';
import { useToday } from '@/hooks/useToday';
import { useWorkerActions } from '@/hooks/workforce/useWorkerActions';
import { useWorkerDetails, type WorkerDetails } from '@/hooks/workforce/workerQueries';
import type { RootNavigation, ScreenProps } from '@/navigation/types';

export function WorkerDetailScreen({ navigation, route }: ScreenProps<'WorkerDetail'>) {
  const query = useWorkerDetails(route.params.workerId);
  if (query.data) return <WorkerProfile details={query.data} />;
  return (
    <GradientScreen header={<GradientHeader title="Worker" onBack={navigation.goBack} />}>
      {query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : <LoadingState />}
    </GradientScreen>
  );
}

function WorkerProfile({ details }: { details: WorkerDetails }) {
  const { worker, evidence } = details;
  const workerId = worker.id;
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const { showMenu, shareEvidence, restoreWorker } = useWorkerActions(details);
  const hasEvidence = evidence.length > 0;

  const countByStatus = (status: ExpiryStatus) =>
    evidence.filter((item) => getExpiryStatus(item.expiresOn, today) === status).length;
  const counts = [
    { label: 'Valid', count: countByStatus('valid') },
    { label: 'Expired', count: countByStatus('expired') },
    { label: 'Expiring', count: countByStatus('expiring') },
  ];

  const header = (
    <GradientHeader
      title={worker.name}
      subtitle={joinText([worker.trade, worker.employer])}
      counts={hasEvidence ? counts : undefined}
      onBack={navigation.goBack}
      action={
        <View style={styles.headerActions}>
          <IconButton
            icon={Pencil}
            variant="onHeader"
            accessibilityLabel="Edit worker"
            onPress={() => navigation.navigate('WorkerForm', { workerId })}
          />
          <IconButton icon={Ellipsis} variant="onHeader" accessibilityLabel="More actions" onPress={showMenu.run} />
        </View>
      }
    />
  );

  const footer = (
    <ActionBar>
      {hasEvidence && (
        <Button
          label="Share"
          accessibilityLabel="Share evidence"
          icon={Share}
          fill
          variant="secondary"
          loading={shareEvidence.isRunning}
          onPress={shareEvidence.run}
        />
      )}
      <Button label="Add evidence" icon={Plus} fill onPress={() => navigation.navigate('EvidenceForm', { workerId })} />
    </ActionBar>
  );

  return (
    <GradientScreen header={header} footer={footer}>
      {worker.archived && (
        <Banner
          title="Archived"
          message="Not offered when you choose a crew, and left out of the expiry counts."
          action={{ label: 'Restore worker', onPress: restoreWorker }}
        />
      )}
      <WorkerDetailsCard worker={worker} />
      <SectionLabel>Evidence</SectionLabel>
      <ListCard>
        {evidence.map((item) => (
          <EvidenceRow key={item.id} item={item} />
        ))}
        {!hasEvidence && (
          <EmptyState
            compact
            icon={IdCard}
            title="No evidence yet"
            message="Add a photo or PDF of each card, licence and certificate."
          />
        )}
      </ListCard>
    </GradientScreen>
  );
}

const styles = StyleSheet.create({ headerActions: { flexDirection: 'row' } });
