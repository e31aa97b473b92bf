import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { type NativePlatform, runNodeScript } from './runTool';

const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.object({ root: z.string() })) });
const expoSearchSchema = z.record(z.string(), z.object({ path: z.string() }));
const verificationSchema = z.object({ duplicates: z.array(z.object({ name: z.string() })) });

function runAutolinking(command: string, platform: NativePlatform): unknown {
  return JSON.parse(runNodeScript('expo/bin/autolinking', [command, '--platform', platform, '--json']));
}

/** Returns the directory of each package whose native code the build links, relative to the project root. */
export function listLinkedPackageDirectories(platform: NativePlatform): string[] {
  const { dependencies } = reactNativeConfigSchema.parse(runAutolinking('react-native-config', platform));
  const expoModules = expoSearchSchema.parse(runAutolinking('search', platform));
  const directories = [
    ...Object.values(dependencies).map((dependency) => dependency.root),
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
  ];
  return [...new Set(directories)].map((directory) => path.relative('.', directory).replaceAll('\\', '/'));
}

/** Checks that every dependency with native code is linked, and that no native package is installed twice. */
export function checkAutolinking(
  platform: NativePlatform,
  linkedDirectories: string[],
  dependencyNames: string[],
): void {
  const { duplicates } = verificationSchema.parse(runAutolinking('verify', platform));
  assert(
    duplicates.length === 0,
    `Native packages are installed twice: ${duplicates.map(({ name }) => name).join(', ')}`,
  );
  for (const name of dependencyNames) {
    const directory = `node_modules/${name}`;
    const hasNativeCode = existsSync(`${directory}/android`);
    assert(!hasNativeCode || linkedDirectories.includes(directory), `${name} has native code but is not linked`);
  }
}

/** Runs React Native's generator on the specification of every linked native module and component. */
export function checkCodegen(platform: NativePlatform, outputDirectory: string): void {
  const outputPath = path.join(outputDirectory, `codegen-${platform}`);
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', '.', '--targetPlatform', platform, '--outputPath', outputPath],
  ]);
  assert(readdirSync(outputPath).length > 0, `Codegen wrote nothing for platform=${platform}`);
}
