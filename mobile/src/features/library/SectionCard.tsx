import type { Section } from '@versicle/core/api';
import { useFocusOnError, useSectionEditor, type SongFormState } from '@versicle/core/songEditor';
import { colors, sectionColors, sizes, spacing } from '@versicle/core/theme';
import { textStyles } from '@versicle/native-ui/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  Card,
  commonInputProps,
  commonStyles,
  Dot,
  Field,
  IconButton,
  MenuSheet,
  Text,
  TextField,
  Touchable,
  useIsLargeFont,
  useSheet,
} from '../../ui';
import { AutoAdvanceField } from './AutoAdvanceField';
import { LongSlideNotice } from './LongSlideNotice';

interface SectionCardProps {
  editor: SongFormState;
  section: Section;
  index: number;
  autoFocus: boolean;
}

export function SectionCard({ editor, section, index, autoFocus }: SectionCardProps): ReactElement {
  const { t } = useTranslation(['songEditor', 'common']);
  const { name, text, ...sectionEditor } = useSectionEditor(editor, section, index);
  const inputRef = useFocusOnError<TextInput>(editor, `sections.${index}`);
  const typeSheet = useSheet();
  const menuSheet = useSheet();
  const isLargeFont = useIsLargeFont();
  const optionStyle = !isLargeFont && commonStyles.fill;
  const lyricsLabel = t('lyricsOf', { label: name });

  return (
    <Card style={[styles.card, text.error !== undefined && styles.invalid]}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('changeTypeOf', { label: name })}
          style={styles.typeButton}
          onPress={typeSheet.open}
        >
          <Dot color={sectionColors[section.type]} size={12} />
          <Text variant="bodyBold" numberOfLines={1} style={commonStyles.shrink}>
            {name}
          </Text>
          <ChevronDown size={18} color={colors.textMuted} />
        </Touchable>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('slideCount', { count: sectionEditor.slideCount })}
        </Text>
        <IconButton
          icon={Ellipsis}
          label={t('common:optionsFor', { name })}
          variant="muted"
          onPress={menuSheet.open}
        />
      </View>
      <Field label={lyricsLabel} isLabelHidden error={text.error}>
        <TextInput
          ref={inputRef}
          aria-label={lyricsLabel}
          value={text.value}
          onChangeText={text.onChangeText}
          placeholder={t('lyricsPlaceholder')}
          {...commonInputProps}
          autoFocus={autoFocus}
          multiline
          scrollEnabled={false}
          style={[textStyles.body, styles.lyrics]}
        />
      </Field>
      <LongSlideNotice text={text.value} onSplit={text.onChangeText} />
      {sectionEditor.areOptionsVisible && (
        <View style={styles.options}>
          <View style={isLargeFont ? styles.optionColumn : styles.optionRow}>
            <TextField {...sectionEditor.label} label={t('label')} style={optionStyle} />
            <AutoAdvanceField {...sectionEditor.autoAdvance} style={optionStyle} />
          </View>
          <TextField
            {...sectionEditor.notes}
            label={t('notes')}
            hint={t('notesHint')}
            multiline
            inputStyle={styles.notes}
          />
        </View>
      )}
      <MenuSheet sheet={typeSheet} title={t('sectionType')} actions={sectionEditor.typeOptions} />
      <MenuSheet sheet={menuSheet} title={name} actions={sectionEditor.actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  invalid: { borderColor: colors.error },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.md,
  },
  typeButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  lyrics: {
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  options: {
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  optionRow: { flexDirection: 'row', gap: spacing.sm },
  optionColumn: { gap: spacing.md },
  notes: { minHeight: sizes.touchTarget },
});
