import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { ActionBar } from '@/components/common/ActionBar';
import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { FormScrollView } from '@/components/common/FormScrollView';
import { ListRow } from '@/components/common/ListRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { TextField } from '@/components/common/TextField';
import { AttendeePicker } from '@/components/signOff/AttendeePicker';
import { BriefingRow } from '@/components/signOff/BriefingRow';
import { getUnbriefedCrew, type Attendee } from '@/domain/briefings';
import type { DocumentDetails } from '@/domain/documents';

interface SigningRosterProps {
  details: DocumentDetails;
  briefedBy: string;
  onChangeBriefedBy: (name: string) => void;
  onSelectAttendee: (attendee: Attendee) => void;
  onReadAgain: () => void;
  onLeave: () => void;
}

export function SigningRoster({
  details,
  briefedBy,
  onChangeBriefedBy,
  onSelectAttendee,
  onReadAgain,
  onLeave,
}: SigningRosterProps) {
  const [isPicking, setIsPicking] = useState(false);
  const unbriefedCrew = getUnbriefedCrew(details);
  const acknowledged = details.briefings.filter((briefing) => briefing.acknowledged);

  function finishPicking(attendee: Attendee | null): void {
    setIsPicking(false);
    if (attendee) onSelectAttendee(attendee);
  }

  return (
    <Screen
      header={<NavigationHeader title="Crew briefing" subtitle="Pass the phone round" onBack={onLeave} />}
      footer={
        <ActionBar>
          <Button label="Read again" variant="secondary" onPress={onReadAgain} />
          <Button label="Finish" fill onPress={onLeave} />
        </ActionBar>
      }
    >
      <FormScrollView bottomInset={false}>
        <TextField
          label="Briefed by"
          placeholder="e.g. Dana Okafor"
          autoCapitalize="words"
          returnKeyType="done"
          value={briefedBy}
          onChangeText={onChangeBriefedBy}
        />
        {details.crew.length === 0 && (
          <Banner message="This document names no crew. Add each person who was briefed." />
        )}
        {details.crew.length > 0 && unbriefedCrew.length === 0 && (
          <Banner tone="success" message="The whole crew has been briefed." />
        )}
        {unbriefedCrew.length > 0 && (
          <>
            <SectionLabel>{`Still to be briefed · ${unbriefedCrew.length}`}</SectionLabel>
            <ListCard>
              {unbriefedCrew.map((member) => (
                <ListRow
                  key={member.id}
                  title={member.name}
                  subtitle={member.trade}
                  value="Tap to sign"
                  leading={<Avatar name={member.name} size={40} />}
                  chevron
                  onPress={() => onSelectAttendee(member)}
                />
              ))}
            </ListCard>
          </>
        )}
        <Button label="Add someone else" icon={UserPlus} variant="secondary" onPress={() => setIsPicking(true)} />
        {acknowledged.length > 0 && (
          <>
            <SectionLabel>{`Briefed · ${acknowledged.length}`}</SectionLabel>
            <ListCard>
              {acknowledged.map((briefing) => (
                <BriefingRow key={briefing.id} briefing={briefing} />
              ))}
            </ListCard>
          </>
        )}
      </FormScrollView>
      {isPicking && <AttendeePicker onClosed={finishPicking} />}
    </Screen>
  );
}
