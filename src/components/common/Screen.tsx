import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { NoticeSlot } from './NoticeSlot';

interface ScreenProps {
  /** Must include the top safe area, as `NavigationHeader` does. */
  header?: ReactNode;
  /** Must include the bottom safe area, as `ActionBar` does. */
  footer?: ReactNode;
  /** Set when the brand gradient is behind the status bar. */
  lightStatusBar?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, lightStatusBar = false, children }: ScreenProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  // An edge-to-edge Android window does not resize for the keyboard, so both platforms need the padding.
  // The negative offset lets the keyboard cover the footer's safe area.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={footer ? -insets.bottom : 0} style={styles.screen}>
      {isFocused && <StatusBar barStyle={lightStatusBar || isDark ? 'light-content' : 'dark-content'} />}
      {header}
      <View style={[styles.body, { marginLeft: insets.left, marginRight: insets.right }]}>{children}</View>
      {isFocused && <NoticeSlot bottomInset={footer || hasTabBar ? 0 : insets.bottom} />}
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
