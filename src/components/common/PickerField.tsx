import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  onPress: () => void;
  onClear?: () => void;
  disabled?: boolean;
}

/** A field that shows a value and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  disabled,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { label, error, hint } = fieldProps;
  const isClearable = onClear && valueText !== undefined && !disabled;
  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, !!error && fieldStyles.invalidBox, disabled && fieldStyles.readOnlyBox]}>
        <Touchable
          aria-label={label}
          aria-valuetext={valueText ?? placeholder}
          accessibilityHint={error ?? hint}
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        >
          <AppText color={valueText === undefined ? 'textSecondary' : 'textPrimary'} style={styles.value}>
            {valueText ?? placeholder}
          </AppText>
          {!isClearable && <Icon icon={icon} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton icon={X} color="textSecondary" accessibilityLabel={`Clear ${label}`} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
  },
  value: { flex: 1 },
}));
