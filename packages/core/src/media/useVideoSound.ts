import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../feedback';
import { selectLiveUpdate, selectPresence, sendLiveCommand } from '../live';
import { useAppDispatch, useAppSelector } from '../store';

export interface VideoSound {
  /** Names the display that plays the sound of videos. */
  label: string;
  /** One option for each display that shows videos. */
  options: MenuAction[];
  /** Set while that display's browser blocks sound. */
  blockedNotice: { title: string; message: string } | null;
}

export function useVideoSound(): VideoSound {
  const { t } = useTranslation('media');
  const dispatch = useAppDispatch();
  const displays = useAppSelector(state => selectPresence(state).displays);
  const soundDisplayId = useAppSelector(state => selectLiveUpdate(state)?.soundDisplayId);
  const soundDisplay = displays.find(display => display.id === soundDisplayId);

  return {
    label: soundDisplay ? t('sound.current', { name: soundDisplay.name }) : t('sound.none'),
    options: displays
      .filter(display => display.role !== 'stage')
      .map(({ id, name }) => ({
        id,
        label: name,
        isSelected: id === soundDisplayId,
        onSelect: () => dispatch(sendLiveCommand({ soundDisplayId: id })),
      })),
    blockedNotice: soundDisplay?.soundBlocked
      ? {
          title: t('sound.blockedTitle'),
          message: t('sound.blockedMessage', { name: soundDisplay.name }),
        }
      : null,
  };
}
