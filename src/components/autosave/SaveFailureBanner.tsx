import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { getUserMessage } from '@/domain/errors';
import { useSaveFailure, useSaveQueue } from '@/hooks/useSaveQueue';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** Place it above the scrolling content of each screen that autosaves. */
export function SaveFailureBanner() {
  const styles = useStyles();
  const failure = useSaveFailure();
  const { requestFlush } = useSaveQueue();
  if (!failure) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        title="Your latest changes are not saved"
        message={getUserMessage(failure.error)}
        action={{ label: 'Retry', onPress: requestFlush }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
