import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { BottomSheet } from '@/components/overlay/BottomSheet';
import { formatCalendarDate, toCalendarDate, type CalendarDate, type DateFormat } from '@/domain/dates';
import { useDeviceServices } from '@/hooks/useDeviceServices';

import { Button } from './Button';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  dateFormat: DateFormat;
  /** Shows a Clear button while a date is set. */
  onClear?: () => void;
  placeholder?: string;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  dateFormat,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps) {
  const { datePicker, getCurrentTime } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingDate, setPendingDate] = useState<CalendarDate | null>(null);

  function openPicker() {
    Keyboard.dismiss();
    setPendingDate(value ?? toCalendarDate(getCurrentTime()));
    setIsOpen(true);
  }

  function closePicker() {
    setIsOpen(false);
  }

  function acceptDate(date: CalendarDate) {
    closePicker();
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value === null ? undefined : formatCalendarDate(value, dateFormat)}
        placeholder={placeholder}
        icon={Calendar}
        onPress={openPicker}
      />
      {pendingDate !== null && datePicker.presentation === 'dialog' && isOpen && (
        <datePicker.Component value={pendingDate} onChange={acceptDate} onDismiss={closePicker} />
      )}
      {pendingDate !== null && datePicker.presentation === 'inline' && (
        <BottomSheet
          visible={isOpen}
          title={fieldProps.label}
          onClose={closePicker}
          footer={<Button label="Done" fill onPress={() => acceptDate(pendingDate)} />}
        >
          <datePicker.Component value={pendingDate} onChange={setPendingDate} onDismiss={closePicker} />
        </BottomSheet>
      )}
    </>
  );
}
