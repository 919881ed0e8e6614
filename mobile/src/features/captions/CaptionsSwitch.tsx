import { useCaptionSwitch } from '@versicle/core/captions';
import Captions from 'lucide-react-native/icons/captions';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui';

export function CaptionsSwitch(): ReactElement {
  return <SwitchRow icon={Captions} {...useCaptionSwitch()} />;
}
