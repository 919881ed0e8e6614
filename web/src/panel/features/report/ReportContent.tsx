import type { LicenceReport, ReportRow } from '@versicle/core/report';
import { ChartBarDecreasing } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  ErrorState,
  IconTile,
  LoadingState,
  Text,
} from '../../ui';
import { SongCountList } from './SongCountList';
import { UnnumberedNotice } from './UnnumberedNotice';

export function ReportContent({
  report: { rows, loadError, reload, totals, unnumberedSongs },
  onOpenRow,
  onChangeDates,
}: {
  report: LicenceReport;
  onOpenRow: (row: ReportRow) => void;
  onChangeDates: () => void;
}): ReactElement {
  const { t } = useTranslation('report');
  if (rows === undefined) {
    return loadError ? <ErrorState message={loadError} onRetry={reload} /> : <LoadingState />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        illustration={<IconTile icon={ChartBarDecreasing} />}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      >
        <Button onClick={onChangeDates}>{t('changeDates')}</Button>
      </EmptyState>
    );
  }
  return (
    <>
      <Columns>
        {totals.map(({ label, value }) => (
          <Card key={label} gap="xs">
            <Text variant="display">{value}</Text>
            <Text variant="overline">{label}</Text>
          </Card>
        ))}
      </Columns>
      <UnnumberedNotice songs={unnumberedSongs}>
        {t('unnumberedCount', { count: unnumberedSongs.length })}
      </UnnumberedNotice>
      <SongCountList rows={rows} onOpenRow={onOpenRow} />
    </>
  );
}
