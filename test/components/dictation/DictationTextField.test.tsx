import { act, screen, waitFor } from '@testing-library/react-native';

import { updateSection } from '@/services/documents/editFields';

import { openStep, press, renderApp, setAppState } from '../../support/renderApp';
import { createDraft, readContent, startTestServices } from '../../support/services';

const NEEDS_CONNECTION = 'Dictation needs a connection on this device';

async function openLongField(configureDevice = () => undefined) {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  await updateSection(context, documentId, 'permits', { body: 'Typed.' });
  await configureDevice(context);
  await renderApp(context);
  await openStep('Permits');
  const waitForStoredText = (expectedText) =>
    waitFor(async () => expect((await readContent(context, documentId)).sections.permits.body).toBe(expectedText));
  return { ...context, waitForStoredText };
}

async function startDictating(configureDevice) {
  const field = await openLongField(configureDevice);
  await press(/^Dictate /);
  await screen.findByText('Listening…');
  return field;
}

test('asks for the microphone on a fresh install, then listens on the device', async () => {
  const { permissions, dictation } = await startDictating();
  expect(permissions.requestedNames).toEqual(['microphone']);
  expect(dictation.sessions).toEqual([{ allowNetwork: false }]);
});

test('shows partial text', async () => {
  const { dictation } = await startDictating();
  act(() => dictation.emitPartial('hot wo'));
  expect(screen.getByText('hot wo')).toBeOnTheScreen();
});

test('appends each segment to the typed text', async () => {
  const { dictation, waitForStoredText } = await startDictating();
  act(() => {
    dictation.emitPartial('hot');
    dictation.emitFinal('Hot work permit.');
    dictation.emitFinal(' Roof permit.');
  });
  await waitForStoredText('Typed. Hot work permit. Roof permit.');
});

test('keeps the partial text on an error', async () => {
  const { dictation, waitForStoredText } = await startDictating();
  act(() => {
    dictation.emitPartial('hot work');
    dictation.emitError('Interrupted');
  });
  await waitForStoredText('Typed. hot work');
});

test.each([
  ['on the stop button', () => press('Stop dictation')],
  ['on a step change', () => press(/^Next: /)],
  ['on leaving the screen', () => press('Go back')],
  ['in the background', () => setAppState('background')],
])('stops %s and keeps the partial text', async (_, leaveField) => {
  const { dictation, waitForStoredText } = await startDictating();
  act(() => dictation.emitPartial('hot work'));
  await leaveField();
  await waitForStoredText('Typed. hot work');
  expect(dictation.isListening()).toBe(false);
});

describe('when permission is denied', () => {
  const blockMicrophone = ({ permissions }) => permissions.setStatus('microphone', 'blocked');

  test('opens Settings from the hint', async () => {
    const { permissions } = await openLongField(blockMicrophone);
    await press('Enable speech in Settings');
    await waitFor(() => expect(permissions.getSettingsOpenCount()).toBe(1));
  });

  test('shows the microphone again after a return from Settings', async () => {
    const { permissions } = await openLongField(blockMicrophone);
    await screen.findByText('Enable speech in Settings');
    setAppState('background');
    permissions.setStatus('microphone', 'granted');
    setAppState('active');
    expect(await screen.findByRole('button', { name: /^Dictate / })).toBeOnTheScreen();
  });
});

describe('without on-device recognition', () => {
  async function tryDictating() {
    const field = await openLongField(({ dictation }) => dictation.setAvailableOnDevice(false));
    await press(/^Dictate /);
    await screen.findByText(NEEDS_CONNECTION);
    return field;
  }

  test('does not listen', async () => {
    expect((await tryDictating()).dictation.sessions).toEqual([]);
  });

  test('does not listen when consent is refused', async () => {
    const { dictation } = await tryDictating();
    await press('Use online dictation');
    await press('Cancel');
    await waitFor(() => expect(screen.queryByText('Use online dictation?')).toBeNull());
    expect(dictation.sessions).toEqual([]);
  });

  test('listens online after consent', async () => {
    const { dictation } = await tryDictating();
    await press('Use online dictation');
    await press('Allow');
    await screen.findByText('Listening…');
    expect(dictation.sessions).toEqual([{ allowNetwork: true }]);
  });
});

test('prefers the device even after consent', async () => {
  const { dictation } = await startDictating(({ settingsStorage }) =>
    settingsStorage.setItem('onlineDictationConsentedAt', '2027-01-01T09:00:00.000Z'),
  );
  expect(dictation.sessions).toEqual([{ allowNetwork: false }]);
});
