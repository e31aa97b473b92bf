import { useNavigation } from '@react-navigation/native';

import { NavigationHeader } from './NavigationHeader';
import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';

/** Like `QueryView`, for `children` that render a whole screen. The loading and error states get a header with `title`. */
export function QueryScreen<Data>({ title, query, children }: QueryViewProps<Data> & { title: string }) {
  const navigation = useNavigation();
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<NavigationHeader title={title} onBack={navigation.goBack} />}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
