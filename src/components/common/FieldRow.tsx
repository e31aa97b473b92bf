import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

const MIN_FIELD_WIDTH = 150;

/** Sets short fields side by side, and stacks them when the row is too narrow. */
export function FieldRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.column, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
}));
