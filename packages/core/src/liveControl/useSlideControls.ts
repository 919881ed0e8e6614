import { useTranslation } from 'react-i18next';
import {
  selectBlankMode,
  selectCanStep,
  stepSlide,
  toggleBlank,
  type BlankMode,
  type StepDirection,
} from '../live';
import { usePlatform } from '../platform';
import { useAppDispatch, useAppSelector } from '../store';

export interface StepControl {
  label: string;
  isDisabled: boolean;
  step: () => void;
}

export interface BlankControl {
  label: string;
  isOn: boolean;
  toggle: () => void;
}

/** The Forward (`direction` 1) or Back (-1) button. */
export function useStepControl(direction: StepDirection): StepControl {
  const { t } = useTranslation('live');
  const dispatch = useAppDispatch();
  const { triggerHaptic } = usePlatform();
  return {
    label: t(direction === 1 ? 'forward' : 'back'),
    isDisabled: useAppSelector(state => !selectCanStep(state, direction)),
    step() {
      dispatch(stepSlide(direction));
      triggerHaptic?.();
    },
  };
}

/** The Clear or Black toggle. */
export function useBlankControl(mode: Exclude<BlankMode, 'none'>): BlankControl {
  const { t } = useTranslation('live');
  const dispatch = useAppDispatch();
  const { triggerHaptic } = usePlatform();
  return {
    label: t(mode),
    isOn: useAppSelector(state => selectBlankMode(state) === mode),
    toggle() {
      dispatch(toggleBlank(mode));
      triggerHaptic?.();
    },
  };
}
