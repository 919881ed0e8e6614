import { useFileImport, usePasteImport } from '@versicle/core/songImport';
import { FileUp, FolderInput } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, IconTile, Row, Stack, Text, TextArea } from '../../ui';
import styles from './SourceChoices.module.css';

export function SourceChoices(): ReactElement {
  const { t } = useTranslation('import');
  const { pickFiles } = useFileImport();
  const paste = usePasteImport();
  return (
    <>
      <div className={styles.files}>
        <EmptyState
          illustration={<IconTile icon={FolderInput} />}
          title={t('chooseTitle')}
          message={t('chooseMessage')}
        >
          <Stack align="center">
            <Button variant="primary" size="large" icon={FileUp} onClick={pickFiles}>
              {t('chooseFiles')}
            </Button>
            <Text variant="caption">{t('dropHint')}</Text>
          </Stack>
        </EmptyState>
      </div>
      <Card className={styles.paste}>
        <TextArea
          label={t('pasteLabel')}
          placeholder={t('pastePlaceholder')}
          value={paste.text}
          error={paste.error}
          onChange={event => paste.changeText(event.target.value)}
        />
        <Row justify="end">
          <Button onClick={paste.previewText}>{t('preview')}</Button>
        </Row>
      </Card>
    </>
  );
}
