import path from 'node:path';

import { z } from 'zod';

import { type NativePlatform, runNodeScript } from './runTool';

const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.object({ root: z.string() })) });
const expoSearchSchema = z.record(z.string(), z.object({ path: z.string() }));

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
