import { fireEvent, screen } from '@testing-library/react-native';

import { press } from './renderApp';

/** The path that `drawSignature` produces on the pad's initial width of 300. */
export const DRAWN_PATH = 'M20 20L20 20L200 120';

export async function drawSignature() {
  const pad = await screen.findByLabelText('Signature pad');
  fireEvent(pad, 'responderGrant', { nativeEvent: { locationX: 10, locationY: 10, pageX: 30, pageY: 410 } });
  fireEvent(pad, 'responderMove', { nativeEvent: { pageX: 120, pageY: 460 } });
  await press('Save signature');
}
