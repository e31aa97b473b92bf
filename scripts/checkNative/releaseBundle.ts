import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { z } from 'zod';

import { type NativePlatform, runNodeScript, runTool } from './runTool';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface ReleaseBundle {
  bundlePath: string;
  /** Every bundled file, relative to the project root and with forward slashes. */
  sourcePaths: string[];
}

/** Runs the bundle command that Gradle and Xcode run. Both leave minification to Hermes. */
export function createReleaseBundle(platform: NativePlatform, outputDirectory: string): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runNodeScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false', '--max-workers', '2'],
    ...['--entry-file', 'index.js', '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  return { bundlePath, sourcePaths: sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, '')) };
}

/** Compiles with the flags of a release build and returns the size of the bytecode in bytes. */
export function compileBytecode(bundlePath: string): number {
  const reactNativeRequire = createRequire(require.resolve('react-native/package.json'));
  const compilerDirectory = path.dirname(reactNativeRequire.resolve('hermes-compiler/package.json'));
  const bytecodePath = `${bundlePath}.hbc`;
  runTool(`${compilerDirectory}/hermesc/${HERMESC_PATHS[process.platform]}`, [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return statSync(bytecodePath).size;
}
