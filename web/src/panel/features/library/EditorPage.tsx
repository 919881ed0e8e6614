import { selectLivePosition } from '@versicle/core/live';
import { useAppSelector } from '@versicle/core/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, Row, Stack, StatusDot } from '../../ui';
import { NextSlideSummary } from '../live/NextSlideSummary';
import { StepButtons } from '../live/StepButtons';
import styles from './EditorPage.module.css';

interface EditorPageProps {
  title: string;
  parentPath: string;
  /** Whether the record being edited is on the screens. */
  isLive: boolean;
  actions: ReactNode;
  onSave: () => void;
  children: ReactNode;
}

/** The frame of an editor. Save stays in view, as do Back and Forward while the room is live. */
export function EditorPage({
  isLive,
  onSave,
  children,
  ...pageProps
}: EditorPageProps): ReactElement {
  const { t } = useTranslation(['songEditor', 'common']);
  const isRoomLive = useAppSelector(state => selectLivePosition(state) !== null);
  const liveSubtitle = (
    <>
      <StatusDot tone="primary" /> {t('liveNow')}
    </>
  );
  return (
    <Page {...pageProps} subtitle={isLive && liveSubtitle} isWide>
      {children}
      <Row className={styles.dock}>
        {isRoomLive && (
          <>
            <StepButtons />
            <NextSlideSummary />
          </>
        )}
        <Button variant="primary" size="large" className={styles.saveButton} onClick={onSave}>
          {t('common:save')}
        </Button>
      </Row>
    </Page>
  );
}

/** Puts `aside` beside the fields, where it stays in view as they scroll. */
export function EditorColumns({
  aside,
  children,
}: {
  aside: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <div className={styles.columns}>
      <Stack>{children}</Stack>
      <Stack className={styles.aside}>{aside}</Stack>
    </div>
  );
}
