import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { Dialog } from './Dialog';
import type { ProgressDialogOptions, QueuedModalProps } from './types';

export interface Progress {
  label: string;
  fraction?: number;
}

interface ProgressDialogProps extends ProgressDialogOptions, QueuedModalProps<unknown> {
  progressStore: StoreApi<Progress>;
  /** The dialog closes when this resolves. */
  completion: Promise<unknown>;
  onCancel: () => void;
}

export function ProgressDialog({
  cancellable,
  progressStore,
  completion,
  onCancel,
  onResult,
  ...dialogProps
}: ProgressDialogProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, fraction } = useStore(progressStore);
  const [isCancelling, setIsCancelling] = useState(false);
  const status = isCancelling ? 'Cancelling…' : label || 'Working…';
  useAnnouncement(status);

  const closeDialog = useEffectEvent(onResult);
  useEffect(() => {
    void completion.then((result) => closeDialog(result));
  }, [completion]);

  function cancelTask() {
    setIsCancelling(true);
    onCancel();
  }

  // The dialog ignores the scrim and Android's back button, so a stray touch cannot cancel a long task.
  return (
    <Dialog
      {...dialogProps}
      onClose={() => undefined}
      actions={
        cancellable && <Button label="Cancel" variant="secondary" fill disabled={isCancelling} onPress={cancelTask} />
      }
    >
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText color="textSecondary" style={styles.label}>
          {status}
        </AppText>
      </View>
      {fraction !== undefined && <ProgressBar fraction={fraction} accessibilityLabel={dialogProps.title} />}
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
}));
