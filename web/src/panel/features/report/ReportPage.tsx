import { useLicenceReport, useReportFilter, type ReportRow } from '@versicle/core/report';
import { ChevronDown, Download } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, Button, Page, Row } from '../../ui';
import { DateRangeDialog } from './DateRangeDialog';
import { ReportContent } from './ReportContent';
import { SongUsesDialog } from './SongUsesDialog';

export function ReportPage(): ReactElement {
  const { t } = useTranslation('report');
  const { filter, presets, isCustomRange, setCustomRange, rangeLabel, roomLabel, roomOptions } =
    useReportFilter();
  const report = useLicenceReport(filter);
  const [isRangeDialogOpen, setIsRangeDialogOpen] = useState(false);
  const [openedRow, setOpenedRow] = useState<ReportRow | null>(null);
  const openRangeDialog = (): void => setIsRangeDialogOpen(true);

  const actions = (
    <>
      {roomOptions.length > 0 && (
        <ActionMenu actions={roomOptions}>
          <Button trailingIcon={ChevronDown}>{roomLabel}</Button>
        </ActionMenu>
      )}
      <Button
        variant="primary"
        icon={Download}
        disabled={!report.canExport}
        onClick={report.exportCsv}
      >
        {t('exportCsv')}
      </Button>
    </>
  );

  return (
    <Page title={t('title')} subtitle={rangeLabel} actions={actions}>
      <Row role="group" aria-label={t('dateRange')}>
        {presets.map(({ id, label, isSelected, onSelect }) => (
          <Button key={id} aria-pressed={isSelected} onClick={onSelect}>
            {label}
          </Button>
        ))}
        <Button aria-pressed={isCustomRange} onClick={openRangeDialog}>
          {t('custom')}
        </Button>
      </Row>
      <ReportContent report={report} onOpenRow={setOpenedRow} onChangeDates={openRangeDialog} />
      {isRangeDialogOpen && (
        <DateRangeDialog
          initialRange={filter}
          onSubmit={setCustomRange}
          onClose={() => setIsRangeDialogOpen(false)}
        />
      )}
      {openedRow && (
        <SongUsesDialog row={openedRow} filter={filter} onClose={() => setOpenedRow(null)} />
      )}
    </Page>
  );
}
