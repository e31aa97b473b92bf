import Building from 'lucide-react-native/icons/building';
import { Image, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { useImageUri } from '@/hooks/files/useImageUri';
import { useCompany } from '@/hooks/useCompany';
import { createThemedStyles } from '@/theme/createThemedStyles';

const TILE_SIZE = 56;

/** The logo on white, as it prints, or an icon when there is none. */
export function CompanyLogo() {
  const styles = useStyles();
  const uri = useImageUri(useCompany().logoPath);
  if (!uri) return <IconTile icon={Building} size={TILE_SIZE} />;
  return (
    <View style={styles.tile}>
      <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.image} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    padding: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  image: { width: '100%', height: '100%' },
}));
