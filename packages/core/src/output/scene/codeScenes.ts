import { formatAddress, formatPairingCode } from '../codes';
import { formatDuration } from '../timers';
import { buildCodePoster, type CodePoster } from './codePoster';
import type { SceneContext } from './context';
import type { SceneLayer } from './types';

/** A pairing code that no operator has claimed yet. */
export interface PendingPairing {
  code: string;
  url: string;
  /** In device time. */
  expiresAtMs: number;
}

function getPairingPoster({ t, timeMs }: SceneContext, pairing: PendingPairing | null): CodePoster {
  if (pairing === null) {
    return { heading: t('pairing.offlineHeading'), instructions: t('pairing.offlineInstructions') };
  }
  const remainingSec = Math.max(0, Math.ceil((pairing.expiresAtMs - timeMs) / 1000));
  return {
    heading: t('pairing.heading'),
    instructions: t('pairing.instructions'),
    code: {
      text: formatPairingCode(pairing.code),
      url: pairing.url,
      description: t('pairing.qrCode'),
      footnote: t('pairing.expiresIn', { duration: formatDuration(remainingSec) }),
    },
  };
}

export function buildPairingScene(
  context: SceneContext,
  pairing: PendingPairing | null,
): SceneLayer[] {
  return [{ name: 'pairing', nodes: buildCodePoster(context, getPairingPoster(context, pairing)) }];
}

export function buildFollowCodeLayer(context: SceneContext, code: string, url: string): SceneLayer {
  const { t } = context;
  const address = formatAddress(url.slice(0, url.lastIndexOf('/')));
  const nodes = buildCodePoster(context, {
    heading: t('followCode.heading'),
    instructions: t('followCode.instructions', { address }),
    code: {
      text: code,
      url,
      description: t('followCode.qrCode'),
      footnote: t('followCode.footnote'),
    },
  });
  return { name: 'followCode', nodes };
}
