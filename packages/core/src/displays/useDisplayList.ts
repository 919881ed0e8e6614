import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import type { Display } from '../api';
import { formatTimeOfDay, useFormatLocale } from '../dates';
import { selectIsConnected, selectLiveUpdate, selectPresence } from '../live';
import { selectCurrentRoom, selectIsVolunteer } from '../session';
import { useAppSelector } from '../store';
import { useDisplayAddress } from './usePublicUrl';

export interface DisplayEntry {
  display: Display;
  status: 'online' | 'offline' | 'soundBlocked';
  statusText: string;
  playsSound: boolean;
}

interface DisplayList {
  subtitle: string | undefined;
  entries: DisplayEntry[];
  /** Null unless the server has confirmed that the room has no display. */
  emptyState: { title: string; message: string } | null;
  isConnected: boolean;
  /** Only the owner may pair, change and style displays. */
  canManage: boolean;
}

function formatLastSeen(lastSeen: string, locale: string): string {
  const date = new Date(lastSeen);
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount === 0) {
    return formatTimeOfDay(date, locale);
  }
  return date.toLocaleDateString(
    locale,
    dayCount < 7 ? { weekday: 'long' } : { day: 'numeric', month: 'short' },
  );
}

export function useDisplayList(): DisplayList {
  const { t } = useTranslation('displays');
  const locale = useFormatLocale();
  const displays = useAppSelector(state => selectPresence(state).displays);
  const soundDisplayId = useAppSelector(state => selectLiveUpdate(state)?.soundDisplayId);
  const roomName = useAppSelector(state => selectCurrentRoom(state)?.name);
  const isConnected = useAppSelector(selectIsConnected);
  const canManage = !useAppSelector(selectIsVolunteer);
  const address = useDisplayAddress();

  function getStatus(display: Display): Pick<DisplayEntry, 'status' | 'statusText'> {
    if (!isConnected) {
      return { status: 'offline', statusText: t('status.unknown') };
    }
    if (!display.online) {
      const time = display.lastSeen && formatLastSeen(display.lastSeen, locale);
      const statusText = time ? t('status.lastSeen', { time }) : t('status.neverSeen');
      return { status: 'offline', statusText };
    }
    if (display.soundBlocked) {
      return { status: 'soundBlocked', statusText: t('status.soundBlocked') };
    }
    const hasSoundChoice = displays.filter(({ role }) => role === 'main').length > 1;
    const namesSound = display.id === soundDisplayId && (hasSoundChoice || display.role !== 'main');
    return { status: 'online', statusText: t(namesSound ? 'status.playsSound' : 'status.online') };
  }

  const onlineCount = displays.filter(display => display.online).length;
  const emptyState = canManage
    ? { title: t('emptyTitle'), message: t('emptyMessage', { address }) }
    : { title: t('emptyVolunteerTitle'), message: t('emptyVolunteerMessage') };
  return {
    subtitle:
      isConnected && displays.length > 0
        ? t('onlineCount', { onlineCount, displayCount: displays.length })
        : roomName,
    entries: displays.map(display => ({
      display,
      playsSound: display.id === soundDisplayId,
      ...getStatus(display),
    })),
    emptyState: isConnected && displays.length === 0 ? emptyState : null,
    isConnected,
    canManage,
  };
}
