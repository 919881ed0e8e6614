import { execaNode } from 'execa';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { resolveProjectPath } from '../harness/environment';

export const nativePlatforms = ['android', 'ios'] as const;

export type NativePlatform = (typeof nativePlatforms)[number];

/** Returns the directory of the copy of `packageName` that a file in `baseDirectory` imports. */
export function findPackageDirectory(packageName: string, baseDirectory: string): string {
  return dirname(
    createRequire(join(baseDirectory, 'package.json')).resolve(`${packageName}/package.json`),
  );
}

export function findReactNativeDirectory(appDirectory: string): string {
  return findPackageDirectory('react-native', resolveProjectPath(appDirectory));
}

/** Runs the app's own React Native CLI and returns its standard output. */
export async function runReactNativeCli(
  appDirectory: string,
  cliArguments: string[],
): Promise<string> {
  const cliPath = join(findReactNativeDirectory(appDirectory), 'cli.js');
  const { stdout } = await execaNode(cliPath, cliArguments, {
    cwd: resolveProjectPath(appDirectory),
    nodeOptions: [],
    ipc: false,
  });
  return stdout;
}
