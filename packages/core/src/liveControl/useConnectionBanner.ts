import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { DisplayPresence } from '../api';
import {
  selectConnectionStatus,
  selectIsConnected,
  selectLiveUpdate,
  selectPendingCount,
  selectPresence,
  type ConnectionStatus,
} from '../live';
import { selectCurrentRoom } from '../session';
import { useAppSelector } from '../store';

export interface ConnectionBanner {
  status: ConnectionStatus;
  /** The room's name, or "You're offline". */
  title: string;
  subtitle: string;
}

function formatPresence(
  t: TFunction<'live'>,
  { displays, followerCount }: DisplayPresence,
): string {
  const onlineCount = displays.filter(display => display.online).length;
  const parts = [t('banner.connected')];
  if (onlineCount > 0) {
    parts.push(t('banner.displayCount', { count: onlineCount }));
  } else {
    parts.push(t(displays.length === 0 ? 'banner.noDisplays' : 'banner.noDisplaysOnline'));
  }
  if (followerCount > 0) {
    parts.push(t('banner.followerCount', { count: followerCount }));
  }
  return parts.join(' · ');
}

export function useConnectionBanner(): ConnectionBanner {
  const { t } = useTranslation('live');
  const status = useAppSelector(selectConnectionStatus);
  const presence = useAppSelector(selectPresence);
  const roomName = useAppSelector(state => selectCurrentRoom(state)?.name ?? '');
  const isCodeVisible = useAppSelector(state => selectLiveUpdate(state)?.followCodeVisible);
  // While connected, the count changes on every tap and is not shown.
  const pendingCount = useAppSelector(state =>
    selectIsConnected(state) ? 0 : selectPendingCount(state),
  );

  switch (status) {
    case 'connected':
      return {
        status,
        title: roomName,
        subtitle: isCodeVisible
          ? t('banner.codeVisible', { count: presence.followerCount })
          : formatPresence(t, presence),
      };
    case 'reconnecting':
      return { status, title: roomName, subtitle: t('banner.reconnecting') };
    case 'offline':
      return {
        status,
        title: t('banner.offline'),
        subtitle:
          pendingCount > 0
            ? t('banner.pendingCount', { count: pendingCount })
            : t('banner.offlineHint'),
      };
  }
}
