import Mic from 'lucide-react-native/icons/mic';

import { useOverlay } from '@/components/overlay/useOverlay';
import { formatTimestamp } from '@/domain/dates';
import { useAction } from '@/hooks/useAction';
import { useCompany } from '@/hooks/useCompany';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';

import { SettingsRow } from './SettingsRow';

/** Only withdraws consent. It is given beside the microphone, on a phone that needs it. */
export function OnlineDictationRow() {
  const { dateFormat } = useCompany();
  const { confirm, showToast } = useOverlay();
  const [consentedAt, setConsentedAt] = useDeviceSetting('onlineDictationConsentedAt');

  const withdrawConsent = useAction('Could not turn off online dictation', async () => {
    const isConfirmed = await confirm({
      title: 'Turn off online dictation?',
      message: 'No more audio will go to your phone’s speech provider. You will be asked again before any does.',
      confirmLabel: 'Turn off',
    });
    if (!isConfirmed) return;
    await setConsentedAt(null);
    showToast({ message: 'Online dictation is off' });
  });

  if (consentedAt === null) {
    return <SettingsRow icon={Mic} title="Online dictation" subtitle="Off. No audio leaves this phone." />;
  }
  return (
    <SettingsRow
      icon={Mic}
      title="Online dictation"
      subtitle={`Allowed ${formatTimestamp(consentedAt, dateFormat)}. Tap to turn off.`}
      onPress={withdrawConsent.run}
    />
  );
}
