import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionName } from '@/platform/input';
import { getTimestamp } from '@/services/context';

import { useDeviceServices } from '../useDeviceServices';
import { useDeviceSetting } from '../useDeviceSetting';

export function useSpeechPermission() {
  const deviceServices = useDeviceServices();
  const { permissions } = deviceServices;
  // Android's check cannot tell a refusal from a fresh install, so the app remembers the refusal.
  const [refusedAt, setRefusedAt] = useDeviceSetting('microphoneRefusedAt');
  const [consentedAt] = useDeviceSetting('onlineDictationConsentedAt');
  const { data: statuses, refetch } = useQuery({
    queryKey: ['speechPermissions'],
    queryFn: async () => ({
      microphone: await permissions.checkPermission('microphone'),
      speechRecognition: await permissions.checkPermission('speechRecognition'),
    }),
    refetchOnWindowFocus: 'always',
  });

  const isMicrophoneGranted = statuses?.microphone === 'granted';
  const isMicrophoneDenied = statuses?.microphone === 'blocked' || (refusedAt !== null && !isMicrophoneGranted);
  // Only online dictation needs the speech recognition permission.
  const isRecognitionDenied = consentedAt !== null && statuses?.speechRecognition === 'blocked';

  useEffect(() => {
    // A refusal that stays stored has no effect while the permission is granted.
    if (isMicrophoneGranted && refusedAt !== null) setRefusedAt(null).catch(() => undefined);
  }, [isMicrophoneGranted, refusedAt, setRefusedAt]);

  async function requestPermission(name: PermissionName): Promise<boolean> {
    const isGranted = (await permissions.requestPermission(name)) === 'granted';
    await refetch();
    if (name === 'microphone' && !isGranted) await setRefusedAt(getTimestamp(deviceServices));
    return isGranted;
  }

  /** Asks again where the OS still allows it, and otherwise opens the app's page in Settings. */
  async function enableSpeech(): Promise<void> {
    const status = await permissions.requestPermission(isMicrophoneDenied ? 'microphone' : 'speechRecognition');
    if (status === 'blocked') await permissions.openSettings();
    await refetch();
  }

  return { isDenied: isMicrophoneDenied || isRecognitionDenied, requestPermission, enableSpeech };
}
