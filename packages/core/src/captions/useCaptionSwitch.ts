import { useTranslation } from 'react-i18next';
import { selectIsConnected, selectLiveUpdate, sendLiveCommand } from '../live';
import { useAppDispatch, useAppSelector } from '../store';
import { useCaptionStatus } from './useCaptionStatus';
import { useIsEngineMissing } from './useIsEngineMissing';

export interface CaptionSwitch {
  title: string;
  subtitle: string;
  value: boolean;
  isDisabled: boolean;
  onChange: (value: boolean) => void;
}

/** Decides whether followers and displays see captions. It never turns a microphone on or off. */
export function useCaptionSwitch(): CaptionSwitch {
  const { t } = useTranslation('captions');
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectLiveUpdate(state)?.captionsOn ?? false);
  const isConnected = useAppSelector(selectIsConnected);
  const isEngineMissing = useIsEngineMissing();
  const { isMicrophoneOn } = useCaptionStatus();

  function getSubtitle(): string {
    if (isMicrophoneOn) {
      return t(value ? 'switch.shown' : 'switch.hidden');
    }
    return t(isEngineMissing ? 'notConfiguredTitle' : 'switch.noMicrophone');
  }

  return {
    title: t('switch.title'),
    subtitle: getSubtitle(),
    value,
    isDisabled: !isConnected || (isEngineMissing && !value),
    onChange: captionsOn => dispatch(sendLiveCommand({ captionsOn })),
  };
}
