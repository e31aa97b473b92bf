import { useIsFocused } from '@react-navigation/native';

/**
 * For the queries of a tab, which stays mounted behind every other screen. They keep their data while the tab is
 * hidden, and refetch once when it returns instead of after every write.
 */
export function useTabQueryOptions(): { enabled: boolean } {
  return { enabled: useIsFocused() };
}
