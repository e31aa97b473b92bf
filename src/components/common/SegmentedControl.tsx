import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Shows the selection in the surface colour, for an answer such as "N/A". */
  subtle?: boolean;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  /** Also called when the selected segment is pressed. */
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { options, value, onChange, accessibilityLabel, disabled } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} hitSlop={2} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedColor = option.subtle ? 'textPrimary' : 'onPrimary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={disabled}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && (option.subtle ? styles.subtleSelection : styles.selection)]}
          >
            <AppText variant="captionStrong" color={isSelected ? selectedColor : 'textSecondary'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceSunken,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: 38,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.field - 3,
  },
  selection: { backgroundColor: colors.primary },
  subtleSelection: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
