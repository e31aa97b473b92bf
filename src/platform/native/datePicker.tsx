import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates';

import type { DatePicker, DatePickerProps } from '../input';

function InlineDatePicker({ value, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseCalendarDate(value)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}

/** The library's Android component reopens its dialog when a callback prop changes, which resets the selection. */
function DialogDatePicker({ value, onChange, onDismiss }: DatePickerProps) {
  const [initialDate] = useState(() => parseCalendarDate(value));
  const handleConfirm = useEffectEvent((date: Date) => onChange(toCalendarDate(date)));
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate]);

  return null;
}

export const datePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: DialogDatePicker }
    : { presentation: 'inline', Component: InlineDatePicker };
