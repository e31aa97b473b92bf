import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { Field, type FieldProps } from './Field';
import { FocusedFieldContext } from './FocusedFieldContext';
import { useFieldStyles } from './useFieldStyles';

const MULTILINE_MIN_HEIGHT = 110;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onSelectionChange'> {
  value: string;
  onChangeText: (text: string) => void;
  /** A control at the end of the box, such as the dictation button. */
  accessory?: ReactNode;
  /** The height at which a multiline field starts. */
  minHeight?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  accessory,
  minHeight = MULTILINE_MIN_HEIGHT,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const setFocusedField = use(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const caretFractionRef = useRef(1);
  const { multiline, editable, value } = inputProps;

  return (
    <Field ref={fieldRef} label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          !!error && fieldStyles.invalidBox,
          isFocused && fieldStyles.focusedBox,
          editable === false && fieldStyles.readOnlyBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(
              fieldRef.current && { view: fieldRef.current, getCaretFraction: () => caretFractionRef.current },
            );
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          onSelectionChange={({ nativeEvent: { selection } }) => {
            caretFractionRef.current = selection.end < value.length ? selection.end / value.length : 1;
          }}
          scrollEnabled={!multiline}
          style={[fieldStyles.input, multiline && [styles.multiline, { minHeight }]]}
        />
        {accessory && <View style={multiline ? styles.multilineAccessory : styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  accessory: { marginRight: 2 },
  multilineAccessory: {
    alignSelf: 'flex-end',
    marginLeft: -spacing.sm,
    marginRight: spacing.sm,
    marginVertical: 2,
    paddingBottom: 6,
  },
}));
