import { useSongEditor } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { paths } from '../../paths';
import { Button, Notice } from '../../ui';
import { EditorPage } from './EditorPage';
import { MissingRecordPage } from './MissingRecordPage';
import { SongForm } from './SongForm';
import { SongMenu } from './SongMenu';
import { useLeaveEditor } from './useLeaveEditor';

export function SongEditorPage(): ReactElement {
  const { songId } = useParams();
  return <SongEditor key={songId} songId={songId === 'new' ? undefined : songId} />;
}

function SongEditor({ songId }: { songId: string | undefined }): ReactElement {
  const { t } = useTranslation(['songEditor', 'common']);
  const editor = useSongEditor(songId);
  const { storedSong, isDirty, discardDraft } = editor;
  const leaveEditor = useLeaveEditor(paths.library, isDirty, discardDraft);
  if (songId && !storedSong && !isDirty) {
    return <MissingRecordPage />;
  }

  function leaveAfterDeletion(): void {
    discardDraft();
    leaveEditor();
  }

  return (
    <EditorPage
      title={t(songId ? 'editTitle' : 'newTitle')}
      parentPath={paths.library}
      isLive={editor.isLive}
      actions={storedSong && <SongMenu song={storedSong} onDeleted={leaveAfterDeletion} />}
      onSave={() => editor.saveSong(leaveEditor)}
    >
      {editor.hasRestoredDraft && (
        <Notice action={<Button onClick={discardDraft}>{t('common:discard')}</Button>}>
          {t('draftRestored')}
        </Notice>
      )}
      <SongForm editor={editor} />
    </EditorPage>
  );
}
