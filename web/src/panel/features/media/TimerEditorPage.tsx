import { useTimerEditor } from '@versicle/core/timers';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Button, Columns, Row, SegmentedControl, Text, TextField } from '../../ui';
import { EditorFrame } from './EditorFrame';
import { segmentPaths } from '../library/libraryPaths';
import styles from './preview.module.css';
import { TimerFace } from './TimerFace';

export function TimerEditorPage(): ReactElement {
  const { t } = useTranslation('timers');
  const editor = useTimerEditor(useParams().id);
  const { control, presets } = editor;
  const { errors } = useFormState({ control });
  return (
    <EditorFrame
      editor={editor}
      parentPath={segmentPaths.timers}
      preview={
        <div className={styles.frame}>
          <TimerFace {...editor.preview} />
        </div>
      }
    >
      <SegmentedControl label={t('type')} {...editor.type} />
      <TextField
        {...control.register('label')}
        label={t('label')}
        placeholder={t('labelPlaceholder')}
        error={errors.label?.message}
      />
      <Columns>
        {editor.numberFields.map(name => (
          <TextField
            key={name}
            {...control.register(name)}
            label={t(name)}
            inputMode="numeric"
            error={errors[name]?.message}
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
    </EditorFrame>
  );
}
