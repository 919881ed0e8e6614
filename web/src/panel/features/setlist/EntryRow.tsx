import { useUploadStatus } from '@versicle/core/media';
import type { SetlistEntry } from '@versicle/core/setlist';
import { useEntrySummary } from '@versicle/core/setlistEditor';
import { RotateCw, Timer, Type } from 'lucide-react';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, ListRow, SongTile, Text } from '../../ui';
import type { RowProps } from '../library/SongRow';
import { MediaTile } from '../media/MediaThumbnail';
import styles from './EntryRow.module.css';

interface EntryRowProps extends RowProps {
  entry: SetlistEntry;
}

export function EntryRow({ entry, highlight, trailing, ...rowProps }: EntryRowProps): ReactElement {
  const { t } = useTranslation(['setlist', 'common']);
  const { isLive, description } = useEntrySummary(entry);
  const upload = useUploadStatus(entry.mediaSlide);
  const rowRef = useRef<HTMLButtonElement>(null);

  useEffect(() => {
    // The rows must not move under the pointer.
    if (isLive && !rowRef.current?.closest('ul:hover')) {
      rowRef.current?.scrollIntoView({ block: 'nearest' });
    }
  }, [isLive]);

  const retryButton = upload?.retryUpload && (
    <IconButton icon={RotateCw} label={t('common:retry')} onClick={upload.retryUpload} />
  );
  return (
    <ListRow
      {...rowProps}
      ref={rowRef}
      title={entry.title}
      subtitle={
        <Text as="span" variant="caption" tone={retryButton && 'error'}>
          {isLive && <strong className={styles.live}>{t('live')}</strong>}
          {isLive && ' · '}
          {upload?.text ?? description}
        </Text>
      }
      leading={
        <span className={styles.tile}>
          <EntryTile entry={entry} />
        </span>
      }
      trailing={
        retryButton ? (
          <>
            {retryButton}
            {trailing}
          </>
        ) : (
          trailing
        )
      }
      highlight={isLive ? 'live' : highlight}
    />
  );
}

function EntryTile({ entry }: { entry: SetlistEntry }): ReactElement {
  if (entry.song) {
    return <SongTile sections={entry.song.sections} />;
  }
  if (entry.mediaSlide) {
    return <MediaTile mediaSlide={entry.mediaSlide} />;
  }
  return <IconTile icon={entry.timer ? Timer : Type} />;
}
