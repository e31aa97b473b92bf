// Runs every step of a release build that needs neither Xcode nor the Android SDK, for both platforms.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OPEN_SOURCE_PACKAGES } from '@/content/licences';

import { dependencies, version } from '../../package.json';
import { checkAndroidProject } from './androidProject';
import { checkAutolinking, checkCodegen, listLinkedPackageDirectories } from './autolinking';
import { checkBundleContents } from './bundleContents';
import { checkIosProject } from './iosProject';
import { createLicenceData, getPackageDirectories } from './licenceData';
import { compileBytecode, createReleaseBundle } from './releaseBundle';
import { type NativePlatform, PLATFORMS } from './runTool';

const BYTES_PER_MEGABYTE = 1024 ** 2;
const MAX_BYTECODE_BYTES = 5 * BYTES_PER_MEGABYTE;

const PROJECT_CHECKS = { android: checkAndroidProject, ios: checkIosProject };

function checkLicenceList(packageDirectories: string[]): void {
  const listedNames = new Set(OPEN_SOURCE_PACKAGES.map(({ name }) => name));
  const shippedNames = createLicenceData(packageDirectories).packages.map(({ name }) => name);
  const missingNames = shippedNames.filter((name) => !listedNames.has(name));
  assert(missingNames.length === 0, `The licence list omits ${missingNames.join(', ')}. Run npm run licences.`);
}

async function checkPlatform(platform: NativePlatform, outputDirectory: string): Promise<void> {
  const linkedDirectories = listLinkedPackageDirectories(platform);
  checkAutolinking(platform, linkedDirectories, Object.keys(dependencies));
  checkCodegen(platform, outputDirectory);
  await PROJECT_CHECKS[platform](linkedDirectories, version);
  console.log(`${platform}: ${linkedDirectories.length} linked packages; codegen and project settings pass`);

  const { bundlePath, sourcePaths } = createReleaseBundle(platform, outputDirectory);
  checkBundleContents(sourcePaths);
  checkLicenceList([...getPackageDirectories(sourcePaths), ...linkedDirectories]);

  const bytecodeBytes = compileBytecode(bundlePath);
  const megabytes = (bytecodeBytes / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(`${platform}: ${sourcePaths.length} modules; Hermes bytecode is ${megabytes} MB`);
  assert(bytecodeBytes <= MAX_BYTECODE_BYTES, `bytecodeBytes=${bytecodeBytes}; maximum is ${MAX_BYTECODE_BYTES}`);
}

async function checkNativeBuilds(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sitemethod-native-'));
  try {
    for (const platform of PLATFORMS) {
      // A failure on one platform must not hide the result of the other.
      await checkPlatform(platform, outputDirectory).catch((error: unknown) => {
        console.error(`${platform}: ${String(error)}`);
        process.exitCode = 1;
      });
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkNativeBuilds();
