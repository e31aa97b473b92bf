/** An expected failure. `message` is for developers and `userMessage` is shown on screen. */
export class AppError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.userMessage = userMessage;
  }
}

/** A write that a business rule refuses, so a retry cannot succeed. */
export class RuleError extends AppError {}

const DEVICE_ERROR_MESSAGES = {
  DiskFull: 'Your phone is out of storage. Free up some space, then try again.',
  PermissionDenied: 'SiteMethod does not have permission for this. You can allow it in your phone’s settings.',
  CameraUnavailable: 'The camera is not available on this device.',
  NoViewer: 'No app on this phone can open this file. Share it instead, or install a viewer.',
  UnreadableImage: 'This image could not be read. Try a JPEG or PNG copy of it.',
  UnreadableArchive: 'This ZIP file could not be read.',
} as const;
export type DeviceErrorCode = keyof typeof DEVICE_ERROR_MESSAGES;

/** A device failure with a known cause. */
export class DeviceError extends AppError {
  readonly code: DeviceErrorCode;

  constructor(code: DeviceErrorCode, message: string, options?: ErrorOptions) {
    super(message, DEVICE_ERROR_MESSAGES[code], options);
    this.code = code;
  }
}

export function isDeviceError(error: unknown, code: DeviceErrorCode): error is DeviceError {
  return error instanceof DeviceError && error.code === code;
}

export function getUserMessage(error: unknown): string {
  return error instanceof AppError ? error.userMessage : 'Something went wrong. Your saved work is safe. Try again.';
}
