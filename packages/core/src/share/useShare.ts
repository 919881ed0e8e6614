import { useTranslation } from 'react-i18next';
import type { Room } from '../api';
import { usePublicUrl } from '../displays';
import { useErrorToast } from '../errors';
import { useFeedback } from '../feedback';
import { selectIsConnected, selectLiveUpdate, selectPresence, sendLiveCommand } from '../live';
import { formatAddress } from '../output';
import { selectCurrentRoom, selectIsVolunteer } from '../session';
import { serverApi, useAppDispatch, useAppSelector } from '../store';

// The new code reaches the store through the change feed, as it does on every other device.
const shareApi = serverApi.injectEndpoints({
  endpoints: build => ({
    replaceFollowCode: build.mutation<Room, string>({
      query: roomId => ({ url: `/rooms/${roomId}/follow-code`, method: 'POST' }),
    }),
  }),
});

export interface FollowLink {
  code: string;
  url: string;
  /** The address of the page that asks for `code`, as a person would type it. */
  entryAddress: string;
}

interface Share {
  roomName: string;
  /** Null while the room exists only on this device. */
  link: FollowLink | null;
  followerCount: number;
  isConnected: boolean;
  isCodeOnScreen: boolean;
  toggleCodeOnScreen: () => void;
  canReplaceCode: boolean;
  isReplacingCode: boolean;
  replaceCode: () => Promise<void>;
}

export function useShare(): Share {
  const { t } = useTranslation('share');
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const showError = useErrorToast();
  const room = useAppSelector(selectCurrentRoom);
  const isCodeOnScreen = useAppSelector(
    state => selectLiveUpdate(state)?.followCodeVisible ?? false,
  );
  const entryUrl = `${usePublicUrl()}/f`;
  const [replaceFollowCode, { isLoading }] = shareApi.useReplaceFollowCodeMutation();

  async function replaceCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('newCode.title'),
      message: t('newCode.message'),
      confirmLabel: t('newCode.action'),
      isDestructive: true,
    });
    if (isConfirmed && room) {
      const { error } = await replaceFollowCode(room.id);
      if (error) {
        showError(error);
      }
    }
  }

  const code = room?.followCode;
  return {
    roomName: room?.name ?? '',
    link: code ? { code, url: `${entryUrl}/${code}`, entryAddress: formatAddress(entryUrl) } : null,
    followerCount: useAppSelector(state => selectPresence(state).followerCount),
    isConnected: useAppSelector(selectIsConnected),
    isCodeOnScreen,
    toggleCodeOnScreen: () =>
      void dispatch(sendLiveCommand({ followCodeVisible: !isCodeOnScreen })),
    canReplaceCode: !useAppSelector(selectIsVolunteer),
    isReplacingCode: isLoading,
    replaceCode,
  };
}

/** Returns one line about the room's followers, such as "42 following · translation on". */
export function useShareSummary(): string {
  const { t } = useTranslation('share');
  const followerCount = useAppSelector(state => selectPresence(state).followerCount);
  const isTranslationOn = useAppSelector(state => selectLiveUpdate(state)?.translationOn);
  const summary = followerCount > 0 ? t('followerCount', { followerCount }) : t('summary');
  return isTranslationOn ? `${summary} · ${t('translationOn')}` : summary;
}
