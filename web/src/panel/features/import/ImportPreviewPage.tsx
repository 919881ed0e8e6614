import { useImportPreview, usePreviewEntry, type SongEntry } from '@versicle/core/songImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useNavigate, useParams } from 'react-router';
import { paths } from '../../paths';
import { Button, Notice, Page, SegmentedControl, useUnsavedChangesGuard } from '../../ui';
import { SongForm } from '../library/SongForm';
import { SlidesPreview } from './SlidesPreview';

function EntryPreview({ entry }: { entry: SongEntry }): ReactElement {
  const { t } = useTranslation('import');
  const navigate = useNavigate();
  const preview = useImportPreview(entry);
  const allowNavigation = useUnsavedChangesGuard(preview.editor.isDirty);

  function leavePage(): void {
    allowNavigation();
    void (preview.isInBatch ? navigate(-1) : navigate(paths.library, { replace: true }));
  }

  return (
    <Page
      isWide
      title={t('preview')}
      subtitle={preview.subtitle}
      parentPath={paths.import}
      actions={
        <>
          <SegmentedControl label={t('preview')} {...preview.view} />
          <Button variant="primary" onClick={() => preview.saveSong(leavePage)}>
            {preview.saveLabel}
          </Button>
        </>
      }
    >
      {preview.duplicateWarning && <Notice tone="warning">{preview.duplicateWarning}</Notice>}
      {preview.view.value === 'slides' ? (
        <SlidesPreview {...preview} />
      ) : (
        <SongForm editor={preview.editor} />
      )}
    </Page>
  );
}

/** Entries live in memory, so a reload returns to the import page. */
export function ImportPreviewPage(): ReactElement {
  const entry = usePreviewEntry(useParams().entryId ?? '');
  return entry ? <EntryPreview entry={entry} /> : <Navigate to={paths.import} replace />;
}
