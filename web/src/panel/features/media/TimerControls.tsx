import type { Timer } from '@versicle/core/api';
import { useTimerControl } from '@versicle/core/timers';
import { Pause, Play, RotateCcw } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../ui';

/** Sits below a timer's card on the Live page. Starting a timer here does not put it on screen. */
export function TimerControls({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation('timers');
  const control = useTimerControl(timer);
  return (
    <Row>
      <Button icon={control.isCounting ? Pause : Play} onClick={control.toggleTimer}>
        {control.toggleLabel}
      </Button>
      <Button icon={RotateCcw} disabled={control.status === 'idle'} onClick={control.resetTimer}>
        {t('reset')}
      </Button>
    </Row>
  );
}
