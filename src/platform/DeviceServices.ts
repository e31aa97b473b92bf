import type { DatePicker, Dictation, Haptics, Locale, Permissions } from './input';
import type { FilePicker, FileSaver, FileViewer, ImageConverter, ShareSheet, ZipArchiver } from './media';
import type { FontSource, HtmlPrinter } from './printing';
import type { FileStorage, SettingsStorage, SqlConnection } from './storage';

/** Every device capability that the app uses. The entry point builds one and passes it to `App`. */
export interface DeviceServices {
  /** Opens or creates `DATABASE_FILE_NAME` in `fileStorage.dataDirectory`, which must exist. */
  openSqlConnection: () => Promise<SqlConnection>;
  fileStorage: FileStorage;
  settingsStorage: SettingsStorage;
  htmlPrinter: HtmlPrinter;
  fontSource: FontSource;
  filePicker: FilePicker;
  fileSaver: FileSaver;
  fileViewer: FileViewer;
  imageConverter: ImageConverter;
  shareSheet: ShareSheet;
  zipArchiver: ZipArchiver;
  permissions: Permissions;
  dictation: Dictation;
  datePicker: DatePicker;
  haptics: Haptics;
  locale: Locale;
  getCurrentTime: () => Date;
  /** Returns a lowercase UUID. */
  generateId: () => string;
}
