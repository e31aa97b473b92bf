import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { PickerField } from '@/components/common/PickerField';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import type { CrewMember } from '@/domain/workforce';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';

interface SupervisorFieldProps {
  binding: FieldBinding<string | null>;
  crew: readonly CrewMember[];
}

/** Not a `SelectField`, whose options are fixed when it opens and would miss a worker whose save is still pending. */
export function SupervisorField({ binding, crew }: SupervisorFieldProps) {
  const { value: supervisorId, commitValue } = useAutosave(binding);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSupervisor(workerId: string): void {
    setIsSheetOpen(false);
    if (workerId !== supervisorId) commitValue(workerId);
  }

  return (
    <>
      <PickerField
        label="Supervisor"
        valueText={crew.find((member) => member.id === supervisorId)?.name}
        placeholder={crew.length > 0 ? 'Choose from the crew' : 'Tick the crew first'}
        icon={ChevronDown}
        disabled={crew.length === 0}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => commitValue(null)}
      />
      <BottomSheet visible={isSheetOpen} title="Supervisor" layout="rows" onClose={() => setIsSheetOpen(false)}>
        {crew.map(({ id, name, trade }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={trade}
            leading={<Avatar name={name} size={36} />}
            selected={id === supervisorId}
            indicator={id === supervisorId && <Icon icon={Check} color="accent" />}
            onPress={() => selectSupervisor(id)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
