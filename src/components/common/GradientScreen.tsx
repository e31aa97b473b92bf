import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  useWindowDimensions,
  View,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { Screen } from './Screen';

const FLOATING_BUTTON_CLEARANCE = 96;

/** Keeps the light status bar legible once the gradient header has scrolled away from behind it. */
function useStatusBarBackdrop() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    backdrop: isScrolled && <View style={[styles.backdrop, { height: insets.top }]} />,
    scrollProps: {
      keyboardShouldPersistTaps: 'handled' as const,
      scrollEventThrottle: 16,
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
        setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    },
  };
}

interface GradientScreenProps {
  header: ReactElement;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose `GradientHeader` scrolls away with its content. */
export function GradientScreen({ header, footer, children }: GradientScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backdrop, scrollProps } = useStatusBarBackdrop();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen lightStatusBar footer={footer}>
      <ScrollView
        ref={scrollViewRef}
        {...scrollProps}
        contentContainerStyle={[styles.container, !footer && { paddingBottom: insets.bottom }]}
      >
        {header}
        <View style={[styles.column, styles.content]}>{children}</View>
      </ScrollView>
      {backdrop}
    </Screen>
  );
}

interface GradientListScreenProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'keyExtractor' | 'extraData' | 'onEndReached' | 'initialNumToRender'
> {
  header: ReactElement;
  renderItem: NonNullable<FlatListProps<Item>['renderItem']>;
  /** Search, filters and banners, between the header and the first item. */
  controls?: ReactNode;
  /** Shown while `data` is empty: a loading, error, empty or no-results state. */
  emptyState?: ReactNode;
  floatingButton?: ReactNode;
  /** The space below each item. Use 0 for `CardSegment` items. */
  itemGap?: number;
}

/** A tab screen whose `GradientHeader` scrolls away with a virtualized list. */
export function GradientListScreen<Item>(props: GradientListScreenProps<Item>) {
  const { spacing } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { header, renderItem, controls, emptyState, floatingButton, itemGap = spacing.md, ...listProps } = props;
  const styles = useStyles();
  const { backdrop, scrollProps } = useStatusBarBackdrop();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <Screen lightStatusBar>
      <FlatList
        ref={listRef}
        keyboardDismissMode="on-drag"
        {...scrollProps}
        {...listProps}
        ListHeaderComponent={
          <>
            {header}
            <View style={[styles.column, styles.controls, !!controls && { paddingBottom: spacing.md }]}>
              {controls}
            </View>
          </>
        }
        ListEmptyComponent={<View style={[styles.column, styles.container]}>{emptyState}</View>}
        renderItem={(info) => <View style={[styles.column, { paddingBottom: itemGap }]}>{renderItem(info)}</View>}
        contentContainerStyle={[
          styles.container,
          { paddingBottom: floatingButton ? FLOATING_BUTTON_CLEARANCE * fontScale : spacing.lg },
        ]}
      />
      {backdrop}
      {floatingButton}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, spacing }) => ({
  backdrop: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.headerMiddle },
  container: { flexGrow: 1 },
  column: { ...contentColumn, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  controls: { gap: spacing.md, paddingTop: spacing.lg },
}));
