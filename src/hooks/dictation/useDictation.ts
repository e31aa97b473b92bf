import { useState } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';
import type { DictationErrorCode } from '@/platform/input';
import { getTimestamp } from '@/services/context';

import { useAction } from '../useAction';
import { useDeviceServices } from '../useDeviceServices';
import { useDeviceSetting } from '../useDeviceSetting';
import { useDictationSession, type DictationTarget } from './useDictationSession';
import { useSpeechPermission } from './useSpeechPermission';

const ERROR_TITLE = 'Could not start dictation';

const ONLINE_CONSENT_DIALOG = {
  title: 'Use online dictation?',
  message:
    'What you say will be sent to your phone’s speech provider, such as Apple or Google, to be turned into text. ' +
    'Nothing else leaves your phone. You can turn this off again in Settings.',
  confirmLabel: 'Allow',
};

/** Decides whether dictation runs on the device, runs online with the user's consent, or does not run. */
export function useDictation(target: DictationTarget) {
  const deviceServices = useDeviceServices();
  const { confirm } = useOverlay();
  const { isDenied, requestPermission, enableSpeech } = useSpeechPermission();
  const { startListening, ...session } = useDictationSession(target);
  const [consentedAt, setConsentedAt] = useDeviceSetting('onlineDictationConsentedAt');
  const [failure, setFailure] = useState<{ code: DictationErrorCode; wasOnline: boolean } | null>(null);

  async function startSession(allowNetwork: boolean): Promise<void> {
    setFailure(null);
    if (!(await requestPermission('microphone'))) return;
    if (allowNetwork && !(await requestPermission('speechRecognition'))) return;
    deviceServices.haptics.playFeedback('selection');
    await startListening(allowNetwork, (code) => setFailure({ code, wasOnline: allowNetwork }));
  }

  const startAction = useAction(ERROR_TITLE, async () => {
    if (await deviceServices.dictation.isAvailableOnDevice()) await startSession(false);
    else if (consentedAt !== null) await startSession(true);
    else setFailure({ code: 'Unavailable', wasOnline: false });
  });

  const startOnlineAction = useAction(ERROR_TITLE, async () => {
    if (consentedAt === null) {
      if (!(await confirm(ONLINE_CONSENT_DIALOG))) return;
      await setConsentedAt(getTimestamp(deviceServices));
    }
    await startSession(true);
  });

  const enableAction = useAction('Could not open Settings', enableSpeech);

  return {
    ...session,
    isDenied,
    failure,
    dismissFailure: () => setFailure(null),
    startDictation: startAction.run,
    startOnlineDictation: startOnlineAction.run,
    enableSpeech: enableAction.run,
  };
}
