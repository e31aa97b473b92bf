import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only, where a heading already names the field. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** Places a label above a control, and a hint or an error below it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
  ref,
}: FieldProps & { children: ReactNode; ref?: Ref<View> }) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View ref={ref} style={styles.field}>
      {!hideLabel && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {!!error && (
        <View style={styles.error}>
          <View style={styles.errorIcon}>
            <Icon icon={CircleAlert} size={14} color="danger" />
          </View>
          <AppText role="alert" variant="caption" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
}));
