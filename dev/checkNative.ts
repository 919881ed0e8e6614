import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkReleaseBundle } from './nativeChecks/bundle';
import {
  checkAutolinking,
  checkCodegen,
  checkLinkedFonts,
  type NativeApp,
} from './nativeChecks/project';
import { nativePlatforms } from './nativeChecks/reactNativeCli';

const apps: NativeApp[] = [
  { appDirectory: 'mobile', expectedUnlinked: [] },
  {
    appDirectory: 'tv',
    expectedUnlinked: ['ios:@react-native-async-storage/async-storage'],
    forbiddenLibraries: /camera|audio|image-picker|permissions/,
  },
];

const outputDirectory = await mkdtemp(join(tmpdir(), 'versicle-native-'));
try {
  for (const app of apps) {
    const { appDirectory } = app;
    await checkAutolinking(app);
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
