import { useUploadStatus, type MediaLibraryRow } from '@versicle/core/media';
import { useAddToSetlist } from '@versicle/core/setlistEditor';
import type { TimerLibraryRow } from '@versicle/core/timers';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { getEditorPath } from '../../paths';
import { Button, IconButton, NoMatches, Text } from '../../ui';
import styles from './ContentGrid.module.css';
import { MediaThumbnail } from './MediaThumbnail';
import { TimerFace } from './TimerFace';

type LibraryRow = MediaLibraryRow | TimerLibraryRow;

function ContentPreview({ row }: { row: LibraryRow }): ReactElement {
  if (row.kind === 'timer') {
    return <TimerFace timeText={row.timeText} />;
  }
  return row.mediaSlide ? (
    <MediaThumbnail mediaSlide={row.mediaSlide} />
  ) : (
    <span dir="auto" className={styles.excerpt}>
      {row.textSlide?.text}
    </span>
  );
}

function ContentCard({ row }: { row: LibraryRow }): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const addToSetlist = useAddToSetlist();
  const upload = useUploadStatus(row.kind === 'timer' ? undefined : row.mediaSlide);
  return (
    <li className={styles.card}>
      <div aria-hidden className={styles.preview}>
        <ContentPreview row={row} />
      </div>
      <div className={styles.footer}>
        <Link to={getEditorPath(row.kind, row.id)} className={styles.link}>
          <Text variant="strong" isSingleLine>
            {row.title}
          </Text>
          <Text variant="caption" tone={upload?.retryUpload && 'error'} isSingleLine>
            {upload?.text ?? row.description}
          </Text>
        </Link>
        {upload?.retryUpload ? (
          <Button onClick={upload.retryUpload}>{t('common:retry')}</Button>
        ) : (
          <IconButton
            icon={Plus}
            label={t('addToSetlist', { title: row.title })}
            onClick={() => addToSetlist(row.kind, row.id)}
          />
        )}
      </div>
    </li>
  );
}

/** The cards of the Library's Media and Timers segments. */
export function ContentGrid({ rows }: { rows: LibraryRow[] }): ReactElement {
  if (rows.length === 0) {
    return <NoMatches />;
  }
  return (
    <ul className={styles.grid}>
      {rows.map(row => (
        <ContentCard key={row.id} row={row} />
      ))}
    </ul>
  );
}
