import { useStepControl } from '@versicle/core/liveControl';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../../ui';
import styles from './Transport.module.css';

export function StepButtons(): ReactElement {
  const back = useStepControl(-1);
  const forward = useStepControl(1);
  return (
    <>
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
    </>
  );
}
