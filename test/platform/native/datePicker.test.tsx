import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { datePicker } from '@/platform/native/datePicker';

import { describePlatform } from './nativeTestSupport';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function renderDatePicker() {
  const props = { value: '2027-03-01', onChange: jest.fn(), onDismiss: jest.fn() };
  const view = render(<datePicker.Component {...props} />);
  const nativePicker = datePicker.presentation === 'dialog' ? DateTimePickerAndroid.open : DateTimePicker;
  return { props, view, nativeProps: nativePicker.mock.lastCall[0] };
}

it('shows the value as local noon', () => {
  expect(renderDatePicker().nativeProps.value).toEqual(new Date(2027, 2, 1, 12));
});

it.each([0, 23])('reports the local calendar date of a selection at hour %i', (hour) => {
  const { props, nativeProps } = renderDatePicker();

  nativeProps.onValueChange({}, new Date(2027, 2, 9, hour, 30));

  expect(props.onChange).toHaveBeenCalledWith('2027-03-09');
});

describePlatform('ios', () => {
  it('renders an inline calendar', () => {
    expect(datePicker.presentation).toBe('inline');
    expect(renderDatePicker().nativeProps.display).toBe('inline');
  });
});

describePlatform('android', () => {
  it('reports a cancelled dialog without a change', () => {
    const { props, nativeProps } = renderDatePicker();

    nativeProps.onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  it('does not reopen the dialog when a callback changes', () => {
    const { props, view } = renderDatePicker();

    view.rerender(<datePicker.Component {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the selection to the latest callback', () => {
    const { props, view, nativeProps } = renderDatePicker();
    const latestOnChange = jest.fn();
    view.rerender(<datePicker.Component {...props} onChange={latestOnChange} />);

    nativeProps.onValueChange({}, new Date(2027, 2, 9, 12));

    expect(latestOnChange).toHaveBeenCalledWith('2027-03-09');
  });

  it('closes the dialog when it unmounts', () => {
    renderDatePicker().view.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
