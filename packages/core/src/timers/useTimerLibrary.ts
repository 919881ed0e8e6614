import { useTranslation } from 'react-i18next';
import { formatTargetTime, useFormatLocale } from '../dates';
import { formatDuration } from '../output';
import { recordSelectors } from '../records';
import { filterByQuery } from '../search';
import { useAppSelector } from '../store';

export interface TimerLibraryRow {
  id: string;
  kind: 'timer';
  title: string;
  description: string;
  timeText: string;
}

/** Lists the timers that match `query`, by label. */
export function useTimerLibrary(query: string): TimerLibraryRow[] {
  const { t, i18n } = useTranslation('timers');
  const locale = useFormatLocale();
  const timers = useAppSelector(recordSelectors.timers.selectAll);
  return filterByQuery(timers, query, timer => timer.label)
    .sort((first, second) => first.label.localeCompare(second.label, i18n.language))
    .map(({ id, label, mode, durationSec, targetTime }): TimerLibraryRow => {
      const timeText = targetTime ?? formatDuration(durationSec);
      const description = t(`descriptions.${targetTime === null ? mode : 'target'}`, {
        time: targetTime === null ? timeText : formatTargetTime(targetTime, locale),
      });
      return { id, kind: 'timer', title: label, description, timeText };
    });
}
