import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

/** Returns the standard output of `command`. Throws when it exits with a non-zero status. */
export function runTool(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 64 * 1024 ** 2,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function runNodeScript(modulePath: string, scriptArguments: string[]): string {
  return runTool(process.execPath, [require.resolve(modulePath), ...scriptArguments]);
}
