import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useFieldStyles } from './useFieldStyles';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  accessibilityLabel?: string;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, accessibilityLabel = placeholder, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focusedBox]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={accessibilityLabel}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, styles.input]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          color="textSecondary"
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  box: { paddingLeft: 14 },
  input: { paddingHorizontal: 10 },
}));
