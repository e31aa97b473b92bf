import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser } from 'playwright-core';

import { AppError } from '@/domain/errors';
import type { PrintRequest } from '@/platform/printing';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const POINTS_PER_INCH = 72;

let printBrowser: Promise<Browser> | undefined;

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' }: Record<string, string | undefined> = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (executablePath) return executablePath;
  throw new AppError(
    CHROMIUM_PATH
      ? `No file at CHROMIUM_PATH=${CHROMIUM_PATH}`
      : 'Chromium is not on PATH and CHROMIUM_PATH is not set',
    'The preview needs Chromium to make PDFs. Install it, or set CHROMIUM_PATH to Chromium or Chrome, then run “npm run dev” again.',
  );
}

/** Playwright's defaults turn off background networking. Without a GPU, its emulation is slower than CPU rendering. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu'] });
}

/** Prints as Android's WebView does. The first call starts a browser, which runs until `closePrintBrowser`. */
export async function printWithChromium({ html, width, height }: PrintRequest): Promise<Uint8Array> {
  printBrowser ??= launchChromium();
  const page = await (await printBrowser).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
      margin: { top: 0, right: 0, bottom: 0, left: 0 },
    });
  } finally {
    await page.close();
  }
}

export async function closePrintBrowser(): Promise<void> {
  // printWithChromium has already reported a failed launch.
  const browser = await printBrowser?.catch(() => undefined);
  printBrowser = undefined;
  await browser?.close();
}
