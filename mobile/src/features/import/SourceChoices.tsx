import { useFileImport, usePasteImport } from '@versicle/core/songImport';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, commonStyles, EmptyState, TextField, useIsKeyboardOpen } from '../../ui';

export function SourceChoices(): ReactElement {
  const { t } = useTranslation('import');
  const { pickFiles } = useFileImport();
  const paste = usePasteImport();
  const isKeyboardOpen = useIsKeyboardOpen();
  return (
    <>
      <Card style={[styles.filesCard, isKeyboardOpen && commonStyles.hidden]}>
        <EmptyState title={t('chooseTitle')} message={t('chooseMessage')}>
          <Button label={t('chooseFiles')} icon={FileUp} onPress={pickFiles} />
        </EmptyState>
      </Card>
      <Card>
        <TextField
          label={t('pasteLabel')}
          placeholder={t('pastePlaceholder')}
          multiline
          scrollEnabled
          autoCorrect={false}
          value={paste.text}
          error={paste.error}
          inputStyle={styles.pasteInput}
          onChangeText={paste.changeText}
        />
        <Button label={t('preview')} variant="secondary" onPress={paste.previewText} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  filesCard: { flexGrow: 1, padding: 0 },
  // A fixed height keeps Preview in reach after a long paste.
  pasteInput: { height: 150 },
});
