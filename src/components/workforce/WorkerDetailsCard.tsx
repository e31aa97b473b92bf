import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { AppError } from '@/domain/errors';
import type { Worker } from '@/domain/workforce';
import { getPhoneUrl } from '@/domain/workforceForms';
import { useAction } from '@/hooks/useAction';

/** Renders nothing when the worker has neither a phone number nor notes. */
export function WorkerDetailsCard({ worker: { name, phone, notes } }: { worker: Worker }) {
  const phoneUrl = getPhoneUrl(phone);
  const call = useAction('Could not start the call', async (url: string) => {
    await Linking.openURL(url).catch((cause: unknown) => {
      throw new AppError('No app handles a tel: URL', `This device cannot make calls. The number is ${phone}.`, {
        cause,
      });
    });
  });
  if (!phoneUrl && !notes) return null;

  return (
    <ListCard>
      {phoneUrl && (
        <ListRow
          title={phone}
          subtitle="Tap to call"
          leading={<IconTile icon={Phone} size={48} />}
          chevron
          accessibilityLabel={`Call ${name} on ${phone}`}
          onPress={() => call.run(phoneUrl)}
        />
      )}
      {!!notes && <DetailRow label="Notes" value={notes} />}
    </ListCard>
  );
}
