import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** An app-wide error notice, or null. The focused screen and an open sheet show it above their footer. */
export const NoticeContext = createContext<ReactNode>(null);

/** `bottomInset` is the height of the safe area that no footer below the slot fills. */
export function NoticeSlot({ bottomInset }: { bottomInset: number }) {
  const notice = use(NoticeContext);
  const { tones } = useTheme();
  return (
    notice && <View style={{ paddingBottom: bottomInset, backgroundColor: tones.error.background }}>{notice}</View>
  );
}
