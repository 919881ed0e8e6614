import { useDisplayState, type DisplayClient } from '@versicle/core/displayClient';
import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutputView, PairingView } from '../output';
import { acquireWakeLock } from '../browser/wakeLock';
import styles from './DisplayPage.module.css';
import { canEnterFullScreen, enterFullScreen } from './fullScreen';
import { LinkCodeForm } from './LinkCodeForm';
import { useIsPointerActive } from './useIsPointerActive';
import { useMediaPreload } from './useMediaPreload';

export function DisplayPage({ client }: { client: DisplayClient }): ReactElement {
  const { t } = useTranslation('output');
  const state = useDisplayState(client);
  const output = state.phase === 'paired' ? state.output : null;
  const isPointerActive = useIsPointerActive();
  useMediaPreload(output?.update.preloadMediaUrl);
  useEffect(acquireWakeLock, []);

  if (state.phase === 'pairing') {
    return (
      <main className={styles.page}>
        <PairingView pairing={state.pairing} />
        <LinkCodeForm onRedeem={client.redeemCode} />
      </main>
    );
  }

  // Controls appear only while a mouse moves, so they never reach a capture or a congregation.
  const offersFullScreen = output && output.update.role !== 'stream' && canEnterFullScreen();
  return (
    <main
      className={clsx(styles.page, !isPointerActive && styles.hiddenCursor)}
      onClick={output ? enterFullScreen : undefined}
    >
      {output && (
        <OutputView
          state={output}
          onClearStageMessage={client.clearStageMessage}
          onSoundBlockedChange={client.setSoundBlocked}
        />
      )}
      {isPointerActive && offersFullScreen && (
        <div className={styles.toolbar}>
          <button type="button" className={styles.button}>
            {t('display.fullScreen')}
          </button>
        </div>
      )}
      {isPointerActive && state.phase !== 'paired' && (
        <div className={styles.toolbar}>
          <p className={styles.notice}>{t(`display.${state.phase}`)}</p>
          {state.phase === 'revoked' && (
            <button type="button" className={styles.primaryButton} onClick={client.startPairing}>
              {t('display.pairAgain')}
            </button>
          )}
        </div>
      )}
    </main>
  );
}
