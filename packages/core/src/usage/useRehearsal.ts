import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeOfDay, useFormatLocale } from '../dates';
import { selectCurrentRoomId } from '../session';
import { useAppDispatch, useAppSelector } from '../store';
import { isRehearsalOn, selectRehearsalUntil, switchRehearsal } from './rehearsal';

const EXPIRY_CHECK_INTERVAL_MS = 1_000;

export interface RehearsalControl {
  isOn: boolean;
  description: string;
  setIsOn: (isOn: boolean) => void;
}

/** It polls because a timeout stops counting while a computer sleeps. */
function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, EXPIRY_CHECK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** The current room's rehearsal mode. Switching it works offline. */
export function useRehearsal(): RehearsalControl {
  const { t } = useTranslation('report');
  const dispatch = useAppDispatch();
  const locale = useFormatLocale();
  const roomId = useAppSelector(selectCurrentRoomId);
  const until = useAppSelector(state => roomId && selectRehearsalUntil(state, roomId));
  const endTime = useSyncExternalStore(subscribeToClock, () =>
    isRehearsalOn(until) ? until : null,
  );
  return {
    isOn: endTime !== null,
    description:
      endTime === null
        ? t('rehearsal.offDescription')
        : t('rehearsal.onDescription', {
            time: formatTimeOfDay(new Date(endTime), locale),
          }),
    setIsOn(isOn) {
      if (roomId !== null) {
        dispatch(switchRehearsal(roomId, isOn));
      }
    },
  };
}
