import { listLanguageOptions, type SongFormState } from '@versicle/core/songEditor';
import { songLanguageNames } from '@versicle/core/songs';
import { spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Card, FormTextField, SelectField } from '../../ui';
import { KeyOptions } from './KeyOptions';
import { MenuSheet } from './MenuSheet';
import { useSheet } from './useSheet';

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
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="author"
          label={t('author')}
          autoCapitalize="words"
          style={styles.wideField}
        />
        <SelectField
          label={t('key')}
          value={song.key || t('noKeyShort')}
          style={styles.keyField}
          onPress={keySheet.open}
        />
        <FormTextField
          control={control}
          name="ccliNumber"
          label={t('ccliNumber')}
          inputMode="numeric"
          style={styles.numberField}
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
        style={styles.languageField}
        onPress={languageSheet.open}
      />
      <MenuSheet sheet={languageSheet} title={t('language')} actions={languageOptions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wideField: { flex: 14 },
  keyField: { flex: 8 },
  numberField: { flex: 10 },
  languageField: { flex: 10 },
});
