import { useBlankControl, useStepControl } from '@versicle/core/liveControl';
import { useAppSelector } from '@versicle/core/store';
import { selectNextSlideSummary } from '@versicle/core/transport';
import { ChevronLeft, ChevronRight, Eraser, EyeOff, Keyboard, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Text } from '../../ui';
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
  const back = useStepControl(-1);
  const forward = useStepControl(1);
  const nextSlide = useAppSelector(selectNextSlideSummary);
  return (
    <div className={styles.transport}>
      <Button size="large" icon={ChevronLeft} disabled={back.isDisabled} onClick={back.step}>
        {back.label}
      </Button>
      <Button
        variant="primary"
        size="large"
        trailingIcon={ChevronRight}
        className={styles.forward}
        disabled={forward.isDisabled}
        onClick={forward.step}
      >
        {forward.label}
      </Button>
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
        <IconButton icon={Keyboard} label={t('shortcuts.title')} onClick={onOpenHelp} />
      </Row>
    </div>
  );
}
