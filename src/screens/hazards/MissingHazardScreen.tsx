import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/common/EmptyState';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';

export function MissingHazardScreen() {
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationHeader title="Hazard" onBack={navigation.goBack} />}>
      <EmptyState icon={SearchX} title="Hazard not found" message="It has been deleted. Go back to the list." />
    </Screen>
  );
}
