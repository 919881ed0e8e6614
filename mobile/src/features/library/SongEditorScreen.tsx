import type { Song } from '@versicle/core/api';
import { useSongEditor } from '@versicle/core/songEditor';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenMap';
import { Button, Notice, useSheet, useUnsavedChangesGuard } from '../../ui';
import { ArrangementDock } from './ArrangementDock';
import { EditorScreen } from './EditorScreen';
import type { LibraryParamList } from './screens';
import { SongForm } from './SongForm';
import { SongMenuSheet } from './SongMenuSheet';

export function SongEditorScreen({
  route,
}: ScreenProps<LibraryParamList, 'SongEditor'>): ReactElement {
  const { t } = useTranslation(['songEditor', 'common']);
  const editor = useSongEditor(route.params?.songId);
  const { leaveScreen } = useUnsavedChangesGuard(editor.isDirty, editor.discardDraft);
  const menuSheet = useSheet<Song>();
  const { storedSong } = editor;

  function leaveAfterDeletion(): void {
    editor.discardDraft();
    leaveScreen();
  }

  return (
    <EditorScreen
      title={t(storedSong ? 'editTitle' : 'newTitle')}
      isLive={editor.isLive}
      onSave={() => editor.saveSong(leaveScreen)}
      dock={<ArrangementDock editor={editor} />}
    >
      {editor.hasRestoredDraft && (
        <Notice
          message={t('draftRestored')}
          action={{ label: t('common:discard'), onSelect: editor.discardDraft }}
        />
      )}
      <SongForm editor={editor} />
      {storedSong && (
        <Button
          label={t('common:moreOptions')}
          variant="muted"
          icon={Ellipsis}
          onPress={() => menuSheet.open(storedSong)}
        />
      )}
      {menuSheet.value && (
        <SongMenuSheet sheet={menuSheet} song={menuSheet.value} onDeleted={leaveAfterDeletion} />
      )}
    </EditorScreen>
  );
}
