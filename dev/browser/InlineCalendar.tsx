import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates';
import type { DatePickerProps } from '@/platform/input';
import { FONTS, TYPOGRAPHY } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Enough rows for any month, so that the height is constant. */
const WEEK_COUNT = 6;
const NAVIGATION_BUTTONS = [
  { label: 'Previous year', monthCount: -12, Icon: ChevronsLeft },
  { label: 'Previous month', monthCount: -1, Icon: ChevronLeft },
  { label: 'Next month', monthCount: 1, Icon: ChevronRight },
  { label: 'Next year', monthCount: 12, Icon: ChevronsRight },
];

/** Resembles iOS's inline date picker, which reports nothing when the selected date is tapped again. */
export function InlineCalendar({ value, onChange }: DatePickerProps) {
  const { colors } = useTheme();
  const [today] = useState(() => toCalendarDate(new Date()));
  const [month, setMonth] = useState(() => startOfMonth(parseCalendarDate(value)));
  const days = Array.from({ length: WEEK_COUNT * 7 }, (_, index) => addDays(startOfISOWeek(month), index));

  function renderDay(day: Date) {
    const date = toCalendarDate(day);
    if (!isSameMonth(day, month)) return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    const unselectedColor = date === today ? colors.accent : colors.textPrimary;
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={format(day, 'd MMMM yyyy')}
        aria-selected={isSelected}
        onPress={isSelected ? undefined : () => onChange(date)}
        style={styles.cell}
      >
        <View style={[styles.dayCircle, isSelected && { backgroundColor: colors.accent }]}>
          <Text
            style={[
              styles.day,
              isSelected && styles.selectedDay,
              { color: isSelected ? colors.onAccent : unselectedColor },
            ]}
          >
            {day.getDate()}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text style={[styles.month, { color: colors.textPrimary }]}>{format(month, 'MMMM yyyy')}</Text>
        {NAVIGATION_BUTTONS.map(({ label, monthCount, Icon }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            onPress={() => setMonth(addMonths(month, monthCount))}
            style={styles.navigationButton}
          >
            <Icon size={22} color={colors.accent} />
          </Pressable>
        ))}
      </View>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} style={[styles.weekday, { color: colors.textSecondary }]}>
            {name}
          </Text>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const COLUMN_WIDTH = '14.28%';

const styles = StyleSheet.create({
  calendar: { width: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: 8 },
  month: { ...TYPOGRAPHY.cardTitle, flex: 1, paddingLeft: 8 },
  navigationButton: { width: 34, height: 44, alignItems: 'center', justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { ...TYPOGRAPHY.overline, width: COLUMN_WIDTH, marginBottom: 6, textAlign: 'center' },
  cell: { width: COLUMN_WIDTH, height: 44, alignItems: 'center', justifyContent: 'center' },
  dayCircle: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  day: { fontFamily: FONTS.regular, fontSize: 18 },
  selectedDay: { fontFamily: FONTS.semiBold },
});
