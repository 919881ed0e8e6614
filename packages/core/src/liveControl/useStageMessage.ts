import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsConnected, selectLiveUpdate, selectPresence, sendLiveCommand } from '../live';
import { useAppDispatch, useAppSelector, type RootState } from '../store';

const MAX_STAGE_MESSAGE_LENGTH = 140;
const PRESET_NAMES = ['repeatChorus', 'lastTime', 'wrapUp', 'keepPlaying', 'oneMoreSong'] as const;

export interface StageMessagePreset {
  text: string;
  isActive: boolean;
  /** Sends `text`, or clears it if it is the active message. */
  toggle: () => Promise<void>;
}

export interface StageMessageComposer {
  activeMessage: string | null;
  presets: StageMessagePreset[];
  draft: string;
  /** Such as "12/140". */
  lengthText: string;
  error: string | undefined;
  /** Says why a message would not reach the band. */
  warning: string | undefined;
  isConnected: boolean;
  canSend: boolean;
  setDraft: (text: string) => void;
  /** Keeps `draft` if the server does not accept it. */
  sendDraft: () => Promise<void>;
  clearMessage: () => Promise<void>;
}

export function selectStageMessage(state: RootState): string | null {
  return selectLiveUpdate(state)?.stageMessage ?? null;
}

function selectWarningKey(state: RootState): 'offline' | 'noStageDisplay' | undefined {
  if (!selectIsConnected(state)) {
    return 'offline';
  }
  const hasStageDisplay = selectPresence(state).displays.some(
    display => display.role === 'stage' && display.online,
  );
  return hasStageDisplay ? undefined : 'noStageDisplay';
}

/** `onApplied` is called once the server has shown or cleared a message. */
export function useStageMessage(onApplied?: () => void): StageMessageComposer {
  const { t } = useTranslation('live', { keyPrefix: 'stageMessage' });
  const dispatch = useAppDispatch();
  const activeMessage = useAppSelector(selectStageMessage);
  const isConnected = useAppSelector(selectIsConnected);
  const warningKey = useAppSelector(selectWarningKey);
  const [draft, setDraft] = useState('');

  // The server counts code points.
  const length = [...draft.trim()].length;
  const isTooLong = length > MAX_STAGE_MESSAGE_LENGTH;
  const canSend = isConnected && length > 0 && !isTooLong;

  async function applyMessage(stageMessage: string): Promise<void> {
    if (await dispatch(sendLiveCommand({ stageMessage }))) {
      setDraft(currentDraft => (currentDraft.trim() === stageMessage ? '' : currentDraft));
      onApplied?.();
    }
  }

  return {
    activeMessage,
    presets: PRESET_NAMES.map(name => {
      const text = t(`presets.${name}`);
      const isActive = text === activeMessage;
      return { text, isActive, toggle: () => applyMessage(isActive ? '' : text) };
    }),
    draft,
    lengthText: `${length}/${MAX_STAGE_MESSAGE_LENGTH}`,
    error: isTooLong ? t('tooLong', { maxLength: MAX_STAGE_MESSAGE_LENGTH }) : undefined,
    warning: warningKey && t(warningKey),
    isConnected,
    canSend,
    setDraft,
    async sendDraft() {
      if (canSend) {
        await applyMessage(draft.trim());
      }
    },
    clearMessage: () => applyMessage(''),
  };
}
