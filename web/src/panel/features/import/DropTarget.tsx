import { useFeedback } from '@versicle/core/feedback';
import { isSongCandidate } from '@versicle/core/songFormats';
import { useFileImport } from '@versicle/core/songImport';
import { FolderInput } from 'lucide-react';
import type { ReactElement } from 'react';
import { useDropzone, type FileWithPath } from 'react-dropzone';
import { useTranslation } from 'react-i18next';
import { useMatch, useNavigate } from 'react-router';
import { paths } from '../../paths';
import { convertFileToDocument } from '../../platform/documentPicker';
import { EmptyState, IconTile } from '../../ui';
import styles from './DropTarget.module.css';

export interface DropTargetProps {
  isVisible: boolean;
  onHide: () => void;
}

export function DropTarget({ isVisible, onHide }: DropTargetProps): ReactElement {
  const { t } = useTranslation('import');
  const { showToast } = useFeedback();
  const { importDocuments } = useFileImport();
  const navigate = useNavigate();
  const isOnImportPage = useMatch(paths.import) !== null;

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

  return (
    <div
      {...getRootProps({ onDrop: onHide, onDragLeave: onHide, onMouseMove: onHide })}
      className={isVisible ? styles.target : undefined}
    >
      {isVisible && (
        <EmptyState
          illustration={<IconTile icon={FolderInput} />}
          title={t('dropTitle')}
          message={t('dropMessage')}
        />
      )}
    </div>
  );
}
