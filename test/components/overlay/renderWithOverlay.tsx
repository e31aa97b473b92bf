import { act, render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { useOverlay } from '@/components/overlay/useOverlay';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Renders `element` under an `OverlayProvider` and returns its `useOverlay` functions. */
export function renderWithOverlay(element = <></>) {
  let overlay;
  function OverlayConsumer() {
    overlay = useOverlay();
    return null;
  }
  function Providers({ children }) {
    return (
      <SafeAreaInsetsContext value={INSETS}>
        <OverlayProvider>
          <OverlayConsumer />
          {children}
        </OverlayProvider>
      </SafeAreaInsetsContext>
    );
  }
  render(element, { wrapper: Providers });
  return overlay;
}

/** Requires fake timers. The default `durationMs` completes one overlay transition. */
export function advanceTime(durationMs = 300) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
