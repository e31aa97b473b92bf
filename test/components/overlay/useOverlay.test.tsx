import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, TextInput } from 'react-native';

import { useOverlay } from '@/components/overlay/useOverlay';

import { advanceTime, renderWithOverlay } from './renderWithOverlay';

jest.useFakeTimers();

const CONFIRMATION = { title: 'Delete worker?', message: 'This cannot be undone.', confirmLabel: 'Delete' };
const PROMPT = { title: 'Rename file', label: 'Name', initialValue: 'Scan', confirmLabel: 'Save' };
const SELECTION = { title: 'Add from', options: [{ value: 'camera', label: 'Camera' }] };

/** Calls `startRequest` and returns a mock that receives its result or its error. */
async function trackRequest(startRequest) {
  const onSettled = jest.fn();
  await act(async () => void startRequest().then(onSettled, onSettled));
  return onSettled;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

describe('confirm', () => {
  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('the %s button resolves %s', async (name, expectedResult) => {
    const overlay = renderWithOverlay();
    const onSettled = await trackRequest(() => overlay.confirm(CONFIRMATION));
    pressButton(name);
    await advanceTime();
    expect(onSettled).toHaveBeenCalledWith(expectedResult);
  });

  test("Android's back button resolves false", async () => {
    const overlay = renderWithOverlay();
    const onSettled = await trackRequest(() => overlay.confirm(CONFIRMATION));
    pressAndroidBack();
    await advanceTime();
    expect(onSettled).toHaveBeenCalledWith(false);
  });

  test('stays pending while the dialog is closing', async () => {
    const overlay = renderWithOverlay();
    const onSettled = await trackRequest(() => overlay.confirm(CONFIRMATION));
    pressButton('Delete');
    await advanceTime(0);
    expect(onSettled).not.toHaveBeenCalled();
  });
});

test('shows a second modal only after the first has closed', async () => {
  const overlay = renderWithOverlay();
  await trackRequest(() => overlay.showMessage({ title: 'Backup saved', message: 'Keep it safe.' }));
  await trackRequest(() => overlay.confirm(CONFIRMATION));
  expect(screen.queryByText('Delete worker?')).toBeNull();
  pressButton('OK');
  await advanceTime();
  expect(screen.getByText('Delete worker?')).toBeOnTheScreen();
});

test('does not re-render a consumer for a toast or a dialog', async () => {
  const onRender = jest.fn();
  function Consumer() {
    onRender(useOverlay());
    return null;
  }
  const overlay = renderWithOverlay(<Consumer />);
  act(() => overlay.showToast({ message: 'Saved' }));
  await trackRequest(() => overlay.confirm(CONFIRMATION));
  expect(onRender).toHaveBeenCalledTimes(1);
});

describe('promptText', () => {
  test('focuses its field once the dialog has opened', async () => {
    const overlay = renderWithOverlay();
    await trackRequest(() => overlay.promptText(PROMPT));
    const { focus } = screen.UNSAFE_getByType(TextInput).instance;
    focus.mockClear();
    await advanceTime();
    expect(focus).toHaveBeenCalledTimes(1);
  });

  test('resolves the trimmed text', async () => {
    const overlay = renderWithOverlay();
    const onSettled = await trackRequest(() => overlay.promptText(PROMPT));
    fireEvent.changeText(screen.getByLabelText('Name'), ' Drill test ');
    pressButton('Save');
    await advanceTime();
    expect(onSettled).toHaveBeenCalledWith('Drill test');
  });

  test('shows an error for blank text', async () => {
    const overlay = renderWithOverlay();
    await trackRequest(() => overlay.promptText(PROMPT));
    fireEvent.changeText(screen.getByLabelText('Name'), ' ');
    pressButton('Save');
    await advanceTime();
    expect(screen.getByRole('alert')).toHaveTextContent('This cannot be empty.');
  });

  test("keeps edited text when Android's back button is pressed", async () => {
    const overlay = renderWithOverlay();
    await trackRequest(() => overlay.promptText(PROMPT));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Drill test');
    pressAndroidBack();
    await advanceTime();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drill test');
  });
});

describe('selectOption', () => {
  test.each([
    ['Camera', 'camera'],
    ['Close', null],
  ])('the %s button resolves %s', async (name, expectedResult) => {
    const overlay = renderWithOverlay();
    const onSettled = await trackRequest(() => overlay.selectOption(SELECTION));
    pressButton(name);
    await advanceTime();
    expect(onSettled).toHaveBeenCalledWith(expectedResult);
  });
});

describe('runWithProgress', () => {
  test('shows the reported fraction', async () => {
    const overlay = renderWithOverlay();
    await trackRequest(() =>
      overlay.runWithProgress(
        { title: 'Exporting' },
        ({ reportProgress }) => new Promise(() => reportProgress('Copying', 0.4)),
      ),
    );
    expect(screen.getByRole('progressbar', { name: 'Exporting' })).toHaveAccessibilityValue({ now: 40 });
  });

  test("resolves the task's result", async () => {
    const overlay = renderWithOverlay();
    const onSettled = await trackRequest(() =>
      overlay.runWithProgress({ title: 'Exporting' }, async () => 'backup.zip'),
    );
    await advanceTime();
    expect(onSettled).toHaveBeenCalledWith('backup.zip');
  });

  test("rejects with the task's error", async () => {
    const overlay = renderWithOverlay();
    const error = new Error('Disk full');
    const onRejected = jest.fn();
    await trackRequest(() =>
      overlay.runWithProgress({ title: 'Exporting' }, () => Promise.reject(error)).catch(onRejected),
    );
    await advanceTime();
    expect(onRejected).toHaveBeenCalledWith(error);
  });

  test('Cancel aborts the signal', async () => {
    const overlay = renderWithOverlay();
    const task = jest.fn(() => new Promise(() => undefined));
    await trackRequest(() => overlay.runWithProgress({ title: 'Exporting', cancellable: true }, task));
    pressButton('Cancel');
    expect(task.mock.calls[0][0].signal.aborted).toBe(true);
  });
});

describe('showToast', () => {
  test('announces the message', () => {
    const overlay = renderWithOverlay();
    act(() => overlay.showToast({ message: 'Worker archived' }));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Worker archived');
  });

  test('disappears after 3 seconds', async () => {
    const overlay = renderWithOverlay();
    act(() => overlay.showToast({ message: 'Saved' }));
    await advanceTime(3000);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    await advanceTime();
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('keeps an action available for longer', async () => {
    const overlay = renderWithOverlay();
    const onPress = jest.fn();
    act(() => overlay.showToast({ message: 'Marked N/A', action: { label: 'Undo', onPress } }));
    await advanceTime(6000);
    await advanceTime();
    pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
