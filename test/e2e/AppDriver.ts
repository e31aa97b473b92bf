import { readFile } from 'node:fs/promises';

import type { Locator, Page } from 'playwright-core';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'tab';

export interface InputCounts {
  /** Includes each tap that focuses a field and each press of the return key. */
  tapCount: number;
  typedFieldCount: number;
  /** The controls that had to be scrolled into view. Scrolls are not part of `tapCount`. */
  scrollCount: number;
}

export interface DownloadedFile {
  name: string;
  bytes: Buffer;
}

function getTotalScrollOffset(control: Locator): Promise<number> {
  return control.evaluate((element) => {
    let offset = 0;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      offset += parent.scrollTop + parent.scrollLeft;
    }
    return offset;
  });
}

/** Operates the preview as a user does, and counts the input. */
export class AppDriver {
  readonly page: Page;
  readonly counts: InputCounts = { tapCount: 0, typedFieldCount: 0, scrollCount: 0 };

  constructor(page: Page) {
    this.page = page;
  }

  /** Returns the last match, which belongs to the top screen or overlay. */
  getControl(name: string | RegExp, role: ControlRole = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).last();
  }

  tapControl(name: string | RegExp, role?: ControlRole): Promise<void> {
    return this.tapLocator(this.getControl(name, role));
  }

  async tapLocator(control: Locator): Promise<void> {
    const previousOffset = await getTotalScrollOffset(control);
    await control.scrollIntoViewIfNeeded();
    if ((await getTotalScrollOffset(control)) !== previousOffset) this.counts.scrollCount += 1;
    await control.click();
    this.counts.tapCount += 1;
  }

  async pressReturnKey(): Promise<void> {
    await this.page.keyboard.press('Enter');
    this.counts.tapCount += 1;
  }

  /** Rejects unless the app has given the field the focus, so that no tap goes uncounted. */
  async typeInFocusedField(label: string, text: string): Promise<void> {
    await this.getField(label).and(this.page.locator(':focus')).waitFor();
    await this.page.keyboard.insertText(text);
    this.counts.typedFieldCount += 1;
  }

  async typeInField(label: string, text: string): Promise<void> {
    await this.tapLocator(this.getField(label));
    await this.typeInFocusedField(label, text);
  }

  /** The preview downloads a file that a phone would view, save or share. */
  async tapToDownload(name: string | RegExp): Promise<DownloadedFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapControl(name)]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
