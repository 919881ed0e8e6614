import type { SongEntry } from '@versicle/core/songImport';
import { colors } from '@versicle/core/theme';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Text } from '../../ui';

interface SongEntryRowProps {
  entry: SongEntry;
  onToggle: (entryId: string) => void;
  onPreview: (entryId: string) => void;
}

export function SongEntryRow({ entry, onToggle, onPreview }: SongEntryRowProps): ReactElement {
  const { t } = useTranslation('import');
  const { id, song, fileName, duplicateSource, isSelected } = entry;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={song.title}
      subtitle={
        <>
          {duplicateSource && (
            <Text variant="captionBold" color="primary">
              {`${t(`duplicateOf.${duplicateSource}`)}\n`}
            </Text>
          )}
          {fileName}
        </>
      }
      checkMark={
        isSelected ? (
          <CircleCheck size={30} color={colors.onPrimary} fill={colors.primary} />
        ) : (
          <Circle size={30} color={colors.textMuted} strokeWidth={1.2} />
        )
      }
      trailing={
        <IconButton
          icon={Eye}
          label={t('previewNamed', { title: song.title })}
          onPress={() => onPreview(id)}
        />
      }
      onPress={() => onToggle(id)}
    />
  );
}
