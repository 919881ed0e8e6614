import type { RecordEditor } from '@versicle/core/media';
import { Trash2 } from 'lucide-react';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Columns, Page, Stack, useGoBack, useUnsavedChangesGuard } from '../../ui';

interface EditorPageProps {
  editor: RecordEditor;
  parentPath: string;
  preview: ReactNode;
  children: ReactNode;
}

/** Lays out the media and timer editors: a preview beside the form's fields. */
export function EditorPage({
  editor,
  parentPath,
  preview,
  children,
}: EditorPageProps): ReactElement {
  const { t } = useTranslation();
  const { heading, isDirty, saveChanges, deleteRecord } = editor;
  const formId = useId();
  const goBack = useGoBack(parentPath);
  const allowNavigation = useUnsavedChangesGuard(isDirty);

  function leavePage(): void {
    allowNavigation();
    goBack();
  }

  return (
    <Page
      title={heading}
      parentPath={parentPath}
      isWide
      actions={
        <>
          {deleteRecord && (
            <Button variant="danger" icon={Trash2} onClick={() => deleteRecord(leavePage)}>
              {t('delete')}
            </Button>
          )}
          <Button variant="primary" type="submit" form={formId}>
            {t('save')}
          </Button>
        </>
      }
    >
      <Columns gap="xl">
        <Stack>{preview}</Stack>
        <Card
          as="form"
          id={formId}
          gap="lg"
          onSubmit={event => {
            event.preventDefault();
            void saveChanges(leavePage);
          }}
        >
          {children}
        </Card>
      </Columns>
    </Page>
  );
}
