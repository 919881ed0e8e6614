import { useNavigation } from '@react-navigation/native';
import { useImportPreview, usePreviewEntry, type SongEntry } from '@versicle/core/songImport';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenMap';
import { Button, Header, Notice, Screen, SegmentedControl, useUnsavedChangesGuard } from '../../ui';
import { ArrangementDock } from '../library/ArrangementDock';
import { SongForm } from '../library/SongForm';
import type { ImportParamList } from './screens';
import { SlidesPreview } from './SlidesPreview';
import { useImportNavigation } from './useImportNavigation';

function EntryPreview({ entry }: { entry: SongEntry }): ReactElement {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { openLibrary } = useImportNavigation();
  const preview = useImportPreview(entry);
  const [isSaved, setIsSaved] = useState(false);
  useUnsavedChangesGuard(preview.editor.isDirty && !isSaved);

  // Leaving in an effect lets the guard see `isSaved` first.
  const leaveScreen = useEffectEvent(preview.isInBatch ? navigation.goBack : openLibrary);
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  return (
    <Screen
      header={
        <>
          <Header title={t('preview')} subtitle={preview.subtitle} onBack={navigation.goBack}>
            <Button
              label={preview.saveLabel}
              size="small"
              onPress={() => preview.saveSong(() => setIsSaved(true))}
            />
          </Header>
          <SegmentedControl {...preview.view} />
        </>
      }
      footer={preview.view.value !== 'slides' && <ArrangementDock editor={preview.editor} />}
    >
      {preview.duplicateWarning && <Notice tone="warning" message={preview.duplicateWarning} />}
      {preview.view.value === 'slides' ? (
        <SlidesPreview {...preview} />
      ) : (
        <SongForm editor={preview.editor} />
      )}
    </Screen>
  );
}

export function ImportPreviewScreen({
  route,
}: ScreenProps<ImportParamList, 'ImportPreview'>): ReactElement | null {
  const entry = usePreviewEntry(route.params.entryId);
  return entry ? <EntryPreview entry={entry} /> : null;
}
