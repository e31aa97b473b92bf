import { createContext } from 'react';
import type { View } from 'react-native';

/** Tells the nearest `FormScrollView` which field to keep visible. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);
