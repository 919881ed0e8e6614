// Checks the built pages in web/dist. Run `npm run build:web` first.
import { gzipSync } from 'node:zlib';
import operatorText from '../packages/core/src/i18n/locales/en/common';
import { readBuiltPage, type BuiltPage } from './webChecks/builtPage';
import { OLDEST_CHROMIUM_VERSION } from './webChecks/compatibility';
import { findUnsupportedCss } from './webChecks/legacyCss';
import { findUnsupportedSyntax } from './webChecks/legacySyntax';

const MAX_FOLLOWER_SCRIPT_BYTES = 110_000;
/** Strings of the store, the HTTP client, the router and the operator's translations. */
const panelMarkers = ['@@redux/INIT', 'AxiosError', '/app/settings', operatorText.discardTitle];

function findPanelMarkers({ scripts }: BuiltPage): string[] {
  return panelMarkers.filter(marker => scripts.some(script => script.includes(marker)));
}

const display = readBuiltPage('display.html');
const follower = readBuiltPage('follower.html');
const markersInPanel = findPanelMarkers(readBuiltPage('index.html'));
const followerByteCount = follower.scripts.reduce((sum, code) => sum + gzipSync(code).length, 0);

const errorMessages = [
  ...[
    ...(display.html.includes('type="module"') ? ['a module script'] : []),
    ...display.scripts.flatMap(findUnsupportedSyntax),
    ...display.styleSheets.flatMap(findUnsupportedCss),
  ].map(feature => `display.html: Chromium ${OLDEST_CHROMIUM_VERSION} does not support ${feature}`),
  ...findPanelMarkers(display).map(marker => `display.html contains panel code: "${marker}"`),
  ...findPanelMarkers(follower).map(marker => `follower.html contains panel code: "${marker}"`),
  ...panelMarkers
    .filter(marker => !markersInPanel.includes(marker))
    .map(marker => `panel marker "${marker}" is obsolete: index.html does not contain it`),
];
if (followerByteCount > MAX_FOLLOWER_SCRIPT_BYTES) {
  errorMessages.push(
    `follower.html loads ${followerByteCount} gzipped script bytes: the limit is ${MAX_FOLLOWER_SCRIPT_BYTES}`,
  );
}

if (errorMessages.length > 0) {
  console.error(errorMessages.join('\n'));
  process.exit(1);
}
console.log(`web checks passed: follower.html loads ${followerByteCount} gzipped script bytes`);
