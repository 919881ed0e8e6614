import type { RecordEditor } from '@versicle/core/media';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useUnsavedChangesGuard } from '../../ui';
import { EditorScreen } from '../library/EditorScreen';

/** The header, Save, Delete and unsaved-changes guard of the media and timer editors. */
export function EditorFrame({
  editor,
  children,
}: {
  editor: RecordEditor;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { heading, isLive, isDirty, saveChanges, deleteRecord } = editor;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  return (
    <EditorScreen title={heading} isLive={isLive} onSave={() => saveChanges(leaveScreen)}>
      {children}
      {deleteRecord && (
        <Button
          variant="destructive"
          icon={Trash2}
          label={t('delete')}
          onPress={() => deleteRecord(leaveScreen)}
        />
      )}
    </EditorScreen>
  );
}
