import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinText } from '@/domain/text';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** The header does not scroll, so larger text would leave no room for a form above the keyboard. */
const MAX_FONT_SCALE = 1.4;

interface NavigationHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  onTitlePress?: () => void;
  titleAccessibilityLabel?: string;
  action?: ReactNode;
  /** Content below the title row. */
  children?: ReactNode;
}

export function NavigationHeader(props: NavigationHeaderProps) {
  const { title, subtitle, onBack, onTitlePress, titleAccessibilityLabel, action, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleContent = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {onTitlePress && <Icon icon={ChevronDown} size={16} />}
      </View>
      {!!subtitle && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      )}
    </>
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.toolbar}>
        <IconButton icon={ChevronLeft} accessibilityLabel="Go back" onPress={onBack} />
        {onTitlePress ? (
          <Touchable
            aria-label={titleAccessibilityLabel}
            aria-valuetext={joinText([title, subtitle], ', ')}
            onPress={() => onTitlePress()}
            style={styles.center}
          >
            {titleContent}
          </Touchable>
        ) : (
          <View style={styles.center}>{titleContent}</View>
        )}
        <View style={styles.action}>{action}</View>
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, sizes, spacing }) => ({
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  toolbar: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  title: { flexShrink: 1 },
  subtitle: { maxWidth: '100%' },
  action: { flexDirection: 'row', minWidth: sizes.touchTarget },
  below: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
