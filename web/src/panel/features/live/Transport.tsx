import { useBlankControl } from '@versicle/core/liveControl';
import { Eraser, EyeOff, Keyboard, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row } from '../../ui';
import { CaptionsButton } from '../captions/CaptionsButton';
import { AutoAdvanceButton } from '../media/AutoAdvanceButton';
import { PadButton } from '../media/PadButton';
import { RehearsalButton } from '../report/RehearsalButton';
import { NextSlideSummary } from './NextSlideSummary';
import { StepButtons } from './StepButtons';
import styles from './Transport.module.css';

function BlankButton({ mode, icon }: { mode: 'clear' | 'black'; icon: LucideIcon }): ReactElement {
  const { label, isOn, toggle } = useBlankControl(mode);
  return (
    <Button
      variant={isOn ? 'primary' : 'secondary'}
      icon={icon}
      aria-pressed={isOn}
      onClick={toggle}
    >
      {label}
    </Button>
  );
}

export function Transport({ onOpenHelp }: { onOpenHelp: () => void }): ReactElement {
  const { t } = useTranslation('panel');
  return (
    <div className={styles.transport}>
      <StepButtons />
      <NextSlideSummary />
      <Row className={styles.controls}>
        <BlankButton mode="clear" icon={Eraser} />
        <BlankButton mode="black" icon={EyeOff} />
        <AutoAdvanceButton />
        <PadButton />
        <CaptionsButton />
        <RehearsalButton />
      </Row>
      <IconButton icon={Keyboard} label={t('shortcuts.title')} onClick={onOpenHelp} />
    </div>
  );
}
