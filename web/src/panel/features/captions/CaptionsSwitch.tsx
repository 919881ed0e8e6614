import { useCaptionSwitch } from '@versicle/core/captions';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui';

export function CaptionsSwitch(): ReactElement {
  const { title, subtitle, isDisabled, ...switchProps } = useCaptionSwitch();
  return <SwitchRow label={title} description={subtitle} disabled={isDisabled} {...switchProps} />;
}
