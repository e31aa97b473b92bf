import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BrowserContext, Page } from 'playwright-core';

import type { Fault } from '../../dev/browser/faults';
import { recordPageProblems } from './pageProblems';
import type { Scene } from './Scene';

const ACTION_TIMEOUT_MS = 20_000;
const FRAME_INTERVAL_MS = 150;
/** A spinner or a pulse never stops moving. */
const MAX_FRAME_COUNT = 6;

interface SceneOutput {
  previewUrl: string;
  outputDirectory: string;
  variantName: string;
}

function getSceneUrl(previewUrl: string, faults: Fault[] = []): string {
  return new URL(`/?systemBars${faults.map((fault) => `&fault=${fault}`).join('')}`, previewUrl).href;
}

/** React Native's animations run in JavaScript, where Playwright cannot skip them, so wait for two equal frames. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  let previousFrame: Buffer | undefined;
  for (let frameCount = 1; ; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (previousFrame?.equals(frame) || frameCount === MAX_FRAME_COUNT) return frame;
    previousFrame = frame;
  }
}

/** Returns the scene's problems. A scene that throws leaves a `failed-` screenshot. */
export async function runScene(context: BrowserContext, scene: Scene, output: SceneOutput): Promise<string[]> {
  const { previewUrl, outputDirectory, variantName } = output;
  const problems = await recordPageProblems(context, previewUrl);
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  async function capture(name: string): Promise<void> {
    await writeFile(join(outputDirectory, `${name}.${variantName}.png`), await takeStableScreenshot(page));
  }

  async function setFaults(faults: Fault[]): Promise<void> {
    await page.evaluate((url) => history.replaceState(null, '', url), getSceneUrl(previewUrl, faults));
  }

  try {
    await page.goto(getSceneUrl(previewUrl, scene.faults));
    await page.locator('#root > *').first().waitFor({ state: 'attached' });
    await scene.run({ page, capture, setFaults });
  } catch (error) {
    problems.push(String(error));
    await capture(`failed-${scene.name.replaceAll('/', '-')}`);
  }
  return problems.filter((problem) => !scene.expectedProblems?.test(problem));
}
