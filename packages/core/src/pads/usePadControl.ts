import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { PadChange } from '../api';
import { createId } from '../records';
import { selectCurrentRoomId } from '../session';
import { useAppDispatch, useAppSelector } from '../store';
import { padChanged, selectPad, type Pad } from './padState';
import { formatKey } from '../songs';

export interface PadSlider {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export interface PadControl {
  /** Such as "Pad · D". */
  buttonLabel: string;
  statusText: string;
  isOn: boolean;
  isOnOtherDevice: boolean;
  /** Switching on also moves the sound to this device. */
  setIsOn: (isOn: boolean) => void;
  sliders: PadSlider[];
}

function getStatus({
  playing,
  isOnThisDevice,
  key,
}: Pad): 'off' | 'otherDevice' | 'noKey' | 'playing' {
  if (!isOnThisDevice) {
    return playing ? 'otherDevice' : 'off';
  }
  return key === null ? 'noKey' : 'playing';
}

export function usePadControl(): PadControl {
  const { t } = useTranslation('pads');
  const dispatch = useAppDispatch();
  const roomId = useAppSelector(selectCurrentRoomId);
  const pad = useAppSelector(selectPad, shallowEqual);
  const { key, playing, fadeSec } = pad;
  const status = getStatus(pad);
  const percent = Math.round(pad.volume * 100);

  function changePad(change: PadChange): void {
    dispatch(padChanged({ roomId, change }));
  }

  return {
    buttonLabel:
      playing && key !== null ? t('buttonWithKey', { key: formatKey(key) }) : t('button'),
    statusText: t(`statuses.${status}`, { key: key && formatKey(key) }),
    isOn: playing,
    isOnOtherDevice: status === 'otherDevice',
    setIsOn: isOn => changePad(isOn ? { playing: true, deviceId: createId() } : { playing: false }),
    sliders: [
      {
        label: t('volume'),
        value: percent,
        valueText: t('volumeValue', { percent }),
        min: 0,
        max: 100,
        step: 5,
        onChange: value => changePad({ volume: value / 100 }),
      },
      {
        label: t('fade'),
        value: fadeSec,
        valueText: t('fadeValue', { seconds: fadeSec }),
        min: 1,
        max: 15,
        step: 1,
        onChange: value => changePad({ fadeSec: value }),
      },
    ],
  };
}
