import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

/** The box alone. Its pressable parent supplies the role and state. */
function Checkbox({ checked }: { checked: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

interface CheckboxRowProps extends Omit<RowContentProps, 'indicator'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
}

export function CheckboxRow({ checked, onChange, disabled, accessibilityLabel, leading, ...rest }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
    >
      <RowContent
        {...rest}
        leading={
          <>
            <Checkbox checked={checked} />
            {leading}
          </>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
