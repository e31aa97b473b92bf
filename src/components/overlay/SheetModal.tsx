import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/components/common/ActionBar';
import { AppText } from '@/components/common/AppText';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconButton } from '@/components/common/IconButton';
import { NoticeSlot } from '@/components/common/NoticeSlot';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ModalLayer, type ModalProps } from './ModalLayer';
import { useSheetDrag } from './useSheetDrag';

export interface SheetProps extends ModalProps {
  title: string;
  /** Buttons, which the sheet places in an `ActionBar`. */
  footer?: ReactNode;
  /** `'form'` scrolls padded content, `'rows'` scrolls `ListRow` items, and `'list'` holds the caller's `FlatList`. */
  layout?: 'form' | 'rows' | 'list';
  children: ReactNode;
}

export function SheetModal({
  title,
  footer,
  layout = 'form',
  children,
  ...modalProps
}: SheetProps & { foreground?: ReactNode }) {
  const styles = useStyles();
  const { visible, onClose } = modalProps;
  const insets = useSafeAreaInsets();
  const { dragOffset, responderProps } = useSheetDrag(visible, onClose);

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <ModalLayer
      {...modalProps}
      placement="bottom"
      dragOffset={dragOffset}
      accessibilityLabel={title}
      panelStyle={[styles.sheet, layout === 'list' && styles.list]}
    >
      <View {...responderProps}>
        <View style={styles.handle} />
        <View style={styles.header}>
          <AppText role="heading" variant="section" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
        </View>
      </View>
      {layout === 'list' ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <FormScrollView bottomInset={!footer} contentStyle={styles[layout]}>
          {children}
        </FormScrollView>
      )}
      <NoticeSlot bottomInset={footer ? 0 : insets.bottom} />
      {footer && <ActionBar>{footer}</ActionBar>}
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, radius, spacing }) => ({
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    marginTop: spacing.xxxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: radius.full,
    backgroundColor: colors.handle,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: 6,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  form: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  rows: { gap: 0, paddingHorizontal: 6, paddingTop: 0 },
  list: { flex: 1 },
}));
