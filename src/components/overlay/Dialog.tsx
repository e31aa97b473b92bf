import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ModalLayer, type ModalProps } from './ModalLayer';

interface DialogProps extends ModalProps {
  title: string;
  message?: string;
  /** Buttons, the primary one last. They stack with the primary one on top when they do not fit in a row. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Dialog({ title, message, actions, children, ...modalProps }: DialogProps) {
  const styles = useStyles();
  return (
    <ModalLayer {...modalProps} placement="center" accessibilityLabel={title} panelStyle={styles.dialog}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {!!message && <AppText color="textSecondary">{message}</AppText>}
        {children}
      </ScrollView>
      {actions && <View style={styles.actions}>{actions}</View>}
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginVertical: spacing.xxxl,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm, padding: spacing.xl, paddingTop: 0 },
}));
