import { AppError } from '@/domain/errors';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { HtmlPrinter, PrintRequest } from '@/platform/printing';
import { readFileBytes } from '@/services/files/fileBytes';
import { rejectOnAbort, throwIfAborted } from '@/services/progress';

export const PRINT_TIMEOUT_MS = 60_000;

type PrintServices = Pick<DeviceServices, 'htmlPrinter' | 'fileStorage'>;

/** The end of each printer's queue. Overlapping calls never resolve on Android. */
const queueTails = new WeakMap<HtmlPrinter, Promise<unknown>>();

async function printToBytes({ htmlPrinter, fileStorage }: PrintServices, request: PrintRequest): Promise<Uint8Array> {
  const path = await htmlPrinter.printToFile(request);
  try {
    return await readFileBytes(fileStorage, path);
  } finally {
    await fileStorage.remove(path);
  }
}

/** A print cannot be stopped. One that outlives the timeout counts as hung, and removes its own file if it ever ends. */
function printWithTimeout(services: PrintServices, request: PrintRequest): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFile exceeded timeoutMs=${PRINT_TIMEOUT_MS}`)),
      PRINT_TIMEOUT_MS,
    );
    void printToBytes(services, request)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function enqueuePrint(services: PrintServices, request: PrintRequest, signal?: AbortSignal): Promise<Uint8Array> {
  const previousTail = queueTails.get(services.htmlPrinter) ?? Promise.resolve();
  const result = previousTail.then(() => {
    throwIfAborted(signal);
    return printWithTimeout(services, request);
  });
  // The queue waits for the print itself, not for the caller, who can cancel earlier.
  queueTails.set(
    services.htmlPrinter,
    Promise.allSettled([result]).then(() => undefined),
  );
  return rejectOnAbort(result, signal);
}

/** Returns the bytes of the printed PDF. Prints run one at a time, and a failure or timeout is retried once. */
export async function printHtml(
  services: PrintServices,
  request: PrintRequest,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  try {
    return await enqueuePrint(services, request, signal).catch(() => {
      throwIfAborted(signal);
      return enqueuePrint(services, request, signal);
    });
  } catch (error) {
    if (error instanceof AppError) throw error;
    const userMessage = 'The PDF could not be made. Your document is safe. Try again.';
    throw new AppError(`printToFile failed twice for htmlLength=${request.html.length}`, userMessage, { cause: error });
  }
}
