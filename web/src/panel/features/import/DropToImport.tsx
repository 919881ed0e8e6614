import { useFeedback } from '@versicle/core/feedback';
import { isSongCandidate } from '@versicle/core/songFormats';
import { useFileImport } from '@versicle/core/songImport';
import { FolderInput } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { useDropzone, type FileWithPath } from 'react-dropzone';
import { useTranslation } from 'react-i18next';
import { useMatch, useNavigate } from 'react-router';
import { paths } from '../../paths';
import { convertFileToDocument } from '../../platform/documentPicker';
import { EmptyState, IconTile } from '../../ui';
import styles from './DropToImport.module.css';

/** Covers the window with a drop target while files are dragged. Dragged text is not affected. */
export function DropToImport(): ReactElement {
  const { t } = useTranslation('import');
  const { showToast } = useFeedback();
  const { importDocuments } = useFileImport();
  const navigate = useNavigate();
  const isOnImportPage = useMatch(paths.import) !== null;
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    function showTarget({ dataTransfer }: DragEvent): void {
      if (dataTransfer?.types.includes('Files')) {
        setIsDragging(true);
      }
    }
    window.addEventListener('dragenter', showTarget);
    return () => window.removeEventListener('dragenter', showTarget);
  }, []);

  async function importFiles(files: FileWithPath[]): Promise<void> {
    const songFiles = files.filter(file => isSongCandidate(file.path ?? file.name));
    if (songFiles.length === 0) {
      showToast({ message: t('dropWithoutSongs'), tone: 'error' });
      return;
    }
    await navigate(paths.import, { replace: isOnImportPage });
    await importDocuments(songFiles.map(convertFileToDocument));
  }

  const { getRootProps } = useDropzone({
    noClick: true,
    noKeyboard: true,
    preventDropOnDocument: false,
    onDrop: importFiles,
  });
  const hideTarget = (): void => setIsDragging(false);

  return (
    <div
      {...getRootProps({ onDrop: hideTarget, onDragLeave: hideTarget, onMouseMove: hideTarget })}
      className={isDragging ? styles.target : undefined}
    >
      {isDragging && (
        <EmptyState
          illustration={<IconTile icon={FolderInput} />}
          title={t('dropTitle')}
          message={t('dropMessage')}
        />
      )}
    </div>
  );
}
