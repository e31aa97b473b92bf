import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FormScrollView } from '@/components/common/FormScrollView';
import { TextField } from '@/components/common/TextField';

import { renderWithOverlay } from '../overlay/renderWithOverlay';

const TEXT_LENGTH = 100;
const VIEWPORT_HEIGHT = 300;

/** Focuses a field with the given layout, opens the keyboard, and returns the offsets that the form then scrolls to. */
function listScrollOffsets({ top, height, caretIndex = TEXT_LENGTH }) {
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) => onSuccess(0, top, 358, height));
  renderWithOverlay(
    <FormScrollView>
      <TextField label="Controls" multiline value={'x'.repeat(TEXT_LENGTH)} onChangeText={jest.fn()} />
    </FormScrollView>,
  );
  const input = screen.getByLabelText('Controls');
  fireEvent(input, 'focus');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: caretIndex, end: caretIndex } } });

  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  return scrollView.instance.scrollTo.mock.calls.map(([{ y }]) => y);
}

test('scrolls a covered field above the keyboard', () => {
  expect(listScrollOffsets({ top: 400, height: 100 })).toEqual([212]);
});

test('does not scroll for a visible field', () => {
  expect(listScrollOffsets({ top: 100, height: 100 })).toEqual([]);
});

test('shows the last line of a tall field when the caret is at the end', () => {
  expect(listScrollOffsets({ top: 100, height: 600 })).toEqual([412]);
});

test('does not scroll past a caret at the start of a tall field', () => {
  expect(listScrollOffsets({ top: 100, height: 600, caretIndex: 0 })).toEqual([]);
});
