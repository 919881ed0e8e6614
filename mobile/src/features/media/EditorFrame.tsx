import { useNavigation } from '@react-navigation/native';
import type { RecordEditor } from '@versicle/core/media';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen, useUnsavedChangesGuard } from '../../ui';

/** The header, Save, Delete and unsaved-changes guard of the media and timer editors. */
export function EditorFrame({
  editor,
  children,
}: {
  editor: RecordEditor;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { heading, isDirty, saveChanges, deleteRecord } = editor;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  return (
    <Screen
      header={
        <Header title={heading} onBack={navigation.goBack}>
          <Button size="small" label={t('save')} onPress={() => saveChanges(leaveScreen)} />
        </Header>
      }
    >
      {children}
      {deleteRecord && (
        <Button
          variant="destructive"
          icon={Trash2}
          label={t('delete')}
          onPress={() => deleteRecord(leaveScreen)}
        />
      )}
    </Screen>
  );
}
