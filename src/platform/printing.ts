export interface PrintRequest {
  html: string;
  /** Page size in whole points. Margins are zero. */
  width: number;
  height: number;
}

export interface HtmlPrinter {
  /** WebKit on iOS, Chromium on Android. The engines differ in points per CSS pixel. */
  readonly engine: 'webkit' | 'chromium';
  /** Returns the path of a temporary PDF, which the caller removes. Has no timeout, and calls must not overlap. */
  printToFile(request: PrintRequest): Promise<string>;
}

/** Subsets of Inter in `assets/fonts/`, embedded in the printed HTML. */
export const PRINT_FONT_FILE_NAMES = {
  regular: 'Inter-Print-Regular.woff2',
  bold: 'Inter-Print-Bold.woff2',
} as const;
export type PrintFontWeight = keyof typeof PRINT_FONT_FILE_NAMES;

export interface FontSource {
  readBase64(weight: PrintFontWeight): Promise<string>;
}
