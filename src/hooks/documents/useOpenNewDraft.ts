import { CommonActions, useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '@/navigation/types';

/** Returns a function that leaves the stack as Tabs, the Draft's overview and its wizard. Tabs keeps its state. */
export function useOpenNewDraft(): (documentId: string) => void {
  const navigation = useNavigation<RootNavigation>();
  return (documentId) =>
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 2,
        routes: [
          ...state.routes.slice(0, 1),
          { name: 'DocumentOverview', params: { documentId } },
          { name: 'Wizard', params: { documentId } },
        ],
      }),
    );
}
