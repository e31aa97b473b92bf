import type { Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

/** A `FlatList` with the screen padding, the tablet width limit and the bottom safe area. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }, contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  content: { ...contentColumn, flexGrow: 1, padding: spacing.lg },
}));
