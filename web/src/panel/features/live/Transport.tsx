import { useBlankControl } from '@versicle/core/liveControl';
import { useAppSelector } from '@versicle/core/store';
import { selectNextSlideSummary } from '@versicle/core/transport';
import { Eraser, EyeOff, Keyboard, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Text } from '../../ui';
import { CaptionsButton } from '../captions/CaptionsButton';
import { AutoAdvanceButton } from '../media/AutoAdvanceButton';
import { PadButton } from '../media/PadButton';
import { RehearsalButton } from '../report/RehearsalButton';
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
  const nextSlide = useAppSelector(selectNextSlideSummary);
  return (
    <div className={styles.transport}>
      <StepButtons />
      <div className={styles.nextSlide}>
        {nextSlide && (
          <>
            <Text variant="overline" isSingleLine>
              {t('nextSlide', { label: nextSlide.label })}
            </Text>
            <Text isSingleLine>{nextSlide.firstLine}</Text>
          </>
        )}
      </div>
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
