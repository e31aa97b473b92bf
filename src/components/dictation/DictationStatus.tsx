import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import type { useDictation } from '@/hooks/dictation/useDictation';
import type { DictationErrorCode } from '@/platform/input';
import { createThemedStyles } from '@/theme/createThemedStyles';

const ENABLE_SPEECH_LABEL = 'Enable speech in Settings';
const NEEDS_CONNECTION_MESSAGE = 'Dictation needs a connection on this device';

const FAILURE_MESSAGES: Record<DictationErrorCode, string> = {
  PermissionDenied: ENABLE_SPEECH_LABEL,
  Unavailable: NEEDS_CONNECTION_MESSAGE,
  Network: NEEDS_CONNECTION_MESSAGE,
  NoSpeech: 'No speech was heard. Tap the microphone and try again.',
  Interrupted: 'Dictation stopped early. What was heard has been kept.',
};

interface DictationStatusProps {
  dictation: ReturnType<typeof useDictation>;
}

export function DictationStatus({ dictation }: DictationStatusProps) {
  const styles = useStyles();
  const { isDenied, isListening, partialText, failure } = dictation;
  useAnnouncement(failure ? FAILURE_MESSAGES[failure.code] : undefined);

  if (isDenied) {
    return (
      <Touchable
        aria-label={ENABLE_SPEECH_LABEL}
        hitSlop={{ top: 8, bottom: 12 }}
        onPress={() => dictation.enableSpeech()}
        style={styles.hint}
      >
        <Icon icon={MicOff} size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.hintText}>
          {ENABLE_SPEECH_LABEL}
        </AppText>
      </Touchable>
    );
  }

  if (isListening) {
    return (
      <View style={styles.listening}>
        <Icon icon={AudioLines} size={18} color="accent" />
        <View style={styles.transcript}>
          <AppText variant="captionStrong" color="accent">
            Listening…
          </AppText>
          {partialText !== '' && <AppText>{partialText}</AppText>}
        </View>
      </View>
    );
  }

  if (!failure) return null;
  const message = FAILURE_MESSAGES[failure.code];
  const offersOnline = message === NEEDS_CONNECTION_MESSAGE && !failure.wasOnline;
  return (
    <Banner
      tone="warning"
      message={message}
      action={offersOnline ? { label: 'Use online dictation', onPress: dictation.startOnlineDictation } : undefined}
      onDismiss={dictation.dismissFailure}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  hint: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.xs, minHeight: 28 },
  hintText: { flexShrink: 1, textDecorationLine: 'underline' },
  listening: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.accentTint,
  },
  transcript: { flex: 1, gap: 2 },
}));
