import type { RecordEditor } from '@versicle/core/media';
import { Trash } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Card, IconButton } from '../../ui';
import { EditorColumns, EditorPage } from '../library/EditorPage';
import { MissingRecordPage } from '../library/MissingRecordPage';
import { useLeaveEditor } from '../library/useLeaveEditor';

interface EditorFrameProps {
  editor: RecordEditor;
  parentPath: string;
  preview: ReactNode;
  children: ReactNode;
}

/** Lays out the media and timer editors: the form's fields beside a preview. */
export function EditorFrame({
  editor,
  parentPath,
  preview,
  children,
}: EditorFrameProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams();
  const { isDirty, deleteRecord } = editor;
  const leaveEditor = useLeaveEditor(parentPath, isDirty);
  if (id !== 'new' && editor.isNew && !isDirty) {
    return <MissingRecordPage />;
  }
  return (
    <EditorPage
      title={editor.heading}
      parentPath={parentPath}
      isLive={editor.isLive}
      actions={
        deleteRecord && (
          <IconButton icon={Trash} label={t('delete')} onClick={() => deleteRecord(leaveEditor)} />
        )
      }
      onSave={() => editor.saveChanges(leaveEditor)}
    >
      <EditorColumns aside={preview}>
        <Card gap="lg">{children}</Card>
      </EditorColumns>
    </EditorPage>
  );
}
