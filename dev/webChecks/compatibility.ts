import type { CompatData, Identifier } from '@mdn/browser-compat-data';
import { createRequire } from 'node:module';

/** The browser engine of smart TVs from 2018. */
export const OLDEST_CHROMIUM_VERSION = 53;

// The package's entry point is a JSON file, which Node 20 imports only with a warning.
export const compatibilityData: CompatData = createRequire(import.meta.url)(
  '@mdn/browser-compat-data',
);

/** Returns whether the oldest Chromium has `feature` without a prefix or a flag. */
export function isSupported(feature: Identifier | undefined): boolean {
  return [feature?.__compat?.support.chrome ?? []].flat().some(statement => {
    // "≤80" means that the feature is older than the versions that MDN has tested.
    const version = String(statement.version_added);
    const isOldEnough = version.startsWith('≤') || Number(version) <= OLDEST_CHROMIUM_VERSION;
    return isOldEnough && !statement.prefix && !statement.flags && !statement.alternative_name;
  });
}

/** Lists the JavaScript built-ins that the oldest Chromium lacks, such as ["Array", "flat"]. */
export function listUnsupportedBuiltIns(
  parent = compatibilityData.javascript.builtins,
  parentPath: string[] = [],
): string[][] {
  return Object.keys(parent ?? {})
    .filter(name => /^[a-z][a-z0-9]*$/i.test(name))
    .flatMap(name => {
      const path = [...parentPath, name];
      return isSupported(parent?.[name]) ? listUnsupportedBuiltIns(parent?.[name], path) : [path];
    });
}
