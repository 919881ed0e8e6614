import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsConnected, sendLiveCommand } from '../live';
import { selectCurrentRoomId } from '../session';
import { useAppSelector, useOperator } from '../store';
import {
  microphoneStarted,
  microphoneStopped,
  selectMicrophoneRoomId,
  selectTranscript,
  streamStateChanged,
} from './captionsSlice';
import { useCaptionStatus, type CaptionSummary } from './useCaptionStatus';
import { useIsEngineMissing } from './useIsEngineMissing';

interface Explanation {
  title: string;
  message: string;
}

export interface CaptionControl extends CaptionSummary {
  isRecording: boolean;
  isEngineMissing: boolean;
  isStarting: boolean;
  /** Replaces the transcript while there is nothing to show. */
  emptyState: Explanation | null;
  /** Set after the user has refused the microphone. Browsers offer no `action`. */
  permissionNotice: (Explanation & { action?: { label: string; onSelect: () => void } }) | null;
  /** Takes over from another device, if one is recording. */
  startCaptions: () => Promise<void>;
  /** Stops whichever device is recording. */
  stopCaptions: () => void;
}

export function useCaptionControl(): CaptionControl {
  const { t } = useTranslation(['captions', 'common']);
  const { store, services } = useOperator();
  const { permissions } = services.platform;
  const summary = useCaptionStatus();
  const isEngineMissing = useIsEngineMissing();
  const isRecording = useAppSelector(selectMicrophoneRoomId) !== null;
  const hasTranscript = useAppSelector(state => selectTranscript(state).finalLines.length > 0);
  const [isStarting, setIsStarting] = useState(false);
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);

  async function startCaptions(): Promise<void> {
    setIsStarting(true);
    const isGranted = await permissions.requestPermission('microphone').catch(() => false);
    setIsPermissionRefused(!isGranted);
    if (isGranted && (await store.dispatch(sendLiveCommand({ captionsOn: true })))) {
      store.dispatch(microphoneStarted(selectCurrentRoomId(store.getState())));
    }
    setIsStarting(false);
  }

  function stopCaptions(): void {
    store.dispatch(microphoneStopped());
    store.dispatch(streamStateChanged('stopped'));
    if (selectIsConnected(store.getState())) {
      services.socket.emit('caption:stop', {});
      void store.dispatch(sendLiveCommand({ captionsOn: false }));
    }
  }

  const emptyStateName = isEngineMissing ? 'notConfigured' : 'empty';
  const emptyState = { title: t(`${emptyStateName}Title`), message: t(`${emptyStateName}Message`) };
  const permissionNotice = {
    title: t('permissionTitle'),
    message: t(permissions.openSettings ? 'permissionMessage' : 'browserPermissionMessage'),
    action: permissions.openSettings && {
      label: t('common:openSettings'),
      onSelect: permissions.openSettings,
    },
  };
  return {
    ...summary,
    isRecording,
    isEngineMissing,
    isStarting,
    emptyState: summary.isMicrophoneOn || hasTranscript ? null : emptyState,
    permissionNotice: isPermissionRefused ? permissionNotice : null,
    startCaptions,
    stopCaptions,
  };
}
