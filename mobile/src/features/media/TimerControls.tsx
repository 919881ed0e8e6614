import type { Timer } from '@versicle/core/api';
import { useTimerControl } from '@versicle/core/timers';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, commonStyles } from '../../ui';

/** Sits below a timer's card in Live Control. Starting a timer here does not put it on screen. */
export function TimerControls({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation('timers');
  const { status, isCounting, toggleLabel, toggleTimer, resetTimer } = useTimerControl(timer);
  return (
    <View style={commonStyles.buttonRow}>
      <Button
        variant="secondary"
        icon={RotateCcw}
        label={t('reset')}
        isDisabled={status === 'idle'}
        style={commonStyles.fill}
        onPress={resetTimer}
      />
      <Button
        variant="secondary"
        icon={isCounting ? Pause : Play}
        label={toggleLabel}
        style={commonStyles.fill}
        onPress={toggleTimer}
      />
    </View>
  );
}
