import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { PackageBuilder } from '@/components/share/PackageBuilder';
import { useDocumentDetails } from '@/hooks/documents/documentQueries';
import { useSharePresets } from '@/hooks/share/shareQueries';
import type { ScreenProps } from '@/navigation/types';

export function SharePackageScreen({ navigation, route }: ScreenProps<'SharePackage'>) {
  const detailsQuery = useDocumentDetails(route.params.documentId);
  const presetsQuery = useSharePresets();
  const subtitle = detailsQuery.data?.document.ref;
  return (
    <Screen header={<NavigationHeader title="Share package" subtitle={subtitle} onBack={navigation.goBack} />}>
      <QueryView query={detailsQuery}>
        {(details) => (
          <QueryView query={presetsQuery}>
            {(savedPresets) => <PackageBuilder details={details} savedPresets={savedPresets} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
