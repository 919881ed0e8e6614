import type { ReportRow } from '@versicle/core/report';
import { TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../ui';
import styles from './SongCountList.module.css';

interface SongCountListProps {
  rows: ReportRow[];
  onOpenRow: (row: ReportRow) => void;
}

export function SongCountList({ rows, onOpenRow }: SongCountListProps): ReactElement {
  const { t } = useTranslation('report');
  return (
    <Card gap="xs">
      <div aria-hidden className={styles.columns}>
        <Text variant="overline">{t('songTitle')}</Text>
        <Text variant="overline">{t('ccliNumber')}</Text>
        <Text variant="overline" className={styles.count}>
          {t('uses')}
        </Text>
      </div>
      <ul className={styles.list}>
        {rows.map(row => (
          <li key={row.id}>
            <button
              type="button"
              aria-label={row.accessibleName}
              className={styles.row}
              onClick={() => onOpenRow(row)}
            >
              <Text as="span" variant="strong" isSingleLine>
                {row.title}
                <Text as="span" variant="caption" className={styles.author}>
                  {row.author}
                </Text>
              </Text>
              <Text as="span" tone={row.ccliNumber ? 'muted' : 'primary'} className={styles.number}>
                {!row.ccliNumber && <TriangleAlert size={15} />}
                {row.ccliNumber ?? t('unnumberedFlag')}
              </Text>
              <Text as="span" variant="strong" className={styles.count}>
                {row.useCount}
              </Text>
              <span className={styles.bar} style={{ width: `${row.barPercent}%` }} />
            </button>
          </li>
        ))}
      </ul>
    </Card>
  );
}
