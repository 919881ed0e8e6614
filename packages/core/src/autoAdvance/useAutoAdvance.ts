import { useTranslation } from 'react-i18next';
import { selectClockOffsetMs, selectIsConnected, selectLiveUpdate, sendLiveCommand } from '../live';
import { formatDuration, useServerTime } from '../output';
import { useAppDispatch, useAppSelector } from '../store';

export interface AutoAdvance {
  isOn: boolean;
  /** "Auto off", "Auto on", or the time until the server advances. */
  label: string;
  toggleAutoAdvance: () => void;
}

export function useAutoAdvance(): AutoAdvance {
  const { t } = useTranslation('media');
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectLiveUpdate(state)?.autoAdvance ?? false);
  // While disconnected, the last known deadline may already have been replaced.
  const deadline = useAppSelector(state =>
    selectIsConnected(state) ? selectLiveUpdate(state)?.autoAdvanceAt : undefined,
  );
  const serverTimeMs = useServerTime(useAppSelector(selectClockOffsetMs), Boolean(deadline));

  function getLabel(): string {
    if (!deadline) {
      return t(isOn ? 'autoAdvance.on' : 'autoAdvance.off');
    }
    const seconds = Math.max(0, Math.ceil((Date.parse(deadline) - serverTimeMs) / 1000));
    return t('autoAdvance.countdown', { time: formatDuration(seconds) });
  }

  return {
    isOn,
    label: getLabel(),
    toggleAutoAdvance: () => dispatch(sendLiveCommand({ autoAdvance: !isOn })),
  };
}
