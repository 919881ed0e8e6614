import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkReleaseBundle } from './nativeChecks/bundle';
import { checkAutolinking, checkCodegen, checkLinkedFonts } from './nativeChecks/project';
import { nativePlatforms } from './nativeChecks/reactNativeCli';

interface NativeApp {
  appDirectory: string;
  /** Libraries that the app does not use on one platform, each as "platform:package". */
  expectedUnlinked: string[];
}

const apps: NativeApp[] = [{ appDirectory: 'mobile', expectedUnlinked: [] }];

const outputDirectory = await mkdtemp(join(tmpdir(), 'versicle-native-'));
try {
  for (const { appDirectory, expectedUnlinked } of apps) {
    await checkAutolinking(appDirectory, expectedUnlinked);
    await checkLinkedFonts(appDirectory);
    await checkCodegen(appDirectory, outputDirectory);
    console.log(`${appDirectory}: autolinking, fonts and codegen passed`);
    for (const platform of nativePlatforms) {
      await checkReleaseBundle(appDirectory, platform, outputDirectory);
      console.log(`${appDirectory}: ${platform} release bundle and hermesc passed`);
    }
  }
} finally {
  await rm(outputDirectory, { recursive: true });
}
