import { useTranslation } from 'react-i18next';
import { selectIsConnected } from '../live';
import { useAppSelector, type RootState } from '../store';
import { selectMicrophoneRoomId, selectStreamState } from './captionsSlice';

type Status = 'off' | 'connecting' | 'listening' | 'otherDevice' | 'reconnecting' | 'offline';

function selectStatus(state: RootState): Status {
  const streamState = selectStreamState(state);
  if (streamState === 'reconnecting') {
    return 'reconnecting';
  }
  if (selectMicrophoneRoomId(state) === null) {
    return streamState === 'stopped' ? 'off' : 'otherDevice';
  }
  if (!selectIsConnected(state)) {
    return 'offline';
  }
  return streamState === 'listening' ? 'listening' : 'connecting';
}

export interface CaptionSummary {
  statusText: string;
  /** Whether any operator's microphone is on in this room. */
  isMicrophoneOn: boolean;
}

export function useCaptionStatus(): CaptionSummary {
  const { t } = useTranslation('captions');
  const status = useAppSelector(selectStatus);
  return { statusText: t(`statuses.${status}`), isMicrophoneOn: status !== 'off' };
}
