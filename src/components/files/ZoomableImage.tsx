import { useNavigation } from '@react-navigation/native';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import type { Size } from '@/domain/geometry';
import { calculateFittedSize } from '@/domain/imageZoom';
import { useZoomGesture } from '@/hooks/files/useZoomGesture';
import type { RootNavigation } from '@/navigation/types';
import { DARK_COLORS } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** Phones decode an image at its layout size, so it is laid out larger and scaled down to keep detail for zooming. */
const LAYOUT_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  size: Size;
  accessibilityLabel: string;
}

export function ZoomableImage({ uri, size, accessibilityLabel }: ZoomableImageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<RootNavigation>();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const fittedSize = calculateFittedSize(size, viewport);
  const { animatedZoom, isZoomed, toggleZoom, responderProps } = useZoomGesture({ viewport, fittedSize });

  // The iOS back swipe would otherwise take over a drag to the right.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isZoomed }), [isZoomed, navigation]);

  const imageStyle = {
    width: fittedSize.width * LAYOUT_SCALE,
    height: fittedSize.height * LAYOUT_SCALE,
    transform: [
      { translateX: animatedZoom.x },
      { translateY: animatedZoom.y },
      { scale: animatedZoom.scale },
      { scale: 1 / LAYOUT_SCALE },
    ],
  };

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        {...responderProps}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.Image accessibilityIgnoresInvertColors source={{ uri }} style={[styles.image, imageStyle]} />
      </View>
      <Button
        label={isZoomed ? 'Fit to screen' : 'Zoom in'}
        icon={isZoomed ? ZoomOut : ZoomIn}
        variant="secondary"
        onPress={toggleZoom}
        style={[styles.button, { marginBottom: insets.bottom }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  container: { flex: 1, backgroundColor: DARK_COLORS.surfaceSunken },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'box-only' },
  image: { backgroundColor: colors.paper },
  button: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center', boxShadow: shadows.control },
}));
