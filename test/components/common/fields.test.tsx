import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { DateField } from '@/components/common/DateField';
import { SearchField } from '@/components/common/SearchField';
import { SelectField } from '@/components/common/SelectField';
import { TextField } from '@/components/common/TextField';
import { DeviceServicesContext } from '@/hooks/useDeviceServices';

import { advanceTime, renderWithOverlay } from '../overlay/renderWithOverlay';

jest.useFakeTimers();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('TextField', () => {
  test('replaces the hint with the error', () => {
    render(<TextField label="Title" value="" onChangeText={jest.fn()} hint="Name the job." error="Enter a title." />);
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
    expect(screen.queryByText('Name the job.')).toBeNull();
  });
});

test('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  render(<SearchField placeholder="Search" value="roof" onChangeText={onChangeText} />);
  pressButton('Clear search');
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('SelectField reports the chosen option', async () => {
  const onChange = jest.fn();
  renderWithOverlay(
    <SelectField label="Region" options={[{ value: 'AU', label: 'Australia' }]} value={null} onChange={onChange} />,
  );
  pressButton('Region');
  pressButton('Australia');
  await advanceTime();
  expect(onChange).toHaveBeenCalledWith('AU');
});

describe('DateField', () => {
  function openDateField(presentation) {
    const onChange = jest.fn();
    const Component = (pickerProps) => <Button title="20 March" onPress={() => pickerProps.onChange('2027-03-20')} />;
    const deviceServices = { datePicker: { presentation, Component }, getCurrentTime: () => new Date(2027, 2, 4) };
    renderWithOverlay(
      <DeviceServicesContext value={deviceServices}>
        <DateField label="Start date" value={null} dateFormat="d MMM yyyy" onChange={onChange} />
      </DeviceServicesContext>,
    );
    pressButton('Start date');
    return onChange;
  }

  test('Done accepts the preselected date of an inline picker', () => {
    const onChange = openDateField('inline');
    pressButton('Done');
    expect(onChange).toHaveBeenCalledWith('2027-03-04');
  });

  test('Done accepts the date selected in an inline picker', () => {
    const onChange = openDateField('inline');
    pressButton('20 March');
    pressButton('Done');
    expect(onChange.mock.calls).toEqual([['2027-03-20']]);
  });

  test('Close discards the date selected in an inline picker', () => {
    const onChange = openDateField('inline');
    pressButton('20 March');
    pressButton('Close');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a dialog picker reports its date without Done', () => {
    const onChange = openDateField('dialog');
    pressButton('20 March');
    expect(onChange).toHaveBeenCalledWith('2027-03-20');
  });
});
