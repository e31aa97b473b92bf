import { fireEvent, render, screen } from '@testing-library/react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { CheckboxRow } from '@/components/common/Checkbox';
import { ChipGroup } from '@/components/common/Chip';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchRow } from '@/components/common/SwitchRow';

const OPTIONS = [
  { value: 'public', label: 'Public' },
  { value: 'drivers', label: 'Drivers' },
];

test('a loading Button ignores a press', () => {
  const onPress = jest.fn();
  render(<Button label="Save" loading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('SegmentedControl reports a press on the selected segment', () => {
  const onChange = jest.fn();
  render(<SegmentedControl accessibilityLabel="Group" options={OPTIONS} value="public" onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { checked: true }));
  expect(onChange).toHaveBeenCalledWith('public');
});

test.each([
  ['Drivers', ['public', 'drivers']],
  ['Public', []],
])('ChipGroup toggles %s', (name, expectedValues) => {
  const onChange = jest.fn();
  render(<ChipGroup options={OPTIONS} values={['public']} onChange={onChange} />);
  fireEvent.press(screen.getByRole('checkbox', { name }));
  expect(onChange).toHaveBeenCalledWith(expectedValues);
});

test('CheckboxRow reports the opposite state', () => {
  const onChange = jest.fn();
  render(<CheckboxRow title="Document PDF" checked onChange={onChange} />);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Document PDF', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('SwitchRow reports the opposite state', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Save to library" value={false} onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Save to library', checked: false }));
  expect(onChange).toHaveBeenCalledWith(true);
});

test.each([
  ['Ana de Souza', 'AS'],
  ['łukasz', 'Ł'],
  ['Иван Петров', 'ИП'],
  ['𠮷田 太郎', '𠮷太'],
  ['Sam (Agency) 👷', 'SA'],
  [' ', '?'],
])('Avatar shows "%s" as %s', (name, expectedInitials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
