import { createContext } from 'react';
import type { View } from 'react-native';

export interface FocusedField {
  view: View;
  /** The caret's position in the text, from 0 to 1. */
  getCaretFraction: () => number;
}

/** Tells the nearest `FormScrollView` which field to keep visible. */
export const FocusedFieldContext = createContext<((field: FocusedField | null) => void) | null>(null);
