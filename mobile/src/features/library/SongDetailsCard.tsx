import { listLanguageOptions, type SongFormState } from '@versicle/core/songEditor';
import { formatKey, songLanguageNames } from '@versicle/core/songs';
import { spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  Card,
  commonStyles,
  Field,
  fieldStyles,
  FormTextField,
  MenuSheet,
  SelectField,
  Text,
  Touchable,
  useFontScale,
  useSheet,
} from '../../ui';
import { KeyOptions } from './KeyOptions';

// At font scale 1. A row of fields wraps when its minimum widths do not fit.
const MIN_AUTHOR_WIDTH = 130;
const MIN_CCLI_NUMBER_WIDTH = 126;
const MIN_COPYRIGHT_WIDTH = 170;
const MIN_LANGUAGE_WIDTH = 120;

const MIN_KEY_WIDTH = 58;

/** Title, author, key and CCLI number. */
export function SongDetailsCard({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('songEditor');
  const { control, song, editSong } = editor;
  const keySheet = useSheet();
  const fontScale = useFontScale();
  // Without a width, Yoga measures a row with a growing child at its parent's width, so it wraps.
  const keyAndNumberWidth = MIN_KEY_WIDTH + spacing.sm + MIN_CCLI_NUMBER_WIDTH * fontScale;

  function selectKey(key: string): void {
    editSong(current => ({ ...current, key }));
    keySheet.close();
  }

  return (
    <Card>
      <FormTextField control={control} name="title" label={t('title')} autoCapitalize="words" />
      <View style={styles.wrappingRow}>
        <FormTextField
          control={control}
          name="author"
          label={t('author')}
          autoCapitalize="words"
          style={[styles.wideField, { width: MIN_AUTHOR_WIDTH * fontScale }]}
        />
        <View style={[styles.keyAndNumber, { width: keyAndNumberWidth }]}>
          <Field label={t('key')}>
            <Touchable
              aria-label={`${t('key')}: ${formatKey(song.key) || t('noKey')}`}
              style={[fieldStyles.box, fieldStyles.selectBox, styles.keyButton]}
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
            style={commonStyles.fill}
          />
        </View>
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
  const fontScale = useFontScale();
  return (
    <Card style={styles.wrappingRow}>
      <FormTextField
        control={control}
        name="copyright"
        label={t('copyright')}
        style={[styles.wideField, { width: MIN_COPYRIGHT_WIDTH * fontScale }]}
      />
      <SelectField
        label={t('language')}
        value={songLanguageNames[song.language] ?? song.language}
        style={[styles.narrowField, { width: MIN_LANGUAGE_WIDTH * fontScale }]}
        onPress={languageSheet.open}
      />
      <MenuSheet sheet={languageSheet} title={t('language')} actions={languageOptions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  keyAndNumber: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  wideField: { flexGrow: 4, flexShrink: 1 },
  narrowField: { flexGrow: 1, flexShrink: 1 },
  keyButton: { minWidth: MIN_KEY_WIDTH, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
