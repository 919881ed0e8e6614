import type { LiveSlide, Timer } from '@versicle/core/api';
import type { FeedState } from '@versicle/core/displayClient';
import { readTimer, useLoadRetry, useServerTime } from '@versicle/core/output';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './FollowerContent.module.css';
import { Lyrics } from './Lyrics';
import { Notice } from './Notice';

function IdleNotice(): ReactElement {
  const { t } = useTranslation('output');
  return <Notice title={t('follower.idleTitle')} message={t('follower.idleMessage')} />;
}

function TimerSlide({ timer, feed }: { timer: Timer; feed: FeedState }): ReactElement {
  const serverTimeMs = useServerTime(feed.clockOffsetMs, true);
  return (
    <div role="timer" className={styles.timer}>
      <p>{timer.label}</p>
      <p className={styles.timerValue}>
        {readTimer(timer, feed.update?.timerRunning ?? null, serverTimeMs).text}
      </p>
    </div>
  );
}

function ImageSlide({ slide }: { slide: LiveSlide }): ReactElement {
  const { hasFailed, handleError } = useLoadRetry();
  if (hasFailed || !slide.media) {
    return <IdleNotice />;
  }
  return (
    <img className={styles.image} src={slide.media.url} alt={slide.title} onError={handleError} />
  );
}

function CurrentSlide({ feed }: { feed: FeedState }): ReactElement {
  const { t } = useTranslation('output');
  const { update } = feed;
  if (update === null) {
    return feed.isOffline ? (
      <Notice title={t('follower.offlineTitle')} message={t('follower.offlineMessage')} />
    ) : (
      <Notice
        headingTag="p"
        title={t('follower.connectingTitle')}
        message={t('follower.connectingMessage')}
      />
    );
  }
  const slide = update.blanked ? null : update.slide;
  if (slide?.timer) {
    return <TimerSlide timer={slide.timer} feed={feed} />;
  }
  if (slide?.kind === 'image') {
    return <ImageSlide key={slide.itemId} slide={slide} />;
  }
  if (slide?.text) {
    return <Lyrics slide={slide} translation={update.translation} copyright={update.copyright} />;
  }
  return <IdleNotice />;
}

interface FollowerContentProps {
  feed: FeedState;
  fontSizeRem: number;
}

export function FollowerContent({ feed, fontSizeRem }: FollowerContentProps): ReactElement {
  return (
    <main className={styles.content} style={{ fontSize: `${fontSizeRem}rem` }} aria-live="polite">
      <CurrentSlide feed={feed} />
    </main>
  );
}
