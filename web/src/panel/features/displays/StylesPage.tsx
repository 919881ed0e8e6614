import { selectIsVolunteer } from '@versicle/core/session';
import { useAppSelector } from '@versicle/core/store';
import { useStyleEditor } from '@versicle/core/styles';
import { RotateCcw } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { paths } from '../../paths';
import { Button, Notice, Page, SegmentedControl, Stack } from '../../ui';
import { OutputPreview } from './RoomPreview';
import { StyleControls } from './StyleControls';
import styles from './StylesPage.module.css';

export function StylesPage(): ReactElement {
  const { t } = useTranslation('styles');
  const editor = useStyleEditor();
  const { role } = editor.style;

  if (useAppSelector(selectIsVolunteer)) {
    return <Navigate to={paths.displays} replace />;
  }
  const resetButton = (
    <Button icon={RotateCcw} onClick={editor.resetStyle}>
      {t('reset')}
    </Button>
  );
  return (
    <Page title={t('title')} subtitle={editor.subtitle} actions={resetButton} isWide>
      <div className={styles.columns}>
        <Stack className={styles.preview}>
          <SegmentedControl
            label={t('role')}
            options={editor.roleOptions}
            value={role}
            onChange={editor.setRole}
          />
          <OutputPreview role={role} state={editor.preview} />
          {editor.hasLowContrast && <Notice tone="warning">{t('lowContrast')}</Notice>}
        </Stack>
        <StyleControls key={role} editor={editor} />
      </div>
    </Page>
  );
}
