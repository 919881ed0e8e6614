import type { SetlistEntry } from '@versicle/core/setlist';
import { useEntrySummary } from '@versicle/core/setlistEditor';
import { BookOpenText, Timer } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, SongTile } from '../../ui';
import type { RowProps } from '../library/SongRow';
import styles from './EntryRow.module.css';

export function EntryRow({
  entry,
  highlight,
  ...rowProps
}: RowProps & { entry: SetlistEntry }): ReactElement {
  const { t } = useTranslation('setlist');
  const { isLive, description } = useEntrySummary(entry);
  const liveSubtitle = (
    <>
      <strong className={styles.live}>{t('live')}</strong> · {description}
    </>
  );
  return (
    <ListRow
      {...rowProps}
      title={entry.title}
      subtitle={isLive ? liveSubtitle : description}
      leading={<EntryTile entry={entry} />}
      highlight={isLive ? 'live' : highlight}
    />
  );
}

function EntryTile({ entry }: { entry: SetlistEntry }): ReactElement {
  if (entry.song) return <SongTile sections={entry.song.sections} />;
  return <IconTile icon={entry.timer ? Timer : BookOpenText} />;
}
