import type { SongFormState } from '@versicle/core/songEditor';
import { useTranslationEditor } from '@versicle/core/translation';
import { Languages } from 'lucide-react';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Text, TextField } from '../../ui';
import styles from './TranslationLines.module.css';

interface TranslationLinesProps {
  editor: SongFormState;
  language: string;
}

export function TranslationLines({ editor, language }: TranslationLinesProps): ReactElement {
  const { t } = useTranslation('translation');
  const translation = useTranslationEditor(editor, language);
  return (
    <>
      <Notice>{translation.hint}</Notice>
      {translation.canDraft && (
        <Button
          icon={Languages}
          isLoading={translation.isDrafting}
          onClick={translation.draftLines}
        >
          {t('draft')}
        </Button>
      )}
      <div className={styles.lines}>
        {translation.lines.map(({ source, text }) => (
          <Fragment key={source}>
            <Text dir="auto" tone="muted">
              {source}
            </Text>
            <TextField
              label={t('lineLabel', { source })}
              isLabelHidden
              lang={language}
              value={text}
              onChange={event => translation.changeLine({ source, text: event.target.value })}
            />
          </Fragment>
        ))}
      </div>
      <Row justify="space-between">
        <Text variant="caption">{translation.progress}</Text>
        <Button variant="text" onClick={translation.removeLanguage}>
          {translation.removeLabel}
        </Button>
      </Row>
    </>
  );
}
