import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { ScreenList } from '@/components/common/ScreenList';
import { SearchField } from '@/components/common/SearchField';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { AddWorkerSheet } from '@/components/workforce/AddWorkerSheet';
import { getWorkerSearchText } from '@/database/workers';
import type { Attendee } from '@/domain/briefings';
import { getSearchTerms, matchesSearchTerms } from '@/domain/text';
import { useCurrentWorkers } from '@/hooks/wizard/crewQueries';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface AttendeePickerProps {
  /** Called once the sheet has closed, with null when the user chose nobody. */
  onClosed: (attendee: Attendee | null) => void;
}

/** Chooses any worker in the register. Opens when mounted. */
export function AttendeePicker({ onClosed }: AttendeePickerProps) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [isVisible, setIsVisible] = useState(true);
  const [isAddingWorker, setIsAddingWorker] = useState(false);
  const selectionRef = useRef<Attendee>(null);
  const workers = useCurrentWorkers();
  const terms = getSearchTerms(query);

  function selectWorker(worker: Attendee): void {
    selectionRef.current = worker;
    setIsVisible(false);
  }

  return (
    <BottomSheet
      visible={isVisible}
      title="Choose an attendee"
      layout="list"
      onClose={() => setIsVisible(false)}
      onClosed={() => onClosed(selectionRef.current)}
      footer={
        <Button label="Add worker" icon={UserPlus} variant="secondary" fill onPress={() => setIsAddingWorker(true)} />
      }
    >
      <ScreenList
        data={workers.data?.filter((worker) => matchesSearchTerms(getWorkerSearchText(worker), terms))}
        keyExtractor={(worker) => worker.id}
        ListHeaderComponent={<SearchField value={query} onChangeText={setQuery} placeholder="Search name or trade" />}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.search}
        ListEmptyComponent={
          <QueryView query={workers} padded={false}>
            {() => (
              <EmptyState compact icon={Users} title="No workers found" message="Tap Add worker to enter their name." />
            )}
          </QueryView>
        }
        renderItem={({ item: worker }) => (
          <ListRow
            title={worker.name}
            subtitle={worker.trade}
            leading={<Avatar name={worker.name} size={40} />}
            style={styles.row}
            onPress={() => selectWorker(worker)}
          />
        )}
      />
      <AddWorkerSheet
        visible={isAddingWorker}
        onClose={() => setIsAddingWorker(false)}
        onCreated={(worker) => {
          selectionRef.current = worker;
        }}
        // iOS dismisses one modal at a time, so the picker closes after the form.
        onClosed={() => {
          if (selectionRef.current) setIsVisible(false);
        }}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  search: { marginBottom: spacing.sm },
  row: { marginHorizontal: -spacing.lg },
}));
