import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 80;

export interface CountTileProps {
  label: string;
  count: number;
  onPress?: () => void;
}

export function CountTile({ label, count, onPress }: CountTileProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label}, ${count}`}
      {...(onPress && { onPress: () => onPress() })}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <AppText variant="section" color="onHeader" style={styles.count}>
        {count}
      </AppText>
      <AppText variant="caption" color="onHeader">
        {label}
      </AppText>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.headerTileBorder,
    backgroundColor: colors.headerTile,
  },
  count: { fontSize: 22 },
}));
