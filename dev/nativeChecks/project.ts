import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { resolveProjectPath } from '../harness/environment';
import { nativePlatforms, runReactNativeCli, type NativePlatform } from './reactNativeCli';

export interface NativeApp {
  appDirectory: string;
  /** Libraries that the app does not use on one platform, each as "platform:package". */
  expectedUnlinked: string[];
  /** Matches the names of libraries that the app must not link. */
  forbiddenLibraries?: RegExp;
}

interface CliConfig {
  project: Record<NativePlatform, object | null>;
  dependencies: Record<string, { platforms: Record<NativePlatform, object | null> }>;
}

/** Autolinking silently skips a library that has no project for a platform. */
export async function checkAutolinking({
  appDirectory,
  expectedUnlinked,
  forbiddenLibraries,
}: NativeApp): Promise<void> {
  const config: CliConfig = JSON.parse(await runReactNativeCli(appDirectory, ['config']));
  for (const platform of nativePlatforms) {
    assert(config.project[platform], `${appDirectory} has no ${platform} project`);
  }
  const forbiddenNames = Object.keys(config.dependencies).filter(name =>
    forbiddenLibraries?.test(name),
  );
  assert.deepEqual(forbiddenNames, [], `${appDirectory} must not link ${forbiddenNames}`);

  const unlinked = Object.entries(config.dependencies).flatMap(([name, { platforms }]) =>
    nativePlatforms.filter(platform => !platforms[platform]).map(platform => `${platform}:${name}`),
  );
  assert.deepEqual(
    unlinked,
    expectedUnlinked,
    `${appDirectory} does not link [${unlinked}]; expected [${expectedUnlinked}]`,
  );
}

/** iOS silently substitutes the system font for one that is not both bundled and declared. */
export async function checkLinkedFonts(appDirectory: string): Promise<void> {
  const iosDirectory = resolveProjectPath(`${appDirectory}/ios`);
  const projectName = (await readdir(iosDirectory)).find(name => name.endsWith('.xcodeproj'));
  assert(projectName, `${iosDirectory} has no Xcode project`);
  const fontNames = (await readdir(resolveProjectPath('packages/native-ui/fonts'))).filter(name =>
    name.endsWith('.ttf'),
  );

  for (const path of [
    `${projectName}/project.pbxproj`,
    `${basename(projectName, '.xcodeproj')}/Info.plist`,
  ]) {
    const content = await readFile(join(iosDirectory, path), 'utf8');
    const missingNames = fontNames.filter(name => !content.includes(name));
    assert.deepEqual(missingNames, [], `${appDirectory}/ios/${path} does not list ${missingNames}`);
  }
}

export async function checkCodegen(appDirectory: string, outputDirectory: string): Promise<void> {
  await runReactNativeCli(appDirectory, [
    'codegen',
    `--outputPath=${join(outputDirectory, `${appDirectory}-codegen`)}`,
  ]);
}
