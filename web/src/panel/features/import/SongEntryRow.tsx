import type { SongEntry } from '@versicle/core/songImport';
import { colors } from '@versicle/core/theme';
import { Circle, CircleCheck, Eye } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, SongTile, Text } from '../../ui';

interface SongEntryRowProps {
  entry: SongEntry;
  onToggle: (entryId: string) => void;
  onPreview: (entryId: string) => void;
}

export function SongEntryRow({ entry, onToggle, onPreview }: SongEntryRowProps): ReactElement {
  const { t } = useTranslation('import');
  const { song, duplicateSource } = entry;
  return (
    <ListRow
      role="checkbox"
      aria-checked={entry.isSelected}
      title={song.title}
      subtitle={
        <>
          {duplicateSource && (
            <Text as="span" variant="caption" tone="primary">
              {`${t(`duplicateOf.${duplicateSource}`)} · `}
            </Text>
          )}
          {[entry.fileName, song.author].filter(Boolean).join(' · ')}
        </>
      }
      leading={
        <>
          {entry.isSelected ? (
            <CircleCheck size={28} color={colors.onPrimary} fill={colors.primary} />
          ) : (
            <Circle size={28} color={colors.textMuted} strokeWidth={1.2} />
          )}
          <SongTile sections={song.sections} />
        </>
      }
      trailing={
        <IconButton
          icon={Eye}
          label={t('previewNamed', { title: song.title })}
          onClick={() => onPreview(entry.id)}
        />
      }
      onClick={() => onToggle(entry.id)}
    />
  );
}
