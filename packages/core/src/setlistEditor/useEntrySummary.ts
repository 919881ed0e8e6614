import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Timer } from '../api';
import { formatTargetTime, useFormatLocale } from '../dates';
import { selectLivePosition } from '../live';
import { formatDuration } from '../output';
import type { SetlistEntry } from '../setlist';
import { findArrangement } from '../slides';
import { useAppSelector } from '../store';

type Translate = TFunction<['setlist', 'songEditor']>;

export interface EntrySummary {
  isLive: boolean;
  /** The second line of the entry's row. */
  description: string;
}

function describeTimer(timer: Timer, t: Translate, locale: string): string {
  if (timer.mode === 'up') {
    return t('countUp');
  }
  if (timer.targetTime) {
    return t('countdownTo', { time: formatTargetTime(timer.targetTime, locale) });
  }
  return t('countdown', { duration: formatDuration(timer.durationSec) });
}

function describeEntry(entry: SetlistEntry, t: Translate, locale: string): string {
  const { item, song, textSlide, mediaSlide, timer, slides } = entry;
  const arrangement = song && findArrangement(song, item.arrangementId);
  const autoAdvanceSec = (textSlide ?? mediaSlide)?.autoAdvanceSec;
  const parts = [
    arrangement?.isDefault === false && arrangement.name,
    (song ?? textSlide) && t('songEditor:slideCount', { count: slides.length }),
    mediaSlide && t(mediaSlide.kind),
    timer && describeTimer(timer, t, locale),
    autoAdvanceSec && t('advancesAfter', { seconds: autoAdvanceSec }),
    item.loop && t('loops'),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Subscribes to the live position of this entry only, so a slide change re-renders one row. */
export function useEntrySummary(entry: SetlistEntry): EntrySummary {
  const { t } = useTranslation(['setlist', 'songEditor']);
  const locale = useFormatLocale();
  const liveSlideIndex = useAppSelector(state => {
    const position = selectLivePosition(state);
    return position?.itemId === entry.item.id ? position.slideIndex : null;
  });
  const isLive = liveSlideIndex !== null;
  const total = entry.slides.length;
  return {
    isLive,
    description:
      isLive && total > 1
        ? t('slidePosition', { number: liveSlideIndex + 1, total })
        : describeEntry(entry, t, locale),
  };
}
