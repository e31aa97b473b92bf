import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { FailureLayout } from '@/components/errors/FailureLayout';
import { AppError } from '@/domain/errors';
import { useSaveRecoveryCopy } from '@/hooks/backup/useSaveRecoveryCopy';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps) {
  const saveCopy = useSaveRecoveryCopy();
  const message =
    error instanceof AppError
      ? error.userMessage
      : 'Your records could not be opened. Try again, or restart your phone.';
  return (
    <FailureLayout
      title="SiteMethod could not start"
      message={message}
      error={error}
      // The copy holds the database's only connection.
      actions={<Button label="Try again" icon={RotateCw} fill disabled={saveCopy.isRunning} onPress={onRetry} />}
    >
      <ListCard>
        <ListRow
          title="Your data is untouched"
          subtitle="Uninstalling the app would delete it."
          leading={<IconTile icon={ShieldCheck} tone="success" />}
        />
        <ListRow
          title="Save a copy of my data"
          subtitle="One ZIP file with your records and files, to import or recover later."
          leading={<IconTile icon={Download} />}
          chevron
          onPress={saveCopy.run}
        />
      </ListCard>
    </FailureLayout>
  );
}
