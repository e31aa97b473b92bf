import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { CrewEvidenceList } from '@/components/wizard/crew/CrewEvidenceList';
import { EvidenceLinkRow, ReadOnlyEvidenceRow } from '@/components/wizard/crew/EvidenceRows';
import { getExpiryStatus, type EvidenceItem } from '@/domain/workforce';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useCrewEvidence } from '@/hooks/wizard/crewQueries';
import { useCrewBindings } from '@/hooks/wizard/useCrewBindings';
import type { RootNavigation } from '@/navigation/types';
import { linkEvidence } from '@/services/documents/editCrew';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { StepProps } from '../stepProps';

export function CompetenciesStep({ details, editor, targetFieldKey, goToTarget }: StepProps) {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { bindEvidenceLink } = useCrewBindings(details, editor);
  const openWorkforceStep = () => goToTarget({ stepKey: 'workforce' });
  return (
    <QueryView query={useCrewEvidence(details.crew)}>
      {(evidence) => (
        <CrewEvidenceList
          crew={details.crew}
          evidence={evidence}
          targetId={targetFieldKey}
          header={
            details.crew.length > 0 ? <LinkSummary details={details} editor={editor} evidence={evidence} /> : undefined
          }
          emptyState={
            <EmptyState
              icon={IdCard}
              title="Choose the crew first"
              message="Their cards, licences and certificates will appear here, ready to link."
              action={{ label: 'Go to Workforce', variant: 'secondary', onPress: openWorkforceStep }}
            />
          }
          renderEvidence={(item) => <EvidenceLinkRow item={item} binding={bindEvidenceLink(item)} />}
          renderAction={({ id, name }) => (
            <View style={styles.addButton}>
              <IconButton
                icon={Plus}
                variant="outlined"
                accessibilityLabel={`Add evidence for ${name}`}
                onPress={() =>
                  navigation.navigate('EvidenceForm', { workerId: id, linkDocumentId: details.document.id })
                }
              />
            </View>
          )}
        />
      )}
    </QueryView>
  );
}

interface LinkSummaryProps extends Pick<StepProps, 'details' | 'editor'> {
  /** All of the crew's evidence. */
  evidence: readonly EvidenceItem[];
}

function LinkSummary({ details, editor, evidence }: LinkSummaryProps) {
  const styles = useStyles();
  const today = useToday();
  const linkedIds = new Set(details.evidence.map((item) => item.id));
  const linkableIds = evidence
    .filter((item) => !linkedIds.has(item.id) && getExpiryStatus(item.expiresOn, today) !== 'expired')
    .map((item) => item.id);
  const linkAll = useAction('Could not link the evidence', () =>
    editor.runEdit(linkEvidence, details.document.id, linkableIds),
  );

  if (evidence.length === 0) {
    return <AppText color="textSecondary">Tap + to add a worker’s card, licence or certificate.</AppText>;
  }
  return (
    <View style={styles.summary}>
      <AppText variant="bodyStrong">{`${linkedIds.size} of ${evidence.length} linked`}</AppText>
      <Button
        label="Link all valid"
        icon={CheckCheck}
        variant="secondary"
        size="small"
        disabled={linkableIds.length === 0}
        onPress={linkAll.run}
      />
    </View>
  );
}

export function ReadOnlyCompetenciesStep({ details: { crew, evidence }, targetFieldKey }: StepProps) {
  return (
    <CrewEvidenceList
      crew={crew}
      evidence={evidence}
      targetId={targetFieldKey}
      emptyState={<EmptyState icon={IdCard} title="No evidence" message="This version names no workers." />}
      renderEvidence={(item) => <ReadOnlyEvidenceRow item={item} />}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // The padding keeps the button's hitSlop inside its parent, which clips touches on Android.
  addButton: { padding: spacing.xs },
}));
