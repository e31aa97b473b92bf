import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ZoomableImage } from '@/components/files/ZoomableImage';
import { useImageSource } from '@/hooks/files/useImageSource';
import type { ScreenProps } from '@/navigation/types';

export function ImagePreviewScreen({ navigation, route }: ScreenProps<'ImagePreview'>) {
  const { path, title } = route.params;
  const query = useImageSource(path);
  const subtitle = query.isError ? undefined : 'Pinch or double-tap to zoom';
  return (
    <Screen header={<NavigationHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />}>
      <QueryView query={query}>{(source) => <ZoomableImage {...source} accessibilityLabel={title} />}</QueryView>
    </Screen>
  );
}
