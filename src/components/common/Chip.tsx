import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  icon?: LucideIcon;
  /** A selected checkbox chip shows a tick in place of `icon`. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps) {
  const { label, onPress, selected = false, count, icon, role = 'button', disabled, accessibilityLabel } = props;
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'textPrimary';
  const leadingIcon = selected && role === 'checkbox' ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? (count === undefined ? label : `${label}, ${count}`)}
      {...(role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
      disabled={disabled}
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {leadingIcon && <Icon icon={leadingIcon} size={16} color={color} />}
      <AppText variant="callout" color={color} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="label" color={selected ? 'onPrimary' : 'textSecondary'}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

interface ChipOption<Value> extends Pick<ChipProps, 'label' | 'count' | 'icon'> {
  value: Value;
}

interface FilterChipsProps<Value> {
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  trailing?: ReactNode;
}

/** A single-select row. It extends over its parent's 16 pt padding, so the chips scroll to the screen's edge. */
export function FilterChips<Value extends string>({ options, value, onChange, trailing }: FilterChipsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip key={optionValue} {...chipProps} selected={optionValue === value} onPress={() => onChange(optionValue)} />
      ))}
      {trailing}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> {
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  disabled?: boolean;
  trailing?: ReactNode;
}

export function ChipGroup<Value extends string>({
  options,
  values,
  onChange,
  disabled,
  trailing,
}: ChipGroupProps<Value>) {
  const styles = useStyles();

  function toggleValue(value: Value) {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }

  return (
    <View hitSlop={4} style={styles.group}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          role="checkbox"
          selected={values.includes(value)}
          disabled={disabled}
          onPress={() => toggleValue(value)}
        />
      ))}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  // The vertical padding keeps each chip's hitSlop inside the scroll view, which clips touches.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  row: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
