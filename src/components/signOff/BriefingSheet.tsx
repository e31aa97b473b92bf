import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { DateField } from '@/components/common/DateField';
import { DetailRow } from '@/components/common/DetailRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { Attendee, BriefingValues } from '@/domain/briefings';
import { formatTimestamp } from '@/domain/dates';
import type { Briefing } from '@/domain/signOff';
import { useAction } from '@/hooks/useAction';
import { useCompany } from '@/hooks/useCompany';
import { useRunService } from '@/hooks/useRunService';
import { addBriefings, deleteBriefing, updateBriefing } from '@/services/documents/editBriefings';

import { SignatureImage } from './SignatureImage';

/** An existing row, or the attendees and initial values of new rows. */
export type BriefingSubject = { briefing: Briefing } | { attendees: Attendee[]; values: BriefingValues };

interface BriefingSheetProps {
  documentId: string;
  subject: BriefingSubject;
  onClosed: () => void;
}

/** Opens when mounted. */
export function BriefingSheet({ documentId, subject, onClosed }: BriefingSheetProps) {
  const runService = useRunService();
  const { confirm } = useOverlay();
  const { dateFormat } = useCompany();
  const briefing = 'briefing' in subject ? subject.briefing : null;
  const { briefedOn, briefedBy, acknowledged } = 'briefing' in subject ? subject.briefing : subject.values;
  const [values, setValues] = useState({ briefedOn, briefedBy, acknowledged });
  const [isVisible, setIsVisible] = useState(true);
  const changeValues = (changes: Partial<BriefingValues>) => setValues({ ...values, ...changes });

  const save = useAction('Could not save the briefing', async () => {
    if ('briefing' in subject) await runService(updateBriefing, subject.briefing, values);
    else
      await runService(
        addBriefings,
        documentId,
        subject.attendees.map(({ id }) => id),
        values,
      );
    setIsVisible(false);
  });

  const remove = useAction('Could not remove the briefing', async (row: Briefing) => {
    const isConfirmed = await confirm({
      title: `Remove ${row.attendeeName}?`,
      message: `Their briefing${row.signaturePath ? ' and signature' : ''} will be removed from the record.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runService(deleteBriefing, row);
    setIsVisible(false);
  });

  return (
    <BottomSheet
      visible={isVisible}
      title={briefing?.attendeeName ?? 'Record a briefing'}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
      footer={
        <>
          {briefing && (
            <Button label="Remove from record" variant="secondary" fill onPress={() => remove.run(briefing)} />
          )}
          {!briefing?.signaturePath && (
            <Button label="Save" fill disabled={!isVisible} loading={save.isRunning} onPress={save.run} />
          )}
        </>
      }
    >
      {'attendees' in subject && (
        <AppText color="textSecondary">{subject.attendees.map(({ name }) => name).join(', ')}</AppText>
      )}
      {briefing?.signaturePath && briefing.signedAt ? (
        <>
          <SignatureImage path={briefing.signaturePath} signerName={briefing.attendeeName} width={240} />
          <ListCard>
            <DetailRow label="Signed" value={formatTimestamp(briefing.signedAt, dateFormat)} />
            <DetailRow label="Briefed by" value={briefing.briefedBy} />
          </ListCard>
        </>
      ) : (
        <>
          <DateField
            label="Briefing date"
            value={values.briefedOn}
            dateFormat={dateFormat}
            onChange={(date) => changeValues({ briefedOn: date })}
          />
          <TextField
            label="Briefed by"
            placeholder="e.g. Dana Okafor"
            autoCapitalize="words"
            returnKeyType="done"
            value={values.briefedBy}
            onChangeText={(text) => changeValues({ briefedBy: text })}
          />
          <ListCard>
            <SwitchRow
              title="Acknowledged"
              subtitle="They confirmed that they understood"
              value={values.acknowledged}
              onChange={(isOn) => changeValues({ acknowledged: isOn })}
            />
          </ListCard>
        </>
      )}
    </BottomSheet>
  );
}
