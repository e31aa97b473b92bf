import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { getUserMessage } from '@/domain/errors';
import { useSaveQueue } from '@/hooks/useSaveQueue';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

/** The notice does not scroll, so larger text would leave no room for a field above the keyboard. */
const MAX_FONT_SCALE = 1.3;

export function SaveFailureNotice({ error }: { error: unknown }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { flush } = useSaveQueue();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const title = hasRetryFailed ? 'Your changes are still not saved' : 'Your latest changes are not saved';
  const message = getUserMessage(error);
  useAnnouncement(`${title}. ${message}`);

  function retrySave(): void {
    flush().catch(() => setHasRetryFailed(true));
  }

  return (
    <View style={styles.notice}>
      <CircleAlert size={18} color={tones.error.text} />
      <View accessible role="alert" style={styles.body}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {message}
        </AppText>
      </View>
      <Button label="Retry" variant="secondary" size="small" onPress={retrySave} />
    </View>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing, tones }) => ({
  notice: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1 },
  text: { color: tones.error.text },
}));
