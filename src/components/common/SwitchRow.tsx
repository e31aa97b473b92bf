import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** The whole row is the switch, because the platform's `Switch` is smaller than the 48 pt touch target. */
export function SwitchRow({ value, onChange, disabled, accessibilityLabel, ...contentProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel ?? contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent
        {...contentProps}
        indicator={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={[styles.thumb, value && styles.checkedThumb]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceSunken,
  },
  checkedTrack: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  checkedThumb: { width: 21, height: 21, marginHorizontal: 2, backgroundColor: colors.onPrimary },
}));
