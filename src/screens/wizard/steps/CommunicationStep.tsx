import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { AttendeePicker } from '@/components/signOff/AttendeePicker';
import { BriefingRow } from '@/components/signOff/BriefingRow';
import { BriefingSheet, type BriefingSubject } from '@/components/signOff/BriefingSheet';
import { AddRow } from '@/components/wizard/form/AddRow';
import { canEditBriefings, getDefaultBriefer, getUnlistedCrew, type Attendee } from '@/domain/briefings';
import { useToday } from '@/hooks/useToday';
import type { RootNavigation } from '@/navigation/types';

import type { StepProps } from '../stepProps';

const STATUS_NOTICES = {
  Draft: 'Crews are usually briefed after approval. This record stays open once the document is approved.',
  InReview: 'This record is locked during review. It opens again once the document is approved.',
  Superseded: 'This is the record for a superseded version. Brief the crew on the latest one.',
};

export function CommunicationStep({ details }: StepProps) {
  const { document, crew, briefings } = details;
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const [subject, setSubject] = useState<BriefingSubject | null>(null);
  const isEditable = canEditBriefings(document.status);
  const unlistedCrew = getUnlistedCrew(details);

  function recordAttendees(attendees: Attendee[]): void {
    setSubject({ attendees, values: { briefedOn: today, briefedBy: getDefaultBriefer(details), acknowledged: false } });
  }

  function finishPicking(attendee: Attendee | null): void {
    setIsPicking(false);
    if (attendee) recordAttendees([attendee]);
  }

  return (
    <FormScrollView bottomInset={false}>
      {document.status === 'Approved' ? (
        <ListCard>
          <ListRow
            title="Brief the crew"
            titleVariant="heading"
            subtitle="Read it out, then pass the phone round to sign"
            leading={<IconTile icon={Megaphone} />}
            chevron
            onPress={() => navigation.navigate('Briefing', { documentId: document.id })}
          />
        </ListCard>
      ) : (
        <Banner message={STATUS_NOTICES[document.status]} />
      )}

      <SectionLabel>Attendees</SectionLabel>
      <ListCard>
        {briefings.length === 0 && (
          <EmptyState
            compact
            icon={Users}
            title="Nobody briefed yet"
            message="Each person you brief is listed here and in the PDF."
          />
        )}
        {briefings.map((briefing) => (
          <BriefingRow
            key={briefing.id}
            briefing={briefing}
            onPress={isEditable ? () => setSubject({ briefing }) : undefined}
          />
        ))}
        {isEditable && unlistedCrew.length > 0 && (
          <AddRow
            label={unlistedCrew.length === crew.length ? 'Add the whole crew' : 'Add the rest of the crew'}
            onPress={() => recordAttendees(unlistedCrew)}
          />
        )}
        {isEditable && <AddRow label="Add attendee" onPress={() => setIsPicking(true)} />}
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        The PDF also has blank rows for signing on paper.
      </AppText>

      {isPicking && <AttendeePicker onClosed={finishPicking} />}
      {subject && <BriefingSheet documentId={document.id} subject={subject} onClosed={() => setSubject(null)} />}
    </FormScrollView>
  );
}
