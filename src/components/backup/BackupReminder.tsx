import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/common/Banner';
import { isBackupReminderDue } from '@/domain/backup';
import { useAppState } from '@/hooks/settings/useAppState';
import { useAction } from '@/hooks/useAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { useToday } from '@/hooks/useToday';
import type { RootNavigation } from '@/navigation/types';
import { getTimestamp } from '@/services/context';

export function BackupReminder() {
  const navigation = useNavigation<RootNavigation>();
  const services = useDeviceServices();
  const today = useToday();
  const { data: status } = useAppState();
  const [dismissedAt, setDismissedAt] = useDeviceSetting('backupReminderDismissedAt');
  const dismiss = useAction('Could not dismiss the reminder', () => setDismissedAt(getTimestamp(services)));

  if (!status || !isBackupReminderDue(status.unexportedSince, dismissedAt, today)) return null;
  return (
    <Banner
      tone="warning"
      title="Time to back up"
      message="Some of your work has been only on this phone for 30 days or more."
      action={{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }}
      onDismiss={dismiss.run}
    />
  );
}
