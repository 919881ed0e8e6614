import type { SetlistEntry } from '@versicle/core/setlist';
import { useEntrySummary } from '@versicle/core/setlistEditor';
import { Text } from '@versicle/native-ui/text';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, KeyBadge, ListRow, SongTile, type ListRowProps } from '../../ui';

interface EntryRowProps extends Omit<ListRowProps, 'title'> {
  entry: SetlistEntry;
}

export function EntryRow({ entry, ...rowProps }: EntryRowProps): ReactElement {
  const { t } = useTranslation('setlist');
  const { isLive, description } = useEntrySummary(entry);
  const liveSubtitle = (
    <>
      <Text variant="caption" color="primary">
        {t('live')}
      </Text>
      {` · ${description}`}
    </>
  );
  return (
    <ListRow
      title={entry.title}
      subtitle={isLive ? liveSubtitle : description}
      leading={<EntryTile entry={entry} />}
      accessory={<KeyBadge musicalKey={entry.key} />}
      isHighlighted={isLive}
      {...rowProps}
    />
  );
}

function EntryTile({ entry }: { entry: SetlistEntry }): ReactElement {
  if (entry.song) return <SongTile sections={entry.song.sections} />;
  return <IconTile icon={entry.timer ? TimerIcon : BookOpenText} />;
}
