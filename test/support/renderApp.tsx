import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/App';
import { openDatabase } from '@/database/openDatabase';

import { startTestServices } from './services';

// A busy machine can take seconds to render a screen for the first time.
configure({ asyncUtilTimeout: 15_000 });

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const FRAME = { x: 0, y: 0, width: 390, height: 844 };

/** Mounts the app as it is. `context` is a test's `ServiceContext`, or bare fake device services. */
export function mountApp(context) {
  // The app awaits real SQLite and timers, whose updates cannot all be inside act(). Tests wait with findBy queries.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        <App deviceServices={context} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
}

/**
 * Mounts the app past the disclaimer, and resolves once it has started. The app opens its own connection, which ends
 * the test's, so `context.database` is reopened on the app's connection.
 */
export async function renderApp(existingContext) {
  const context = existingContext ?? (await startTestServices());
  await context.settingsStorage.setItem('disclaimerAcceptedAt', context.getCurrentTime().toISOString());
  let connection;
  mountApp({ ...context, openSqlConnection: async () => (connection = await context.openSqlConnection()) });
  await screen.findAllByRole(/^(tab|button)$/);
  context.database = await openDatabase(connection);
  return context;
}

/** Ends the process without warning, as the OS can, and launches the app again on the same device. */
export async function restartApp(context) {
  await context.killProcess();
  screen.unmount();
  return renderApp(context);
}

export function setAppState(state) {
  const subscriptions = AppState.addEventListener.mock.results.map((result) => result.value);
  AppState.addEventListener.mock.calls.forEach(([, listener], index) => {
    if (subscriptions[index].remove.mock.calls.length === 0) act(() => listener(state));
  });
}

/** Waits for the control with `role` and `name`, then presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits for the field with `label`, then replaces its text. The field keeps the focus. */
export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** From Home, opens the overview of the document whose card contains `title`. */
export async function openDocument(title = 'Roof repair') {
  await press(new RegExp(title));
}

/** From Home, opens a Draft's wizard at the step with `stepLabel`. */
export async function openStep(stepLabel, title = 'Roof repair') {
  await openDocument(title);
  await press(new RegExp(`^${stepLabel},`));
  await screen.findByText(/Step \d+ of 16/);
}
