import { useLibraryExport } from '@versicle/core/songExport';
import { FolderDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { IconTile, ListRow, Spinner } from '../../ui';

export function ExportLibraryRow(): ReactElement {
  const { title, description, canExport, isExporting, exportLibrary } = useLibraryExport();
  return (
    <ListRow
      title={title}
      subtitle={description}
      leading={<IconTile icon={FolderDown} />}
      trailing={isExporting && <Spinner size={20} />}
      onClick={canExport ? exportLibrary : undefined}
    />
  );
}
