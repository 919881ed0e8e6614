import { execa } from 'execa';
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { resolveProjectPath } from '../harness/environment';
import {
  findPackageDirectory,
  findReactNativeDirectory,
  runReactNativeCli,
  type NativePlatform,
} from './reactNativeCli';

const DEVELOPMENT_SOURCE =
  /^(dev|e2e|bench|web)\/|^(?!.*node_modules).*(\/testing\/|\.test\.)|node_modules\/react-native-web\//;

const hermescPaths: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns one message per fault in a bundle whose project-relative files are `sourcePaths`. */
export function findBundleFaults(sourcePaths: string[]): string[] {
  const faults = sourcePaths
    .filter(path => DEVELOPMENT_SOURCE.test(path))
    .map(path => `contains development source ${path}`);
  // A second copy of either package bundles without an error and then crashes on start.
  for (const packageName of ['react', 'react-native']) {
    const packageDirectory = new RegExp(`^.*node_modules/${packageName}/`);
    const copyCount = new Set(sourcePaths.flatMap(path => packageDirectory.exec(path) ?? [])).size;
    if (copyCount !== 1) {
      faults.push(`contains ${copyCount} copies of ${packageName}`);
    }
  }
  return faults;
}

async function compileBytecode(appDirectory: string, bundlePath: string): Promise<void> {
  const hermescPath = hermescPaths[process.platform];
  assert(hermescPath, `hermes-compiler has no binary for platform ${process.platform}`);
  const compilerDirectory = findPackageDirectory(
    'hermes-compiler',
    findReactNativeDirectory(appDirectory),
  );
  await execa(join(compilerDirectory, 'hermesc', hermescPath), [
    '-emit-binary',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

/** Builds the release bundle, inspects its source map and compiles it to Hermes bytecode. */
export async function checkReleaseBundle(
  appDirectory: string,
  platform: NativePlatform,
  outputDirectory: string,
): Promise<void> {
  const bundlePath = join(outputDirectory, `${appDirectory}.${platform}.js`);
  await runReactNativeCli(appDirectory, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also skip minification when the output goes to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const faults = findBundleFaults(
    sourceMap.sources.map(path => relative(resolveProjectPath('.'), path).replaceAll('\\', '/')),
  );
  assert.deepEqual(faults, [], `The ${platform} bundle of ${appDirectory} ${faults.join('; ')}`);
  await compileBytecode(appDirectory, bundlePath);
}
