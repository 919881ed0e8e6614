import { formatKey } from '@versicle/core/songs';
import type { ImportPreview } from '@versicle/core/songImport';
import { sectionColors } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyBadge, ListRow, SongTile } from '../../ui';
import styles from './SlidesPreview.module.css';

export function SlidesPreview({ editor: { song }, credits, slides }: ImportPreview): ReactElement {
  const { t } = useTranslation('import');
  return (
    <>
      <ListRow
        title={song.title}
        subtitle={credits}
        leading={<SongTile sections={song.sections} />}
        trailing={song.key && <KeyBadge>{formatKey(song.key)}</KeyBadge>}
      />
      <ul aria-label={t('slides')} className={styles.slides}>
        {slides.map(({ label, sectionType, text }, index) => (
          <li key={index} className={styles.slide}>
            <div
              className={styles.band}
              style={{ background: sectionColors[sectionType ?? 'other'] }}
            >
              <span>{label}</span>
              <span>{index + 1}</span>
            </div>
            <p dir="auto" className={styles.lyrics}>
              {text}
            </p>
          </li>
        ))}
      </ul>
    </>
  );
}
