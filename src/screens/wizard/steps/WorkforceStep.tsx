import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { CardSegment } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { ScreenList } from '@/components/common/ScreenList';
import { CrewPicker } from '@/components/wizard/crew/CrewPicker';
import { AddWorkerSheet } from '@/components/workforce/AddWorkerSheet';
import { joinText } from '@/domain/text';
import { useCurrentWorkers } from '@/hooks/wizard/crewQueries';
import { addCrewMember } from '@/services/documents/editCrew';

import type { StepProps } from '../stepProps';

export function WorkforceStep({ details, editor }: StepProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <QueryView query={useCurrentWorkers()}>
        {(workers) => (
          <CrewPicker details={details} editor={editor} workers={workers} onAddWorker={() => setIsSheetOpen(true)} />
        )}
      </QueryView>
      <AddWorkerSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onCreated={(worker) => editor.startEdit(addCrewMember, details.document.id, worker.id)}
      />
    </>
  );
}

export function ReadOnlyWorkforceStep({ details: { document, crew } }: StepProps) {
  return (
    <ScreenList
      data={crew}
      ListEmptyComponent={<EmptyState icon={Users} title="No crew" message="This version names no workers." />}
      renderItem={({ item: member, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === crew.length - 1}>
          <ListRow
            title={member.name}
            subtitle={joinText([member.trade, member.employer, member.phone], '\n')}
            leading={<Avatar name={member.name} size={40} />}
            trailing={member.id === document.supervisorWorkerId && <Badge label="Supervisor" tone="info" />}
          />
        </CardSegment>
      )}
    />
  );
}
