import { listLanguageOptions, type SongFormState } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormTextField, SelectField } from '../../ui';
import { KeyField } from './KeyField';
import styles from './SongForm.module.css';

export function SongDetailsCard({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('songEditor');
  const { control, song, editSong } = editor;
  return (
    <Card>
      <FormTextField control={control} name="title" label={t('title')} />
      <div className={styles.fieldRow}>
        <FormTextField control={control} name="author" label={t('author')} />
        <div className={styles.keyRow}>
          <KeyField
            label={t('key')}
            value={song.key}
            emptyLabel={t('noKeyShort')}
            onChange={key => editSong(current => ({ ...current, key }))}
          />
          <FormTextField
            control={control}
            name="ccliNumber"
            label={t('ccliNumber')}
            inputMode="numeric"
          />
        </div>
        <FormTextField control={control} name="copyright" label={t('copyright')} />
        <SelectField label={t('language')} options={listLanguageOptions(editor)} />
      </div>
    </Card>
  );
}
