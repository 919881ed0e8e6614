import type { RecordEditor } from '@versicle/core/library';
import { Trash } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { IconButton } from '../../ui';
import { EditorPage } from './EditorPage';
import { MissingRecordPage } from './MissingRecordPage';
import { useLeaveEditor } from './useLeaveEditor';

interface RecordEditorPageProps {
  editor: RecordEditor;
  parentPath: string;
  deleteLabel?: string;
  children: ReactNode;
}

/** An EditorPage with Delete and an unsaved-changes guard, for the record in the route's `id`. */
export function RecordEditorPage({
  editor,
  parentPath,
  deleteLabel,
  children,
}: RecordEditorPageProps): ReactElement {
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
          <IconButton
            icon={Trash}
            label={deleteLabel ?? t('delete')}
            onClick={() => deleteRecord(leaveEditor)}
          />
        )
      }
      onSave={() => editor.saveChanges(leaveEditor)}
    >
      {children}
    </EditorPage>
  );
}
