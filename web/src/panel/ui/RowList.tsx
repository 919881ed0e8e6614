import { useVirtualizer } from '@tanstack/react-virtual';
import { spacing } from '@versicle/core/theme';
import { SearchX } from 'lucide-react';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './RowList.module.css';
import { EmptyState, LoadingState } from './States';
import { IconTile } from './Tile';

const ESTIMATED_ROW_HEIGHT = 72;

interface VirtualRowsProps<Row> {
  rows: Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
}

interface RowListProps<Row> extends VirtualRowsProps<Row> {
  /** The search that produced `rows`. */
  query: string;
  /** Whether the search may still find more rows. */
  isPartial?: boolean;
  /** Shown if there is neither a row nor a query. */
  emptyState: ReactElement;
}

/** A virtualised list of search results, with its empty and loading states. */
export function RowList<Row>({
  query,
  isPartial,
  emptyState,
  ...rowsProps
}: RowListProps<Row>): ReactElement {
  // The key resets the scroll position for each query.
  if (rowsProps.rows.length > 0) {
    return <VirtualRows key={query} {...rowsProps} />;
  }
  return query.trim() === '' ? emptyState : <NoMatches isPartial={isPartial} />;
}

export function NoMatches({ isPartial }: { isPartial?: boolean }): ReactElement {
  const { t } = useTranslation('library');
  if (isPartial) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      illustration={<IconTile icon={SearchX} />}
      title={t('noMatchesTitle')}
      message={t('noMatchesMessage')}
    />
  );
}

/** Scrolling renders the list on almost every frame; this limits that work to the entering rows. */
function MemoizedRow<Row>({
  row,
  renderRow,
}: Pick<VirtualRowsProps<Row>, 'renderRow'> & { row: Row }): ReactElement {
  return useMemo(() => renderRow(row), [row, renderRow]);
}

export function VirtualRows<Row>({ rows, getKey, renderRow }: VirtualRowsProps<Row>): ReactElement {
  const viewportRef = useRef<HTMLDivElement>(null);
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => viewportRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    gap: spacing.sm,
    paddingEnd: spacing.lg,
    overscan: 6,
  });
  return (
    <div ref={viewportRef} className={styles.viewport}>
      <ul className={styles.rows} style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ index, start }) => {
          const row = rows[index];
          return row === undefined ? null : (
            <li
              key={getKey(row)}
              ref={virtualizer.measureElement}
              data-index={index}
              aria-posinset={index + 1}
              aria-setsize={rows.length}
              className={styles.row}
              style={{ top: start }}
            >
              <MemoizedRow row={row} renderRow={renderRow} />
            </li>
          );
        })}
      </ul>
    </div>
  );
}
