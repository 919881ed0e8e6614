import type { DisplayRole, OutputState } from '@versicle/core/output';
import { useRoomPreview } from '@versicle/core/styles';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutputView } from '../../../output';
import styles from './RoomPreview.module.css';

/** Draws `state` as a 16:9 miniature that is as wide as its parent. */
export function OutputPreview({
  role,
  state,
}: {
  role: DisplayRole;
  state: OutputState;
}): ReactElement {
  const { t } = useTranslation('displays');
  return (
    <figure
      aria-label={t('previewOf', { role: t(`roles.${role}`) })}
      className={clsx(styles.frame, role === 'stream' && styles.checkerboard)}
    >
      <OutputView state={state} />
    </figure>
  );
}

/** Shows what the current room's displays with `role` are showing. */
export function RoomPreview({ role }: { role: DisplayRole }): ReactElement {
  return <OutputPreview role={role} state={useRoomPreview(role)} />;
}
