import type { ReactElement } from 'react';
import { LoadingState } from '../../ui';

/** Shown in place of any page while the operator has no open room. */
export function Onboarding(): ReactElement {
  return <LoadingState />;
}
