import { listLanguageOptions, type SongFormState } from '@versicle/core/songEditor';
import { formatKey, songLanguageNames } from '@versicle/core/songs';
import { spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  Card,
  Field,
  fieldStyles,
  FormTextField,
  MenuSheet,
  SelectField,
  Text,
  Touchable,
  useSheet,
} from '../../ui';
import { KeyOptions } from './KeyOptions';

/** Title, author, key and CCLI number. */
export function SongDetailsCard({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('songEditor');
  const { control, song, editSong } = editor;
  const keySheet = useSheet();

  function selectKey(key: string): void {
    editSong(current => ({ ...current, key }));
    keySheet.close();
  }

  return (
    <Card>
      <FormTextField control={control} name="title" label={t('title')} autoCapitalize="words" />
      <FormTextField control={control} name="author" label={t('author')} autoCapitalize="words" />
      <View style={styles.row}>
        <Field label={t('key')}>
          <Touchable
            aria-label={`${t('key')}: ${formatKey(song.key) || t('noKey')}`}
            style={[fieldStyles.box, styles.keyButton]}
            onPress={keySheet.open}
          >
            <Text>{formatKey(song.key) || t('noKeyShort')}</Text>
          </Touchable>
        </Field>
        <FormTextField
          control={control}
          name="ccliNumber"
          label={t('ccliNumber')}
          inputMode="numeric"
          style={styles.wideField}
        />
      </View>
      <BottomSheet title={t('key')} isVisible={keySheet.isVisible} onClose={keySheet.close}>
        <KeyOptions value={song.key} emptyLabel={t('noKey')} onSelect={selectKey} />
      </BottomSheet>
    </Card>
  );
}

/** Copyright and language, which are edited less often and so follow the lyrics. */
export function SongCopyrightCard({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('songEditor');
  const { control, song } = editor;
  const languageSheet = useSheet();
  const languageOptions = listLanguageOptions(editor);
  return (
    <Card style={styles.row}>
      <FormTextField
        control={control}
        name="copyright"
        label={t('copyright')}
        style={styles.wideField}
      />
      <SelectField
        label={t('language')}
        value={songLanguageNames[song.language] ?? song.language}
        style={styles.narrowField}
        onPress={languageSheet.open}
      />
      <MenuSheet sheet={languageSheet} title={t('language')} actions={languageOptions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wideField: { flex: 3 },
  keyButton: { minWidth: 96 },
  narrowField: { flex: 2 },
});
