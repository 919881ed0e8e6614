import { useTimerEditor } from '@versicle/core/timers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { paths } from '../../paths';
import { Button, Card, Columns, FormTextField, Row, SegmentedControl, Text } from '../../ui';
import { EditorColumns } from '../library/EditorPage';
import { RecordEditorPage } from '../library/RecordEditorPage';
import styles from './preview.module.css';
import { TimerFace } from './TimerFace';

export function TimerEditorPage(): ReactElement {
  const { t } = useTranslation('timers');
  const editor = useTimerEditor(useParams().id);
  const { control, presets } = editor;
  return (
    <RecordEditorPage editor={editor} parentPath={paths.timers}>
      <EditorColumns
        aside={
          <div className={styles.frame}>
            <TimerFace {...editor.preview} />
          </div>
        }
      >
        <Card gap="lg">
          <SegmentedControl label={t('type')} {...editor.type} />
          <FormTextField
            control={control}
            name="label"
            label={t('label')}
            placeholder={t('labelPlaceholder')}
          />
          <Columns>
            {editor.numberFields.map(name => (
              <FormTextField
                key={name}
                control={control}
                name={name}
                label={t(name)}
                inputMode="numeric"
              />
            ))}
          </Columns>
          {presets.length > 0 && (
            <Row>
              {presets.map(preset => (
                <Button key={preset.id} aria-pressed={preset.isSelected} onClick={preset.onSelect}>
                  {preset.label}
                </Button>
              ))}
            </Row>
          )}
          <Text variant="caption">{editor.hint}</Text>
        </Card>
      </EditorColumns>
    </RecordEditorPage>
  );
}
