import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';

import { BottomSheet } from '@/components/overlay/BottomSheet';

import { advanceTime, renderWithOverlay } from './renderWithOverlay';

jest.useFakeTimers();

const MESSAGE = { title: 'File too large', message: 'Choose a smaller file.' };

function Sheet(props) {
  return (
    <BottomSheet title="Add worker" onClose={jest.fn()} {...props}>
      <Text>Sheet content</Text>
    </BottomSheet>
  );
}

test('calls onClosed once, after the closing transition', async () => {
  const onClosed = jest.fn();
  renderWithOverlay(<Sheet visible onClosed={onClosed} />);
  screen.rerender(<Sheet visible={false} onClosed={onClosed} />);
  expect(onClosed).not.toHaveBeenCalled();
  await advanceTime();
  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('does not call onClosed when it unmounts while open', () => {
  const onClosed = jest.fn();
  renderWithOverlay(<Sheet visible onClosed={onClosed} />);
  screen.unmount();
  expect(onClosed).not.toHaveBeenCalled();
});

test('presents a dialog from inside its own Modal, as iOS requires', () => {
  const overlay = renderWithOverlay(<Sheet visible />);
  act(() => void overlay.showMessage(MESSAGE));
  expect(within(screen.UNSAFE_getByType(Sheet)).getByText(MESSAGE.title)).toBeOnTheScreen();
});

test('shows a toast above its own Modal', () => {
  const overlay = renderWithOverlay(<Sheet visible />);
  act(() => overlay.showToast({ message: 'Saved' }));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
});

test('holds a queued dialog until it has closed', async () => {
  const overlay = renderWithOverlay(<Sheet visible />);
  screen.rerender(<Sheet visible={false} />);
  act(() => void overlay.showMessage(MESSAGE));
  expect(screen.queryByText(MESSAGE.title)).toBeNull();
  await advanceTime();
  expect(screen.getByText(MESSAGE.title)).toBeOnTheScreen();
});

function dragHeader(distance) {
  const header = screen.getByRole('heading', { name: 'Add worker' });
  fireEvent(header, 'responderGrant', { nativeEvent: { pageY: 400 } });
  fireEvent(header, 'responderRelease', { nativeEvent: { pageY: 400 + distance } });
}

test('asks to close after a drag down on its header', () => {
  const onClose = jest.fn();
  renderWithOverlay(<Sheet visible onClose={onClose} />);
  dragHeader(120);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([20, -120])('stays open after a drag of %i pt', (distance) => {
  const onClose = jest.fn();
  renderWithOverlay(<Sheet visible onClose={onClose} />);
  dragHeader(distance);
  expect(onClose).not.toHaveBeenCalled();
});
