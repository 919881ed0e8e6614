import { strToU8 } from 'fflate';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Song, UsageReportRow } from '../api';
import { useFormatLocale } from '../dates';
import { useErrorMessage } from '../errors';
import { useFeedback } from '../feedback';
import { usePlatform } from '../platform';
import { recordSelectors } from '../records';
import { useAppSelector } from '../store';
import { reportApi, type ReportFilter } from './reportApi';
import { formatReportCsv } from './reportCsv';

export interface ReportRow extends UsageReportRow {
  /** The id of the song that supplies the details. */
  id: string;
  accessibleName: string;
  /** `useCount` relative to the highest count, from 0 to 100. */
  barPercent: number;
}

export interface LicenceReport {
  /** Undefined while loading and after an error. */
  rows: ReportRow[] | undefined;
  loadError: string | undefined;
  reload: () => void;
  totals: { label: string; value: string }[];
  /** The used songs that lack a CCLI number and are still in the library. */
  unnumberedSongs: Song[];
  canExport: boolean;
  exportCsv: () => Promise<void>;
}

export function useLicenceReport(filter: ReportFilter): LicenceReport {
  const { t } = useTranslation('report');
  const { showToast } = useFeedback();
  const platform = usePlatform();
  const locale = useFormatLocale();
  const getErrorMessage = useErrorMessage();
  const songsById = useAppSelector(recordSelectors.songs.selectEntities);
  const { currentData, error, isFetching, refetch } = reportApi.useGetUsageReportQuery(filter);
  const report = error ? undefined : currentData;

  const rows = useMemo(() => {
    const maxUseCount = report?.rows[0]?.useCount ?? 1;
    return (report?.rows ?? []).map(row => ({
      ...row,
      id: row.songIds[0] ?? '',
      accessibleName: [
        row.title,
        row.ccliNumber ? t('numbered', { number: row.ccliNumber }) : t('unnumbered'),
        t('useCount', { count: row.useCount }),
      ].join(', '),
      barPercent: (100 * row.useCount) / maxUseCount,
    }));
  }, [report, t]);
  const useCount = rows.reduce((sum, row) => sum + row.useCount, 0);

  async function exportCsv(): Promise<void> {
    const name = `licence-report-${filter.from}-to-${filter.to}.csv`;
    const bytes = strToU8(formatReportCsv(rows, t, platform.locale));
    await platform.shareSheet
      .shareFile({ name, mimeType: 'text/csv', bytes })
      .catch(() => showToast({ tone: 'error', message: t('exportFailed') }));
  }

  return {
    rows: report && rows,
    loadError: error && !isFetching ? getErrorMessage(error) : undefined,
    reload: () => void refetch(),
    totals: [
      { label: t('songTotal', { count: rows.length }), value: rows.length.toLocaleString(locale) },
      { label: t('useTotal', { count: useCount }), value: useCount.toLocaleString(locale) },
    ],
    unnumberedSongs: rows.flatMap(row => songsById[row.id] ?? []).filter(song => !song.ccliNumber),
    canExport: rows.length > 0 && !isFetching,
    exportCsv,
  };
}
