import { listLanguageOptions, type SongFormState } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SelectField, TextField } from '../../ui';
import { useInputProps } from './formFields';
import { KeyField } from './KeyField';
import styles from './SongForm.module.css';

export function SongDetailsCard({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('songEditor');
  const { control, song, editSong } = editor;
  return (
    <Card>
      <TextField label={t('title')} {...useInputProps(control, 'title')} />
      <div className={styles.fieldRow}>
        <TextField label={t('author')} {...useInputProps(control, 'author')} />
        <div className={styles.keyRow}>
          <KeyField
            label={t('key')}
            value={song.key}
            emptyLabel={t('noKeyShort')}
            onChange={key => editSong(current => ({ ...current, key }))}
          />
          <TextField
            label={t('ccliNumber')}
            inputMode="numeric"
            {...useInputProps(control, 'ccliNumber')}
          />
        </div>
        <TextField label={t('copyright')} {...useInputProps(control, 'copyright')} />
        <SelectField label={t('language')} options={listLanguageOptions(editor)} />
      </div>
    </Card>
  );
}
