import { useLibraryExport } from '@versicle/core/songExport';
import { colors } from '@versicle/core/theme';
import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile, ListRow } from '../../ui';

export function ExportLibraryRow(): ReactElement {
  const { title, description, canExport, isExporting, exportLibrary } = useLibraryExport();
  return (
    <ListRow
      title={title}
      subtitle={description}
      leading={<IconTile icon={FolderDown} />}
      accessory={isExporting && <ActivityIndicator aria-label={title} color={colors.primary} />}
      isDisabled={!canExport}
      onPress={exportLibrary}
    />
  );
}
