import { mkdir, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../../dev/printing/chromium';
import { startPreviewServer } from './previewServer';
import { runScene } from './runScene';
import type { Scene } from './Scene';
import { createStorageStateCache } from './storageStates';

const USAGE = `Usage: npm run screenshots -- DIRECTORY [FILTER]
  FILTER       a regular expression, matched against "<file in scenes/>/<scene name>"
  VARIANTS     environment variable: a comma-separated subset of light, dark and narrow
  PREVIEW_URL  environment variable: a running preview to use instead of starting one`;

const SCENE_DIRECTORY = join(__dirname, 'scenes');

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 693 } },
] as const;

interface CaptureOptions {
  outputDirectory: string;
  scenes: Scene[];
  variants: (typeof VARIANTS)[number][];
}

async function loadScenes(filter: RegExp): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const sceneModule: { scenes: Scene[] } = await import(pathToFileURL(join(SCENE_DIRECTORY, fileName)).href);
    scenes.push(
      ...sceneModule.scenes.map((scene) => ({ ...scene, name: `${basename(fileName, '.ts')}/${scene.name}` })),
    );
  }
  return scenes.filter((scene) => filter.test(scene.name));
}

async function captureScenes(browser: Browser, previewUrl: string, options: CaptureOptions): Promise<void> {
  const { outputDirectory, scenes, variants } = options;
  const getStorageState = createStorageStateCache(browser, previewUrl);
  for (const scene of scenes) {
    const storageState = await getStorageState(scene.data);
    await Promise.all(
      variants.map(async ({ name: variantName, ...display }) => {
        const context = await browser.newContext({ ...display, deviceScaleFactor: 2, locale: 'en-GB', storageState });
        const problems = await runScene(context, scene, { previewUrl, outputDirectory, variantName });
        await context.close();
        console.log(
          [`${problems.length > 0 ? 'FAIL' : 'ok  '} ${scene.name} (${variantName})`, ...problems].join('\n'),
        );
        if (problems.length > 0) process.exitCode = 1;
      }),
    );
  }
}

async function main(): Promise<void> {
  const [outputDirectory, filter = ''] = process.argv.slice(2);
  const variants = VARIANTS.filter(({ name }) => process.env.VARIANTS?.split(',').includes(name) ?? true);
  if (!outputDirectory || variants.length === 0) throw new Error(USAGE);
  const scenes = await loadScenes(new RegExp(filter));
  if (scenes.length === 0) throw new Error(`No scene matches FILTER=${filter}`);
  await mkdir(outputDirectory, { recursive: true });

  const { PREVIEW_URL } = process.env;
  const server = PREVIEW_URL ? { url: PREVIEW_URL, close: undefined } : await startPreviewServer();
  let browser: Browser | undefined;
  try {
    browser = await launchChromium();
    await captureScenes(browser, server.url, { outputDirectory, scenes, variants });
  } finally {
    await browser?.close();
    await server.close?.();
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
