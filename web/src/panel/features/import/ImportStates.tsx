import {
  useDiscardEntries,
  useFileImport,
  type FailureStage,
  type ReadingStage,
} from '@versicle/core/songImport';
import { FileSearch, FileX } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconTile, ProgressBar, Row, Spinner, Stack } from '../../ui';
import styles from './ImportStates.module.css';

export function ReadingState({ title, message, fraction }: ReadingStage): ReactElement {
  const { t } = useTranslation();
  const discardEntries = useDiscardEntries();
  return (
    <EmptyState
      illustration={fraction === null ? <Spinner size={40} /> : <IconTile icon={FileSearch} />}
      title={title}
      message={message}
    >
      <Stack gap="lg" className={styles.progress}>
        {fraction !== null && <ProgressBar label={title} fraction={fraction} />}
        <Row justify="center">
          <Button onClick={discardEntries}>{t('cancel')}</Button>
        </Row>
      </Stack>
    </EmptyState>
  );
}

export function FailureState({ fileName, cause }: FailureStage): ReactElement {
  const { t } = useTranslation('import');
  const { pickFiles } = useFileImport();
  const discardEntries = useDiscardEntries();
  return (
    <div role="alert" className={styles.failure}>
      <EmptyState
        illustration={<IconTile icon={FileX} />}
        title={t('failureTitle')}
        message={`${fileName}\n\n${cause}`}
      >
        <Button variant="primary" onClick={pickFiles}>
          {t('chooseOtherFiles')}
        </Button>
        <Button onClick={discardEntries}>{t('pasteInstead')}</Button>
      </EmptyState>
    </div>
  );
}
