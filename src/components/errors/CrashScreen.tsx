import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useExportBackup } from '@/hooks/backup/useExportBackup';

import { FailureLayout } from './FailureLayout';

interface CrashScreenProps {
  error: unknown;
  onReset: () => void;
}

/** Offers an export too, because a crash on Home would otherwise make Settings unreachable. */
export function CrashScreen({ error, onReset }: CrashScreenProps) {
  const exportBackup = useExportBackup();
  return (
    <FailureLayout
      title="Something went wrong"
      message="SiteMethod could not show that screen."
      error={error}
      actions={<Button label="Back to Documents" fill onPress={onReset} />}
    >
      <ListCard>
        <ListRow
          title="Your saved work is safe"
          subtitle="No documents or files have been lost."
          leading={<IconTile icon={ShieldCheck} tone="success" />}
        />
        <ListRow
          title="Export a backup"
          subtitle="Worth doing if this keeps happening."
          leading={<IconTile icon={Download} />}
          chevron
          onPress={exportBackup.run}
        />
      </ListCard>
    </FailureLayout>
  );
}
