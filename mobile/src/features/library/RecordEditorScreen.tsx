import type { RecordEditor } from '@versicle/core/library';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useUnsavedChangesGuard } from '../../ui';
import { EditorScreen } from './EditorScreen';

interface RecordEditorScreenProps {
  editor: RecordEditor;
  deleteLabel?: string;
  children: ReactNode;
}

/** An EditorScreen with Delete and an unsaved-changes guard. */
export function RecordEditorScreen({
  editor,
  deleteLabel,
  children,
}: RecordEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { heading, isLive, isDirty, saveChanges, deleteRecord } = editor;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  return (
    <EditorScreen title={heading} isLive={isLive} onSave={() => saveChanges(leaveScreen)}>
      {children}
      {deleteRecord && (
        <Button
          variant="destructive"
          icon={Trash}
          label={deleteLabel ?? t('delete')}
          onPress={() => deleteRecord(leaveScreen)}
        />
      )}
    </EditorScreen>
  );
}
